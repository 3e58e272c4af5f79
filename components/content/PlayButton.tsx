import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { type Episode, playOrPause, usePhase } from '@/stores/player';

export function PlayButton({ episode, size }: { episode: Episode; size?: number }): ReactNode {
  const phase = usePhase(episode);
  const isStill = phase === 'paused' || phase === 'failed';
  return (
    <IconButton
      variant="filled"
      size={size}
      icon={isStill ? 'play' : 'pause'}
      label={isStill ? 'Play' : 'Pause'}
      onPress={() => playOrPause(episode)}
    />
  );
}
