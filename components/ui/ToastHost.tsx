import { type ReactNode, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { RiseIn } from './RiseIn';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { clearToast, useCurrentToast } from './toast';
import { TONE_ICONS } from './toneIcons';

const NOTICING_MS = 2500;
const READING_MS_PER_CHARACTER = 60;

/** Draws toasts at the top, clear of the keyboard, footers and the tab bar. Mount it once. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toast } = useCurrentToast();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      clearToast,
      NOTICING_MS + toast.message.length * READING_MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <RiseIn key={toast.message} distance={SPACE.md} style={[styles.place, { top: top + SPACE.xs }]}>
      <Tappable
        accessibilityHint="Dismisses this message"
        onPress={clearToast}
        style={styles.toast}
      >
        <Icon name={TONE_ICONS[toast.tone]} size={22} color={toast.tone} />
        <Text variant="smallStrong">{toast.message}</Text>
      </Tappable>
    </RiseIn>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  place: { position: 'absolute', alignSelf: 'center', maxWidth: '92%' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.ms,
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
}));
