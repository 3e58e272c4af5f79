import { Button, TextInput } from '@mantine/core';
import { typedCodeSchema } from '@rowan/core/sign-in';
import type { ReactNode } from 'react';
import { useApiForm } from '../ui/useApiForm';
import { StepForm, type StepWording } from './StepForm';

const schema = typedCodeSchema.pick({ code: true });

interface Props extends StepWording {
  label: string;
  send(code: string): Promise<void>;
  onStartAgain(): void;
  children?: ReactNode;
}

export function CodeStep({ label, send, onStartAgain, children, ...wording }: Props): ReactNode {
  const form = useApiForm({ schema, initialValues: { code: '' }, send: ({ code }) => send(code) });
  return (
    <>
      <StepForm {...wording} form={form}>
        {children}
        <TextInput
          label={label}
          inputMode="numeric"
          autoComplete="one-time-code"
          size="md"
          autoFocus
          styles={{ input: { letterSpacing: '0.3em', fontWeight: 600 } }}
          {...form.fields.getInputProps('code')}
        />
      </StepForm>
      <Button variant="subtle" fullWidth mt="xs" onClick={onStartAgain}>
        Start again
      </Button>
    </>
  );
}
