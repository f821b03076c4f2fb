import { clockAsTyped, typedClockSchema } from '@/trip/forms/typed-time';

test.each(['1015', '10:15', '10.15', '1015Z', '10:15z', ' 1015 UTC '])(
  'reads "%s" as a quarter past ten',
  (typed) => {
    expect(typedClockSchema.parse(typed)).toBe(615);
  },
);

test('reads 0000 as midnight and not as blank', () => {
  expect(typedClockSchema.parse('0000')).toBe(0);
});

test('reads a blank field as no time', () => {
  expect(typedClockSchema.parse(' ')).toBeNull();
});

test.each(['2400', '1060', '105', '10155', '-015', 'noon'])('refuses "%s"', (typed) => {
  expect(typedClockSchema.safeParse(typed).error.issues[0].message).toBe(
    'Enter four digits, from 0000 to 2359',
  );
});

test('fills a field with the UTC clock', () => {
  expect(clockAsTyped('2027-01-15T09:05:42.000Z')).toBe('0905');
});
