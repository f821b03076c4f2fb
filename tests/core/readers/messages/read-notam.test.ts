import { notamNumber, noticeId } from '@/core/aviation/notices/ids';
import { describeValidity, hasEnded } from '@/core/aviation/notices/validity';

import { at, FAA_NOTAM, NOTAM, notam, noticeFrom, read } from './messages';

const withdrawnIds = (text) => read(text).withdrawals.map(({ targetId }) => targetId);
const ending = (end) => noticeFrom(notam({ times: `B) 2701090000 C) ${end}`, text: 'WIP' }));

describe('a NOTAM in ICAO form', () => {
  test('gives its items and keeps its text', () => {
    expect(noticeFrom(NOTAM)).toEqual({
      id: 'ZZZA_A1234-27',
      type: 'NOTAM',
      location: 'ZZZA',
      number: 'A1234/27',
      text: NOTAM,
      validFrom: at('10 12:00'),
      validTo: at('15 18:00'),
      isEndEstimated: false,
      qCode: 'QMRLC',
      fir: 'ZZZF',
      schedule: 'MON-FRI 2200-0500',
    });
  });

  test.each([
    ['Q) ZZZZ/QMRLC/IV/BO /A /000/999/5000N00100E005', 'QMRLC', 'ZZZZ'],
    ['Q)ZZZZ / QMRLC ////000/999/', 'QMRLC', 'ZZZZ'],
    ['Q)ZNY//IV/BO/AE/000/999/', null, 'KZNY'],
    ['Q) ZZXX/QMRLC/IV/BO/A/000/999/', 'QMRLC', null],
    ['', null, null],
  ])('reads the Q-line "%s"', (line, qCode, fir) => {
    expect(noticeFrom(`${line}\nA) ZZZA B) 2701101200 C) PERM E) RWY 09 CLSD`)).toMatchObject({ qCode, fir });
  });

  test('takes no item from its free text', () => {
    const notice = noticeFrom(notam({ text: 'STANDS: A) ZZZB B) 2705050000 D) DAILY 0100-0200' }));
    expect(notice).toMatchObject({ location: 'ZZZA', validFrom: at('01 00:00'), schedule: null });
  });

  test.each(['ZZZF ZZZG', 'ZZZF/ZZZG'])('for the FIRs %s reaches each', (places) => {
    expect(read(NOTAM.replace('A) ZZZA', `A) ${places}`).replace('/A/', '/W/')).notices).toMatchObject([
      { type: 'FIR_NOTAM', location: 'ZZZF' },
      { type: 'FIR_NOTAM', location: 'ZZZG' },
    ]);
  });

  test('stays with its airfield when its scope is en-route', () => {
    expect(noticeFrom(NOTAM.replace('/A/', '/E/')).type).toBe('NOTAM');
  });

  test.each([
    { text: 'WIP. PART 2 OF 2' },
    { text: 'WIP. PART 2/2' },
    { number: 'A0001/27B02 NOTAMN', text: 'WIP' },
  ])('keeps the second part of a long one apart from the first: %j', (second) => {
    expect(noticeFrom(notam(second)).id).not.toBe(noticeFrom(notam({ text: 'WIP' })).id);
  });

  test.each([
    ['2027-01-10 09:00', '10 09:00'],
    ['WIE', '10 12:30'],
  ])('that starts "%s" and is received at 12:30 is in force from %s', (start, time) => {
    expect(noticeFrom(NOTAM.replace('2701101200', start)).validFrom).toBe(at(time));
  });

  test.each(['ZZZA (EXAMPLE FIELD)', 'ZZZA FIR'])('finds one place in "%s"', (place) => {
    expect(read(notam({ place, text: 'WIP' })).notices).toMatchObject([{ location: 'ZZZA' }]);
  });

  test('takes no item letter from the end of a bracket', () => {
    expect(noticeFrom(NOTAM.replace('0500', '0500 (LOCAL TIME)')).schedule).toBe(
      'MON-FRI 2200-0500 (LOCAL TIME)',
    );
  });

  test('has the id of the same NOTAM from a flight folder', () => {
    const fromFolder = {
      type: 'NOTAM',
      location: 'ZZZA',
      number: notamNumber('A', '1', '2027'),
      text: 'WIP',
    };
    expect(noticeId(fromFolder)).toBe(noticeFrom(notam({ text: 'WIP' })).id);
  });

  test.each([
    ['A) ZZZA ', '', 'its place'],
    ['B) 2701101200', 'B) 2702301200', 'its start'],
    ['C) 2701151800', 'C) 27011518', 'its end'],
    ['C) 2701151800', 'C) 2701011800', 'ends before it starts'],
    ['E) RWY 09/27 CLSD DUE WIP)', '', 'no text'],
  ])('with "%s" as "%s" is a problem', (good, bad, cause) => {
    expect(read(NOTAM.replace(good, bad))).toMatchObject({
      notices: [],
      problems: [expect.stringContaining(cause)],
    });
  });
});

