import { NativeSelect, TextInput } from '@mantine/core';
import { draftSchema, type LibraryEntry } from '@rowan/core/content/draft';
import { CONTENT_TYPE_NAMES, CONTENT_TYPES } from '@rowan/core/content/item';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../api/client';
import { FormModal } from '../ui/FormModal';
import { useApiForm } from '../ui/useApiForm';

const TYPES = CONTENT_TYPES.map((value) => ({ value, label: CONTENT_TYPE_NAMES[value] }));

export function NewItemModal({ onClose }: { onClose(): void }): ReactNode {
  const navigate = useNavigate();
  const form = useApiForm({
    schema: draftSchema,
    initialValues: { type: 'article', title: '' },
    send: (draft) => api.post<LibraryEntry>('/staff/content', draft),
    onDone: ({ id }) => navigate(`/content/${id}`),
  });
  return (
    <FormModal title="New item" submitLabel="Start writing" form={form} onClose={onClose}>
      <TextInput label="Title" data-autofocus {...form.fields.getInputProps('title')} />
      <NativeSelect label="Type" data={TYPES} {...form.fields.getInputProps('type')} />
    </FormModal>
  );
}
