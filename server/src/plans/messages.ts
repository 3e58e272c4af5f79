import type { Message } from '@rowan/core/notifications/notification';

const message = (title: string, body: string): Message => ({
  kind: 'plan',
  title,
  body,
  route: '/plan',
});

/** None names a goal, an action or a reason, as each would hint at a result. */
export const PLAN_MESSAGES = {
  reminder: message('A moment for your plan', "There's still something to tick off."),
  changed: message('Your plan has changed', 'Open Rowan to see what we have taken out of it.'),
  paused: message("We've paused your plan", 'Open Rowan to see why.'),
};
