import { fileNameOf } from '@/core/documents/naming';

test('a flight number can’t put a folder or a space into the file name', () => {
  const flightKey = { flightNumber: '../CK 1/A', date: '2027-01-15', depIcao: 'EGPH', destIcao: 'LPFR' };

  expect(fileNameOf({ kind: 'Briefing', flightKey, madeUtc: '2027-01-15T23:59:42.000Z' })).toBe(
    '-CK-1-A_2027-01-15_EGPH-LPFR_Briefing_2359Z.pdf',
  );
});
