import { type Clinic, MOST_CLINICS_LISTED } from '@rowan/core/clinics/clinic';
import { kitExpectedBy } from '@rowan/core/clinics/timing';
import type { Kit } from '@rowan/core/kits/kit';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useFetched } from '@/hooks/useFetched';
import { useSettled } from '@/hooks/useSettled';
import { useNow } from '@/services/clock';
import { ClinicCard } from './ClinicCard';

export function ClinicSearch({ kit }: { kit: Kit }): ReactNode {
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const from = kitExpectedBy(kit, useNow());
  const query = new URLSearchParams({ search, ...(from && { from }) });
  const { data, error, reload } = useFetched<Clinic[]>(`/clinics?${query}`);
  const clinics = error ? undefined : data;

  return (
    <Screen title="Choose a clinic" onRefresh={reload}>
      <SearchField label="Town or postcode" value={typed} onChangeText={setTyped} />
      {!clinics && <Pending error={error} onRetry={reload} />}
      {clinics?.map((clinic) => (
        <ClinicCard
          key={clinic.id}
          clinic={clinic}
          onPress={() => router.navigate(`/kits/${kit.id}/booking/${clinic.id}`)}
        />
      ))}
      {clinics?.length === MOST_CLINICS_LISTED && (
        <Text variant="small" color="muted" align="center">
          Search by postcode to find more clinics.
        </Text>
      )}
      {clinics?.length === 0 && (
        <EmptyState
          drawing="sprig"
          title={search ? 'No clinics found there' : 'No clinics are taking bookings'}
          message={search ? 'Try a larger town nearby.' : 'Please look again in a day or two.'}
          action={search ? { label: 'Show all clinics', onPress: () => setTyped('') } : undefined}
        />
      )}
    </Screen>
  );
}
