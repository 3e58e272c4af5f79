import type { ContentItem } from '@rowan/core/content/item';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADII, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { Artwork } from './Artwork';
import { Reason } from './Reason';
import { SaveButton } from './SaveButton';
import { typeAndTime } from './wording';

interface Props {
  item: ContentItem;
  /** Has a wide picture and the summary. */
  isLead?: boolean;
}

export function ContentCard({ item, isLead }: Props): ReactNode {
  const hasBanner = useLargeText() || isLead;
  return (
    <View>
      <Card
        flush
        aria-label={`${item.title}. ${typeAndTime(item)}. ${item.reason}`}
        onPress={() => router.navigate(`/content/${item.id}`)}
      >
        {hasBanner && <Artwork path={item.imageUrl} style={styles.banner} />}
        <Row gap="ms" style={styles.main}>
          {!hasBanner && <Artwork path={item.imageUrl} style={styles.thumbnail} />}
          <Column gap="xs" grow>
            <Text variant="label" color="muted">
              {typeAndTime(item)}
            </Text>
            <Text variant={isLead ? 'heading' : 'bodyStrong'}>{item.title}</Text>
            {isLead && (
              <Text variant="small" color="muted">
                {item.summary}
              </Text>
            )}
          </Column>
        </Row>
        <View style={styles.reason}>
          <Reason item={item} />
        </View>
      </Card>
      {/* Beside the card and not in it, where a screen reader could not reach it. */}
      <View style={styles.save}>
        <SaveButton item={item} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', aspectRatio: 16 / 9 },
  thumbnail: { width: 84, height: 84, borderRadius: RADII.md },
  main: { padding: SPACE.ms, paddingBottom: 0 },
  reason: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.ms,
    paddingRight: TOUCH_SIZE,
  },
  save: { position: 'absolute', right: SPACE.xxs, bottom: SPACE.xxs },
});
