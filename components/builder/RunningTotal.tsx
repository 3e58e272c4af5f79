import { quoteFor, type TestPackage } from '@rowan/core/billing/order';
import { tubesFor } from '@rowan/core/markers/tubes';
import { formatPounds } from '@rowan/core/money';
import type { ReactNode } from 'react';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/utils/countOf';

function describe({ markerCodes, collection }: TestPackage): string {
  if (markerCodes.length === 0) return 'Choose at least one marker';
  const tubes = countOf(tubesFor(markerCodes, collection).length, 'tube');
  const place = collection === 'clinic' ? ', at a clinic' : '';
  return `${countOf(markerCodes.length, 'marker')}, ${tubes}${place}`;
}

export function RunningTotal({ choices }: { choices: TestPackage }): ReactNode {
  const total = formatPounds(choices.markerCodes.length > 0 ? quoteFor(choices).priceGbp : 0);
  const contents = describe(choices);
  return (
    <Row accessible aria-live="polite" aria-label={`Total ${total} a test. ${contents}`}>
      <Text variant="small" color="muted" grow>
        {contents}
      </Text>
      <Figure size="heading" value={total} unit="a test" />
    </Row>
  );
}
