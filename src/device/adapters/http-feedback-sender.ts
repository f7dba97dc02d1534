import axios, { AxiosError, isAxiosError } from 'axios';

import { FEEDBACK_PART_NAMES, type FeedbackPayload } from '@/model/feedback';

import type { FeedbackRequest, FeedbackSender, SendOutcome } from '../device';

const REQUEST_TIMEOUT_MS = 15_000;

function createRequestBody({ payload, screenshots }: FeedbackRequest): FeedbackPayload | FormData {
  if (screenshots.length === 0) return payload;
  const form = new FormData();
  form.append(FEEDBACK_PART_NAMES.payload, JSON.stringify(payload));
  // React Native's FormData also takes `{ uri, name, type }`, which the DOM types do not describe.
  for (const screenshot of screenshots) form.append(FEEDBACK_PART_NAMES.screenshot, screenshot as Blob);
  return form;
}

function classifyStatus(status: number): SendOutcome {
  if (status >= 200 && status < 300) return 'accepted';
  return status >= 400 && status < 500 ? 'rejected' : 'server_error';
}

/** `serverUrl` may be given with or without the `/feedback` path. */
export function createHttpFeedbackSender(serverUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): FeedbackSender {
  const endpointUrl = `${serverUrl.replace(/(\/feedback)?\/?$/, '')}/feedback`;
  return {
    async send(request) {
      const body = createRequestBody(request);
      try {
        const response = await axios.post(endpointUrl, body, {
          timeout: timeoutMs,
          headers: {
            'Idempotency-Key': request.idempotencyKey,
            // Android rejects a form body under axios's default content type. The platform adds the boundary.
            'Content-Type': body instanceof FormData ? 'multipart/form-data' : 'application/json',
          },
          validateStatus: null,
        });
        return classifyStatus(response.status);
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        return error.code === AxiosError.ECONNABORTED ? 'timeout' : 'unreachable';
      }
    },
  };
}
