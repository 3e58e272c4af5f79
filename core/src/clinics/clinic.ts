import { z } from 'zod';
import { type Address, addressSchema } from '../address';
import type { Instant } from '../calendar';
import { calendarDate, line, optional, wholeNumber } from '../fields';

export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const MOST_CLINICS_LISTED = 20;
export const MOST_PERIODS_A_DAY = 4;

const clockTime = z.iso.time({ precision: -1, error: 'Enter a time like 08:30.' });

const periodSchema = z
  .object({ opens: clockTime, closes: clockTime })
  .refine(({ opens, closes }) => opens < closes, {
    path: ['closes'],
    error: 'Close later than you open.',
  });

/** A stretch of opening hours, as a London clock shows them. */
export type Period = z.infer<typeof periodSchema>;

const daySchema = z
  .array(periodSchema)
  .max(MOST_PERIODS_A_DAY, `Use ${MOST_PERIODS_A_DAY} sets of hours a day, or fewer.`)
  .overwrite((periods) => [...periods].sort((one, other) => one.opens.localeCompare(other.opens)))
  .refine(
    (periods) => periods.every(({ opens }, index) => opens >= (periods[index - 1]?.closes ?? '')),
    'These hours overlap.',
  );

export const clinicDetailsSchema = z.object({
  name: line(80, "Enter the clinic's name."),
  address: addressSchema,
  slotMinutes: wholeNumber(5, 120),
  /** How many customers can have the same slot. */
  capacity: wholeNumber(1, 50),
  hours: z.record(z.enum(WEEKDAYS), daySchema),
  closedDates: z.array(calendarDate).max(366, 'Remove the closed dates that have passed.'),
  isOpen: z.boolean('Say whether the clinic is open.'),
});
export type ClinicDetails = z.infer<typeof clinicDetailsSchema>;

export const clinicChangeSchema = clinicDetailsSchema.extend({
  /** Without this, a change that leaves any booking with no place is refused. */
  cancelAffectedBookings: z.boolean().default(false),
});
export type ClinicChange = z.infer<typeof clinicChangeSchema>;

/** A clinic as operations staff see it. */
export interface ManagedClinic extends ClinicDetails {
  id: string;
}

export const clinicSearchSchema = z.object({
  search: optional(line(100)),
  /** Leaves out slots before this day. */
  from: calendarDate.optional(),
});
export type ClinicSearch = z.infer<typeof clinicSearchSchema>;

/** A clinic as customers see it. */
export interface Clinic {
  id: string;
  name: string;
  address: Address;
  /** When its free slots start, soonest first. A list of clinics gives only the first few. */
  slots: Instant[];
}
