import { formatNumber, formatRange, formatValueWithUnit } from '@rowan/core/markers/format';
import type { Reported } from '@rowan/core/results/history';
import { barZones, pointerPlace } from '@rowan/core/results/range-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

const FLAGS = ['low', 'normal', 'high'] as const;
const POSITIONS = { low: 'below', normal: 'within', high: 'above' };
const POINTER_SIZE = 20;

export function RangeBar({ result }: { result: Reported }): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const { markerCode, flag, refLow, refHigh } = result;
  const zones = barZones(result);
  const spoken = `${formatValueWithUnit(result)} is ${POSITIONS[flag]} the normal range of ${formatRange(result)}`;

  return (
    <Column accessible role="img" aria-label={spoken} gap="xxs">
      <Row gap="xxs" style={styles.track}>
        {FLAGS.filter((zone) => zones[zone].to > zones[zone].from).map((zone) => (
          <View
            key={zone}
            style={[
              styles.zone,
              { flex: zones[zone].to - zones[zone].from, backgroundColor: tones[zone].ink },
              zone !== flag && styles.faint,
            ]}
          />
        ))}
        <View
          testID="range-pointer"
          style={[
            styles.pointer,
            { left: `${pointerPlace(result) * 100}%`, borderColor: tones[flag].ink },
          ]}
        />
      </Row>
      {/* The limits lie at a quarter and at three quarters, which are the middles of two halves. */}
      <Row gap="none">
        {[refLow, refHigh].map((limit, side) => (
          <Text key={side} variant="caption" color="muted" align="center" grow>
            {limit === null ? '' : formatNumber(markerCode, limit)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { height: POINTER_SIZE },
  zone: { height: 8, borderRadius: RADII.pill },
  faint: { opacity: 0.25 },
  pointer: {
    position: 'absolute',
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    marginLeft: -POINTER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 5,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
}));
