import { FLAG_WORDS } from '@rowan/core/results/flags';
import type { Flag } from '@rowan/core/results/marker-result';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { toneOf } from './tones';

export function FlagBadge({ flag }: { flag: Flag }): ReactNode {
  return <Badge label={FLAG_WORDS[flag]} tone={toneOf(flag)} />;
}
