import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, RADII, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { Frost } from './Frost';
import { TABS } from './tabs';

const DOCK_HEIGHT = 62;

/** From the foot of the screen to the top of the dock. */
export function dockClearance(bottomInset: number): number {
  return Math.max(bottomInset, SPACE.sm) + SPACE.xs + DOCK_HEIGHT;
}

/** The floating pill that holds the tabs. */
export function TabDock({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const clearance = dockClearance(insets.bottom);

  function open(route: { key: string; name: string }): void {
    // A tab that is already open listens for this, and scrolls to its top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.85]}
        style={[styles.fade, { height: clearance }]}
      />
      <View style={[styles.dock, { bottom: clearance - DOCK_HEIGHT }]}>
        <View role="tablist" style={styles.glass}>
          <Frost color={colors.surface} />
          {TABS.map(({ name, title, icon }) => {
            const route = state.routes.find((candidate) => candidate.name === name);
            const selected = route === state.routes[state.index];
            const ink = selected ? 'accent' : 'muted';
            return (
              <Tappable
                key={name}
                role="tab"
                aria-label={title}
                aria-selected={selected}
                onPress={() => route && open(route)}
                style={[styles.tab, selected && styles.selected]}
              >
                <Icon name={selected ? icon : `${icon}-outline`} size={24} color={ink} />
                <Text
                  variant="captionStrong"
                  color={ink}
                  numberOfLines={1}
                  maxFontSizeMultiplier={BAR_TEXT_SCALE}
                  style={styles.title}
                >
                  {title}
                </Text>
              </Tappable>
            );
          })}
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  dock: {
    position: 'absolute',
    left: SPACE.ms,
    right: SPACE.ms,
    borderRadius: RADII.pill,
    boxShadow: shadows.floating,
  },
  glass: {
    height: DOCK_HEIGHT,
    flexDirection: 'row',
    padding: SPACE.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  selected: { backgroundColor: colors.accentWash },
  title: { fontSize: 11, lineHeight: 14 },
}));
