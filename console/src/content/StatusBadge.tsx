import { Badge } from '@mantine/core';
import type { ContentStatus } from '@rowan/core/content/draft';
import type { ReactNode } from 'react';
import type { Tone } from '../theme';

export const STATUSES: Record<ContentStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'info' },
  published: { label: 'Published', tone: 'normal' },
  changed: { label: 'Changes to publish', tone: 'caution' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export function StatusBadge({ status }: { status: ContentStatus }): ReactNode {
  const { label, tone } = STATUSES[status];
  return (
    <Badge color={tone} miw="max-content">
      {label}
    </Badge>
  );
}
