import type { ReactNode } from 'react';
import { FreeKitForm } from '@/components/kits/FreeKitForm';
import { WithKit } from '@/components/kits/WithKit';

export default function FreeKitScreen(): ReactNode {
  return <WithKit>{(kit) => <FreeKitForm kit={kit} />}</WithKit>;
}
