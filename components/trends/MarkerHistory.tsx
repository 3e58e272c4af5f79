import { formatValueWithUnit } from '@rowan/core/markers/format';
import type { Marker } from '@rowan/core/markers/marker';
import type { Sex } from '@rowan/core/profile/profile';
import { historyOf, type HistoryPoint } from '@rowan/core/results/history';
import type { ResultSet } from '@rowan/core/results/result-set';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { FlagBadge } from '@/components/results/FlagBadge';
import { Card } from '@/components/ui/Card';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { pullToRefresh } from '@/services/sync';
import { formatLongDate } from '@/utils/dates';
import { Trend } from './Trend';

interface Props {
  marker: Marker;
  sets: ResultSet[];
  sex: Sex;
}

export function MarkerHistory({ marker, sets, sex }: Props): ReactNode {
  const history = useMemo(() => historyOf(sets, marker.code), [sets, marker]);
  return (
    <Screen
      title={marker.shortName}
      onRefresh={pullToRefresh}
      list={{
        data: history,
        keyExtractor: ({ resultSetId }) => resultSetId,
        renderItem: ({ item }) => <PointRow point={item} />,
      }}
    >
      <Trend history={history} sex={sex} />
      <FeatureCard label="What it measures">
        <Text>{marker.explanation}</Text>
      </FeatureCard>
      {history.length > 0 && <Section title="Every result" />}
    </Screen>
  );
}

function PointRow({ point }: { point: HistoryPoint }): ReactNode {
  return (
    <Card flush>
      <ListRow
        title={formatValueWithUnit(point)}
        description={formatLongDate(point.sampledAt)}
        value={<FlagBadge flag={point.flag} />}
        onPress={() => router.push(`/results/${point.resultSetId}`)}
      />
    </Card>
  );
}
