import type { ReactNode } from 'react';
import { RADII, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Row } from './Row';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.well}>
      <Icon name="search" size={18} color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  well: {
    minHeight: TOUCH_SIZE,
    paddingLeft: SPACE.ms,
    borderRadius: RADII.md,
    backgroundColor: colors.sunken,
  },
}));
