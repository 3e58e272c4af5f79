import { z } from 'zod';
import type { Instant } from '../calendar';
import { calendarDate, line } from '../fields';
import { GOALS } from './goals';

const PHONE = 'Enter a phone number like 07700 900123.';
const HEIGHT = 'Enter a height between 100 and 250 cm (3 ft 4 in to 8 ft 2 in).';
const WEIGHT = 'Enter a weight between 25 and 400 kg (4 to 62 stone).';
const UNITS = 'Enter a whole number of units, from 0 to 300.';

const phone = z
  .string(PHONE)
  .overwrite((typed) => typed.replace(/(\+44\s*)\(0\)/, '$1').replace(/[\s().\p{Pd}\p{Cf}]/gu, ''))
  .regex(/^(0\d{9,10}|(\+|00)[1-9]\d{7,14})$/, PHONE);

export const profileDetailsSchema = z.object({
  name: line(100, 'Enter your name.'),
  phone,
  dob: calendarDate,
  sexAtBirth: z.enum(['female', 'male'], 'Choose female or male.'),
  heightCm: z.number(HEIGHT).min(100, HEIGHT).max(250, HEIGHT),
  weightKg: z.number(WEIGHT).min(25, WEIGHT).max(400, WEIGHT),
  smoking: z.enum(['never', 'former', 'current'], 'Choose whether you smoke.'),
  alcoholUnitsWeek: z.int(UNITS).min(0, UNITS).max(300, UNITS),
  activity: z.enum(['low', 'medium', 'high'], 'Choose how active you are.'),
  goals: z
    .array(z.enum(GOALS))
    .max(50)
    .overwrite((goals) => [...new Set(goals)]),
});
export type ProfileDetails = z.infer<typeof profileDetailsSchema>;

export const profileInputSchema = profileDetailsSchema.extend({
  consent: z.literal(true, 'Rowan needs your consent to handle your health data.'),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export type Sex = ProfileDetails['sexAtBirth'];

export interface Profile extends ProfileDetails {
  userId: string;
  consentAt: Instant;
}
