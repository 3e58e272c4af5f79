import { Button, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Refusal } from '../ui/Refusal';
import type { Submission } from '../ui/useApiForm';

export interface StepWording {
  title: string;
  text: string;
  submitLabel: string;
}

interface Props extends StepWording {
  form: Submission;
  children: ReactNode;
}

export function StepForm({ title, text, submitLabel, form, children }: Props): ReactNode {
  return (
    <form onSubmit={form.submit} noValidate>
      <Stack>
        <Stack gap={6}>
          <Title size={22}>{title}</Title>
          <Text c="dimmed" style={{ overflowWrap: 'anywhere' }}>
            {text}
          </Text>
        </Stack>
        {children}
        <Refusal message={form.refusal} />
        <Button type="submit" size="md" loading={form.isSending}>
          {submitLabel}
        </Button>
      </Stack>
    </form>
  );
}
