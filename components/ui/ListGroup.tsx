import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Card } from './Card';
import { Column } from './Column';
import { Divider } from './Divider';
import { Text } from './Text';

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Rows on one card, with a hairline between each. */
export function ListGroup({ title, footnote, children }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title ? (
        <Text role="heading" variant="label" color="muted" style={listStyles.title}>
          {title}
        </Text>
      ) : null}
      <Card flush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={SPACE.md} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <Text variant="caption" color="muted" style={listStyles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </Column>
  );
}

export const listStyles = StyleSheet.create({
  title: { marginTop: SPACE.sm, marginHorizontal: SPACE.md },
  footnote: { marginHorizontal: SPACE.md },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.ms,
  },
});
