import { ACCENTS, buildTheme } from '@/constants/theme';

const AA_TEXT = 4.5;
const AA_CONTROLS = 3;

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function pairsBelow(ratio, inks, grounds) {
  const pairs = inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
  return pairs.filter((pair) => contrast(...pair) < ratio);
}

test('the measure passes #767676 on white and fails the next lighter grey', () => {
  expect(pairsBelow(AA_TEXT, ['#767676', '#777777'], ['#FFFFFF'])).toEqual([
    ['#777777', '#FFFFFF'],
  ]);
});

const everyTheme = ['light', 'dark'].flatMap((scheme) =>
  Object.keys(ACCENTS).map((accent) => [scheme, accent]),
);

describe.each(everyTheme)('in %s with the %s accent', (scheme, accent) => {
  const { colors, tones } = buildTheme(scheme, accent);
  const tints = Object.values(tones);
  const pages = [colors.background, colors.surface, colors.surfaceShade];

  test('text of every colour meets AA on every ground and wash', () => {
    const inks = [colors.text, colors.textMuted, ...tints.map(({ ink }) => ink)];
    const grounds = [...pages, colors.sunken, ...tints.map(({ wash }) => wash)];
    expect(pairsBelow(AA_TEXT, inks, grounds)).toEqual([]);
  });

  test("a primary button's label meets AA", () => {
    expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(AA_TEXT);
  });

  test("a toast's text meets AA", () => {
    expect(contrast(colors.text, colors.raised)).toBeGreaterThanOrEqual(AA_TEXT);
  });

  test('the edges of fields and tick boxes meet AA', () => {
    expect(pairsBelow(AA_CONTROLS, [colors.outline], pages)).toEqual([]);
  });

  test('colours that carry meaning ignore the accent', () => {
    expect({ ...tones, accent: null }).toEqual({
      ...buildTheme(scheme, 'leaf').tones,
      accent: null,
    });
  });
});
