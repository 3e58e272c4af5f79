import { Button, FileButton, Group, Input } from '@mantine/core';
import { MEDIA_RULES, type MediaKind, type Upload } from '@rowan/core/content/media';
import { IconUpload } from '@tabler/icons-react';
import { type ReactNode, useRef } from 'react';
import { api } from '../api/client';
import { useAction } from '../api/queries';
import type { FieldsProps } from './draft-form';

const LABELS: Record<MediaKind, string> = { image: 'Picture', audio: 'Recording' };

export function UploadField({ fields, kind }: FieldsProps & { kind: MediaKind }): ReactNode {
  const { types, maxBytes, wording } = MEDIA_RULES[kind];
  const field = `${kind}Url` as const;
  const forgetChoice = useRef<() => void>(null);
  const { mutate: upload, isPending } = useAction({
    async send(file: File) {
      const { url } = await api.post<Upload>(`/staff/media/${kind}`, file);
      fields.setFieldValue(field, url);
    },
    onRefused: ({ message }) => fields.setFieldError(field, message),
  });

  function choose(file: File | null): void {
    // Otherwise choosing the same file again, after a failure, would do nothing.
    forgetChoice.current?.();
    if (!file) return;
    if (file.size > maxBytes)
      fields.setFieldError(field, `That file is too large. Choose ${wording}.`);
    else upload(file);
  }

  const accepted = Object.entries(types).map(([extension, type]) => `.${extension},${type}`);
  return (
    <Input.Wrapper
      label={LABELS[kind]}
      labelElement="div"
      description={`Use ${wording}.`}
      error={fields.errors[field]}
    >
      <Group my={6}>
        <FileButton accept={accepted.join()} onChange={choose} resetRef={forgetChoice}>
          {(props) => (
            <Button
              {...props}
              data-path={field}
              variant="light"
              loading={isPending}
              leftSection={<IconUpload size={18} />}
            >
              {fields.values[field] ? 'Replace' : 'Upload'} {LABELS[kind].toLowerCase()}
            </Button>
          )}
        </FileButton>
      </Group>
    </Input.Wrapper>
  );
}
