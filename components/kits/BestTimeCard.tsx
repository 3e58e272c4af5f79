import type { Kit } from '@rowan/core/kits/kit';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/services/clock';
import { describeBestTime } from './bestTime';

export function BestTimeCard({ kit }: { kit: Kit }): ReactNode {
  const { day, hours, note } = describeBestTime(kit, useNow());
  return (
    <FeatureCard label="Best time to collect" gap="sm">
      <Column gap="xs">
        <Text variant="heading">{`${day}, ${hours}`}</Text>
        <Text variant="small" color="muted">
          {note}
        </Text>
      </Column>
    </FeatureCard>
  );
}
