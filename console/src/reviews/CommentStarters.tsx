import { Button, Group } from '@mantine/core';
import { IconPlus } from '@tabler/icons-react';
import { type ReactNode, useEffect, useState } from 'react';
import type { Starter } from './starters';
import type { ReleaseForm } from './useRelease';

interface Props {
  starters: Starter[];
  fields: ReleaseForm['fields'];
}

export function CommentStarters({ starters, fields }: Props): ReactNode {
  const {
    setFieldValue,
    values: { gpComment },
  } = fields;
  const [added, setAdded] = useState<string[]>([]);

  // "All in range" must not outlive a correction that makes it untrue. Typed words are left alone.
  const untrue = added.find((sentence) => !starters.some(({ text }) => text === sentence));
  useEffect(() => {
    if (!untrue) return;
    setFieldValue('gpComment', (comment) => comment.replace(untrue, '').trim());
    setAdded((sentences) => sentences.filter((sentence) => sentence !== untrue));
  }, [untrue, setFieldValue]);

  function add(sentence: string): void {
    setAdded([...added, sentence]);
    setFieldValue('gpComment', `${gpComment.trimEnd()} ${sentence}`.trimStart());
    fields.getInputNode('gpComment')?.focus();
  }

  return (
    <Group gap={6} role="group" aria-label="Comment starters">
      {starters.map(({ label, text }) => (
        <Button
          key={label}
          variant="light"
          size="xs"
          radius="xl"
          leftSection={<IconPlus size={14} />}
          disabled={gpComment.includes(text)}
          onClick={() => add(text)}
        >
          {label}
        </Button>
      ))}
    </Group>
  );
}
