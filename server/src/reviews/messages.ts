import { isDeepStrictEqual } from 'node:util';
import type { Message } from '@rowan/core/notifications/notification';
import type { Report } from '@rowan/core/results/result-set';

// These go out by push and email, so they name no marker and no value.

const WORDING = {
  ready: {
    title: 'Your results are ready',
    body: 'A GP has reviewed them and left you a comment.',
  },
  corrected: {
    title: 'Your results have been updated',
    body: 'The lab sent a correction, and a GP has reviewed it. Open Rowan to see what changed.',
  },
  revised: {
    title: 'Your results have been updated',
    body: 'The lab told us more about your test, and a GP has reviewed it. Open Rowan to read their comment.',
  },
  retest: {
    title: 'We need a new sample',
    body: "The lab couldn't test this one. Open Rowan to see why, and what you can do next.",
  },
  testedAfterAll: {
    title: 'The lab has tested your sample after all',
    body: "A GP is reviewing your results, and we'll tell you when they're ready.",
  },
};

export function resultNews(news: keyof typeof WORDING, resultSetId: string): Message {
  return { kind: 'result', ...WORDING[news], route: `/results/${resultSetId}` };
}

/** Null when a second release leaves the report as the customer has already read it. */
export function releaseNews(
  before: Report | null,
  after: Report,
  resultSetId: string,
): Message | null {
  if (!before) return resultNews('ready', resultSetId);
  if (after.corrections.length > before.corrections.length) {
    return resultNews('corrected', resultSetId);
  }
  return isDeepStrictEqual(before, after) ? null : resultNews('revised', resultSetId);
}

export const MISSED_CALL: Message = {
  kind: 'account',
  title: 'A Rowan GP is trying to call you',
  body: 'Please keep your phone with you, and check that the number in your profile is right. If you feel unwell, call NHS 111, or 999 in an emergency.',
  route: '/account',
};

export const SAME_DAY_ALERT = {
  subject: 'A same-day result needs a GP now',
  text: 'It is at the top of the review queue. The customer must be called today, before it is released.',
};
