// The colours that the phone and the console share.

export type Scheme = 'light' | 'dark';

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
export type PlainColors = typeof LIGHT_COLORS;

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

export const PLAIN_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** These carry meaning, so they never follow the accent. */
export const MEANINGS = {
  low: { light: tint('#1F5BB5', '#E5EEFB'), dark: tint('#92BDFF', '#1C2E48') },
  normal: { light: tint('#1D6F42', '#E2F3E8'), dark: tint('#7AD69E', '#1B3526') },
  high: { light: tint('#A04A00', '#FDEEDC'), dark: tint('#FFB66E', '#402C16') },
  urgent: { light: tint('#B3202E', '#FCE8EA'), dark: tint('#FF9BA2', '#472025') },
  caution: { light: tint('#7D5A00', '#FBF2D5'), dark: tint('#EDCB6B', '#393116') },
  info: { light: tint('#245F7D', '#E3F0F6'), dark: tint('#94CDE9', '#1B313C') },
  neutral: { light: tint('#4C585F', '#E9EDEF'), dark: tint('#BCC5CA', '#2B3033') },
};
