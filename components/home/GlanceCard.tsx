import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Drawing, type DrawingName } from '@/components/brand/Drawing';
import { SMALL_RING } from '@/components/plans/ProgressRing';
import { Column } from '@/components/ui/Column';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';

interface Props {
  label: string;
  caption: string;
  route: string;
  children: ReactNode;
}

/** Half of a pair: a figure, ring or drawing over a few words. */
export function GlanceCard({ label, caption, route, children }: Props): ReactNode {
  return (
    <FeatureCard half label={label} onPress={() => router.navigate(route)}>
      <Column gap="xs" align="center" justify="center" style={{ minHeight: SMALL_RING }}>
        {children}
      </Column>
      <Text variant="small" color="muted" align="center">
        {caption}
      </Text>
    </FeatureCard>
  );
}

/** As tall as the ring, so that the captions of a pair line up. */
export function GlanceDrawing({ name }: { name: DrawingName }): ReactNode {
  return <Drawing name={name} width={SMALL_RING * 1.25} />;
}
