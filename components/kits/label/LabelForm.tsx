import { zodResolver } from '@hookform/resolvers/zod';
import { NO_ANSWERS } from '@rowan/core/kits/answers';
import type { Kit } from '@rowan/core/kits/kit';
import { type ReactNode, useState } from 'react';
import { type FieldErrors, useForm } from 'react-hook-form';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { DiscardGuard, hasUnsavedTyping } from '@/components/ui/DiscardGuard';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { now } from '@/services/clock';
import { markCollected } from '@/stores/kits';
import { type Label, type LabelInput, labelSchema } from './labelSchema';
import { Questions } from './Questions';
import { SampleFields } from './SampleFields';

/** A picker cannot take the focus, so its fault might otherwise be scrolled out of sight. */
function pointOutTimeFault({ collectedAt }: FieldErrors<LabelInput>): void {
  if (collectedAt) toast('Check the date and time of your sample.', 'urgent');
}

export function LabelForm({ kit }: { kit: Kit }): ReactNode {
  // A clinic has already recorded the time and checked the kit, which leaves only the questions.
  const [wasRecorded] = useState(kit.collectedAt !== null);
  const form = useForm<LabelInput, unknown, Label>({
    resolver: zodResolver(labelSchema(kit)),
    defaultValues: {
      collectedAt: new Date(kit.collectedAt ?? kit.postedAt ?? kit.receivedAt ?? now()),
      kitId: wasRecorded ? kit.id : '',
      answers: NO_ANSWERS,
    },
  });

  async function save({ collectedAt, answers }: Label): Promise<void> {
    await markCollected(kit.id, collectedAt, answers);
    goBack();
  }

  return (
    <Screen
      title="Your sample"
      footer={<Button label="Save" onPress={form.handleSubmit(save, pointOutTimeFault)} />}
    >
      {!wasRecorded && <SampleFields kit={kit} form={form} />}
      <Questions kit={kit} control={form.control} />
      <DiscardGuard when={hasUnsavedTyping(form.formState)} />
    </Screen>
  );
}
