import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { type ReactNode, useEffect, useReducer } from 'react';
import { Vibration } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { now } from '@/services/clock';
import { formatSeconds } from '@/utils/dates';

const WARMING_SECONDS = 120;
const TICK_MS = 250;
const FINISHED = "Time's up. Dry your hands.";

interface Props {
  /** A moment, not a count, so that time spent in the background or on another page is counted. */
  endsAt: Date | null;
  onChange: (endsAt: Date) => void;
}

const secondsUntil = (end: Date): number =>
  Math.max(0, differenceInSeconds(end, now(), { roundingMethod: 'ceil' }));

export function WarmingTimer({ endsAt, onChange }: Props): ReactNode {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const secondsLeft = endsAt && secondsUntil(endsAt);
  useAnnouncement(secondsLeft === 0 ? FINISHED : null);

  useEffect(() => {
    if (!endsAt || secondsUntil(endsAt) === 0) return;
    const ticking = setInterval(() => {
      redraw();
      if (secondsUntil(endsAt) > 0) return;
      clearInterval(ticking);
      // The phone is lying by the sink, where a haptic tap would go unnoticed.
      Vibration.vibrate();
    }, TICK_MS);
    return () => clearInterval(ticking);
  }, [endsAt]);

  const start = (): void => onChange(addSeconds(now(), WARMING_SECONDS));
  if (secondsLeft === null) {
    return (
      <Button
        variant="secondary"
        icon="timer-outline"
        label="Start a 2-minute timer"
        onPress={start}
      />
    );
  }
  return (
    <Row gap="ms">
      <IconTile icon={secondsLeft > 0 ? 'timer-outline' : 'checkmark'} size={52} />
      <Text
        role="timer"
        variant={secondsLeft > 0 ? 'display' : 'bodyStrong'}
        style={{ fontVariant: ['tabular-nums'] }}
        grow
      >
        {secondsLeft > 0 ? formatSeconds(secondsLeft) : FINISHED}
      </Text>
      <IconButton variant="tinted" icon="refresh" label="Restart the timer" onPress={start} />
    </Row>
  );
}
