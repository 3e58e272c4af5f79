import { Badge } from '@mantine/core';
import type { Referral } from '@rowan/core/results/guidance';
import {
  type Icon,
  IconAlertTriangle,
  IconCalendar,
  IconCheck,
  IconClock,
} from '@tabler/icons-react';
import type { ReactNode } from 'react';
import type { Tone } from '../theme';

const LOOKS: Record<Referral, { label: string; tone: Tone; icon: Icon }> = {
  same_day: { label: 'Same day', tone: 'urgent', icon: IconAlertTriangle },
  soon: { label: 'Within 2 weeks', tone: 'high', icon: IconClock },
  routine: { label: 'Routine referral', tone: 'info', icon: IconCalendar },
  none: { label: 'No referral', tone: 'neutral', icon: IconCheck },
};

export function UrgencyBadge({ urgency }: { urgency: Referral }): ReactNode {
  const { label, tone, icon: Icon } = LOOKS[urgency];
  return (
    <Badge
      color={tone}
      variant={urgency === 'same_day' ? 'filled' : 'light'}
      leftSection={<Icon size={14} aria-hidden />}
    >
      {label}
    </Badge>
  );
}
