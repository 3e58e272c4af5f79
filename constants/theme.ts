import type { TextStyle } from 'react-native';

export type Scheme = 'light' | 'dark';
export type ThemeMode = Scheme | 'system';

/** `ink` is for text and shapes. It is legible on its own `wash` and on every plain ground. */
export interface Tint {
  ink: string;
  wash: string;
}

const tint = (ink: string, wash: string): Tint => ({ ink, wash });

export const ACCENTS = {
  leaf: { label: 'Leaf', light: tint('#1B6B45', '#E3F1E8'), dark: tint('#74D3A0', '#1D3529') },
  loch: { label: 'Loch', light: tint('#0B6874', '#DFF1F3'), dark: tint('#68CFDB', '#17343A') },
  sloe: { label: 'Sloe', light: tint('#3348A8', '#E8EBFA'), dark: tint('#A7B6FF', '#262D4D') },
  plum: { label: 'Plum', light: tint('#7B3588', '#F4E8F6'), dark: tint('#DDA9E8', '#3A2740') },
  rust: { label: 'Rust', light: tint('#9C4517', '#FAEBE1'), dark: tint('#F4AD84', '#402A1E') },
  slate: { label: 'Slate', light: tint('#36434F', '#E7EBEF'), dark: tint('#C3CFDA', '#2D353D') },
};
export type AccentName = keyof typeof ACCENTS;
export const DEFAULT_ACCENT: AccentName = 'leaf';

const LIGHT_COLORS = {
  background: '#F4F6F7',
  surface: '#FFFFFF',
  /** Where a feature card's gradient ends. */
  surfaceShade: '#F8FAFA',
  /** Tracks, wells and skeletons. */
  sunken: '#E9EDEF',
  /** What sits on top of a sunken track. */
  raised: '#FFFFFF',
  /** Hairlines that only separate. */
  border: '#E0E5E8',
  /** Edges that show where a control is. */
  outline: '#838D94',
  text: '#14201C',
  textMuted: '#56626A',
  onAccent: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.35)',
};
type PlainColors = typeof LIGHT_COLORS;

const DARK_COLORS: PlainColors = {
  background: '#101314',
  surface: '#1F2325',
  surfaceShade: '#1A1E20',
  sunken: '#2B3033',
  raised: '#454C50',
  border: '#31373A',
  outline: '#747E84',
  text: '#F1F4F3',
  textMuted: '#A5AFB4',
  onAccent: '#0C1410',
  scrim: LIGHT_COLORS.scrim,
};

/** These carry meaning, so they never follow the accent. */
const MEANINGS = {
  low: { light: tint('#1F5BB5', '#E5EEFB'), dark: tint('#92BDFF', '#1C2E48') },
  normal: { light: tint('#1D6F42', '#E2F3E8'), dark: tint('#7AD69E', '#1B3526') },
  high: { light: tint('#A04A00', '#FDEEDC'), dark: tint('#FFB66E', '#402C16') },
  urgent: { light: tint('#B3202E', '#FCE8EA'), dark: tint('#FF9BA2', '#472025') },
  caution: { light: tint('#7D5A00', '#FBF2D5'), dark: tint('#EDCB6B', '#393116') },
  info: { light: tint('#245F7D', '#E3F0F6'), dark: tint('#94CDE9', '#1B313C') },
  neutral: { light: tint('#4C585F', '#E9EDEF'), dark: tint('#BCC5CA', '#2B3033') },
};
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
    colors: { ...(scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS), accent: ink, accentWash: wash },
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
