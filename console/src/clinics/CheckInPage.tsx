import { Button, Group, Stack, TextInput } from '@mantine/core';
import type { Arrival } from '@rowan/core/clinics/booking';
import { checkInSchema } from '@rowan/core/clinics/booking-code';
import { IconQrcode } from '@tabler/icons-react';
import { type ReactNode, type SyntheticEvent, useEffect, useRef, useState } from 'react';
import { api } from '../api/client';
import { Page } from '../ui/Page';
import { Refusal } from '../ui/Refusal';
import { useApiForm } from '../ui/useApiForm';
import { ArrivalPanel } from './ArrivalPanel';

export function CheckInPage(): ReactNode {
  const [arrival, setArrival] = useState<Arrival | null>(null);
  const field = useRef<HTMLInputElement>(null);
  const form = useApiForm({
    schema: checkInSchema,
    initialValues: { code: '' },
    send: (input) => api.post<Arrival>('/staff/bookings/look-up', input),
    onDone: setArrival,
  });

  /** A scanner types like a keyboard, so the next code has to land here and replace the last. */
  function awaitNextScan(): void {
    field.current?.focus();
    field.current?.select();
  }
  useEffect(awaitNextScan, []);

  function find(event: SyntheticEvent): void {
    setArrival(null);
    form.submit(event);
    awaitNextScan();
  }

  function showCheckedIn(attended: Arrival): void {
    setArrival((shown) => (shown?.booking.id === attended.booking.id ? attended : shown));
    awaitNextScan();
  }

  return (
    <Page
      title="Check-in"
      description="Scan the QR code on the customer's phone, or type the code beneath it."
    >
      <Stack maw={640}>
        <form noValidate onSubmit={find}>
          <Group align="flex-start" gap="xs">
            <TextInput
              ref={field}
              size="md"
              flex={1}
              aria-label="Booking code"
              placeholder="Booking code"
              autoComplete="off"
              spellCheck={false}
              leftSection={<IconQrcode size={20} aria-hidden />}
              {...form.fields.getInputProps('code')}
            />
            <Button
              type="submit"
              size="md"
              variant={arrival ? 'default' : 'filled'}
              loading={form.isSending}
            >
              Find booking
            </Button>
          </Group>
        </form>
        <Refusal message={form.refusal} />
        <div aria-live="polite">
          {arrival && <ArrivalPanel arrival={arrival} onCheckedIn={showCheckedIn} />}
        </div>
      </Stack>
    </Page>
  );
}
