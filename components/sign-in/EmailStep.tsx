import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@rowan/core/sign-in';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Intro } from '@/components/ui/Intro';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { requestCode } from '@/services/auth';
import { showOnForm } from '@/utils/formErrors';

interface Props {
  lastEmail: string;
  onSent: (email: string) => void;
}

export function EmailStep({ lastEmail, onSent }: Props): ReactNode {
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: lastEmail },
  });
  const { errors, isSubmitting } = form.formState;

  const send = form.handleSubmit(({ email }) => {
    // Android would not tell the next step of a keyboard that stayed open, and it would hide the button.
    Keyboard.dismiss();
    return requestCode(email).then(
      () => onSent(email),
      (error) => showOnForm(form, error),
    );
  });

  return (
    <Screen
      onExit={() => router.dismissTo('/welcome')}
      footer={<Button label="Send my code" busy={isSubmitting} onPress={send} />}
    >
      <Intro
        title="What's your email?"
        message="We'll send a code to sign you in, or to create your account. There's no password to remember."
      />
      <FormField
        control={form.control}
        name="email"
        label="Email address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={isSubmitting ? undefined : () => send()}
      />
      {errors.root?.message && <Notice tone="urgent" message={errors.root.message} />}
    </Screen>
  );
}
