import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { FEEDBACK_PART_NAMES, type FeedbackPayload, feedbackPayloadSchema } from '@/model/feedback';

export interface Screenshot {
  extension: string;
  contents: Buffer;
}

export interface Submission {
  payload: FeedbackPayload;
  screenshots: Screenshot[];
}

/** Fastify answers with the `statusCode` of a thrown error. */
export class RequestError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

/** Leading bytes in hexadecimal, by file extension. The type that the client declares is not trusted. */
const IMAGE_SIGNATURES = { jpg: 'ffd8ff', png: '89504e470d0a1a0a' };

function parsePayload(value: unknown): FeedbackPayload {
  const result = feedbackPayloadSchema.safeParse(value);
  if (!result.success) throw new RequestError(400, z.prettifyError(result.error));
  return result.data;
}

function parseJsonField(value: unknown): unknown {
  // The multipart plugin has already parsed a part that is declared as application/json.
  if (typeof value !== 'string') return value;
  try {
    return JSON.parse(value);
  } catch {
    throw new RequestError(400, `Part "${FEEDBACK_PART_NAMES.payload}" is not valid JSON`);
  }
}

function parseScreenshot(contents: Buffer): Screenshot {
  const leadingBytes = contents.toString('hex', 0, 8);
  const match = Object.entries(IMAGE_SIGNATURES).find(([, signature]) => leadingBytes.startsWith(signature));
  if (!match) throw new RequestError(415, 'A screenshot must be a JPEG or a PNG image');
  return { extension: match[0], contents };
}

export async function readSubmission(request: FastifyRequest): Promise<Submission> {
  if (!request.isMultipart()) return { payload: parsePayload(request.body), screenshots: [] };

  let payload: unknown;
  const screenshots: Screenshot[] = [];
  for await (const part of request.parts()) {
    if (part.type === 'field' && part.fieldname === FEEDBACK_PART_NAMES.payload) {
      payload = parseJsonField(part.value);
    } else if (part.type === 'file' && part.fieldname === FEEDBACK_PART_NAMES.screenshot) {
      screenshots.push(parseScreenshot(await part.toBuffer()));
    } else {
      throw new RequestError(400, `Unknown ${part.type} "${part.fieldname}"`);
    }
  }
  return { payload: parsePayload(payload), screenshots };
}
