import type { ReactNode } from 'react';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  percent: number;
  size: number;
  children?: ReactNode;
}

export function Ring({ percent, size, children }: Props): ReactNode {
  const { accent } = useTheme().colors;
  return (
    <AnimatedCircularProgress
      size={size}
      width={Math.max(4, Math.round(size / 10))}
      prefill={percent}
      fill={percent}
      duration={useReducedMotion() ? 0 : 350}
      rotation={0}
      lineCap="round"
      tintColor={accent}
      backgroundColor={`${accent}29`}
    >
      {() => <>{children}</>}
    </AnimatedCircularProgress>
  );
}
