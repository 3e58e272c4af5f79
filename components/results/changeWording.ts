import { type Change, CHANGE_NAMES } from '@rowan/core/markers/change';
import { formatValueWithUnit } from '@rowan/core/markers/format';
import type { IconName } from '@/components/ui/Icon';

export const CHANGE_WORDING: Record<Change['kind'], { label: string; icon: IconName }> = {
  real_rise: { label: CHANGE_NAMES.real_rise, icon: 'trending-up' },
  real_fall: { label: CHANGE_NAMES.real_fall, icon: 'trending-down' },
  within_variation: { label: CHANGE_NAMES.within_variation, icon: 'swap-horizontal' },
};

/** "Up 14 nmol/L", "Down 0.3" or "No change". */
export function describeDifference(markerCode: string, { difference }: Change): string {
  if (difference === 0) return 'No change';
  const size = formatValueWithUnit({ markerCode, value: Math.abs(difference), comparator: null });
  // From 20% to 30% is not "up 10%".
  return `${difference > 0 ? 'Up' : 'Down'} ${size.replace('%', ' points')}`;
}
