import {
  ACCENTS,
  MEANINGS,
  PLAIN_COLORS,
  type PlainColors,
  type Scheme,
  type Tint,
} from '@rowan/core/palette';
import type { TextStyle } from 'react-native';

export { ACCENTS };

export type ThemeMode = Scheme | 'system';

export type AccentName = keyof typeof ACCENTS;
export const DEFAULT_ACCENT: AccentName = 'leaf';

export type Tone = keyof typeof MEANINGS | 'accent';

/** What text and icons may be coloured with. */
export type Ink = Tone | 'text' | 'muted' | 'onAccent';

export interface Theme {
  scheme: Scheme;
  colors: PlainColors & { accent: string; accentWash: string };
  tones: Record<Tone, Tint>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

const SHADOWS = {
  light: { card: '0 2px 10px rgba(20,32,28,0.05)', floating: '0 6px 24px rgba(20,32,28,0.14)' },
  dark: { card: '0 2px 10px rgba(0,0,0,0.25)', floating: '0 6px 24px rgba(0,0,0,0.55)' },
};

export function buildTheme(scheme: Scheme, accentName: AccentName): Theme {
  const tints = Object.entries({ ...MEANINGS, accent: ACCENTS[accentName] });
  const { ink, wash } = ACCENTS[accentName][scheme];
  return {
    scheme,
    colors: { ...PLAIN_COLORS[scheme], accent: ink, accentWash: wash },
    tones: Object.fromEntries(tints.map(([tone, pair]) => [tone, pair[scheme]])) as Theme['tones'],
    shadows: SHADOWS[scheme],
  };
}

export function inkColor({ colors, tones }: Theme, ink: Ink): string {
  if (ink === 'muted') return colors.textMuted;
  return ink === 'text' || ink === 'onAccent' ? colors[ink] : tones[ink].ink;
}

/** Each weight is a family of its own, so never set `fontWeight`: Android would drop the font. */
export const FONTS = {
  regular: 'Figtree_400Regular',
  italic: 'Figtree_400Regular_Italic',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

export const TYPE = {
  display: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.7 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPE;

export const SPACE = { none: 0, xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 };
export type Space = keyof typeof SPACE;

export const RADII = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 44;

/** How far text grows inside bars of a fixed height. All other text grows without limit. */
export const BAR_TEXT_SCALE = 1.25;
