import { Button, Kbd, Text, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { withFlags } from '@rowan/core/reviews/open-flags';
import type { Review } from '@rowan/core/reviews/review';
import { type ReactNode, useState } from 'react';
import { Panel } from '../ui/Panel';
import { Refusal } from '../ui/Refusal';
import { CommentStarters } from './CommentStarters';
import { startersFor } from './starters';
import type { Claim } from './useClaim';
import type { ReleaseForm } from './useRelease';

interface Props {
  review: Review;
  claim: Claim;
  form: ReleaseForm;
  obstacle: string | null;
}

export function ReleasePanel({ review, claim, form, obstacle }: Props): ReactNode {
  const [revisionTried, setRevisionTried] = useState<number>();
  const starters = startersFor(withFlags(review.markers, claim.flags), review);
  const canRelease = !obstacle && !claim.isRenewing;

  function release(): void {
    if (!canRelease) return;
    setRevisionTried(review.revision);
    form.submit();
  }

  return (
    <Panel title="Release">
      <Textarea
        label="Your comment to the customer"
        autosize
        minRows={6}
        maxRows={14}
        onKeyDown={getHotkeyHandler([['mod+Enter', release]])}
        {...form.fields.getInputProps('gpComment')}
      />
      <CommentStarters starters={starters} fields={form.fields} />
      {revisionTried === review.revision && <Refusal message={form.refusal} />}
      <Button size="md" disabled={!canRelease} loading={form.isSending} onClick={release}>
        Release and open next
      </Button>
      <Text size="xs" ta="center" c="dimmed" aria-live="polite">
        {obstacle ?? (
          <>
            Or <Kbd size="xs">Ctrl</Kbd> + <Kbd size="xs">Enter</Kbd> from your comment
          </>
        )}
      </Text>
    </Panel>
  );
}
