import type { Device } from '@rowan/core/account/account';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/services/clock';
import { formatDayAndTime } from '@/utils/dates';
import { SignOutDeviceSheet, type SignOutTarget } from './SignOutDeviceSheet';

interface Props {
  devices: Device[];
  onChange: () => Promise<void>;
}

export function DeviceList({ devices, onChange }: Props): ReactNode {
  const now = useNow();
  const [target, setTarget] = useState<SignOutTarget | null>(null);
  const others = devices.filter(({ isCurrent }) => !isCurrent);

  const rowFor = (device: Device): ReactNode => (
    <ListRow
      key={device.id}
      icon="phone-portrait-outline"
      title={device.name ?? 'Unnamed device'}
      description={`Signed in ${formatDayAndTime(device.signedInAt, now)}`}
      onPress={device.isCurrent ? undefined : () => setTarget(device)}
    />
  );

  return (
    <>
      <Text color="muted">
        {others.length > 0
          ? "If you don't recognise a device, or no longer have it, tap it to sign it out."
          : "You aren't signed in anywhere else."}
      </Text>
      <ListGroup title="This device">
        {devices.filter(({ isCurrent }) => isCurrent).map(rowFor)}
      </ListGroup>
      {others.length > 0 && <ListGroup title="Other devices">{others.map(rowFor)}</ListGroup>}
      {others.length > 1 && (
        <Button
          variant="danger"
          label="Sign out all other devices"
          onPress={() => setTarget('others')}
        />
      )}
      {target && (
        <SignOutDeviceSheet
          target={target}
          onSignedOut={onChange}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  );
}
