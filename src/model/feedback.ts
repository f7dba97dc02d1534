import { z } from 'zod';

import { notesSchema, shortTextSchema } from './fields';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com, or leave it empty.';

/** The complete list of what "diagnostics" means. */
const diagnosticsSchema = z.strictObject({
  appVersion: shortTextSchema,
  platform: shortTextSchema,
  systemVersion: shortTextSchema,
  screenSize: shortTextSchema,
});
export type Diagnostics = z.infer<typeof diagnosticsSchema>;

/** The body of `POST /feedback`, checked by the form and by the server. */
export const feedbackPayloadSchema = z.strictObject({
  message: notesSchema.regex(/\S/, 'Write a message.'),
  email: z.email(EMAIL_MESSAGE).max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE).nullable(),
  diagnostics: diagnosticsSchema.nullable(),
});
export type FeedbackPayload = z.infer<typeof feedbackPayloadSchema>;

/** Names of the parts of a multipart request. */
export const FEEDBACK_PART_NAMES = { payload: 'payload', screenshot: 'screenshots' } as const;

export interface OutboxMessage {
  id: string;
  message: string;
  email: string | null;
  includeDiagnostics: boolean;
  /** Relative to the screenshots directory, because iOS moves the app's container on every update. */
  screenshotUris: string[];
  status: 'queued' | 'sent' | 'failed';
  attempts: number;
  createdAt: string;
  updatedAt: string;
}
