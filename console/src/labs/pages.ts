import { IconInbox, IconKey, IconUrgent } from '@tabler/icons-react';
import type { ConsolePage } from '../pages';
import { CodeMapPage } from './CodeMapPage';
import { MessagesPage } from './MessagesPage';
import { PartnersPage } from './PartnersPage';
import { UrgentValuesPage } from './UrgentValuesPage';

export const LAB_PAGES: ConsolePage[] = [
  {
    path: '/urgent-lab-values',
    roles: ['gp'],
    Component: UrgentValuesPage,
    link: { label: 'Urgent lab values', icon: IconUrgent },
  },
  {
    path: '/lab-messages',
    roles: ['operations'],
    Component: MessagesPage,
    link: { label: 'Lab messages', icon: IconInbox },
  },
  {
    path: '/partners',
    roles: ['operations'],
    Component: PartnersPage,
    link: { label: 'Labs and shippers', icon: IconKey },
  },
  { path: '/partners/:labId/codes', roles: ['operations'], Component: CodeMapPage },
];
