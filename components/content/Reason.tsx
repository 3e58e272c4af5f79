import type { ContentItem } from '@rowan/core/content/item';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

const LOOKS = {
  result: { icon: 'water', ink: 'accent' },
  goal: { icon: 'flag-outline', ink: 'accent' },
  everyone: { icon: 'leaf-outline', ink: 'muted' },
} as const;

export function Reason({ item }: { item: ContentItem }): ReactNode {
  const { icon, ink } = LOOKS[item.pickedFor];
  return (
    <Row>
      <Icon name={icon} size={14} color={ink} />
      <Text variant="captionStrong" color={ink}>
        {item.reason}
      </Text>
    </Row>
  );
}
