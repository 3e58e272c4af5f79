import type { ManagedClinic } from '@rowan/core/clinics/clinic';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useGet } from '../api/queries';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { ClinicForm } from './ClinicForm';

export function NewClinicPage(): ReactNode {
  return (
    <Page title="Add a clinic">
      <ClinicForm />
    </Page>
  );
}

export function ClinicPage(): ReactNode {
  const { id = '' } = useParams();
  // The form starts from what it is first given, so that must not be an old copy.
  const clinic = useGet<ManagedClinic>(`/staff/clinics/${encodeURIComponent(id)}`, { gcTime: 0 });
  return (
    <Page title={clinic.data?.name ?? 'Clinic'}>
      <Loaded query={clinic}>{(saved) => <ClinicForm key={saved.id} clinic={saved} />}</Loaded>
    </Page>
  );
}
