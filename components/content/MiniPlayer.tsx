import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dockClearance } from '@/components/navigation/TabDock';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, RADII, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { type Episode, type Phase, stop, usePhase } from '@/stores/player';
import { Artwork } from './Artwork';
import { PlayButton } from './PlayButton';

const HEIGHT = 60;
export const MINI_PLAYER_CLEARANCE = HEIGHT + SPACE.sm;

const PHASE_NAMES: Record<Phase, string> = {
  loading: 'Loading…',
  cueing: 'Loading…',
  playing: 'Now playing',
  paused: 'Paused',
  failed: "Couldn't be played",
};

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: BAR_TEXT_SCALE };

/** Floats above the tabs for as long as an episode is in hand. */
export function MiniPlayer({ episode }: { episode: Episode }): ReactNode {
  const styles = useStyles();
  const status = PHASE_NAMES[usePhase(episode)];
  const bottom = dockClearance(useSafeAreaInsets().bottom) + SPACE.sm;
  return (
    <Row gap="xs" style={[styles.bar, { bottom }]}>
      <Tappable
        aria-label={`${status}: ${episode.title}`}
        onPress={() => router.navigate(`/content/${episode.id}`)}
        style={styles.episode}
      >
        <Artwork path={episode.imageUrl} style={styles.artwork} />
        <Column gap="none" grow>
          <Text variant="smallStrong" {...ONE_LINE}>
            {episode.title}
          </Text>
          <Text variant="caption" color="muted" {...ONE_LINE}>
            {status}
          </Text>
        </Column>
      </Tappable>
      <PlayButton episode={episode} />
      <IconButton icon="close" color="muted" label="Stop listening" onPress={stop} />
    </Row>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    left: SPACE.ms,
    right: SPACE.ms,
    height: HEIGHT,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  episode: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  artwork: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2 },
}));
