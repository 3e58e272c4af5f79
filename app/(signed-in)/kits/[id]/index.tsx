import type { ReactNode } from 'react';
import { Tracker } from '@/components/kits/Tracker';
import { WithKit } from '@/components/kits/WithKit';

export default function KitScreen(): ReactNode {
  return <WithKit>{(kit) => <Tracker kit={kit} />}</WithKit>;
}
