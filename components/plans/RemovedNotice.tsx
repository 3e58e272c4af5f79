import type { RemovedAction } from '@rowan/core/plans/plan';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

export function RemovedNotice({ actions }: { actions: RemovedAction[] }): ReactNode {
  if (actions.length === 0) return null;
  return (
    <Notice
      tone="caution"
      title="Taken out of your plan"
      message="Going by your latest results and profile, we no longer suggest:"
    >
      {actions.map(({ id, text }) => (
        <Text
          key={id}
          variant="small"
          aria-label={`No longer suggested: ${text}`}
          style={{ textDecorationLine: 'line-through' }}
        >
          {text}
        </Text>
      ))}
      <Text variant="small">If a doctor has told you otherwise, follow their advice.</Text>
    </Notice>
  );
}
