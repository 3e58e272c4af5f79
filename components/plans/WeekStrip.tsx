import type { CalendarDate } from '@rowan/core/calendar';
import type { Plan } from '@rowan/core/plans/plan';
import { dayProgress } from '@rowan/core/plans/progress';
import { weekOf } from '@rowan/core/plans/ticks';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatWeekday } from '@/utils/dates';
import { Ring } from './Ring';

export function WeekStrip({ plan, today }: { plan: Plan; today: CalendarDate }): ReactNode {
  return (
    <Row gap="none" justify="space-between">
      {weekOf(today).map((day) => (
        <Day key={day} plan={plan} day={day} isToday={day === today} />
      ))}
    </Row>
  );
}

function Day({
  plan,
  day,
  isToday,
}: {
  plan: Plan;
  day: CalendarDate;
  isToday: boolean;
}): ReactNode {
  const { done, expected, percent } = dayProgress(plan, day);
  const weekday = formatWeekday(day);
  return (
    <Column
      accessible
      aria-label={`${isToday ? 'Today' : weekday}, ${done} of ${expected} done`}
      gap="xs"
      align="center"
    >
      <Ring percent={percent} size={30}>
        {percent === 100 && <Icon name="checkmark-sharp" size={15} color="accent" />}
        {percent < 100 && isToday && <Icon name="ellipse" size={9} color="accent" />}
      </Ring>
      <Text variant={isToday ? 'captionStrong' : 'caption'} color={isToday ? 'accent' : 'muted'}>
        {weekday.charAt(0)}
      </Text>
    </Column>
  );
}
