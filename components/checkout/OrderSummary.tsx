import type { Quote } from '@rowan/core/billing/order';
import { firstRenewal, REMINDER_DAYS } from '@rowan/core/billing/schedule';
import { COLLECTION_NAMES, howOften } from '@rowan/core/billing/wording';
import { londonDate } from '@rowan/core/calendar';
import { getMarker, isCalculated, PANELS } from '@rowan/core/markers/catalogue';
import { listMarkers } from '@rowan/core/markers/format';
import { CLINIC_FEE_PENCE, pricePence } from '@rowan/core/markers/price';
import { measuredCodes, reportedCodes } from '@rowan/core/markers/selection';
import { formatPence, formatPounds } from '@rowan/core/money';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/services/clock';
import type { TestChoices } from '@/stores/checkout';
import { formatDay } from '@/utils/dates';
import { PriceLine } from './PriceLine';

/** One line a panel keeps the longest order to a screenful. */
function paidCodesByPanel(markerCodes: string[]): string[][] {
  const measured = measuredCodes(markerCodes);
  return PANELS.map((panel) =>
    measured.filter((code) => getMarker(code).panel === panel.code),
  ).filter((codes) => codes.length > 0);
}

export function OrderSummary({ choices, priceGbp }: Quote & { choices: TestChoices }): ReactNode {
  const now = useNow();
  const { markerCodes, collection, frequencyMonths } = choices;
  const free = reportedCodes(markerCodes).filter(isCalculated);
  const total = formatPounds(priceGbp);
  const { nextDispatch } = firstRenewal(londonDate(now), frequencyMonths);

  return (
    <FeatureCard label="Your test">
      <Column gap="sm">
        {paidCodesByPanel(markerCodes).map((codes) => (
          <PriceLine
            key={codes[0]}
            label={listMarkers(codes)}
            price={formatPence(pricePence(codes, 'home'))}
          />
        ))}
        {free.length > 0 && <PriceLine label={listMarkers(free)} price="Free" />}
        <PriceLine
          label={COLLECTION_NAMES[collection]}
          price={collection === 'clinic' ? formatPence(CLINIC_FEE_PENCE) : 'Included'}
        />
        <PriceLine label="Delivery and GP review" price="Included" />
      </Column>
      <Divider />
      <Column gap="xs">
        <PriceLine isTotal label="Total today" price={total} />
        <Text variant="small" color="muted">
          {`Then ${total} ${howOften(frequencyMonths)}, from ${formatDay(nextDispatch, now)}. We remind you ${REMINDER_DAYS} days before each payment.`}
        </Text>
      </Column>
    </FeatureCard>
  );
}
