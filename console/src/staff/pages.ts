import { IconHistory, IconUsers } from '@tabler/icons-react';
import type { ConsolePage } from '../pages';
import { AuditPage } from './AuditPage';
import { StaffPage } from './StaffPage';

export const STAFF_PAGES: ConsolePage[] = [
  {
    path: '/staff',
    roles: ['admin'],
    Component: StaffPage,
    link: { label: 'Staff', icon: IconUsers },
  },
  {
    path: '/audit',
    roles: ['admin'],
    Component: AuditPage,
    link: { label: 'Audit trail', icon: IconHistory },
  },
];
