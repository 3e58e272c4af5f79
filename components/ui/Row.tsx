import type { ReactNode } from 'react';
import { useLargeText } from '@/hooks/useLargeText';
import { Column, type ColumnProps } from './Column';

interface Props extends ColumnProps {
  wrap?: boolean;
  /** Becomes a column when the customer's text is too large for things side by side. */
  stackForLargeText?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  stackForLargeText,
  style,
  ...rest
}: Props): ReactNode {
  const stacked = useLargeText() && stackForLargeText;
  return (
    <Column
      gap={gap}
      align={stacked ? 'stretch' : align}
      style={[!stacked && { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}
