import type { Subscription } from '@rowan/core/billing/subscription';
import { type ReactNode, useState } from 'react';
import { Builder, type BuilderStep } from '@/components/builder/Builder';
import { goBack } from '@/components/navigation/goBack';
import type { TestChoices } from '@/stores/checkout';
import { ActionSheet } from './ActionSheet';

interface Props {
  subscription: Subscription;
  firstStep: BuilderStep;
}

export function ChangeTest({ subscription, firstStep }: Props): ReactNode {
  const [choices, setChoices] = useState<TestChoices | null>(null);
  return (
    <>
      <Builder
        initial={subscription}
        firstStep={firstStep}
        finishLabel="Review changes"
        onFinish={setChoices}
      />
      {choices && (
        <ActionSheet
          subscription={subscription}
          request={{ action: 'change', ...choices }}
          title="Change your test"
          message="You pay nothing today. A kit you've already paid for stays as it is."
          confirmLabel="Save changes"
          doneMessage="Your changes apply from your next kit."
          onClose={() => setChoices(null)}
          onDone={goBack}
        />
      )}
    </>
  );
}
