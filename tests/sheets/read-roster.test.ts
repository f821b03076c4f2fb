import { readRoster } from '../../ops/sheets/read-roster';
import { readSheetDate } from '../../ops/sheets/sheet-date';

const ROW = { flight: 'CK101', date: '2021-07-15', email: 'anna@chocks.test', role: 'Captain' };

describe('a roster', () => {
  test.each([
    ['commas', 'flight,date,email,role\nCK101,2021-07-15,anna@chocks.test,Captain'],
    ['semicolons and capitals', 'FLIGHT;DATE;E-MAIL;ROLE\nCK101;2021-07-15;ANNA@CHOCKS.TEST;CAPTAIN\n'],
    [
      'tabs, in another order',
      'Rank\tEmail address\tFlight no.\tDate\nCPT\tanna@chocks.test\tCK101\t15 Jul 2021',
    ],
    [
      'a title and empty rows',
      'Roster, week 28;;;\n\nFlight;Date;E-mail;Role\n;;;\nCK101;15.07.2021;anna@chocks.test;Capt.\n;;;',
    ],
    [
      'quotes and padding',
      '"Flight", "Date", "E-mail", "Role", Note\n" CK101 ", "July 15, 2021", anna@chocks.test , PIC,"a\nb"',
    ],
  ])('is read with %s', (_, text) => {
    expect(readRoster(text)).toMatchObject({ rows: [ROW], badRows: [] });
  });

  test('names a bad row by its line in the file, and keeps the rest', () => {
    const text = 'Week 28\n\nflight,date,email\nCK101,2021-07-15,anna\n\nCK102,2021-07-15,ben@chocks.test';
    expect(readRoster(text)).toMatchObject({
      rows: [{ line: 6, flight: 'CK102' }],
      badRows: [{ line: 4, cause: 'Give an e-mail address.' }],
    });
  });

  test.each([
    ['F/O', 'First officer'],
    ['Relief pilot', 'Relief pilot'],
  ])('takes the role %s as %s', (typed, role) => {
    expect(readRoster(`flight,date,email,role\nCK1,2021-07-15,a@chocks.test,${typed}`).rows).toMatchObject([
      { role },
    ]);
  });

  test('is refused with the name of a column that it lacks', () => {
    expect(() => readRoster('flight,email\nCK101,anna@chocks.test')).toThrow('no column headed date');
  });

  test('is refused when it ends inside quotes', () => {
    expect(() => readRoster('flight,date,email\nCK101,2021-07-15,"anna')).toThrow('damaged or cut short');
  });

  test('is refused past 5,000 rows', () => {
    expect(() => readRoster(`flight,date,email\n${'CK1,,\n'.repeat(5001)}`)).toThrow('at most 5,000 rows');
  });
});

describe('a date', () => {
  test.each([
    '2021/07/15',
    '20210715',
    '15/07/2021',
    '7/15/21',
    '15-Jul-21',
    '15JUL21',
    'Thursday, 15th July 2021',
    '2021-07-15 00:00:00',
  ])('can be written %s', (text) => {
    expect(readSheetDate(text)).toBe('2021-07-15');
  });

  test('that reads the same either way round is taken', () => {
    expect(readSheetDate('07/07/2021')).toBe('2021-07-07');
  });

  test('that could be two days is refused with both', () => {
    expect(() => readSheetDate('03/04/2021')).toThrow('"03/04/2021" could be 2021-04-03 or 2021-03-04');
  });

  test.each(['30 Feb 2021', '44392', '15 Jul', ''])('"%s" is refused', (text) => {
    expect(() => readSheetDate(text)).toThrow('is not a date');
  });
});
