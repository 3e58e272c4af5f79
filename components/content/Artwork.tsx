import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/hooks/useTheme';
import { uriOf, useDownloads } from '@/stores/downloads';

/** Only decoration, so screen readers pass over it. A leaf shows until the picture covers it. */
export function Artwork({ path, style }: { path: string; style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const uri = useDownloads((downloads) => uriOf(path, downloads));
  return (
    <View style={[styles.frame, style]}>
      <Icon name="leaf-outline" size={24} color="muted" />
      <Image source={{ uri }} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
}));
