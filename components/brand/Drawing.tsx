import { PAINTS } from '@rowan/core/brand';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { SUBJECTS } from './subjects';

export type DrawingName = keyof typeof SUBJECTS;

interface Props {
  name: DrawingName;
  width?: number;
}

/** Decoration for welcome, empty and finished states. Screen readers skip it. */
export function Drawing({ name, width = 210 }: Props): ReactNode {
  const paints = PAINTS[useTheme().scheme];
  const Subject = SUBJECTS[name];
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={width} height={width * 0.8} viewBox="0 0 200 160">
        <Circle cx={100} cy={80} r={74} fill={paints.halo} />
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Subject {...paints} />
        </G>
      </Svg>
    </View>
  );
}
