import { pricePence } from '@rowan/core/markers/price';
import { withMarkers, withoutMarkers } from '@rowan/core/markers/selection';
import { formatPence } from '@rowan/core/money';

export interface MarkerSelection {
  chosen: readonly string[];
  onChange: (markerCodes: string[]) => void;
}

interface GroupToggle {
  hasAll: boolean;
  /** What the markers not yet chosen would add to the price. */
  extraCost: string;
  toggle: () => void;
}

/** For a button that adds or removes several markers together. */
export function groupToggle(codes: string[], { chosen, onChange }: MarkerSelection): GroupToggle {
  const hasAll = codes.every((code) => chosen.includes(code));
  const withAll = withMarkers(chosen, codes);
  return {
    hasAll,
    extraCost: formatPence(pricePence(withAll, 'home') - pricePence(chosen, 'home')),
    toggle: () => onChange(hasAll ? withoutMarkers(chosen, codes) : withAll),
  };
}
