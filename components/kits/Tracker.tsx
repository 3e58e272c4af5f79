import { hasFailed } from '@rowan/core/kits/free-kit';
import type { Kit } from '@rowan/core/kits/kit';
import type { ReactNode } from 'react';
import { BookingCard } from '@/components/clinics/BookingCard';
import { Button } from '@/components/ui/Button';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Screen } from '@/components/ui/Screen';
import { pullToRefresh } from '@/services/sync';
import { BestTimeCard } from './BestTimeCard';
import { FailureReasons } from './FailureReasons';
import { KitDetails } from './KitDetails';
import { KitHeadline } from './KitHeadline';
import { KitNotices } from './KitNotices';
import { nextSteps } from './nextSteps';
import { OtherKits } from './OtherKits';
import { PreparationList } from './PreparationList';
import { awaitsFingerPrick, awaitsSample } from './progress';
import { ReportLost } from './ReportLost';
import { Timeline } from './Timeline';

export function Tracker({ kit }: { kit: Kit }): ReactNode {
  const buttons = nextSteps(kit).map((step, index) => (
    <Button key={step.label} variant={index === 0 ? 'primary' : 'quiet'} {...step} />
  ));
  return (
    // The key scrolls back to the top when the kit moves on, so that its news or warning is seen.
    <Screen
      key={kit.lostAt ?? kit.status}
      title="Your kit"
      onRefresh={pullToRefresh}
      footer={buttons.length > 0 && buttons}
    >
      <KitNotices kit={kit} />
      <FeatureCard
        label={kit.collection === 'home' ? 'Home kit' : 'Clinic kit'}
        tone={hasFailed(kit) ? 'caution' : 'accent'}
      >
        <KitHeadline kit={kit} />
      </FeatureCard>
      {awaitsFingerPrick(kit) && kit.status === 'delivered' && <BestTimeCard kit={kit} />}
      <BookingCard kit={kit} />
      <FailureReasons kit={kit} />
      <Timeline kit={kit} />
      {awaitsSample(kit) && <PreparationList kit={kit} />}
      <KitDetails kit={kit} />
      <ReportLost kit={kit} />
      <OtherKits kit={kit} />
    </Screen>
  );
}
