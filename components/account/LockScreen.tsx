import type { ReactNode } from 'react';
import { Logo } from '@/components/brand/Logo';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Intro } from '@/components/ui/Intro';
import { Screen } from '@/components/ui/Screen';
import { unlock } from '@/stores/appLock';
import { SignOutButton } from './SignOutButton';

/** Until the app locks this is only the logo, which is what the app switcher shows. */
export function LockScreen({ isLocked }: { isLocked: boolean }): ReactNode {
  const buttons = (
    <>
      <Button label="Unlock" icon="lock-open-outline" onPress={unlock} />
      <SignOutButton variant="quiet" />
    </>
  );

  return (
    <Screen exit="none" footer={isLocked && buttons}>
      <Column grow align="center" justify="center" gap="lg">
        <Logo size={88} />
        {isLocked && (
          <Intro
            align="center"
            title="Rowan is locked"
            message="Unlock it as you unlock your phone. If you can't, sign out and we'll email you a code to get back in."
          />
        )}
      </Column>
    </Screen>
  );
}
