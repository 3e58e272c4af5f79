import { Badge, Divider } from '@mantine/core';
import { COLLECTION_NAMES } from '@rowan/core/billing/wording';
import type { Review } from '@rowan/core/reviews/review';
import type { ReactNode } from 'react';
import { Facts } from '../ui/Facts';
import { formatDayAndTime } from '../ui/format';
import { Panel } from '../ui/Panel';

function yesOrNo(answer: boolean | null): string {
  if (answer === null) return "Didn't say";
  return answer ? 'Yes' : 'No';
}

/** For an answer whose yes changes how the values are read. */
function stressed(answer: boolean | null): ReactNode {
  return answer ? (
    <Badge color="caution" variant="filled" h={20}>
      Yes
    </Badge>
  ) : (
    yesOrNo(answer)
  );
}

export function SamplePanel({ review }: { review: Review }): ReactNode {
  const { sample, answers, customer } = review;
  return (
    <Panel title="Sample and pre-test answers">
      <Facts
        facts={{
          Method: COLLECTION_NAMES[sample.collection],
          Collected: sample.collectedAt ? formatDayAndTime(sample.collectedAt) : 'Not recorded',
          'Reached the lab': formatDayAndTime(sample.receivedAt),
          'Age on arrival': sample.ageHours === null ? 'Not known' : `${sample.ageHours} h`,
        }}
      />
      <Divider />
      <Facts
        facts={{
          Fasted: yesOrNo(answers.fasted),
          Biotin: stressed(answers.biotin),
          Pregnant: customer.sexAtBirth === 'female' ? stressed(answers.pregnant) : null,
          'Recently ill': stressed(answers.recentIllness),
          Medicines: answers.medicines ?? 'None listed',
        }}
      />
    </Panel>
  );
}
