import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toast } from '@/components/ui/toast';
import { messageOf } from '@/services/apiError';
import { services } from '@/services/services';
import { setAppLock, useAppLock } from '@/stores/appLock';

async function change(isOn: boolean): Promise<void> {
  if (await services().screenLock.isSetUp()) await setAppLock(isOn);
  else toast("Set a passcode in your phone's settings first.", 'caution');
}

export function AppLockRow(): ReactNode {
  return (
    <SwitchRow
      icon="finger-print-outline"
      title="App lock"
      description="Face, fingerprint or passcode"
      value={useAppLock(({ isOn }) => isOn)}
      onChange={(isOn) => void change(isOn).catch((error) => toast(messageOf(error), 'urgent'))}
    />
  );
}
