import fc from 'fast-check';

import { formatFigure } from '@/core/aviation/figures';
import { massAsTyped, optionalTypedMassSchema, typedMassSchema } from '@/core/aviation/mass';

const reasonFor = (text: string) => typedMassSchema.safeParse(text).error?.issues[0].message;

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
  expect(typedMassSchema.parse(text)).toBe(60_000);
});

test.each([
  ['0', 0],
  ['999,999', 999_999],
])('%j is inside the range', (text, kg) => {
  expect(typedMassSchema.parse(text)).toBe(kg);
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
    fc.property(fc.nat(999_999), (kg) => typedMassSchema.parse(formatFigure(kg)) === kg),
    { seed: 1 },
  );
});

describe('a field that may be left blank', () => {
  test('reads spaces as no figure', () => {
    expect(optionalTypedMassSchema.parse('  ')).toBeNull();
  });

  test.each([null, 0, 5400])('gives back the %p that it started with', (kg) => {
    expect(optionalTypedMassSchema.parse(massAsTyped(kg))).toBe(kg);
  });

  test('still refuses decimals', () => {
    expect(optionalTypedMassSchema.safeParse('5.4').error?.issues[0].message).toMatch('no decimals');
  });
});
