import {
  colorsTuple,
  createTheme,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
} from '@mantine/core';
import { ACCENTS, MEANINGS, PLAIN_COLORS, type Scheme } from '@rowan/core/palette';

/** The names that a `color` or `c` prop may take. Mantine's own colours miss WCAG AA. */
const TONES = { accent: ACCENTS.leaf, ...MEANINGS };
export type Tone = keyof typeof TONES;

const FONT = "'Figtree Variable', sans-serif";

export const theme = createTheme({
  colors: Object.fromEntries(
    Object.entries(TONES).map(([tone, { light }]) => [tone, colorsTuple(light.ink)]),
  ),
  primaryColor: 'accent',
  variantColorResolver(input) {
    const colors = defaultVariantColorsResolver(input);
    return input.variant === 'filled' ? { ...colors, color: 'var(--rowan-on-accent)' } : colors;
  },
  fontFamily: FONT,
  fontSizes: { xs: '0.8125rem' },
  headings: {
    fontFamily: FONT,
    sizes: {
      h1: { fontSize: '1.75rem', lineHeight: '1.2' },
      h2: { fontSize: '1.125rem', fontWeight: '600' },
      h3: { fontSize: '1rem', fontWeight: '600' },
    },
  },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Alert: { defaultProps: { radius: 'lg' } },
    Badge: { defaultProps: { variant: 'light', size: 'lg', tt: 'none', fw: 600, px: 10 } },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'lg',
        padding: 'lg',
        closeButtonProps: { 'aria-label': 'Close' },
      },
    },
    ModalHeader: { defaultProps: { role: 'presentation' } },
    Menu: { defaultProps: { withInitialFocusPlaceholder: false, shadow: 'md' } },
    Notification: {
      defaultProps: { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } },
    },
    Table: { defaultProps: { verticalSpacing: 'sm', horizontalSpacing: 'md', tabularNums: true } },
  },
});

function variablesFor(scheme: Scheme): Record<string, string> {
  const plain = PLAIN_COLORS[scheme];
  const tones = Object.entries(TONES).flatMap(
    ([
      tone,
      {
        [scheme]: { ink, wash },
      },
    ]) =>
      Object.entries({
        text: ink,
        filled: ink,
        'filled-hover': `color-mix(in srgb, ${ink} 85%, ${plain.text})`,
        light: wash,
        'light-hover': `color-mix(in srgb, ${wash} 95%, ${ink})`,
        'light-color': ink,
        outline: ink,
        'outline-hover': wash,
      }).map(([use, color]) => [`--mantine-color-${tone}-${use}`, color]),
  );
  return {
    ...Object.fromEntries(tones),
    '--mantine-color-body': plain.surface,
    '--mantine-color-text': plain.text,
    '--mantine-color-dimmed': plain.textMuted,
    '--mantine-color-placeholder': plain.textMuted,
    '--mantine-color-anchor': TONES.accent[scheme].ink,
    '--mantine-color-error': TONES.urgent[scheme].ink,
    '--mantine-color-default': plain.surface,
    '--mantine-color-default-hover': plain.sunken,
    '--mantine-color-default-color': plain.text,
    '--mantine-color-default-border': plain.outline,
    '--rowan-background': plain.background,
    '--rowan-sunken': plain.sunken,
    '--rowan-border': plain.border,
    '--rowan-outline': plain.outline,
    '--rowan-on-accent': plain.onAccent,
  };
}

export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: variablesFor('light'),
  dark: variablesFor('dark'),
});
