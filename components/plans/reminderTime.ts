import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The picker wants a whole date. No clocks changed on this one. */
export const fromReminderTime = (time: string): Date => parseISO(`2024-01-17T${time}`);

export const toReminderTime = (date: Date): string => format(date, 'HH:mm');
