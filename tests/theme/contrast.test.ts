import { COLOURS, type ColourName } from '@/theme/colours';

// WCAG 2's relative luminance and contrast ratio
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const SIGNALS = ['action', 'good', 'caution', 'warning'] as const;
const GROUNDS = ['page', 'card', 'well'] as const;
const WASHES = SIGNALS.map((signal) => `${signal}-wash` as const);

const TEXT_PAIRS = [
  ...['plain', 'quiet', ...SIGNALS].flatMap((text) => [...GROUNDS, ...WASHES].map((fill) => [text, fill])),
  ...SIGNALS.map((fill) => ['inverse', fill]),
  ['plain', 'raised'],
] as [ColourName, ColourName][];

test('the measure gives black on white 21 to 1', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(['light', 'dark'] as const)('in the %s scheme', (scheme) => {
  const colours = COLOURS[scheme];

  test('every text colour reaches 4.5 to 1 on every fill', () => {
    expect(TEXT_PAIRS.filter(([text, fill]) => contrast(colours[text], colours[fill]) < 4.5)).toEqual([]);
  });

  test.each(['page', 'card'] as const)('the outline of a field reaches 3 to 1 on a %s', (fill) => {
    expect(contrast(colours.outline, colours[fill])).toBeGreaterThanOrEqual(3);
  });
});
