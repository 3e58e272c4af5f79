import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

/** What to draw over the whole app, if anything. */
export const Cover = createContext<ReactNode>(null);

/**
 * Hides its children behind the cover, from eyes and screen readers, and keeps their state. A
 * Modal is a window of its own above the app, so each one needs this too.
 */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  const cover = use(Cover);
  return (
    <>
      <View aria-hidden={Boolean(cover)} collapsable={false} style={styles.content}>
        {children}
      </View>
      {cover ? (
        <View style={StyleSheet.absoluteFill}>
          <Cover value={null}>{cover}</Cover>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
