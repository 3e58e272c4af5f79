import { notifications } from '@mantine/notifications';
import type { LabMessageEntry } from '@rowan/core/lab/held-messages';
import type { UseQueryResult } from '@tanstack/react-query';
import { useGet } from '../api/queries';

export const MESSAGES = '/staff/lab-messages';
export const URGENT_VALUES = '/staff/urgent-lab-values';

const REFRESH_MS = 20_000;

export function useMessages(path: string): UseQueryResult<LabMessageEntry[]> {
  return useGet(path, { refetchInterval: REFRESH_MS });
}

export function reportRerun(messages: LabMessageEntry[]): void {
  const held = messages.filter(({ status }) => status === 'held').length;
  const ofOne = held > 0 ? 'The message is still held.' : 'The message has been applied.';
  notifications.show({
    color: held > 0 ? 'caution' : 'accent',
    message:
      messages.length === 1 ? ofOne : `${messages.length - held} applied, ${held} still held.`,
  });
}
