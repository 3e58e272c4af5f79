import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { Tone } from '../theme';
import { FormModal } from './FormModal';
import { useApiForm } from './useApiForm';

interface Props {
  title: string;
  text: string;
  submitLabel: string;
  tone?: Tone;
  send(): Promise<unknown>;
  success?: string;
  onClose(): void;
}

export function ConfirmModal({ text, send, success, ...modal }: Props): ReactNode {
  const form = useApiForm({
    schema: z.object(),
    initialValues: {},
    send,
    success,
    onDone: modal.onClose,
  });
  return (
    <FormModal form={form} {...modal}>
      <Text>{text}</Text>
    </FormModal>
  );
}
