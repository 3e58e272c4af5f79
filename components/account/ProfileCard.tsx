import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useSynced } from '@/hooks/useSynced';
import { themedStyles } from '@/hooks/useTheme';
import { accountStore } from '@/stores/account';
import { profileStore } from '@/stores/profile';

function initialsOf(name: string): string {
  const [first, ...rest] = name.split(' ').map(([letter]) => letter);
  return [first, rest.at(-1)].join('').toUpperCase();
}

export function ProfileCard(): ReactNode {
  const styles = useStyles();
  const largeText = useLargeText();
  const profile = useSynced(profileStore);
  const account = useSynced(accountStore);
  if (!profile) return null;

  return (
    <Card onPress={() => router.push('/account/profile')}>
      <Row gap="ms">
        {!largeText && (
          <Column aria-hidden align="center" justify="center" style={styles.avatar}>
            <Text variant="heading" color="onAccent" allowFontScaling={false}>
              {initialsOf(profile.name)}
            </Text>
          </Column>
        )}
        <Column grow gap="xxs">
          <Text variant="subheading">{profile.name}</Text>
          {account && (
            <Text variant="small" color="muted" numberOfLines={1} ellipsizeMode="middle">
              {account.email}
            </Text>
          )}
          <Text variant="smallStrong" color="accent">
            Edit profile
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  avatar: { width: 60, height: 60, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
