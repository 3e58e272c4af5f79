import type { ProfileInput } from '@rowan/core/profile/profile';
import { type ReactNode, useState } from 'react';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { Button } from '@/components/ui/Button';
import { Intro } from '@/components/ui/Intro';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { signOut } from '@/services/auth';
import { saveProfile } from '@/stores/profile';
import { showOnForm } from '@/utils/formErrors';
import { type Step, STEPS } from './steps';

export function Onboarding(): ReactNode {
  const form = useProfileForm();
  const [step, setStep] = useState(STEPS[0]);
  const index = STEPS.indexOf(step);
  const [previous, next] = [STEPS[index - 1], STEPS[index + 1]];
  const failure = form.formState.errors.root?.message;
  useAnnouncement(step.title);

  async function continueTo(later: Step): Promise<void> {
    if (await form.trigger(step.asks, { shouldFocus: true })) setStep(later);
  }

  function showFirstFault(): void {
    setStep(
      STEPS.find(({ asks }) => asks.some((name) => form.getFieldState(name).invalid)) ?? step,
    );
  }

  async function finish(input: ProfileInput): Promise<void> {
    try {
      await saveProfile(input);
    } catch (error) {
      showOnForm(form, error);
      showFirstFault();
    }
  }

  const footer = next ? (
    <Button label="Continue" onPress={() => continueTo(next)} />
  ) : (
    <>
      {failure && <Notice tone="urgent" message={failure} />}
      <Button label="Finish" onPress={form.handleSubmit(finish, showFirstFault)} />
    </>
  );

  return (
    <Screen
      progress={{ step: index + 1, total: STEPS.length }}
      exit={previous ? 'back' : 'none'}
      onExit={previous && (() => setStep(previous))}
      footer={footer}
    >
      <Intro title={step.title} message={step.message} />
      <step.Fields control={form.control} />
      {!previous && (
        <Button variant="quiet" compact label="Use a different email" onPress={signOut} />
      )}
    </Screen>
  );
}
