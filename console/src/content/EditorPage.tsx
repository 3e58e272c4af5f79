import type { LibraryEntry } from '@rowan/core/content/draft';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useGet } from '../api/queries';
import { Loaded } from '../ui/Loaded';
import { Editor } from './Editor';

export function EditorPage(): ReactNode {
  const { id } = useParams();
  const { data, error, refetch, isFetchedAfterMount } = useGet<LibraryEntry>(
    `/staff/content/${id}`,
  );
  // A form starts from its first answer and stays there, so that must not be one from an earlier visit.
  return (
    <Loaded query={{ data: isFetchedAfterMount ? data : undefined, error, refetch }}>
      {(entry) => <Editor key={entry.id} opened={entry} />}
    </Loaded>
  );
}
