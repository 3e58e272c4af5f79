import { Anchor } from '@mantine/core';
import { GOAL_NAMES } from '@rowan/core/profile/goals';
import type { Review } from '@rowan/core/reviews/review';
import type { ReactNode } from 'react';
import { Facts } from '../ui/Facts';
import { formatDate } from '../ui/format';
import { Panel } from '../ui/Panel';

const SMOKING = { never: 'Never', former: 'Used to', current: 'Smokes' };
const ACTIVITY = { low: 'Low', medium: 'Moderate', high: 'High' };

export function PhoneLink({ phone }: { phone: string }): ReactNode {
  return (
    <Anchor inherit c="inherit" href={`tel:${phone}`} underline="always">
      {phone.replace(/^(07\d{3})/, '$1 ')}
    </Anchor>
  );
}

export function CustomerPanel({ customer }: Pick<Review, 'customer'>): ReactNode {
  const { heightCm, weightKg, bmi } = customer;
  return (
    <Panel title="Customer">
      <Facts
        facts={{
          Born: formatDate(customer.dob),
          Phone: <PhoneLink phone={customer.phone} />,
          Smoking: SMOKING[customer.smoking],
          BMI: `${bmi} (${Math.round(heightCm)} cm, ${Math.round(weightKg)} kg)`,
          Alcohol: `${customer.alcoholUnitsWeek} units a week`,
          Activity: ACTIVITY[customer.activity],
          Goals: customer.goals.map((goal) => GOAL_NAMES[goal]).join(', ') || null,
        }}
      />
    </Panel>
  );
}
