import type { Device } from '@rowan/core/account/account';
import type { ReactNode } from 'react';
import { DeviceList } from '@/components/account/DeviceList';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { useFetched } from '@/hooks/useFetched';

export default function DevicesScreen(): ReactNode {
  const { data: devices, error, reload } = useFetched<Device[]>('/account/devices');
  return (
    <Screen title="Devices" onRefresh={reload}>
      {devices ? (
        <DeviceList devices={devices} onChange={reload} />
      ) : (
        <Pending error={error} onRetry={reload} />
      )}
    </Screen>
  );
}
