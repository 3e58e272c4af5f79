import type { ResultSet } from '@rowan/core/results/result-set';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowLabel } from '@/components/ui/RowLabel';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export function GpComment({ set: { gpComment, gpName } }: { set: ResultSet }): ReactNode {
  if (!gpComment || !gpName) return null;
  return (
    <Section title="The GP's comment">
      <Card>
        <Row gap="ms">
          <RowLabel
            leading={<IconTile icon="person" />}
            title={gpName}
            description="Reviewed your results"
          />
        </Row>
        <Text selectable>{gpComment}</Text>
      </Card>
    </Section>
  );
}
