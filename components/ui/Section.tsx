import type { ReactNode } from 'react';
import { SPACE } from '@/constants/theme';
import type { Action } from './Button';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface Props {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column gap="ms" style={{ paddingTop: SPACE.ms }}>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </Row>
      {children}
    </Column>
  );
}
