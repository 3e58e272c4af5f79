import { type ResultSet, SAMPLE_TYPES, sampleTakenAt } from '@rowan/core/results/result-set';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/services/clock';
import { formatDayAndTime } from '@/utils/dates';

export function SampleFacts({ set }: { set: ResultSet }): ReactNode {
  const now = useNow();
  const takenAt = sampleTakenAt(set);
  return (
    <ListGroup title="About this test">
      <ListRow title="Sample" value={SAMPLE_TYPES[set.collection]} />
      {takenAt && <ListRow title="Taken" value={formatDayAndTime(takenAt, now)} />}
      <ListRow title="At the lab" value={formatDayAndTime(set.receivedAt, now)} />
      {set.releasedAt && <ListRow title="Reviewed" value={formatDayAndTime(set.releasedAt, now)} />}
      <ListRow title="See the kit" onPress={() => router.push(`/kits/${set.kitId}`)} />
    </ListGroup>
  );
}
