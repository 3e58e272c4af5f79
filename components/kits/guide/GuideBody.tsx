import type { Kit } from '@rowan/core/kits/kit';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { BestTimeCard } from '../BestTimeCard';
import { PreparationList } from '../PreparationList';
import type { GuidePage } from './pages';
import { Tips } from './Tips';

export function GuideBody({ kit, page }: { kit: Kit; page: GuidePage }): ReactNode {
  useAnnouncement(`${page.title}. ${page.instruction}`);
  return (
    <>
      {page.drawing}
      <Column gap="sm">
        <Text role="heading" variant="title">
          {page.title}
        </Text>
        <Text style={{ fontSize: 18, lineHeight: 26 }}>{page.instruction}</Text>
      </Column>
      {page.kind === 'plan' ? <Plan kit={kit} /> : <Tips tips={page.tips} />}
    </>
  );
}

function Plan({ kit }: { kit: Kit }): ReactNode {
  return (
    <>
      {kit.status !== 'ordered' && <BestTimeCard kit={kit} />}
      <Notice
        title="A finger-prick doesn't suit everyone"
        message="A clinic is safer if you take blood thinners, tend to faint, or have a bleeding disorder, poor circulation or lymphoedema in an arm. You can switch to clinic visits in your subscription."
      />
      <PreparationList kit={kit} />
    </>
  );
}
