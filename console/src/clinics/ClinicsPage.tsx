import { Anchor, Badge, Button } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { formatAddress } from '@rowan/core/address';
import { type ManagedClinic, WEEKDAYS } from '@rowan/core/clinics/clinic';
import { IconBuildingHospital, IconPlus } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useGet } from '../api/queries';
import { DataTable } from '../ui/DataTable';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';

function daysOpen({ hours }: ManagedClinic): string {
  const days = WEEKDAYS.filter((day) => hours[day].length > 0);
  if (days.length === WEEKDAYS.length) return 'Every day';
  return days.map((day) => upperFirst(day.slice(0, 3))).join(', ') || 'None';
}

export function ClinicsPage(): ReactNode {
  const clinics = useGet<ManagedClinic[]>('/staff/clinics');
  return (
    <Page
      title="Clinics"
      description="Where and when customers can have a nurse take their sample."
      actions={
        <Button component={Link} to="/clinics/new" leftSection={<IconPlus size={18} />}>
          Add a clinic
        </Button>
      }
    >
      <Loaded
        query={clinics}
        empty={
          <EmptyState
            icon={IconBuildingHospital}
            title="No clinics yet"
            text="Customers with a clinic kit have nowhere to book until you add one."
          />
        }
      >
        {(rows) => (
          <DataTable
            label="Clinics"
            rows={rows}
            rowKey={({ id }) => id}
            columns={{
              Name: ({ id, name }) => (
                <Anchor component={Link} to={`/clinics/${id}`} inherit fw={600}>
                  {name}
                </Anchor>
              ),
              Address: ({ address }) => formatAddress(address),
              Days: daysOpen,
              Places: ({ capacity, slotMinutes }) => `${capacity} every ${slotMinutes} minutes`,
              Status: ({ isOpen }) => (
                <Badge color={isOpen ? 'normal' : 'neutral'}>{isOpen ? 'Open' : 'Closed'}</Badge>
              ),
            }}
          />
        )}
      </Loaded>
    </Page>
  );
}
