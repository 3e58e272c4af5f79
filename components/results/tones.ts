import type { Flag } from '@rowan/core/results/marker-result';
import type { VerdictKind } from '@rowan/core/results/verdict';
import type { Tone } from '@/constants/theme';

export const toneOf = (flag: Flag): Tone => (flag === 'not_reported' ? 'neutral' : flag);

export const VERDICT_TONES: Record<VerdictKind, Tone> = {
  awaiting_gp: 'info',
  retest: 'caution',
  same_day: 'urgent',
  soon: 'caution',
  routine: 'info',
  incomplete: 'info',
  outside_range: 'info',
  all_clear: 'normal',
};
