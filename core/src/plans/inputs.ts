import { z } from 'zod';
import { calendarDate, line } from '../fields';
import { GOALS } from '../profile/goals';

export const USUAL_REMINDER_TIME = '18:00';
export const CHOOSE_AN_ACTION = 'Choose at least one action.';

const uuid = (message: string): z.ZodGUID => z.guid(message).toLowerCase();

const resultSetId = uuid('Say which result the plan is for.');

const reminderTime = z.iso
  .time({ precision: z.TimePrecision.Minute, error: 'Give a time of day, like 18:30.' })
  .nullable();

export const planOptionsQuerySchema = z.object({ resultSetId });
export type PlanOptionsQuery = z.infer<typeof planOptionsQuerySchema>;

export const newPlanSchema = z.object({
  sourceResultSetId: resultSetId,
  goal: z.enum(GOALS, 'Choose a goal.'),
  /** Left out, the plan has every action proposed for its goal. */
  actionCodes: z.array(line(40), CHOOSE_AN_ACTION).min(1, CHOOSE_AN_ACTION).optional(),
  reminderTime: reminderTime.default(USUAL_REMINDER_TIME),
});
export type NewPlan = z.infer<typeof newPlanSchema>;

export const reminderSchema = z.object({ reminderTime });
export type ReminderInput = z.infer<typeof reminderSchema>;

/** A tick, or the undoing of one. Each has its own id, made by the phone. */
export const tickSchema = z.object({
  id: uuid('Give the tick a UUID.'),
  actionId: uuid('Say which action was done.'),
  date: calendarDate,
});
export type Tick = z.infer<typeof tickSchema>;
