import { type ReactNode, useEffect } from 'react';
import { Cover, Coverable } from '@/components/ui/Coverable';
import { services } from '@/services/services';
import { useAppLock, watchAppLock } from '@/stores/appLock';
import { LockScreen } from './LockScreen';

export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { isOn, isLocked, isAway } = useAppLock();

  useEffect(() => watchAppLock(), []);
  useEffect(() => {
    if (!isOn) return;
    const { screenLock } = services();
    void screenLock.hideFromSwitcher(true);
    return () => void screenLock.hideFromSwitcher(false);
  }, [isOn]);

  return (
    <Cover value={isOn && (isLocked || isAway) ? <LockScreen isLocked={isLocked} /> : null}>
      <Coverable>{children}</Coverable>
    </Cover>
  );
}
