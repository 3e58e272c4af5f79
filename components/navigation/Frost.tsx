import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** Fills its parent with frosted glass. Android, where blur is costly, gets a near-opaque pane. */
export function Frost({ color }: { color: string }): ReactNode {
  const { scheme } = useTheme();
  const blurs = Platform.OS !== 'android';
  return (
    <>
      {blurs && <BlurView intensity={70} tint={scheme} style={StyleSheet.absoluteFill} />}
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: color, opacity: blurs ? 0.82 : 0.97 }]}
      />
    </>
  );
}
