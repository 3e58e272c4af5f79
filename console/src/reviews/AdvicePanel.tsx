import {
  Anchor,
  Button,
  Checkbox,
  Divider,
  Group,
  Stack,
  Text,
  Textarea,
  Title,
} from '@mantine/core';
import type { AdviceItem, Source } from '@rowan/core/results/guidance';
import type { Review } from '@rowan/core/reviews/review';
import type { ReactNode } from 'react';
import { Panel } from '../ui/Panel';
import type { ReleaseForm } from './useRelease';

type Fields = ReleaseForm['fields'];

/** The width of a checkbox and its gap, so that what follows lines up with its label. */
const INDENT = 32;

function forgetEdit({ setFieldValue }: Fields, id: string): void {
  setFieldValue('editedAdvice', (edits) =>
    Object.fromEntries(Object.entries(edits).filter(([key]) => key !== id)),
  );
}

function Included({ id, label, fields }: { id: string; label: string; fields: Fields }): ReactNode {
  const { removed, editedAdvice } = fields.values;
  const isIncluded = !removed.includes(id);
  function toggle(): void {
    fields.setFieldValue(
      'removed',
      isIncluded ? [...removed, id] : removed.filter((other) => other !== id),
    );
    if (!editedAdvice[id]?.trim()) forgetEdit(fields, id);
  }
  return (
    <Checkbox checked={isIncluded} onChange={toggle} label={isIncluded ? label : <s>{label}</s>} />
  );
}

function SourceLink({ title, url }: Source): ReactNode {
  return (
    <Anchor href={url} target="_blank" rel="noreferrer" size="xs" c="dimmed" underline="always">
      {title}
    </Anchor>
  );
}

function Advice({
  item: { id, text, source },
  fields,
}: {
  item: AdviceItem;
  fields: Fields;
}): ReactNode {
  const isRemoved = fields.values.removed.includes(id);
  const isEdited = !isRemoved && id in fields.values.editedAdvice;
  const path = `editedAdvice.${id}`;
  return (
    <Stack gap={4}>
      <Included id={id} label={isEdited ? 'In your own words' : text} fields={fields} />
      {isEdited && (
        <Textarea
          aria-label="Your wording"
          autosize
          autoFocus
          ml={INDENT}
          {...fields.getInputProps(path)}
        />
      )}
      <Group ml={INDENT} justify="space-between" wrap="nowrap" mih={26}>
        <SourceLink {...source} />
        {!isRemoved && (
          <Button
            variant="subtle"
            size="compact-sm"
            flex="none"
            onClick={() => (isEdited ? forgetEdit(fields, id) : fields.setFieldValue(path, text))}
          >
            {isEdited ? 'Undo edit' : 'Edit'}
          </Button>
        )}
      </Group>
    </Stack>
  );
}

function Part({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <>
      <Divider />
      <Title order={3}>{title}</Title>
      {children}
    </>
  );
}

export function AdvicePanel({ review, fields }: { review: Review; fields: Fields }): ReactNode {
  return (
    <Panel
      title="Proposed advice"
      actions={
        <Text size="xs" c="dimmed">
          The customer gets what is ticked
        </Text>
      }
    >
      {review.advice.length === 0 && (
        <Text size="sm">The rules propose no advice for these values.</Text>
      )}
      {review.advice.map((item) => (
        <Advice key={item.id} item={item} fields={fields} />
      ))}
      <Part title="Insights">
        {review.insights.map(({ id, title, text, source }) => (
          <Stack key={id} gap={4}>
            <Included id={id} label={`${title}. ${text}`} fields={fields} />
            <Group ml={INDENT}>
              <SourceLink {...source} />
            </Group>
          </Stack>
        ))}
      </Part>
      <Part title="Actions for a plan">
        {review.actions.map(({ code, text, caution }) => (
          <Included
            key={code}
            id={code}
            label={caution ? `${text}. ${caution}` : text}
            fields={fields}
          />
        ))}
      </Part>
    </Panel>
  );
}
