import type { ReactNode } from 'react';
import { SPACE } from '@/constants/theme';
import { Column } from './Column';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  size?: 'title' | 'heading';
  align?: 'center';
}

/** The headline and sentence that open a screen or a step. */
export function Intro({ title, message, size = 'title', align }: Props): ReactNode {
  return (
    <Column gap="sm" style={{ marginBottom: SPACE.xs }}>
      <Text role="heading" variant={size} align={align}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" align={align}>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}
