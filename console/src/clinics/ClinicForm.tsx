import { Button, Grid, Group, Stack } from '@mantine/core';
import {
  type ClinicDetails,
  clinicDetailsSchema,
  type ManagedClinic,
} from '@rowan/core/clinics/clinic';
import { type ReactNode, useState } from 'react';
import { Link, useNavigate } from 'react-router';
import { api } from '../api/client';
import { ConfirmModal } from '../ui/ConfirmModal';
import { LEAVE_FREELY, LeaveGuard } from '../ui/LeaveGuard';
import { Refusal } from '../ui/Refusal';
import { useApiForm } from '../ui/useApiForm';
import { ClosedDatesPanel } from './ClosedDatesPanel';
import { DetailsPanel } from './DetailsPanel';
import { HoursPanel, USUAL_HOURS } from './HoursPanel';

const BLANK: ClinicDetails = {
  name: '',
  address: { line1: '', line2: '', town: '', postcode: '' },
  slotMinutes: 15,
  capacity: 1,
  hours: {
    monday: [USUAL_HOURS],
    tuesday: [USUAL_HOURS],
    wednesday: [USUAL_HOURS],
    thursday: [USUAL_HOURS],
    friday: [USUAL_HOURS],
    saturday: [],
    sunday: [],
  },
  closedDates: [],
  isOpen: true,
};

/** Adds a clinic or, given one, edits it. */
export function ClinicForm({ clinic }: { clinic?: ManagedClinic }): ReactNode {
  const navigate = useNavigate();
  const [stranding, setStranding] = useState<string | null>(null);
  const { address, ...details }: ClinicDetails = clinic ?? BLANK;

  const save = (values: object): Promise<void> =>
    clinic ? api.put(`/staff/clinics/${clinic.id}`, values) : api.post('/staff/clinics', values);
  const leave = (): unknown => navigate('/clinics', LEAVE_FREELY);

  const { fields, submit, isSending, refusal } = useApiForm({
    schema: clinicDetailsSchema,
    initialValues: {
      ...details,
      address: { ...address, line2: address.line2 ?? '' },
    } as ClinicDetails,
    send: save,
    success: 'Saved.',
    onDone: leave,
    onRefused: ({ code, message }) => code === 'bookings_affected' && setStranding(message),
  });

  return (
    <>
      <form noValidate onSubmit={submit}>
        <Stack>
          <Grid>
            <Grid.Col span={{ base: 12, lg: 5 }}>
              <Stack>
                <DetailsPanel fields={fields} />
                <ClosedDatesPanel fields={fields} />
              </Stack>
            </Grid.Col>
            <Grid.Col span={{ base: 12, lg: 7 }}>
              <HoursPanel fields={fields} />
            </Grid.Col>
          </Grid>
          <Refusal message={refusal} />
          <Group justify="flex-end" gap="xs">
            <Button component={Link} to="/clinics" variant="default">
              Cancel
            </Button>
            <Button type="submit" loading={isSending}>
              Save
            </Button>
          </Group>
        </Stack>
      </form>
      <LeaveGuard when={fields.isDirty()} />
      {stranding && (
        <ConfirmModal
          title="Cancel bookings?"
          text={`${stranding} If you go on, we will cancel each one and ask its customer to choose a new time.`}
          submitLabel="Save and tell customers"
          tone="urgent"
          send={() => save({ ...fields.getValues(), cancelAffectedBookings: true }).then(leave)}
          success="Saved. The customers have been told."
          onClose={() => setStranding(null)}
        />
      )}
    </>
  );
}
