import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Ring } from './Ring';

export const SMALL_RING = 76;

interface Props {
  label: string;
  percent: number;
  small?: boolean;
}

export function ProgressRing({ label, percent, small }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Ring percent={percent} size={small ? SMALL_RING : 104}>
        <Text variant={small ? 'bodyStrong' : 'heading'} maxFontSizeMultiplier={1.25}>
          {`${percent}%`}
        </Text>
      </Ring>
    </View>
  );
}
