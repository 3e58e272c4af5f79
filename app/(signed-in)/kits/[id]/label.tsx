import type { ReactNode } from 'react';
import { LabelForm } from '@/components/kits/label/LabelForm';
import { WithKit } from '@/components/kits/WithKit';

export default function LabelScreen(): ReactNode {
  return <WithKit>{(kit) => <LabelForm kit={kit} />}</WithKit>;
}
