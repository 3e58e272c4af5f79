import type { ContentItem } from '@rowan/core/content/item';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { Intro } from '@/components/ui/Intro';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { isEpisode } from '@/stores/player';
import { openLink } from '@/utils/openLink';
import { Artwork } from './Artwork';
import { OfflineStatus } from './OfflineStatus';
import { PodcastPlayer } from './PodcastPlayer';
import { Reason } from './Reason';
import { RecipeMethod } from './RecipeMethod';
import { RichText } from './RichText';
import { SaveButton } from './SaveButton';
import { typeAndTime } from './wording';

export function ContentReader({ item }: { item: ContentItem }): ReactNode {
  const { recipe, sources, caution } = item;
  return (
    <Screen
      right={
        <>
          <OfflineStatus item={item} />
          <SaveButton item={item} variant="raised" />
        </>
      }
    >
      <Artwork path={item.imageUrl} style={styles.artwork} />
      <Column gap="sm">
        <Text variant="label" color="muted">
          {typeAndTime(item)}
          {recipe && ` · Serves ${recipe.servings}`}
        </Text>
        <Intro title={item.title} message={item.summary} />
        <Reason item={item} />
      </Column>
      {caution && <Notice tone="caution" message={caution} />}
      {isEpisode(item) ? <PodcastPlayer episode={item} /> : <Divider />}
      <RichText blocks={item.blocks} />
      {recipe && <RecipeMethod recipe={recipe} />}
      {sources.length > 0 && (
        <ListGroup title="Sources">
          {sources.map(({ title, url }, index) => (
            <ListRow key={index} icon="open-outline" title={title} onPress={() => openLink(url)} />
          ))}
        </ListGroup>
      )}
      <Text variant="caption" color="muted" align="center">
        This is general information. It doesn't replace the GP's comment on your results, or advice
        from your own doctor.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { width: '100%', aspectRatio: 16 / 10, borderRadius: RADII.xl },
});
