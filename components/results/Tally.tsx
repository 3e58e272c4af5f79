import { countFlagged, FLAG_WORDS } from '@rowan/core/results/flags';
import type { Flag, MarkerResult } from '@rowan/core/results/marker-result';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TONE_ICONS } from '@/components/ui/toneIcons';
import { RADII, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { toneOf } from './tones';

const ORDER: Flag[] = ['low', 'normal', 'high', 'not_reported'];

/** How many of a test's markers have each flag, as a strip and in words. */
export function Tally({ markers }: { markers: MarkerResult[] }): ReactNode {
  const { tones } = useTheme();
  const shares = ORDER.map((flag) => ({
    flag,
    tone: toneOf(flag),
    count: countFlagged(markers, flag),
  })).filter(({ count }) => count > 0);

  return (
    <Column gap="sm">
      <Row aria-hidden gap="xxs">
        {shares.map(({ flag, tone, count }) => (
          <View
            key={flag}
            style={[styles.share, { flex: count, backgroundColor: tones[tone].ink }]}
          />
        ))}
      </Row>
      <Row wrap gap="ms" style={styles.words}>
        {shares.map(({ flag, tone, count }) => (
          <Row key={flag} gap="xs">
            <Icon name={TONE_ICONS[tone]} size={16} color={tone} />
            <Text variant="smallStrong" color={tone}>
              {count} {FLAG_WORDS[flag].toLowerCase()}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  share: { height: 6, borderRadius: RADII.pill },
  words: { rowGap: SPACE.xs },
});
