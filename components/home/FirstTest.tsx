import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Drawing } from '@/components/brand/Drawing';
import { Button } from '@/components/ui/Button';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Intro } from '@/components/ui/Intro';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

export function FirstTest(): ReactNode {
  return (
    <>
      <FeatureCard label="Start here" tone="accent">
        <Drawing name="kit" width={190} />
        <Intro
          size="heading"
          align="center"
          title="Find out where you stand"
          message="Choose what to measure, and we'll post you a kit."
        />
        <Button label="Build your first test" onPress={() => router.push('/builder')} />
      </FeatureCard>
      <ListGroup title="What happens next">
        <ListRow
          icon="water-outline"
          title="Give a small sample"
          description="A finger-prick at home, or see a nurse"
        />
        <ListRow
          icon="medkit-outline"
          title="A GP reviews your results"
          description="Usually within 48 hours of reaching the lab"
        />
        <ListRow
          icon="leaf-outline"
          title="Follow a plan"
          description="Small daily actions, chosen for your results"
        />
      </ListGroup>
    </>
  );
}
