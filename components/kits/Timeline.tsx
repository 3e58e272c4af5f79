import type { Kit } from '@rowan/core/kits/kit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADII, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useNow } from '@/services/clock';
import { formatDayAndTime } from '@/utils/dates';
import { type Milestone, milestonesOf } from './milestones';

const SPOKEN_STATES = { done: 'done', next: 'next', later: 'to come', stopped: null };

export function Timeline({ kit }: { kit: Kit }): ReactNode {
  const milestones = milestonesOf(kit);
  return (
    <Card gap="none">
      {milestones.map((milestone, index) => (
        <TimelineRow key={milestone.label} {...milestone} following={milestones[index + 1]} />
      ))}
    </Card>
  );
}

function TimelineRow({
  label,
  at,
  state,
  following,
}: Milestone & { following?: Milestone }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const time = at && formatDayAndTime(at, now);
  const spoken = [label, SPOKEN_STATES[state], time].filter(Boolean).join(', ');
  return (
    <Row accessible aria-label={spoken} gap="ms" align="stretch">
      <Column gap="none" align="center">
        <View style={[styles.dot, styles[state]]}>
          {state === 'done' && <Icon name="checkmark" size={15} color="onAccent" />}
          {state === 'stopped' && <Icon name="close" size={15} color="caution" />}
          {state === 'next' && <View style={styles.pip} />}
        </View>
        {following && <View style={[styles.rail, following.state === 'done' && styles.done]} />}
      </Column>
      <Column gap="none" grow style={following && styles.spaced}>
        <Text
          variant={state === 'next' || state === 'stopped' ? 'bodyStrong' : 'body'}
          color={state === 'later' ? 'muted' : 'text'}
        >
          {label}
        </Text>
        {time ? (
          <Text variant="caption" color="muted">
            {time}
          </Text>
        ) : null}
        {state === 'next' && (
          <Text variant="captionStrong" color="accent">
            Up next
          </Text>
        )}
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  dot: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
  done: { backgroundColor: colors.accent, borderColor: colors.accent },
  next: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  later: { borderColor: colors.border },
  stopped: { backgroundColor: tones.caution.wash, borderColor: tones.caution.ink },
  pip: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.accent },
  rail: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: SPACE.ms },
}));
