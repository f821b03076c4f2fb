import fc from 'fast-check';

import { formatFigure } from '@/core/aviation/figures';
import { formatMass, massAsTyped, massOver, typedMassSchema } from '@/core/aviation/mass';
import { blankOr } from '@/core/aviation/typed-figure';

const reasonFor = (text: string) => typedMassSchema('kg').safeParse(text).error?.issues[0].message;

test.each([
  '60000',
  ' 60000 ',
  '060000',
  '60 000',
  '60\u00a0000',
  '60\u202f000',
  '60,000',
  "60'000",
  '60’000',
])('%j is sixty thousand kg', (text) => {
  expect(typedMassSchema('kg').parse(text)).toBe(60_000);
});

test.each([
  ['0', 0],
  ['999,999', 999_999],
])('%j is inside the range', (text, kg) => {
  expect(typedMassSchema('kg').parse(text)).toBe(kg);
});

test.each(['60.5', '60,5', '60,50', '0,500', '6000,000', '60,000.5', '60.', '.5'])(
  '%j is refused for its decimals',
  (text) => {
    expect(reasonFor(text)).toBe('Enter whole kg, with no decimals');
  },
);

test('a point before three digits is refused, because it has two readings', () => {
  expect(reasonFor('60.000')).toBe('Leave out the point: it could mean decimals or thousands');
});

test.each(['', '-1', '1000000', '1,000,000', '6e4', '0x10', '60 00', '132000 lb', '60t'])(
  '%j is refused with the range',
  (text) => {
    expect(reasonFor(text)).toBe('Enter whole kg from 0 to 999,999');
  },
);

test('every figure that the app shows can be typed back', () => {
  fc.assert(
    fc.property(fc.nat(999_999), (kg) => typedMassSchema('kg').parse(formatFigure(kg)) === kg),
    { seed: 1 },
  );
});

describe('a field that may be left blank', () => {
  test('reads spaces as no figure', () => {
    expect(blankOr(typedMassSchema('kg')).parse('  ')).toBeNull();
  });

  test.each([null, 0, 5400])('gives back the %p that it started with', (kg) => {
    expect(blankOr(typedMassSchema('kg')).parse(massAsTyped(kg, 'kg'))).toBe(kg);
  });

  test('still refuses decimals', () => {
    expect(blankOr(typedMassSchema('kg')).safeParse('5.4').error?.issues[0].message).toMatch('no decimals');
  });
});

describe('pounds', () => {
  const typed = (pounds: number) => typedMassSchema('lb').parse(String(pounds));
  const pounds = fc.nat(999_999);

  test('come back exactly as typed, also through JSON', () => {
    fc.assert(
      fc.property(
        pounds,
        (figure) => massAsTyped(JSON.parse(JSON.stringify(typed(figure))), 'lb') === String(figure),
      ),
      { seed: 1 },
    );
  });

  test('subtract with no rounding error', () => {
    fc.assert(
      fc.property(
        pounds,
        pounds,
        (first, second) => Math.abs(typed(first) - typed(second)) === typed(Math.abs(first - second)),
      ),
      { seed: 1 },
    );
  });

  test('show an entry that was stored in kg', () => {
    expect(formatMass(10_000, 'lb')).toBe('22,046 lb');
  });

  test('leave an entry in kg as it was when its field is not changed', () => {
    expect(typedMassSchema('lb', 10_000).parse('22046')).toBe(10_000);
  });

  test('equal the whole kg that they round to', () => {
    expect(massOver(10_000, typed(22_046))).toBe(0);
  });

  test('one over a limit in pounds are over it', () => {
    expect(massOver(typed(22_047), typed(22_046))).toBeGreaterThan(0);
  });
});
