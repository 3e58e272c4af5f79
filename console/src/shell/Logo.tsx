import { Group, Text, useComputedColorScheme } from '@mantine/core';
import {
  DROP,
  DROP_PLACE,
  LEAF_PLACE,
  LEAFLET,
  LEAFLET_PLACES,
  PAINTS,
  STEM,
} from '@rowan/core/brand';
import type { ReactNode } from 'react';

export function Logo({ size }: { size: number }): ReactNode {
  const { leaf, berry } = PAINTS[useComputedColorScheme()];
  return (
    <Group gap={8} wrap="nowrap">
      <svg height={size} viewBox="15 0 70 100" aria-hidden>
        <g fill={leaf} transform={LEAF_PLACE}>
          <path d={STEM} />
          {LEAFLET_PLACES.map((place) => (
            <path key={place} d={LEAFLET} transform={place} />
          ))}
        </g>
        <path d={DROP} transform={DROP_PLACE} fill={berry} />
      </svg>
      <Text fz={size * 0.64} fw={700} lts="-0.02em">
        Rowan
      </Text>
    </Group>
  );
}
