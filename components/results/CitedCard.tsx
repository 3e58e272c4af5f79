import type { Source } from '@rowan/core/results/guidance';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { openLink } from '@/utils/openLink';

interface Props {
  icon: IconName;
  title: string | null;
  text: string;
  source: Source;
}

/** A piece of advice or an insight, with the evidence behind it. */
export function CitedCard({ icon, title, text, source }: Props): ReactNode {
  return (
    <Card gap="xs" style={styles.card}>
      {title ? (
        <Row>
          <Icon name={icon} size={18} color="muted" />
          <Text variant="bodyStrong">{title}</Text>
        </Row>
      ) : null}
      <Text>{text}</Text>
      <Tappable
        role="link"
        aria-label={`Source: ${source.title}`}
        onPress={() => openLink(source.url)}
        style={styles.source}
      >
        <Icon name="open-outline" size={16} color="accent" />
        <Text variant="captionStrong" color="accent" numberOfLines={2}>
          {source.title}
        </Text>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.sm },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
