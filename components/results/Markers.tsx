import type { Sex } from '@rowan/core/profile/profile';
import { byPanel } from '@rowan/core/results/by-panel';
import { type HistoryPoint, isReported, type Reported } from '@rowan/core/results/history';
import type { ResultSet } from '@rowan/core/results/result-set';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { MarkerCard } from './MarkerCard';
import { NotReported } from './NotReported';

// More than this would bury the GP's comment under results that need nothing.
const NORMAL_SHOWN_AT_FIRST = 3;

interface Props {
  set: ResultSet;
  earlier: Map<string, HistoryPoint[]>;
  sex: Sex;
}

export function Markers({ set, earlier, sex }: Props): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const reported = byPanel(set.markers.filter(isReported)).flatMap(({ results }) => results);
  const outside = reported.filter(({ flag }) => flag !== 'normal');
  const normal = reported.filter(({ flag }) => flag === 'normal');
  const shown = showsAll ? normal : normal.slice(0, NORMAL_SHOWN_AT_FIRST);

  const toCard = (result: Reported): ReactNode => (
    <MarkerCard
      key={result.markerCode}
      result={result}
      previous={earlier.get(result.markerCode)?.[0]}
      sex={sex}
      isSameDay={set.referral === 'same_day'}
    />
  );

  return (
    <>
      {outside.length > 0 && <Section title="Outside the range">{outside.map(toCard)}</Section>}
      <NotReported set={set} />
      {normal.length > 0 && (
        <Section title="In range">
          {shown.map(toCard)}
          {shown.length < normal.length && (
            <Button
              variant="secondary"
              icon="chevron-down"
              label={`Show ${normal.length - shown.length} more in range`}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Section>
      )}
    </>
  );
}
