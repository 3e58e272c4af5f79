import { listMarkers } from '@rowan/core/markers/format';
import { NOT_REPORTED_WORDING } from '@rowan/core/markers/not-reported';
import type { ResultSet } from '@rowan/core/results/result-set';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFreeKitAction } from './useFreeKitAction';

/** The markers that have no value, one card for each reason. */
export function NotReported({ set: { markers, kitId, status } }: { set: ResultSet }): ReactNode {
  const freeKit = useFreeKitAction(kitId);
  const reasons = [...new Set(markers.flatMap(({ rejectReason }) => rejectReason ?? []))];
  if (reasons.length === 0) return null;

  const codesFor = (reason: string): string[] =>
    markers
      .filter(({ rejectReason }) => rejectReason === reason)
      .map(({ markerCode }) => markerCode);

  return (
    <Section title="Not reported">
      {reasons.map((reason) => (
        <Card key={reason} gap="sm">
          <Badge tone="neutral" label={NOT_REPORTED_WORDING[reason].label} />
          <Text variant="bodyStrong">{listMarkers(codesFor(reason))}</Text>
          <Text variant="small">{NOT_REPORTED_WORDING[reason].text}</Text>
        </Card>
      ))}
      {status === 'ready' && freeKit && <Button variant="secondary" icon="refresh" {...freeKit} />}
    </Section>
  );
}
