import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted square, to lead a row or a card. */
export function IconTile({ icon, tone = 'accent', size = 36 }: Props): ReactNode {
  const backgroundColor = useTheme().tones[tone].wash;
  const tile = { width: size, height: size, borderRadius: size * 0.3, backgroundColor };
  return (
    <Column align="center" justify="center" style={tile}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </Column>
  );
}
