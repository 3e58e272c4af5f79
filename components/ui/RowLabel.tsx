import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { type Ink, SPACE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

const LEAST_ROOM_FOR_WORDS = 112;

interface Props {
  title: string;
  description?: string;
  color?: Ink;
  /** Decoration, which gives up its room when text is large. */
  leading?: ReactNode;
  /** Sits at the right, or underneath when it would squeeze the words. */
  children?: ReactNode;
}

/** The words of a Choice, ListRow or SwitchRow. */
export function RowLabel({ title, description, color, leading, children }: Props): ReactNode {
  const flexBasis = LEAST_ROOM_FOR_WORDS * useWindowDimensions().fontScale;
  const largeText = useLargeText();
  return (
    <>
      {!largeText && leading}
      <Row grow wrap style={{ rowGap: SPACE.xs }}>
        <Column gap="xxs" style={{ flexBasis, flexGrow: 1, flexShrink: 1 }}>
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
          {description ? (
            <Text variant="small" color="muted">
              {description}
            </Text>
          ) : null}
        </Column>
        {children}
      </Row>
    </>
  );
}
