import { Alert, Button, Group, Text } from '@mantine/core';
import { IconAlertCircle, IconHistory, IconRefreshAlert } from '@tabler/icons-react';
import type { ReactNode } from 'react';

const takeFocus = (element: HTMLElement | null): void => element?.focus();

export function ChangedNotice({ onRead }: { onRead(): void }): ReactNode {
  return (
    <Alert
      ref={takeFocus}
      tabIndex={-1}
      color="caution"
      icon={<IconRefreshAlert aria-hidden />}
      title="This result changed while you were reading it"
    >
      <Group justify="space-between">
        The lab sent a correction, or the customer's details changed. Check the values, the advice
        and your comment again.
        <Button color="caution" size="xs" onClick={onRead}>
          I've read it again
        </Button>
      </Group>
    </Alert>
  );
}

export function CorrectionNotice({ comment }: { comment: string }): ReactNode {
  return (
    <Alert
      role="note"
      color="info"
      icon={<IconHistory aria-hidden />}
      title="The lab has corrected or added to a released result"
    >
      Until you release this, the customer still sees the earlier report and this comment:
      <Text inherit fs="italic" mt={4} style={{ whiteSpace: 'pre-line' }}>
        {comment}
      </Text>
    </Alert>
  );
}

export function StaleNotice({
  message,
  onReload,
}: {
  message: string;
  onReload(): void;
}): ReactNode {
  return (
    <Alert
      color="urgent"
      icon={<IconAlertCircle aria-hidden />}
      title="This page may be out of date"
    >
      <Group justify="space-between">
        {message}
        <Button color="urgent" size="xs" onClick={onReload}>
          Reload the result
        </Button>
      </Group>
    </Alert>
  );
}
