import type { Plan } from '@rowan/core/plans/plan';
import { formatDay } from '@/utils/dates';

/** "Mon 4 Jan to Sun 7 Feb" */
export function formatSpan({ startedAt, endedAt }: Plan, now: Date): string {
  const start = formatDay(startedAt, now);
  if (!endedAt) return `Since ${start}`;
  return endedAt === startedAt ? start : `${start} to ${formatDay(endedAt, now)}`;
}
