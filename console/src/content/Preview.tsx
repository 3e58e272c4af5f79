import { Divider, Image, Stack, Text, Title } from '@mantine/core';
import { draftSchema } from '@rowan/core/content/draft';
import { httpsLink } from '@rowan/core/content/links';
import { parseMarkdown } from '@rowan/core/content/markdown';
import type { Block, Span } from '@rowan/core/content/rich-text';
import type { ReactNode } from 'react';
import { Panel } from '../ui/Panel';
import { Refusal } from '../ui/Refusal';
import { type DraftValues, toLines } from './draft-form';
import { RichText } from './RichText';

function titledList(title: string, start: number | null, lines: Span[]): Block[] {
  if (lines.length === 0) return [];
  return [
    { kind: 'heading', spans: [{ text: title }] },
    { kind: 'list', start, items: lines.map((line) => [line]) },
  ];
}

const plainLines = (typed: string): Span[] => toLines(typed).map((text) => ({ text }));

export function Preview({ values }: { values: DraftValues }): ReactNode {
  const { title, summary, imageUrl, audioUrl } = values;
  const body = draftSchema.shape.body.safeParse(values.body);
  const sources = values.sources
    .filter((source) => source.title)
    .map((source) => ({ text: source.title, href: httpsLink.safeParse(source.url).data }));
  const blocks = [
    ...parseMarkdown(body.data ?? ''),
    ...titledList('Ingredients', null, plainLines(values.ingredients)),
    ...titledList('Method', 1, plainLines(values.steps)),
    ...titledList('Sources', null, sources),
  ];

  return (
    <Panel title="Preview">
      <Stack gap="sm" style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
        {imageUrl && (
          <Image
            src={imageUrl}
            alt="The item's picture"
            radius="lg"
            style={{ aspectRatio: 16 / 10 }}
          />
        )}
        <Title order={3} size="h1">
          {title || 'Untitled'}
        </Title>
        <Text c="dimmed">{summary}</Text>
        {audioUrl ? (
          <audio controls preload="metadata" src={audioUrl} style={{ width: '100%' }} />
        ) : (
          <Divider />
        )}
        <Refusal message={body.error?.issues[0]?.message} />
        <RichText blocks={blocks} />
      </Stack>
    </Panel>
  );
}
