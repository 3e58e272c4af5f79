import { Badge, Group, NativeSelect, Stack, Text } from '@mantine/core';
import { getMarker } from '@rowan/core/markers/catalogue';
import { CHANGE_NAMES, changeBetween } from '@rowan/core/markers/change';
import { bandFor } from '@rowan/core/markers/flag';
import { formatRange, formatUnit, formatValue } from '@rowan/core/markers/format';
import { NOT_REPORTED_WORDING } from '@rowan/core/markers/not-reported';
import type { Sex } from '@rowan/core/profile/profile';
import type { FlagDecisions } from '@rowan/core/reviews/decisions';
import { possibleFlags } from '@rowan/core/reviews/open-flags';
import type { Review, ReviewedMarker } from '@rowan/core/reviews/review';
import type { ReactNode } from 'react';
import { DataTable } from '../ui/DataTable';
import { formatDate } from '../ui/format';
import { FLAG_LOOKS } from './flags';
import { RangeBar } from './RangeBar';
import type { Claim } from './useClaim';

function Aside({ children }: { children: ReactNode }): ReactNode {
  return (
    children && (
      <Text size="xs" c="dimmed">
        {children}
      </Text>
    )
  );
}

function Value({ marker }: { marker: ReviewedMarker }): ReactNode {
  const { rejectReason, replaces, unit } = marker;
  return (
    <>
      {rejectReason ? (
        NOT_REPORTED_WORDING[rejectReason].label
      ) : (
        <Group gap={4} align="baseline" wrap="nowrap">
          <Text size="lg" fw={700}>
            {formatValue(marker)}
          </Text>
          <Aside>{formatUnit(unit)}</Aside>
        </Group>
      )}
      {replaces && (
        <Text size="xs" fw={600} c="caution">
          Corrected from {formatValue(replaces).toLowerCase()}
        </Text>
      )}
    </>
  );
}

function Flag({ marker, claim }: { marker: ReviewedMarker; claim: Claim }): ReactNode {
  const { markerCode, flag, isSameDay } = marker;
  const { label, tone, icon: Icon } = FLAG_LOOKS[flag];
  if (flag === 'undecided') {
    const choices = possibleFlags(marker).map((value) => ({
      value,
      label: FLAG_LOOKS[value].label,
    }));
    return (
      <NativeSelect
        aria-label={`Flag for ${getMarker(markerCode).shortName}`}
        w={110}
        data={[{ value: '', label, disabled: true }, ...choices]}
        value={choices.find(({ value }) => value === claim.flags[markerCode])?.value ?? ''}
        onChange={({ target }) =>
          claim.decideFlag(markerCode, target.value as FlagDecisions[string])
        }
      />
    );
  }
  return (
    <Badge
      color={isSameDay ? 'urgent' : tone}
      variant={isSameDay ? 'filled' : 'light'}
      leftSection={<Icon size={14} aria-hidden />}
    >
      {isSameDay ? `${label}, same day` : label}
    </Badge>
  );
}

function Earlier({ marker, sex }: { marker: ReviewedMarker; sex: Sex }): ReactNode {
  const [previous] = marker.earlier;
  if (!previous) return <Aside>None</Aside>;
  const change = changeBetween(previous, marker, sex);
  return (
    <Stack gap={0}>
      {marker.earlier.map((result) => (
        <Text key={result.sampledAt} size="xs" c="dimmed" style={{ whiteSpace: 'nowrap' }}>
          <Text span inherit fw={600} c={FLAG_LOOKS[result.flag].tone}>
            {formatValue(result)} {result.flag !== 'normal' && result.flag}
          </Text>{' '}
          on {formatDate(result.sampledAt)}
        </Text>
      ))}
      {change && (
        <Text size="xs" fw={500}>
          {CHANGE_NAMES[change.kind]}
        </Text>
      )}
    </Stack>
  );
}

/** Same-day values lead, then all else that is not normal. Catalogue order holds within each. */
const concernOf = ({ isSameDay, flag }: ReviewedMarker): number =>
  Number(isSameDay) + Number(flag !== 'normal');

export function ResultsTable({ review, claim }: { review: Review; claim: Claim }): ReactNode {
  const sex = review.customer.sexAtBirth;
  return (
    <DataTable
      label="Results"
      rows={review.markers.toSorted((one, other) => concernOf(other) - concernOf(one))}
      rowKey={({ markerCode }) => markerCode}
      columns={{
        Marker: (marker) => (
          <>
            <Text inherit fw={600}>
              {getMarker(marker.markerCode).name}
            </Text>
            <Aside>{bandFor(marker, sex)?.wording}</Aside>
          </>
        ),
        Result: (marker) => <Value marker={marker} />,
        Flag: (marker) => <Flag marker={marker} claim={claim} />,
        Range: (marker) => (
          <>
            <RangeBar marker={marker} />
            <Aside>{formatRange(marker)}</Aside>
          </>
        ),
        Earlier: (marker) => <Earlier marker={marker} sex={sex} />,
      }}
    />
  );
}
