import { getMarker } from '@rowan/core/markers/catalogue';
import { formatValueWithUnit } from '@rowan/core/markers/format';
import type { PanelResults } from '@rowan/core/results/by-panel';
import type { HistoryPoint } from '@rowan/core/results/history';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { formatMonth } from '@/utils/dates';
import { FlagBadge } from './FlagBadge';

/** The last known value of each marker in a panel. */
export function PanelMarkers({ panel }: { panel: PanelResults<HistoryPoint> }): ReactNode {
  return (
    <ListGroup title={panel.name}>
      {panel.results.map((point) => (
        <ListRow
          key={point.markerCode}
          title={getMarker(point.markerCode).shortName}
          description={`${formatValueWithUnit(point)} in ${formatMonth(point.sampledAt)}`}
          value={<FlagBadge flag={point.flag} />}
          onPress={() => router.push(`/trends/${point.markerCode}`)}
        />
      ))}
    </ListGroup>
  );
}
