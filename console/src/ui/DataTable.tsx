import { Group, Paper, Table, VisuallyHidden } from '@mantine/core';
import type { Key, ReactNode } from 'react';

interface Props<Row> {
  label: string;
  rows: Row[];
  rowKey(row: Row): Key;
  /** Each column's heading, and what it shows of a row. */
  columns: Record<string, (row: Row) => ReactNode>;
  actions?(row: Row): ReactNode;
  /** `fixed` gives equal columns, so that tables on one page line up. */
  layout?: 'fixed';
}

export function DataTable<Row>({
  label,
  rows,
  rowKey,
  columns,
  actions,
  layout,
}: Props<Row>): ReactNode {
  return (
    <Paper withBorder radius="lg" pos="relative" style={{ overflowX: 'auto' }}>
      <Table aria-label={label} layout={layout}>
        <Table.Thead>
          <Table.Tr>
            {Object.keys(columns).map((heading) => (
              <Table.Th key={heading}>{heading}</Table.Th>
            ))}
            {actions && (
              <Table.Th>
                <VisuallyHidden>Actions</VisuallyHidden>
              </Table.Th>
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={rowKey(row)}>
              {Object.entries(columns).map(([heading, cell]) => (
                <Table.Td key={heading}>{cell(row)}</Table.Td>
              ))}
              {actions && (
                <Table.Td>
                  <Group justify="flex-end" gap="xs" wrap="nowrap">
                    {actions(row)}
                  </Group>
                </Table.Td>
              )}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Paper>
  );
}
