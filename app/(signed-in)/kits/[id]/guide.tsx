import type { ReactNode } from 'react';
import { Guide } from '@/components/kits/guide/Guide';
import { WithKit } from '@/components/kits/WithKit';

export default function GuideScreen(): ReactNode {
  // Recording the sample starts the guide afresh, on its page about posting.
  return <WithKit>{(kit) => <Guide key={kit.collectedAt} kit={kit} />}</WithKit>;
}
