import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';

/** Makes a drawing as tall as the small progress ring beside it. */
export const GLANCE_DRAWING_WIDTH = 95;

interface Props {
  label: string;
  caption: string;
  onPress: () => void;
  children: ReactNode;
}

/** Half of a pair: a ring or a drawing over a few words. */
export function GlanceCard({ caption, children, ...card }: Props): ReactNode {
  return (
    <FeatureCard half {...card}>
      <Column gap="sm" align="center">
        {children}
        <Text variant="small" color="muted" align="center">
          {caption}
        </Text>
      </Column>
    </FeatureCard>
  );
}
