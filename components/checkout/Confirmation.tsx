import { formatAddress } from '@rowan/core/address';
import type { PlacedOrder } from '@rowan/core/billing/subscription';
import { formatPounds } from '@rowan/core/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Drawing } from '@/components/brand/Drawing';
import { goBack } from '@/components/navigation/goBack';
import { PushPermissionCard } from '@/components/notifications/PushPermissionCard';
import { Button } from '@/components/ui/Button';
import { Intro } from '@/components/ui/Intro';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/services/clock';
import { formatDay } from '@/utils/dates';

const SAMPLE_STEPS = {
  home: {
    icon: 'water-outline',
    title: 'Collect your sample',
    description: 'The app guides you through the finger-prick. Then you post it to the lab.',
  },
  clinic: {
    icon: 'calendar-outline',
    title: 'Visit a clinic',
    description: 'Book a time in the app and take your kit along. A nurse does the rest.',
  },
} as const;

export function Confirmation({ subscription, kit }: PlacedOrder): ReactNode {
  const now = useNow();
  const price = formatPounds(subscription.priceGbp);
  const footer = (
    <>
      <Button label="Track your kit" onPress={() => router.replace(`/kits/${kit.id}`)} />
      <Button label="Done" variant="quiet" onPress={goBack} />
    </>
  );

  return (
    <Screen exit="none" footer={footer}>
      <Drawing name="kit" width={170} />
      <Intro
        align="center"
        title="Your kit is ordered"
        message={`You paid ${price}. Your next payment is ${price} on ${formatDay(subscription.nextDispatch, now)}.`}
      />
      <PushPermissionCard />
      <ListGroup title="What happens next">
        <ListRow
          icon="cube-outline"
          title="We post your kit"
          description={formatAddress(kit.address)}
        />
        <ListRow {...SAMPLE_STEPS[kit.collection]} />
        <ListRow
          icon="pulse-outline"
          title="A GP reviews your results"
          description="They're usually ready within 48 hours of your sample reaching the lab."
        />
      </ListGroup>
    </Screen>
  );
}
