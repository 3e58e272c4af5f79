import type { AdviceItem, Source } from '@rowan/core/results/guidance';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SPACE, type Tone } from '@/constants/theme';
import { openLink } from '@/utils/openLink';

export interface CardHeading {
  title: string;
  icon: IconName;
  tone: Tone;
}

interface Props {
  heading?: CardHeading;
  items: Pick<AdviceItem, 'id' | 'text' | 'source'>[];
}

/** Advice or an insight, with the evidence behind each item. */
export function CitedCard({ heading, items }: Props): ReactNode {
  return (
    <Card>
      {heading && (
        <Row gap="ms">
          <IconTile icon={heading.icon} tone={heading.tone} size={32} />
          <Text variant="bodyStrong">{heading.title}</Text>
        </Row>
      )}
      {items.map(({ id, text, source }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <Column gap="none">
            <Text>{text}</Text>
            <SourceLink source={source} />
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}

function SourceLink({ source: { title, url } }: { source: Source }): ReactNode {
  return (
    <Tappable
      role="link"
      aria-label={`Source: ${title}`}
      onPress={() => openLink(url)}
      style={styles.source}
    >
      <Icon name="open-outline" size={16} color="accent" />
      <Text variant="captionStrong" color="accent">
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    marginBottom: -SPACE.sm,
  },
});
