import { type ReactNode, useRef } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACE } from '@/constants/theme';
import { useRevealFocusedField } from '@/hooks/useRevealFocusedField';
import { themedStyles } from '@/hooks/useTheme';
import { Column } from './Column';
import { Coverable } from './Coverable';
import { IconButton } from './IconButton';
import { KeyboardSafeView } from './KeyboardSafeView';
import { RiseIn } from './RiseIn';
import { Row } from './Row';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  /** Called by the close button, the scrim, Android's back and VoiceOver's escape. */
  onClose: () => void;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({ visible, title, onClose, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  useRevealFocusedField(scroller);
  const clearOfEdges = { marginTop: top + SPACE.md, paddingBottom: bottom + SPACE.sm };

  return (
    <Modal
      visible={visible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Coverable>
        <KeyboardSafeView style={styles.scrim}>
          <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
          <RiseIn
            distance={160}
            onAccessibilityEscape={onClose}
            style={[styles.panel, clearOfEdges]}
          >
            <Row style={styles.header}>
              <Text role="heading" variant="heading" grow>
                {title}
              </Text>
              <IconButton icon="close" variant="raised" label="Close" onPress={onClose} />
            </Row>
            <ScrollView
              ref={scroller}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
            {footer ? (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            ) : null}
          </RiseIn>
        </KeyboardSafeView>
      </Coverable>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  scrim: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: colors.surfaceShade,
    boxShadow: shadows.floating,
  },
  header: { padding: SPACE.md, paddingBottom: SPACE.xs },
  body: { gap: SPACE.md, padding: SPACE.md, paddingTop: SPACE.sm },
  footer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
}));
