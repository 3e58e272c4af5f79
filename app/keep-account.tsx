import type { ReactNode } from 'react';
import { KeepAccount } from '@/components/account/KeepAccount';
import { useSynced } from '@/hooks/useSynced';
import { accountStore } from '@/stores/account';

export default function KeepAccountScreen(): ReactNode {
  const purgeDueAt = useSynced(accountStore)?.purgeDueAt;
  return purgeDueAt ? <KeepAccount purgeDueAt={purgeDueAt} /> : null;
}