describe('withdrawals', () => {
  const cancellation = (place) =>
    notam({ number: 'A1300/27 NOTAMC A1234/27', place, text: 'RWY 09/27 CLSD' });

  test('come from a NOTAMR, with the new notice', () => {
    expect(read(notam({ number: 'A1300/27 NOTAMR A1234/27', text: 'WIP' }))).toMatchObject({
      notices: [{ number: 'A1300/27' }],
      withdrawals: [{ kind: 'notice', targetId: noticeFrom(NOTAM).id, location: 'ZZZA' }],
    });
  });

  test('come from a NOTAMC, which is no notice though it says CLSD', () => {
    expect(read(cancellation('ZZZA'))).toMatchObject({
      notices: [],
      withdrawals: [{ targetId: noticeFrom(NOTAM).id }],
    });
  });

  test.each(['A1300/27 NOTAM C A1234/27', 'A 1300/27 NOTAMC A 1234/27', 'ZZZN-A1300/27 NOTAMC A1234/27'])(
    'come from the heading "%s"',
    (number) => {
      expect(withdrawnIds(notam({ number, text: 'RWY 09/27 CLSD' }))).toEqual([noticeFrom(NOTAM).id]);
    },
  );

  test.each([
    ['!OGG C01/023', FAA_NOTAM],
    ['!OGG 01/030 OGG CANCEL 01/023', FAA_NOTAM],
    ['!FDC 7/1300 FDC CANCEL 7/1234 OGG', FAA_NOTAM.replace('OGG 01/023', 'FDC 7/1234')],
  ])('come from "%s" in FAA form', (text, target) => {
    expect(withdrawnIds(text)).toEqual([noticeFrom(target).id]);
  });

  test('spare the same number at another place', () => {
    expect(withdrawnIds(cancellation('YYYA'))).not.toContain(noticeFrom(NOTAM).id);
  });

  test('reach a notice that came in FAA form', () => {
    const text = notam({ number: '01/030 NOTAMC 01/023', place: 'KJFK', text: 'CANCELED' });
    expect(withdrawnIds(text)).toContain(noticeFrom(FAA_NOTAM.replaceAll('OGG', 'JFK')).id);
  });
});

describe('a NOTAM in FAA form', () => {
  test('keeps its three-letter place, and gives its period and hours', () => {
    expect(noticeFrom(FAA_NOTAM)).toMatchObject({
      type: 'NOTAM',
      location: 'OGG',
      number: '01/023',
      validFrom: at('10 09:00'),
      validTo: at('15 15:00'),
      isEndEstimated: true,
      schedule: 'DLY 0900-1500',
    });
  });

  test('without its exclamation mark is not taken for the end of the one before', () => {
    const { notices } = read(`${FAA_NOTAM}\nHNL 01/024 HNL RWY 08L CLSD 2701100900-2701101500`);
    expect(notices).toMatchObject([{ text: FAA_NOTAM }, { location: 'HNL' }]);
  });

  test('may give its part before its place', () => {
    expect(noticeFrom(FAA_NOTAM.replace('023', '023 PART 1 OF 2')).location).toBe('OGG');
  });

  test.each([
    ['ZNY', 'KZNY'],
    ['ZAN', 'PAZA'],
  ])('for the centre %s belongs to the FIR %s', (centre, location) => {
    const text = `!GPS 01/023 ${centre} NAV GPS MAY NOT BE AVBL 2701100900-PERM`;
    expect(noticeFrom(text)).toMatchObject({
      type: 'FIR_NOTAM',
      location,
      number: 'GPS 01/023',
      validTo: null,
    });
  });

  test.each(['EXC DLY', 'MON 0100-0200 AND TUE', 'MON THRU FRI', 'MON - FRI', 'SAT H24 SUN'])(
    'takes no schedule from "%s 0900-1500"',
    (days) => {
      expect(noticeFrom(FAA_NOTAM.replace('DLY', days)).schedule).toBeNull();
    },
  );
});

describe('the end of a notice', () => {
  test('is in UTC, so 12:00 has passed at 08:00 in UTC−5', () => {
    expect(hasEnded(ending('2701101200'), new Date('2027-01-10T08:00-05:00').toISOString())).toBe(true);
  });

  test.each([
    ['10 11:59', false],
    ['10 12:00', true],
  ])('at 12:00 has come at %s: %s', (time, isEnded) => {
    expect(hasEnded(ending('2701101200'), at(time))).toBe(isEnded);
  });

  test.each(['2701101200EST', '2701101200 EST', 'APRX 2701101200', 'PERM', 'UFN'])(
    'never comes with %s',
    (end) => {
      expect(hasEnded(ending(end), at('31 00:00'))).toBe(false);
    },
  );

  test.each([
    ['2701101200EST', '9 Jan 00:00Z to 10 Jan 12:00Z (estimated)'],
    ['2801101200', '9 Jan 2027 00:00Z to 10 Jan 2028 12:00Z'],
    ['PERM', 'From 9 Jan 2027 00:00Z, no end'],
  ])('%s reads "%s"', (end, words) => {
    expect(describeValidity(ending(end))).toBe(words);
  });
});

test.each(['PERM', '2712312359'])(
  'a notice from the last century that ends %s is in force since then',
  (end) => {
    expect(noticeFrom(notam({ times: `B) 9802120440 C) ${end}`, text: 'MAST' })).validFrom).toBe(
      '1998-02-12T04:40:00.000Z',
    );
  },
);

describe('two states that use one number in one FIR', () => {
  const issued = (heading, text) => notam({ number: heading, place: 'WSJC', text }).replace('/A/', '/W/');

  test('have two notices, also in separate files', () => {
    expect(noticeFrom(issued('WSSS-A0392/26 NOTAMN', 'FIRING')).id).not.toBe(
      noticeFrom(issued('WRRR-A0392/26 NOTAMN', 'ROCKET')).id,
    );
  });

  test('have two notices in one file that names no office', () => {
    const { notices } = read(['FIRING', 'ROCKET'].map((text) => issued('A0392/26 NOTAMN', text)).join('\n'));
    expect(new Set(notices.map(({ id }) => id)).size).toBe(2);
  });

  test('each cancel their own', () => {
    expect(read(issued('WRRR-A0400/26 NOTAMC A0392/26', 'CNL')).withdrawals).toMatchObject([
      { targetId: noticeFrom(issued('WRRR-A0392/26 NOTAMN', 'ROCKET')).id },
    ]);
  });
});
