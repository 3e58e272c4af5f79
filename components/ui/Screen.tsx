import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/navigation/ScreenHeader';
import { SPACE } from '@/constants/theme';
import { useScrollDistance } from '@/hooks/useScrollDistance';
import { themedStyles } from '@/hooks/useTheme';
import { Column } from './Column';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ScrollBody, type ScrollBodyProps } from './ScrollBody';

interface Props<Item> extends ScreenHeaderProps, ScrollBodyProps<Item> {
  /** The main action. It stays in view, above the keyboard. */
  footer?: ReactNode;
}

/** Any screen but a tab. It must fill the window, which a native iOS page sheet does not. */
export function Screen<Item>({
  footer,
  children,
  list,
  onRefresh,
  ...header
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { scrolled, onScroll } = useScrollDistance();
  return (
    <KeyboardSafeView style={styles.screen}>
      <ScreenHeader scrolled={scrolled} {...header} />
      <ScrollBody
        key={header.progress?.step}
        list={list}
        onRefresh={onRefresh}
        onScroll={onScroll}
        covered={{ top: 0, bottom: footer ? 0 : bottom }}
      >
        {children}
      </ScrollBody>
      {footer ? (
        <Column gap="sm" style={[styles.footer, { paddingBottom: bottom + SPACE.ms }]}>
          {footer}
        </Column>
      ) : null}
    </KeyboardSafeView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  footer: {
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.ms,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
