import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { listStyles } from './ListGroup';
import { RowLabel } from './RowLabel';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** For when several switches on a screen share a title. */
  'aria-label'?: string;
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({
  icon,
  value,
  onChange,
  disabled,
  'aria-label': label,
  ...words
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={listStyles.row}
    >
      <RowLabel leading={icon && <IconTile icon={icon} />} {...words} />
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch
          value={value}
          thumbColor="white"
          trackColor={{ true: colors.accent, false: colors.outline }}
        />
      </View>
    </Tappable>
  );
}
