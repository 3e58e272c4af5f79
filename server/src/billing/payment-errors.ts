import { ApiError, conflict, unavailable } from '../http/api-error';
import type { Log } from '../platform/log';

export function accountLeaving(): ApiError {
  return conflict(
    'deletion_requested',
    "We can't take a payment while your account is being deleted.",
  );
}

export function paymentDeclined(reason: string): ApiError {
  return new ApiError(402, { code: 'payment_declined', message: reason });
}

/** The gateway's answer. Its silence is logged and becomes a 503. */
export async function answerOf<Answer>(call: Promise<Answer>, log: Log): Promise<Answer> {
  try {
    return await call;
  } catch (err) {
    log.warn({ err }, 'The payment gateway did not answer');
    throw unavailable(
      'payments_unreachable',
      "We couldn't reach the payment service. Try again in a moment: you won't be charged twice.",
    );
  }
}
