import { formatDayFrom, formatLateness } from '@/core/aviation/time-format';

test.each([
  [-4, '−4 min'],
  [2879, '+2,879 min'],
  [2880, '+2 days'],
  [-5000, '−3 days'],
])('writes a lateness of %i minutes as %s', (minutes, text) => {
  expect(formatLateness(minutes)).toBe(text);
});

test('leaves out the year of a day in this UTC year', () => {
  expect(formatDayFrom('2026-12-30T10:00:00.000Z', '2026-12-31T23:00:00.000Z')).toBe('Wed 30 Dec');
});

test('names any other year', () => {
  expect(formatDayFrom('2026-12-30T10:00:00.000Z', '2027-01-01T00:00:00.000Z')).toBe('Wed 30 Dec 2026');
});
