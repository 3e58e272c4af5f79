import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Drawing } from '@/components/brand/Drawing';
import { Logo } from '@/components/brand/Logo';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Intro } from '@/components/ui/Intro';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';

const openSignIn = (): void => router.navigate('/sign-in');

export default function WelcomeRoute(): ReactNode {
  return (
    <Screen
      exit="none"
      footer={
        <>
          <Button label="Get started" onPress={openSignIn} />
          <Button variant="quiet" label="I already have an account" onPress={openSignIn} />
        </>
      }
    >
      <Column gap="lg" justify="space-evenly" style={{ flexGrow: 1 }}>
        <Column align="center">
          <Logo withName />
          <Drawing name="kit" />
          <Intro
            align="center"
            title="Know your health"
            message="Home blood tests, clearly explained."
          />
        </Column>
        <ListGroup>
          <ListRow icon="water-outline" title="Test at home or at a clinic" />
          <ListRow icon="medkit-outline" title="A GP reviews every result" />
          <ListRow icon="trending-up-outline" title="See what changes over time" />
        </ListGroup>
      </Column>
    </Screen>
  );
}
