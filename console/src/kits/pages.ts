import { IconClockExclamation } from '@tabler/icons-react';
import type { ConsolePage } from '../pages';
import { OverdueKitsPage } from './OverdueKitsPage';

export const KIT_PAGES: ConsolePage[] = [
  {
    path: '/overdue-kits',
    roles: ['operations'],
    Component: OverdueKitsPage,
    link: { label: 'Overdue kits', icon: IconClockExclamation },
  },
];
