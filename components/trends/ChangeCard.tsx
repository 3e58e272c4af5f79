import { daysBetween, londonDate } from '@rowan/core/calendar';
import { getMarker } from '@rowan/core/markers/catalogue';
import { type Change, changeBetween, isRetestTooSoon } from '@rowan/core/markers/change';
import type { Sex } from '@rowan/core/profile/profile';
import type { HistoryPoint } from '@rowan/core/results/history';
import type { ReactNode } from 'react';
import { CHANGE_WORDING, describeDifference } from '@/components/results/changeWording';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowLabel } from '@/components/ui/RowLabel';
import { Text } from '@/components/ui/Text';
import { formatMonth } from '@/utils/dates';
import type { Span } from './spans';

/** Says nothing where no honest comparison can be made, as with a `<` or `>` value. */
export function ChangeCard({ span, sex }: { span: Span; sex: Sex }): ReactNode {
  const { points, first, last } = span;
  const previous = points.at(-2) ?? first;
  const recent = changeBetween(previous, last, sex);
  const overall = previous === first ? null : changeBetween(first, last, sex);
  if (!recent && !overall) return null;

  return (
    <FeatureCard label="Has it really changed?">
      {recent && <Comparison markerCode={last.markerCode} change={recent} since="last time" />}
      {overall && (
        <Comparison
          markerCode={last.markerCode}
          change={overall}
          since={formatMonth(first.sampledAt)}
        />
      )}
      <Text variant="small" color="muted">
        {explain(previous, last)}
      </Text>
    </FeatureCard>
  );
}

function Comparison(props: { markerCode: string; change: Change; since: string }): ReactNode {
  const { markerCode, change, since } = props;
  const { label, icon } = CHANGE_WORDING[change.kind];
  return (
    <Row accessible gap="ms">
      <RowLabel
        leading={<IconTile icon={icon} tone="neutral" />}
        title={label}
        description={`${describeDifference(markerCode, change)} since ${since}`}
      />
    </Row>
  );
}

function explain(previous: HistoryPoint, last: HistoryPoint): string {
  const { risePct, fallPct } = getMarker(last.markerCode).referenceChange;
  const daysApart = daysBetween(londonDate(previous.sampledAt), londonDate(last.sampledAt));
  const variation = `This marker can rise by about ${Math.round(risePct)}% or fall by about ${Math.round(-fallPct)}% just because bodies and lab tests vary. We call a change real only when it is larger.`;
  return isRetestTooSoon(last.markerCode, daysApart)
    ? `${variation} Your last two tests were close together, so it may not have had time to settle.`
    : variation;
}
