import type { ReactNode } from 'react';
import { OPEN_PHONE_SETTINGS } from '@/components/navigation/openPhoneSettings';
import { Notice } from '@/components/ui/Notice';
import { askForPush, usePush } from '@/stores/push';

const WAYS_TO_ALLOW = {
  askable: { label: 'Turn on notifications', onPress: askForPush },
  blocked: OPEN_PHONE_SETTINGS,
};

export function PushOffNotice(): ReactNode {
  const permission = usePush((push) => push.permission);
  if (permission === null || permission === 'granted') return null;
  return (
    <Notice
      icon="notifications-off-outline"
      title="Notifications are off on this phone"
      message="You'll still get the emails that you choose below."
      action={WAYS_TO_ALLOW[permission]}
    />
  );
}
