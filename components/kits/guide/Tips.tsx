import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export function Tips({ tips }: { tips: readonly string[] }): ReactNode {
  return (
    <Column gap="ms">
      {tips.map((tip) => (
        <Row key={tip} align="flex-start">
          <Icon name="checkmark-circle-outline" size={22} color="accent" />
          <Text color="muted" grow>
            {tip}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
