import type { FeedbackSender, SendOutcome } from '@/device/device';

const FAILURES: SendOutcome[] = ['rejected', 'server_error', 'timeout', 'unreachable'];

/** Logs a message instead of sending it. A message that names a failure, such as "timeout", gets that outcome. */
export const fakeFeedbackSender: FeedbackSender = {
  async send({ payload }) {
    const outcome = FAILURES.find((failure) => payload.message.includes(failure)) ?? 'accepted';
    console.info(`Fake feedback sender: ${outcome}`, payload);
    return outcome;
  },
};
