import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useTheme } from '@/hooks/useTheme';
import { uriOf, useDownloads } from '@/stores/downloads';

/** Only decoration, so screen readers pass over it. */
export function Artwork({ path, style }: { path: string; style: ImageProps['style'] }): ReactNode {
  const uri = useDownloads((downloads) => uriOf(path, downloads));
  const backgroundColor = useTheme().colors.sunken;
  return <Image source={{ uri }} style={[{ backgroundColor }, style]} />;
}
