import { Button, Group, NativeSelect, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { AUDIT_ACTIONS } from '@rowan/core/audit';
import { auditFilterSchema } from '@rowan/core/staff/audit-trail';
import type { StaffMember } from '@rowan/core/staff/staff';
import type { ReactNode } from 'react';
import { useGet } from '../api/queries';

export type Filters = Record<string, string>;

const ACTIONS = Object.entries(AUDIT_ACTIONS).map(([value, label]) => ({ value, label }));

const withoutBlanks = (filters: Filters): Filters =>
  Object.fromEntries(Object.entries(filters).filter(([, value]) => value.trim()));

export function AuditFilters({ onApply }: { onApply(filters: Filters): void }): ReactNode {
  const { data: members = [] } = useGet<StaffMember[]>('/staff/members');
  const { getInputProps, onSubmit } = useForm({
    initialValues: { staffId: '', action: '', customerEmail: '', until: '' },
    validate: (values) => schemaResolver(auditFilterSchema, { sync: true })(withoutBlanks(values)),
  });
  const staff = members.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <form role="search" noValidate onSubmit={onSubmit((values) => onApply(withoutBlanks(values)))}>
      <Group align="flex-start" gap="sm">
        <NativeSelect
          label="Member of staff"
          w={200}
          data={[{ value: '', label: 'Anyone' }, ...staff]}
          {...getInputProps('staffId')}
        />
        <NativeSelect
          label="Action"
          w={260}
          data={[{ value: '', label: 'Anything' }, ...ACTIONS]}
          {...getInputProps('action')}
        />
        <TextInput
          label="Customer's email"
          type="email"
          w={260}
          {...getInputProps('customerEmail')}
        />
        <TextInput label="On or before" type="date" {...getInputProps('until')} />
        <Button type="submit" variant="light" mt={25}>
          Filter
        </Button>
      </Group>
    </form>
  );
}
