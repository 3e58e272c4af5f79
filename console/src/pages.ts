import type { StaffRole } from '@rowan/core/roles';
import type { Icon } from '@tabler/icons-react';
import type { ComponentType } from 'react';
import { CLINIC_PAGES } from './clinics/pages';
import { KIT_PAGES } from './kits/pages';
import { LAB_PAGES } from './labs/pages';
import { CONTENT_PAGES } from './content/pages';
import { REVIEW_PAGES } from './reviews/pages';
import { STAFF_PAGES } from './staff/pages';

export interface ConsolePage {
  path: string;
  roles: StaffRole[];
  Component: ComponentType;
  /** A page without this is reached only from another page. */
  link?: { label: string; icon: Icon };
}

/** In the order of the navigation. Each role starts on its first page. */
export const PAGES: ConsolePage[] = [
  // GP
  ...REVIEW_PAGES,

  // Operations: labs
  ...LAB_PAGES,

  // Operations: kits
  ...KIT_PAGES,

  // Operations: clinics
  ...CLINIC_PAGES,

  // Editor
  ...CONTENT_PAGES,

  // Admin
  ...STAFF_PAGES,
];
