import { TextInput } from '@mantine/core';
import { codeRequestSchema } from '@rowan/core/sign-in';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { useApiForm } from '../ui/useApiForm';
import { StepForm } from './StepForm';

const FIRST_TIME = {
  title: 'Sign in to the console',
  text: "For Rowan's staff. You'll need your email and your authenticator app.",
};

const AGAIN = {
  title: 'Your session has ended',
  text: 'Sign in again to carry on. Anything you had typed is still there.',
};

interface Props {
  email: string;
  hasSessionEnded: boolean;
  onSent(email: string): void;
}

export function EmailStep({ email, hasSessionEnded, onSent }: Props): ReactNode {
  const form = useApiForm({
    schema: codeRequestSchema,
    initialValues: { email },
    send: (request) => api.post('/staff/auth/request', request).then(() => request.email),
    onDone: onSent,
  });
  return (
    <StepForm {...(hasSessionEnded ? AGAIN : FIRST_TIME)} submitLabel="Email me a code" form={form}>
      <TextInput
        label="Work email"
        type="email"
        autoComplete="username"
        size="md"
        autoFocus
        {...form.fields.getInputProps('email')}
      />
    </StepForm>
  );
}
