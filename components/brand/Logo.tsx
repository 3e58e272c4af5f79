import { DROP_PLACE, LEAF_PLACE, PAINTS } from '@rowan/core/brand';
import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { Drop } from './Drop';
import { Leaf } from './Leaf';

interface Props {
  size?: number;
  withName?: boolean;
}

export function Logo({ size = 40, withName }: Props): ReactNode {
  const paints = PAINTS[useTheme().scheme];
  return (
    <Row accessible role="img" aria-label="Rowan">
      <Svg width={size * 0.7} height={size} viewBox="15 0 70 100">
        <Leaf color={paints.leaf} transform={LEAF_PLACE} />
        <Drop color={paints.berry} transform={DROP_PLACE} />
      </Svg>
      {withName && (
        <Text
          variant="title"
          allowFontScaling={false}
          style={{ fontSize: size * 0.68, lineHeight: size }}
        >
          Rowan
        </Text>
      )}
    </Row>
  );
}
