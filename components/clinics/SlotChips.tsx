import { inLondon, type Instant } from '@rowan/core/calendar';
import { isMorningSlot } from '@rowan/core/clinics/timing';
import type { ReactNode } from 'react';
import { Chips } from '@/components/ui/Chips';
import { formatTime } from '@/utils/dates';

const NOON = 12;
// Three fit across the narrowest phone.
const CHIP_WIDTH = 90;

interface Props {
  slots: Instant[];
  prefersMorning: boolean;
  value: Instant | null;
  onChange: (slot: Instant) => void;
}

/** One day's free times, in two groups. */
export function SlotChips({ slots, prefersMorning, ...choice }: Props): ReactNode {
  function groupOf(slot: Instant): string {
    if (prefersMorning) return isMorningSlot(slot) ? 'Best for your test' : 'Other times';
    return inLondon(slot).getHours() < NOON ? 'Morning' : 'Afternoon';
  }
  const options = slots.map((slot) => ({
    value: slot,
    label: formatTime(inLondon(slot)),
    minWidth: CHIP_WIDTH,
  }));
  return [...new Set(slots.map(groupOf))].map((group) => (
    <Chips
      key={group}
      label={group}
      options={options.filter(({ value }) => groupOf(value) === group)}
      {...choice}
    />
  ));
}
