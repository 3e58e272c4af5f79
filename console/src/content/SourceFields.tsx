import { Button, CloseButton, Group, Input, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from '../ui/Panel';
import type { FieldsProps } from './draft-form';

export function SourceFields({ fields }: FieldsProps): ReactNode {
  const { sources } = fields.values;
  const add = (): void => fields.insertListItem('sources', { title: '', url: '' });
  return (
    <Panel
      title="Sources"
      actions={
        <Button data-path="sources" variant="light" onClick={add}>
          Add a source
        </Button>
      }
    >
      {sources.length === 0 && (
        <Text size="sm" c="dimmed">
          Name the guidance or research behind any health claim.
        </Text>
      )}
      {sources.map((_source, index) => (
        <Group key={index} gap="xs" align="flex-start" wrap="nowrap">
          <TextInput
            aria-label={`Name of source ${index + 1}`}
            placeholder="Name"
            flex={1}
            {...fields.getInputProps(`sources.${index}.title`)}
          />
          <TextInput
            aria-label={`Address of source ${index + 1}`}
            placeholder="https://"
            flex={1}
            {...fields.getInputProps(`sources.${index}.url`)}
          />
          <CloseButton
            aria-label={`Remove source ${index + 1}`}
            size="lg"
            onClick={() => fields.removeListItem('sources', index)}
          />
        </Group>
      ))}
      {fields.errors.sources && <Input.Error>{fields.errors.sources}</Input.Error>}
    </Panel>
  );
}
