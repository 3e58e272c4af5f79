import { Text } from '@mantine/core';
import { ALERT_AFTER_HOURS, RESULTS_TARGET_HOURS } from '@rowan/core/reviews/review';
import type { ReactNode } from 'react';

const SHORT_OF_TIME_MINUTES = (RESULTS_TARGET_HOURS - ALERT_AFTER_HOURS) * 60;

export function TimeLeft({ minutes }: { minutes: number }): ReactNode {
  const size = Math.abs(minutes);
  const span = size < 60 ? `${size} min` : `${Math.floor(size / 60)} h`;
  if (minutes > SHORT_OF_TIME_MINUTES) return <span>{span} left</span>;
  return (
    <Text span inherit fw={600} c={minutes < 0 ? 'urgent' : 'high'}>
      {span} {minutes < 0 ? 'overdue' : 'left'}
    </Text>
  );
}
