import type { ReactNode } from 'react';
import type { Ink } from '@/constants/theme';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  value: string;
  unit?: string;
  label?: string;
  size?: 'display' | 'title' | 'heading' | 'subheading';
  color?: Ink;
  align?: 'flex-start' | 'center' | 'flex-end';
}

/** A big number with its unit, read out as one phrase. */
export function Figure({ value, unit, label, size = 'title', color, align }: Props): ReactNode {
  return (
    <Column accessible gap="xxs" align={align} style={{ flexShrink: 1 }}>
      {label ? (
        <Text variant="label" color="muted">
          {label}
        </Text>
      ) : null}
      <Row gap="xs" align="baseline" justify={align} wrap style={{ rowGap: 0 }}>
        <Text variant={size} color={color}>
          {value}
        </Text>
        {unit ? (
          <Text variant="small" color="muted">
            {unit}
          </Text>
        ) : null}
      </Row>
    </Column>
  );
}
