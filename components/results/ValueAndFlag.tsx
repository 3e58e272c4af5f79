import { formatUnit, formatValue } from '@rowan/core/markers/format';
import type { Reported } from '@rowan/core/results/history';
import type { ReactNode } from 'react';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Row';
import { FlagBadge } from './FlagBadge';

export function ValueAndFlag({ result, label }: { result: Reported; label?: string }): ReactNode {
  return (
    <Row justify="space-between" wrap>
      <Figure label={label} value={formatValue(result)} unit={formatUnit(result.unit)} />
      <FlagBadge flag={result.flag} />
    </Row>
  );
}
