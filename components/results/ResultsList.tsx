import { byPanel, type PanelResults } from '@rowan/core/results/by-panel';
import { type HistoryPoint, lastKnownValues } from '@rowan/core/results/history';
import { outstandingResults } from '@rowan/core/results/outstanding';
import type { ResultSet } from '@rowan/core/results/result-set';
import { type ReactNode, useMemo, useState } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { pullToRefresh } from '@/services/sync';
import { LateBanner } from './LateBanner';
import { NoResults } from './NoResults';
import { PanelMarkers } from './PanelMarkers';
import { ResultCard } from './ResultCard';

const VIEWS = [
  { value: 'tests', label: 'By test' },
  { value: 'markers', label: 'By marker' },
] as const;

type Item = ResultSet | PanelResults<HistoryPoint>;

export function ResultsList({ sets }: { sets: ResultSet[] }): ReactNode {
  const [view, setView] = useState<'tests' | 'markers'>('tests');
  const newestReady = sets.findIndex(({ status }) => status === 'ready');
  const outstanding = outstandingResults(sets);
  const hasValues = newestReady >= 0;
  const showsMarkers = hasValues && view === 'markers';
  const items = useMemo<Item[]>(
    () => (showsMarkers ? byPanel(lastKnownValues(sets)) : sets),
    [sets, showsMarkers],
  );

  return (
    <TabScreen
      title="Results"
      onRefresh={pullToRefresh}
      list={{
        data: items,
        keyExtractor: (item) => ('id' in item ? item.id : item.name),
        renderItem: ({ item, index }) =>
          'id' in item ? (
            <ResultCard
              set={item}
              isCurrent={!hasValues || index <= newestReady || outstanding.includes(item)}
            />
          ) : (
            <PanelMarkers panel={item} />
          ),
        ListEmptyComponent: <NoResults />,
      }}
    >
      <LateBanner />
      {hasValues && (
        <SegmentedControl label="Browse results" options={VIEWS} value={view} onChange={setView} />
      )}
    </TabScreen>
  );
}
