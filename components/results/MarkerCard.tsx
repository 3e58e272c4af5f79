import { getMarker } from '@rowan/core/markers/catalogue';
import { bandFor } from '@rowan/core/markers/flag';
import { formatRange } from '@rowan/core/markers/format';
import { rangeFor } from '@rowan/core/markers/range';
import type { Sex } from '@rowan/core/profile/profile';
import type { HistoryPoint, Reported } from '@rowan/core/results/history';
import { isSameRange } from '@rowan/core/results/range-scale';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RangeBar } from './RangeBar';
import { SinceLastTime } from './SinceLastTime';
import { ValueAndFlag } from './ValueAndFlag';

interface Props {
  result: Reported;
  previous?: HistoryPoint;
  sex: Sex;
  /** Whether the test that it belongs to needs a doctor the same day. */
  isSameDay: boolean;
}

export function MarkerCard(props: Props): ReactNode {
  const { result, previous, sex } = props;
  return (
    <Card onPress={() => router.push(`/trends/${result.markerCode}`)}>
      <Row align="flex-start">
        <Column gap="none" grow>
          <Text variant="subheading">{getMarker(result.markerCode).shortName}</Text>
          <Text variant="caption" color="muted">
            Normal range: {formatRange(result)}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <Column gap="sm">
        <ValueAndFlag result={result} />
        <RangeBar result={result} />
        <Meaning {...props} />
      </Column>
      {previous && (
        <>
          <Divider />
          <SinceLastTime previous={previous} current={result} sex={sex} />
        </>
      )}
    </Card>
  );
}

function Meaning({ result, sex, isSameDay }: Props): ReactNode {
  const { code, meaning } = getMarker(result.markerCode);
  if (result.flag === 'normal') return <Text variant="small">{meaning.normal}</Text>;
  // An everyday explanation beside an urgent value could talk someone out of getting help.
  if (isSameDay)
    return <Text variant="small">Tell the doctor you speak to about this result.</Text>;

  // Bands follow today's profile and catalogue, so they could contradict an older range's flag.
  const band = isSameRange(result, rangeFor(code, sex)) ? bandFor(result, sex) : null;
  return (
    <Text variant="small">
      {band && <Text variant="smallStrong">{band.wording}. </Text>}
      {meaning[result.flag]}
    </Text>
  );
}
