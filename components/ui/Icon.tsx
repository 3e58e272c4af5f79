import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { type Ink, inkColor } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: Ink;
}

/** Screen readers skip icons, so the words beside one must say it all. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={inkColor(useTheme(), color)} />;
}
