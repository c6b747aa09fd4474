import { categoryColors, palettes } from './palette';
import { hues, NEUTRAL_HUE } from './personHues';

function luminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(color.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const surfaces = ['page', 'card', 'quiet', 'chip'];
const groundsOf = {
  text: surfaces,
  muted: surfaces,
  danger: surfaces,
  success: surfaces,
  warning: [...surfaces, 'warningFill'],
  onMain: ['main'],
  onMainMuted: ['main'],
  onDark: ['bannerTop', 'bannerBottom', 'bannerChip', 'dangerFill'],
  onDarkMuted: ['bannerTop', 'bannerBottom'],
};
const pairs = Object.entries(groundsOf).flatMap(([tone, grounds]) => grounds.map((ground) => [tone, ground]));

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('in %s mode', (_mode, palette) => {
  test.each(pairs)('%s can be read on %s', (tone, ground) => {
    expect(contrast(palette[tone], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...hues, NEUTRAL_HUE])('an initial can be read on %s', (hue) => {
    expect(contrast(palette.onDark, hue)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries({ ...categoryColors, inputEdge: palette.inputEdge }))(
    '%s stands out from a card',
    (_name, color) => {
      expect(contrast(color, palette.card)).toBeGreaterThanOrEqual(3);
    },
  );
});
