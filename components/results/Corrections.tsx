import { describeCorrection } from '@rowan/core/results/corrections';
import type { ResultSet } from '@rowan/core/results/result-set';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/services/clock';
import { formatDay } from '@/utils/dates';

export function Corrections({ set: { corrections, markers } }: { set: ResultSet }): ReactNode {
  const now = useNow();
  const [newest] = corrections;
  if (!newest) return null;

  return (
    <Notice
      icon="create-outline"
      title={`Corrected on ${formatDay(newest.correctedAt, now)}`}
      message="The lab sent a correction, and a GP has reviewed it. If you shared these results before then, tell whoever has them."
    >
      {corrections.map((correction) => (
        <Text key={correction.was.markerCode + correction.correctedAt} variant="smallStrong">
          {describeCorrection(correction, markers)}
        </Text>
      ))}
    </Notice>
  );
}
