import type { ReactNode } from 'react';
import { useBusy } from '@/hooks/useBusy';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open while this runs, and afterwards until `visible` turns false. */
  onConfirm: () => unknown;
  danger?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  onConfirm,
  onClose,
  danger,
  error,
  children,
  ...sheet
}: Props): ReactNode {
  const [busy, confirm] = useBusy(onConfirm);
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        busy={busy}
        onPress={() => void confirm()}
      />
      <Button label={cancelLabel} variant="quiet" disabled={busy} onPress={onClose} />
    </>
  );
  return (
    <Sheet footer={buttons} onClose={() => busy || onClose()} {...sheet}>
      <Text color="muted">{message}</Text>
      {children}
      {error ? <Notice tone="urgent" message={error} /> : null}
    </Sheet>
  );
}
