import { DELAYS, type OverdueKit } from '@rowan/core/kits/delays';
import { IconCircleCheck } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useGet } from '../api/queries';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { DelaySection } from './DelaySection';

export function OverdueKitsPage(): ReactNode {
  const overdue = useGet<OverdueKit[]>('/staff/kits/overdue');
  return (
    <Page
      title="Overdue kits"
      description="Kits that have waited too long at one step, longest wait first."
    >
      <Loaded
        query={overdue}
        empty={
          <EmptyState
            icon={IconCircleCheck}
            title="Nothing is overdue"
            text="Every kit is moving on time."
          />
        }
      >
        {(kits) =>
          DELAYS.map((delay) => (
            <DelaySection
              key={delay}
              delay={delay}
              kits={kits.filter((kit) => kit.delay === delay)}
            />
          ))
        }
      </Loaded>
    </Page>
  );
}
