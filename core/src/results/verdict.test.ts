import { expect, test } from 'vitest';
import { verdictOf } from './verdict';

test.each([
  ['none', ['normal', 'normal'], 'all_clear'],
  ['none', ['normal', 'low'], 'outside_range'],
  ['none', ['normal', 'not_reported'], 'incomplete'],
  ['none', ['high', 'not_reported'], 'incomplete'],
  ['routine', ['normal'], 'routine'],
  ['same_day', ['high', 'not_reported'], 'same_day'],
])('a referral of %s with flags %j reads as %s', (referral, flags, kind) => {
  const markers = flags.map((flag) => ({ flag }));
  expect(verdictOf({ status: 'ready', referral, markers }).kind).toBe(kind);
});
