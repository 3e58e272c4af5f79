import type { Clinic } from '@rowan/core/clinics/clinic';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SlotPicker } from '@/components/clinics/SlotPicker';
import { WithClinicKit } from '@/components/clinics/WithClinicKit';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { useFetched } from '@/hooks/useFetched';

export default function SlotsScreen(): ReactNode {
  const { clinicId } = useLocalSearchParams<{ clinicId: string }>();
  const {
    data: clinic,
    error,
    reload,
  } = useFetched<Clinic>(`/clinics/${encodeURIComponent(clinicId)}`);
  if (!clinic) {
    return (
      <Screen title="Choose a time">
        <Pending error={error} onRetry={reload} />
      </Screen>
    );
  }
  return (
    <WithClinicKit>
      {(kit) => <SlotPicker kit={kit} clinic={clinic} reload={reload} />}
    </WithClinicKit>
  );
}
