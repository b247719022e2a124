import { chartColors, darkColors, lightColors, tones } from '../colors';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const INKS = ['text', 'textSecondary', 'accent', 'warning', 'error', 'info'];
const TEXT_PAIRS = [
  ...['page', 'card', 'fill'].flatMap((surface) => INKS.map((ink) => [ink, surface])),
  ...Object.values(tones).flatMap(({ ink, tint }) => [
    [ink, tint],
    ['text', tint],
    ['accent', tint],
  ]),
  ['text', 'raised'],
  ['onAccent', 'accent'],
  ['onAccent', 'error'],
  ['paperInk', 'paper'],
  ['onMedia', 'media'],
];

test('black on white has the ratio 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s mode', (mode, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s reaches 4.5:1', (ink, surface) => {
    expect(getContrastRatio(colors[ink], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['page', 'card'])('a control border on %s reaches 3:1', (surface) => {
    expect(getContrastRatio(colors.border, colors[surface])).toBeGreaterThanOrEqual(3);
  });

  test.each(chartColors[mode])('chart colour %s on a card reaches 3:1', (color) => {
    expect(getContrastRatio(color, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
