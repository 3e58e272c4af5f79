import { Flex, Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** Values under their labels, flowing across the space. A null value is left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactNode {
  const known = Object.entries(facts).filter(([, value]) => value !== null);
  return (
    <Flex component="dl" m={0} wrap="wrap" columnGap="xl" rowGap="xs">
      {known.map(([label, value]) => (
        <div key={label}>
          <Text component="dt" size="xs" c="dimmed">
            {label}
          </Text>
          <Text
            component="dd"
            size="sm"
            fw={500}
            style={{ overflowWrap: 'anywhere', whiteSpace: 'pre-line' }}
          >
            {value}
          </Text>
        </div>
      ))}
    </Flex>
  );
}
