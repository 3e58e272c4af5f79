import type { Kit } from '@rowan/core/kits/kit';
import { listMarkers } from '@rowan/core/markers/format';
import { NOT_REPORTED_WORDING } from '@rowan/core/markers/not-reported';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';

export function FailureReasons({ kit: { failedMarkers } }: { kit: Kit }): ReactNode {
  const reasons = [...new Set(failedMarkers.map(({ reason }) => reason))];
  if (reasons.length === 0) return null;

  const codesFailedBy = (cause: string): string[] =>
    failedMarkers.filter(({ reason }) => reason === cause).map(({ markerCode }) => markerCode);
  return (
    <FeatureCard label="What happened">
      {reasons.map((reason) => (
        <Column key={reason} gap="xs">
          <Text variant="subheading">{NOT_REPORTED_WORDING[reason].label}</Text>
          <Text>{NOT_REPORTED_WORDING[reason].text}</Text>
          <Text variant="small" color="muted">
            Not tested: {listMarkers(codesFailedBy(reason))}
          </Text>
        </Column>
      ))}
    </FeatureCard>
  );
}
