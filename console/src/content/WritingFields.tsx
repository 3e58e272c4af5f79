import { Textarea, TextInput } from '@mantine/core';
import type { ContentType } from '@rowan/core/content/item';
import type { ReactNode } from 'react';
import { Panel } from '../ui/Panel';
import type { FieldsProps } from './draft-form';
import { UploadField } from './UploadField';

const BODY_LABELS: Record<ContentType, string> = {
  article: 'Article',
  recipe: 'Introduction',
  podcast: 'Episode notes',
};

export function WritingFields({ fields }: FieldsProps): ReactNode {
  const { type } = fields.values;
  return (
    <Panel title="Words and media">
      <TextInput label="Title" {...fields.getInputProps('title')} />
      <Textarea
        label="Summary"
        description="One sentence, shown under the title."
        autosize
        {...fields.getInputProps('summary')}
      />
      <UploadField fields={fields} kind="image" />
      {type === 'podcast' && <UploadField fields={fields} kind="audio" />}
      <Textarea
        label={BODY_LABELS[type]}
        description="You can use ## headings, **bold**, *italic*, - lists, > callouts and [links](https://…)."
        autosize
        minRows={type === 'article' ? 12 : 4}
        maxRows={24}
        {...fields.getInputProps('body')}
      />
    </Panel>
  );
}
