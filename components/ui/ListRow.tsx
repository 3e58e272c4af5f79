import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useBusy } from '@/hooks/useBusy';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { listStyles } from './ListGroup';
import { RowLabel } from './RowLabel';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  description?: string;
  icon?: IconName;
  /** Text, or something small such as a Badge. */
  value?: ReactNode;
  danger?: boolean;
  onPress?: () => unknown;
}

export function ListRow({ title, description, icon, value, danger, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const [busy, run] = useBusy(onPress);
  const content = (
    <RowLabel
      leading={icon && <IconTile icon={icon} tone={danger ? 'urgent' : 'accent'} />}
      title={title}
      description={description}
      color={danger ? 'urgent' : 'text'}
    >
      {typeof value === 'string' || typeof value === 'number' ? (
        <Text color="muted">{value}</Text>
      ) : (
        value
      )}
    </RowLabel>
  );

  if (!onPress) {
    return (
      <View accessible style={listStyles.row}>
        {content}
      </View>
    );
  }
  return (
    <Tappable aria-busy={busy} onPress={run} style={listStyles.row}>
      {content}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.textMuted} />
      ) : (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </Tappable>
  );
}
