import { changeBetween } from '@rowan/core/markers/change';
import { formatValueWithUnit } from '@rowan/core/markers/format';
import type { Sex } from '@rowan/core/profile/profile';
import type { HistoryPoint, Reported } from '@rowan/core/results/history';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatMonth } from '@/utils/dates';
import { CHANGE_WORDING } from './changeWording';

interface Props {
  previous: HistoryPoint;
  current: Reported;
  sex: Sex;
}

export function SinceLastTime({ previous, current, sex }: Props): ReactNode {
  const change = changeBetween(previous, current, sex);
  const wording = change && CHANGE_WORDING[change.kind];

  return (
    <Row gap="ms">
      <IconTile icon={wording?.icon ?? 'time-outline'} tone="neutral" size={32} />
      <Column gap="none" grow>
        {wording && <Text variant="smallStrong">{wording.label}</Text>}
        <Text variant="caption" color="muted">
          Was {formatValueWithUnit(previous)} in {formatMonth(previous.sampledAt)}
        </Text>
      </Column>
    </Row>
  );
}
