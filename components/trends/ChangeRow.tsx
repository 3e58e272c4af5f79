import { formatNumber, formatValue } from '@rowan/core/markers/format';
import type { ReactNode } from 'react';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Row';
import type { Span } from './spans';

function formatChange({ first, last }: Span): string {
  if (first.comparator || last.comparator) return 'Unknown';
  const size = formatNumber(last.markerCode, Math.abs(last.value - first.value));
  if (last.value === first.value) return 'None';
  return last.value > first.value ? `+${size}` : `−${size}`;
}

export function ChangeRow({ span }: { span: Span }): ReactNode {
  return (
    <Row justify="space-between" wrap>
      <Figure size="subheading" label="Start" value={formatValue(span.first)} />
      <Figure size="subheading" label="Change" value={formatChange(span)} align="center" />
      <Figure size="subheading" label="Current" value={formatValue(span.last)} align="flex-end" />
    </Row>
  );
}
