import type { Tone } from '@/constants/theme';
import type { IconName } from './Icon';

/** Each tone has a shape of its own, so that colour never carries a meaning alone. */
export const TONE_ICONS: Record<Tone, IconName> = {
  low: 'arrow-down-circle',
  normal: 'checkmark-circle',
  high: 'arrow-up-circle',
  urgent: 'alert-circle',
  caution: 'warning',
  info: 'information-circle',
  neutral: 'remove-circle',
  accent: 'leaf',
};
