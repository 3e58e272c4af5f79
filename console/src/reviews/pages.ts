import { IconStethoscope } from '@tabler/icons-react';
import type { ConsolePage } from '../pages';
import { QueuePage } from './QueuePage';
import { ReviewPage } from './ReviewPage';

export const REVIEW_PAGES: ConsolePage[] = [
  {
    path: '/reviews',
    roles: ['gp'],
    Component: QueuePage,
    link: { label: 'Review queue', icon: IconStethoscope },
  },
  { path: '/reviews/:resultSetId', roles: ['gp'], Component: ReviewPage },
];
