import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useConnection } from '@/services/connection';
import { placeIn, useListening } from '@/stores/listening';
import { type Episode, seek, setSpeed, usePhase } from '@/stores/player';
import { PlayButton } from './PlayButton';
import { Scrubber } from './Scrubber';

const SKIP_SECONDS = 15;
const SPEEDS = [0.75, 1, 1.25, 1.5, 2].map((value) => ({
  value,
  label: `${value}×`,
  spoken: `${value} times speed`,
}));

const FAILED = "This episode couldn't be played. Press play to try again.";
const FAILED_OFFLINE =
  "You're offline. Save an episode while you have a connection, and it will play anywhere.";

export function PodcastPlayer({ episode }: { episode: Episode }): ReactNode {
  const phase = usePhase(episode);
  const speed = useListening((listening) => listening.speed);
  const { isOffline } = useConnection();
  const skip = (seconds: number): void => seek(episode, placeIn(episode.audioUrl) + seconds);

  return (
    <Card>
      <Scrubber episode={episode} />
      <Row gap="lg" justify="center">
        <IconButton
          variant="tinted"
          icon="play-back"
          label={`Back ${SKIP_SECONDS} seconds`}
          onPress={() => skip(-SKIP_SECONDS)}
        />
        <PlayButton episode={episode} size={64} />
        <IconButton
          variant="tinted"
          icon="play-forward"
          label={`Forward ${SKIP_SECONDS} seconds`}
          onPress={() => skip(SKIP_SECONDS)}
        />
      </Row>
      <SegmentedControl label="Speed" options={SPEEDS} value={speed} onChange={setSpeed} />
      {phase === 'failed' && (
        <Notice tone="caution" message={isOffline ? FAILED_OFFLINE : FAILED} />
      )}
    </Card>
  );
}
