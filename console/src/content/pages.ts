import { IconBooks } from '@tabler/icons-react';
import type { ConsolePage } from '../pages';
import { EditorPage } from './EditorPage';
import { LibraryPage } from './LibraryPage';

export const CONTENT_PAGES: ConsolePage[] = [
  {
    path: '/content',
    roles: ['editor'],
    Component: LibraryPage,
    link: { label: 'Content', icon: IconBooks },
  },
  { path: '/content/:id', roles: ['editor'], Component: EditorPage },
];
