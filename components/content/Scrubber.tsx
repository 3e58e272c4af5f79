import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { placeIn, useListening } from '@/stores/listening';
import { type Episode, seek, usePhase } from '@/stores/player';
import { formatSeconds } from '@/utils/dates';

export function Scrubber({ episode }: { episode: Episode }): ReactNode {
  const { colors } = useTheme();
  const isLoading = usePhase(episode) === 'loading';
  const place = useListening((listening) => placeIn(episode.audioUrl, listening));
  // While the thumb is held, playback must not pull it away from the finger.
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);
  const elapsed = formatSeconds(drag?.to ?? place);
  const length = formatSeconds(episode.audioSeconds);

  function move(seconds: number): void {
    // A screen reader moves the thumb without holding it.
    if (drag) setDrag((held) => held && { ...held, to: seconds });
    else seek(episode, seconds);
  }

  function letGo(seconds: number): void {
    seek(episode, seconds);
    setDrag(null);
  }

  return (
    <Column gap="none">
      <Slider
        accessibilityLabel="Place in the episode"
        accessibilityValue={{ text: `${elapsed} of ${length}` }}
        value={drag?.from ?? place}
        maximumValue={episode.audioSeconds}
        onSlidingStart={() => setDrag({ from: place, to: place })}
        onValueChange={move}
        onSlidingComplete={letGo}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={{ height: TOUCH_SIZE }}
      />
      <Row justify="space-between">
        <Text variant="caption" color="muted">
          {isLoading ? 'Loading…' : elapsed}
        </Text>
        <Text variant="caption" color="muted">
          {length}
        </Text>
      </Row>
    </Column>
  );
}
