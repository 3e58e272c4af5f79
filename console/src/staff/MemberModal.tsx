import { Radio, Stack, TextInput } from '@mantine/core';
import { STAFF_ROLES, type StaffRole } from '@rowan/core/roles';
import { newStaffSchema, ROLE_NAMES, type StaffMember } from '@rowan/core/staff/staff';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { FormModal } from '../ui/FormModal';
import { useApiForm } from '../ui/useApiForm';

const JOBS: Record<StaffRole, string> = {
  gp: 'Reviews and releases results. The only role that sees values.',
  editor: 'Publishes articles, recipes and podcasts.',
  operations: 'Looks after labs, kits and clinics.',
  admin: 'Manages staff and reads the audit trail.',
};

/** Adds a member of staff or, given one, edits them. */
export function MemberModal({
  member,
  onClose,
}: {
  member?: StaffMember;
  onClose(): void;
}): ReactNode {
  const form = useApiForm({
    schema: newStaffSchema,
    initialValues: {
      name: member?.name ?? '',
      email: member?.email ?? '',
      role: member?.role ?? '',
    },
    send: (details) =>
      member
        ? api.patch(`/staff/members/${member.id}`, details)
        : api.post('/staff/members', details),
    success: member ? 'Saved.' : 'Added. They can sign in now.',
    onDone: onClose,
  });
  const { getInputProps } = form.fields;
  return (
    <FormModal
      title={member ? `Edit ${member.name}` : 'Add staff'}
      submitLabel={member ? 'Save' : 'Add'}
      form={form}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        description="Customers see a GP's name beside the comment."
        data-autofocus
        {...getInputProps('name')}
      />
      {!member && <TextInput label="Work email" type="email" {...getInputProps('email')} />}
      <Radio.Group label="Role" {...getInputProps('role')}>
        <Stack gap="sm" my="xs">
          {STAFF_ROLES.map((role) => (
            <Radio key={role} value={role} label={ROLE_NAMES[role]} description={JOBS[role]} />
          ))}
        </Stack>
      </Radio.Group>
    </FormModal>
  );
}
