import { describe, expect, test } from 'vitest';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((byte) => parseInt(byte, 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [one, other].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TONES = ['muted', 'primary', 'success', 'warning', 'error'];
const SURFACES = ['page', 'card', 'dialog', 'pressed'];

const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) => ['text', ...TONES].map((ink) => [ink, surface])),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Container`],
    ['text', `${tone}Container`],
    ['onFill', tone],
  ]),
  ['onPrimaryContainer', 'primaryContainer'],
  ['primary', 'errorContainer'],
  ['onBrand', 'brand'],
  ['onBrand', 'brandPressed'],
];

test('the formula gives the known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#0088CE')).toBeCloseTo(3.88);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('sets %s on %s at 4.5 or more', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('draws control borders on %s at 3 or more', (surface) => {
    expect(contrast(colors.outline, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});
