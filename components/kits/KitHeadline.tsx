import type { Kit } from '@rowan/core/kits/kit';
import type { ReactNode } from 'react';
import { Drawing } from '@/components/brand/Drawing';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { standingOf } from './standing';

export function KitHeadline({ kit, message }: { kit: Kit; message?: string }): ReactNode {
  const standing = standingOf(kit);
  return (
    <Row stackForLargeText>
      <Column gap="xs" style={{ flexGrow: 1, flexShrink: 1 }}>
        <Text variant="heading">{standing.title}</Text>
        <Text variant="small" color="muted">
          {message ?? standing.message}
        </Text>
      </Column>
      <Drawing name={standing.drawing} width={96} />
    </Row>
  );
}
