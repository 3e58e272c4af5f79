import { Button, Group, Modal, type ModalProps, Stack } from '@mantine/core';
import { type ReactNode, useEffect, useState } from 'react';
import type { Tone } from '../theme';
import { Refusal } from './Refusal';
import type { Submission } from './useApiForm';

interface Props extends Pick<ModalProps, 'title' | 'size' | 'onClose' | 'children'> {
  form: Submission;
  submitLabel: string;
  tone?: Tone;
}

/** It is open while it is rendered. A stray click outside does not throw the typing away. */
export function FormModal({ form, submitLabel, tone, children, ...modal }: Props): ReactNode {
  useFocusBack();
  return (
    <Modal opened closeOnClickOutside={false} returnFocus={false} {...modal}>
      <form onSubmit={form.submit} noValidate>
        <Stack>
          {children}
          <Refusal message={form.refusal} />
          <Group justify="flex-end" gap="xs" mt={4}>
            <Button variant="subtle" color="neutral" onClick={modal.onClose}>
              Cancel
            </Button>
            <Button type="submit" color={tone} loading={form.isSending}>
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}

/** Mantine returns focus when a modal closes, but not when it is removed. */
function useFocusBack(): void {
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
}
