import { Button, Group, Kbd, Text, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { withFlags } from '@rowan/core/reviews/open-flags';
import type { Review } from '@rowan/core/reviews/review';
import { IconPlus } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Panel } from '../ui/Panel';
import { Refusal } from '../ui/Refusal';
import { commentStarters } from './comment-starters';
import type { Claim } from './useClaim';
import type { ReleaseForm } from './useRelease';

interface Props {
  review: Review;
  claim: Claim;
  form: ReleaseForm;
  obstacle: string | null;
}

export function ReleasePanel({ review, claim, form, obstacle }: Props): ReactNode {
  const { fields } = form;
  const { gpComment } = fields.values;
  const starters = commentStarters(withFlags(review.markers, claim.flags), review);
  const canRelease = !obstacle && !claim.isRenewing;
  const releaseOnShortcut = getHotkeyHandler([['mod+Enter', () => canRelease && form.submit()]]);

  function addSentence(text: string): void {
    fields.setFieldValue('gpComment', `${gpComment.trimEnd()} ${text}`.trimStart());
    fields.getInputNode('gpComment')?.focus();
  }

  return (
    <Panel title="Release">
      <Textarea
        label="Your comment to the customer"
        autosize
        minRows={6}
        maxRows={14}
        onKeyDown={releaseOnShortcut}
        {...fields.getInputProps('gpComment')}
      />
      <Group gap={6} role="group" aria-label="Comment starters">
        {starters.map(({ label, text }) => (
          <Button
            key={label}
            variant="light"
            size="xs"
            radius="xl"
            leftSection={<IconPlus size={14} />}
            disabled={gpComment.includes(text)}
            onClick={() => addSentence(text)}
          >
            {label}
          </Button>
        ))}
      </Group>
      <Refusal message={form.refusal} />
      <Button size="md" disabled={!canRelease} loading={form.isSending} onClick={form.submit}>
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
