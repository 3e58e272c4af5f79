import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

/** A quiet button for the end of a table's row. */
export function RowButton(props: { onClick(): void; w?: number; children: ReactNode }): ReactNode {
  return <Button variant="subtle" size="compact-sm" {...props} />;
}
