import type { Partner, PartnerWithKey } from '@rowan/core/lab/partners';
import { type ReactNode, useState } from 'react';
import { api } from '../api/client';
import { ConfirmModal } from '../ui/ConfirmModal';
import { RowButton } from '../ui/RowButton';

interface Props {
  partner: Partner;
  onNewKey(partner: PartnerWithKey): void;
}

export function KeyActions({ partner: { id, name, disabled }, onNewKey }: Props): ReactNode {
  const [task, setTask] = useState<'replace' | 'disable' | null>(null);
  const close = (): void => setTask(null);
  const path = `/staff/partners/${id}/key`;

  async function replaceKey(): Promise<void> {
    const partner = await api.post<PartnerWithKey>(path);
    close();
    onNewKey(partner);
  }

  return (
    <>
      {!disabled && <RowButton onClick={() => setTask('disable')}>Disable</RowButton>}
      <RowButton onClick={() => setTask('replace')}>New key</RowButton>
      {task === 'replace' && (
        <ConfirmModal
          title={`Make a new key for ${name}?`}
          text={
            disabled
              ? 'They can connect again with the new key. The old one stays disabled.'
              : 'Their present key stops working at once, so agree a time with them first.'
          }
          submitLabel="Make a new key"
          send={replaceKey}
          onClose={close}
        />
      )}
      {task === 'disable' && (
        <ConfirmModal
          title={`Disable the key of ${name}?`}
          text="Rowan will refuse everything that they send. To let them back in, make a new key."
          submitLabel="Disable"
          tone="urgent"
          send={() => api.delete(path)}
          success="The key has been disabled."
          onClose={close}
        />
      )}
    </>
  );
}
