import { Anchor, List, Paper, Text, Title } from '@mantine/core';
import type { Block, Span } from '@rowan/core/content/rich-text';
import { Fragment, type ReactNode } from 'react';

function drawSpan({ text, bold, italic, href }: Span, key: number): ReactNode {
  let words: ReactNode = text;
  if (bold) words = <strong>{words}</strong>;
  if (italic) words = <em>{words}</em>;
  if (!href) return <Fragment key={key}>{words}</Fragment>;
  return (
    <Anchor key={key} href={href} target="_blank" rel="noreferrer" underline="always" inherit>
      {words}
    </Anchor>
  );
}

function drawBlock(block: Block, key: number): ReactNode {
  switch (block.kind) {
    case 'paragraph':
      return <Text key={key}>{block.spans.map(drawSpan)}</Text>;
    case 'heading':
      return (
        <Title key={key} order={4} size="h2" mt="xs">
          {block.spans.map(drawSpan)}
        </Title>
      );
    case 'callout':
      return (
        <Paper key={key} p="md" radius="lg" bg="var(--mantine-color-info-light)">
          {block.spans.map(drawSpan)}
        </Paper>
      );
    case 'list':
      return (
        <List
          key={key}
          spacing={6}
          {...(block.start !== null && { type: 'ordered', start: block.start })}
        >
          {block.items.map((spans, index) => (
            <List.Item key={index}>{spans.map(drawSpan)}</List.Item>
          ))}
        </List>
      );
  }
}

export function RichText({ blocks }: { blocks: Block[] }): ReactNode {
  return blocks.map(drawBlock);
}
