import type { ReactNode } from 'react';
import type { Ink } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { Column } from './Column';
import { Text } from './Text';

interface Props {
  title: string;
  description?: string;
  color?: Ink;
  /** Sits at the right, or underneath when text is large. */
  children?: ReactNode;
}

/** The words of a Choice, ListRow or SwitchRow. */
export function RowLabel({ title, description, color, children }: Props): ReactNode {
  const stacked = useLargeText();
  return (
    <>
      <Column gap="xxs" align="flex-start" grow>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {description ? (
          <Text variant="small" color="muted">
            {description}
          </Text>
        ) : null}
        {stacked && children}
      </Column>
      {!stacked && children ? (
        <Column gap="xs" align="flex-end" style={{ maxWidth: '50%' }}>
          {children}
        </Column>
      ) : null}
    </>
  );
}
