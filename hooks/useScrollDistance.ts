import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

interface ScrollDistance {
  scrolled: SharedValue<number>;
  onScroll: ScrollHandlerProcessed;
}

/** How far a screen has scrolled, kept on the UI thread so that scrolling renders nothing. */
export function useScrollDistance(): ScrollDistance {
  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrolled.set(event.contentOffset.y));
  return { scrolled, onScroll };
}
