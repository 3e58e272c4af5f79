import { Button, Divider, Group, Input, Stack, Text, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { upperFirst } from '@mantine/hooks';
import {
  type ClinicDetails,
  MOST_PERIODS_A_DAY,
  type Period,
  type Weekday,
  WEEKDAYS,
} from '@rowan/core/clinics/clinic';
import { Fragment, type ReactNode } from 'react';
import { Panel } from '../ui/Panel';
import { RemoveButton } from './RemoveButton';

export const USUAL_HOURS: Period = { opens: '08:00', closes: '17:00' };

interface Props {
  fields: UseFormReturnType<ClinicDetails>;
}

function DayHours({ fields, day }: Props & { day: Weekday }): ReactNode {
  const periods = fields.getValues().hours[day];
  const path = `hours.${day}` as const;
  const name = upperFirst(day);

  const timeField = (index: number, end: keyof Period): ReactNode => (
    <TextInput
      type="time"
      w={128}
      aria-label={`${name} ${end}${index > 0 ? ' again' : ''}`}
      {...fields.getInputProps(`${path}.${index}.${end}`)}
    />
  );

  return (
    <Group align="flex-start" gap="xs">
      <Text w={92} lh="36px" size="sm" fw={600}>
        {name}
      </Text>
      <Stack gap="xs" flex={1}>
        {periods.length === 0 && (
          <Text lh="36px" size="sm" c="dimmed">
            Closed
          </Text>
        )}
        {periods.map((_period, index) => (
          <Group key={index} align="flex-start" gap="xs" wrap="nowrap">
            {timeField(index, 'opens')}
            <Text lh="36px" size="sm" c="dimmed">
              to
            </Text>
            {timeField(index, 'closes')}
            <RemoveButton
              what={`these ${name} hours`}
              onClick={() => fields.removeListItem(path, index)}
            />
          </Group>
        ))}
        {fields.errors[path] && <Input.Error>{fields.errors[path]}</Input.Error>}
      </Stack>
      <Button
        variant="subtle"
        px="xs"
        aria-label={`Add hours on ${name}`}
        disabled={periods.length === MOST_PERIODS_A_DAY}
        onClick={() =>
          fields.insertListItem(
            path,
            periods.length === 0 ? USUAL_HOURS : { opens: '', closes: '' },
          )
        }
      >
        Add hours
      </Button>
    </Group>
  );
}

export function HoursPanel({ fields }: Props): ReactNode {
  return (
    <Panel title="Opening hours">
      <Text size="sm" c="dimmed">
        UK time. For a lunch break, add a second set of hours.
      </Text>
      {WEEKDAYS.map((day) => (
        <Fragment key={day}>
          <Divider />
          <DayHours fields={fields} day={day} />
        </Fragment>
      ))}
    </Panel>
  );
}
