import { Paper, Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

export function Loading(): ReactNode {
  return (
    <Paper role="status" aria-label="Loading" withBorder radius="lg" p="lg">
      <Stack>
        {['30%', '100%', '92%', '70%'].map((width) => (
          <Skeleton key={width} height={22} width={width} />
        ))}
      </Stack>
    </Paper>
  );
}
