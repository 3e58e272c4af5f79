import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { type FlatList, type FlatListProps, RefreshControl, StyleSheet } from 'react-native';
import Animated, { type ScrollHandlerProcessed } from 'react-native-reanimated';
import { SPACE } from '@/constants/theme';
import { useBusy } from '@/hooks/useBusy';
import { useRevealFocusedField } from '@/hooks/useRevealFocusedField';
import { useTheme } from '@/hooks/useTheme';
import { Column } from './Column';

export interface ScrollBodyProps<Item> {
  children?: ReactNode;
  /** Virtualised rows. The children scroll above them as the list's header. */
  list?: Omit<FlatListProps<Item>, 'ListHeaderComponent' | 'CellRendererComponent'>;
  /** Adds pull to refresh, which spins until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

interface Props<Item> extends ScrollBodyProps<Item> {
  /** The height of whatever floats over each end. */
  covered: { top: number; bottom: number };
  onScroll?: ScrollHandlerProcessed;
}

/** The padded, scrolling part of Screen and TabScreen. */
export function ScrollBody<Item>({
  children,
  list,
  onRefresh,
  covered,
  onScroll,
}: Props<Item>): ReactNode {
  const { colors } = useTheme();
  const [refreshing, refresh] = useBusy(onRefresh);
  const scroller = useRef<Animated.ScrollView & FlatList<Item>>(null);
  useScrollToTop(scroller);
  useRevealFocusedField(scroller);

  const padding = { paddingTop: covered.top + SPACE.sm, paddingBottom: covered.bottom + SPACE.lg };
  const scrolling = {
    ref: scroller,
    onScroll,
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: [styles.content, padding, list && styles.rows],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        progressViewOffset={covered.top}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };

  if (!list) return <Animated.ScrollView {...scrolling}>{children}</Animated.ScrollView>;
  const header = children ? <Column>{children}</Column> : null;
  return <Animated.FlatList {...scrolling} ListHeaderComponent={header} {...list} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.md },
  rows: { gap: SPACE.ms },
});
