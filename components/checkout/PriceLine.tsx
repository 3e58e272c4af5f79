import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

interface Props {
  label: string;
  price: string;
  isTotal?: boolean;
}

export function PriceLine({ label, price, isTotal }: Props): ReactNode {
  return (
    <Row accessible gap="md" align="flex-start">
      <Text variant={isTotal ? 'subheading' : 'small'} grow>
        {label}
      </Text>
      <Text variant={isTotal ? 'subheading' : 'smallStrong'}>{price}</Text>
    </Row>
  );
}
