import { Alert, Badge, Button, Group, Text } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { type Arrival, type ClinicBooking, formatSlot } from '@rowan/core/clinics/booking';
import { formatKitId } from '@rowan/core/kits/kit-id';
import { IconAlertTriangle } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { useAction } from '../api/queries';
import { Facts } from '../ui/Facts';
import { formatDate } from '../ui/format';
import { Panel } from '../ui/Panel';

const TUBE_NAMES = { serum: 'serum', edta: 'EDTA' };

interface Props {
  arrival: Arrival;
  onCheckedIn(arrival: Arrival): void;
}

export function ArrivalPanel({ arrival, onCheckedIn }: Props): ReactNode {
  const { booking, customer, tubes, isToday } = arrival;
  const isExpected = booking.status === 'booked';
  const checkIn = useAction({
    send: () => api.post<ClinicBooking>('/staff/bookings/check-in', { code: booking.code }),
    onDone: (attended) => onCheckedIn({ ...arrival, booking: attended }),
  });

  return (
    <Panel
      title={customer.name}
      actions={
        <Badge color={isExpected ? 'info' : 'normal'}>
          {isExpected ? 'Expected' : 'Checked in'}
        </Badge>
      }
    >
      <Facts
        facts={{
          'Date of birth': formatDate(customer.dob),
          'Booked for': formatSlot(booking.slotStart),
          Clinic: booking.clinicName,
        }}
      />
      <Facts
        facts={{
          'Kit ID': formatKitId(booking.kitId),
          'Tubes, in order of draw': upperFirst(
            tubes.map(({ cap, kind }) => `${cap} (${TUBE_NAMES[kind]})`).join(', then '),
          ),
        }}
      />
      {isExpected && !isToday && (
        <Alert color="caution" p="sm" radius="md" icon={<IconAlertTriangle aria-hidden />}>
          This booking is not for today. Check it in only if you are taking the sample now.
        </Alert>
      )}
      {isExpected && (
        <Group justify="space-between">
          <Text size="sm" c="dimmed">
            Ask their date of birth, and check the ID on their kit.
          </Text>
          <Button loading={checkIn.isPending} onClick={() => checkIn.mutate()}>
            Check in
          </Button>
        </Group>
      )}
    </Panel>
  );
}
