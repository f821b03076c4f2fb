import { countCoverage } from '@/core/review/coverage';

const coverage = (kind, count, isComplete = true) => ({
  place: 'EGPX',
  kind,
  count,
  isComplete,
  publishedUtc: '2027-01-15T08:00:00.000Z',
});

test('each kind is summed over its places', () => {
  expect(countCoverage([coverage('SIGMET', 2), coverage('FIR_NOTAM', 9), coverage('FIR_NOTAM', 5)])).toBe(
    '2 SIGMET · 14 NOTAM',
  );
});

test('there is none of a kind when every place has a complete, empty set', () => {
  expect(countCoverage([coverage('ASHTAM', 0), coverage('ASHTAM', 0)])).toBe('No ASHTAM');
});

test('one place that was not received keeps a kind from reading as none', () => {
  expect(countCoverage([coverage('ASHTAM', 0), coverage('ASHTAM', 0, false)])).toBe('ASHTAM not received');
});
