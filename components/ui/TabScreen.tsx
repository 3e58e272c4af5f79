import { type ReactNode, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveDock } from '@/components/navigation/AboveDock';
import { dockClearance } from '@/components/navigation/TabDock';
import { MASTHEAD_HEIGHT, Masthead } from '@/components/navigation/Masthead';
import { useScrollDistance } from '@/hooks/useScrollDistance';
import { useTheme } from '@/hooks/useTheme';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ScrollBody, type ScrollBodyProps } from './ScrollBody';

interface Props<Item> extends ScrollBodyProps<Item> {
  title: string;
}

/** One of the five tabs. Its content scrolls under the title and ends clear of the tab bar. */
export function TabScreen<Item>({ title, ...body }: Props<Item>): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { scrolled, onScroll } = useScrollDistance();
  const aboveDock = useContext(AboveDock);
  const covered = { top: top + MASTHEAD_HEIGHT, bottom: dockClearance(bottom) + aboveDock };
  return (
    <KeyboardSafeView style={{ backgroundColor: colors.background }}>
      <Masthead title={title} scrolled={scrolled} />
      <ScrollBody covered={covered} onScroll={onScroll} {...body} />
    </KeyboardSafeView>
  );
}
