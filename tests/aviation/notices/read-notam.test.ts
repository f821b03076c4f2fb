import { notamNumber, noticeId } from '@/aviation/notices/ids';
import { describeValidity, hasEnded } from '@/aviation/notices/validity';

import { at, FAA_NOTAM, NOTAM, notam, noticeFrom, read } from '../feeds/messages';

const withdrawnIds = (text) => read(text).withdrawals.map(({ targetId }) => targetId);
const ending = (end) => noticeFrom(notam({ times: `B) 2701090000 C) ${end}`, text: 'WIP' }));

describe('a NOTAM in ICAO form', () => {
  it('gives its items and keeps its text', () => {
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

  it.each([
    ['Q) ZZZZ/QMRLC/IV/BO /A /000/999/5000N00100E005', 'QMRLC', 'ZZZZ'],
    ['Q)ZZZZ / QMRLC ////000/999/', 'QMRLC', 'ZZZZ'],
    ['Q)ZNY//IV/BO/AE/000/999/', null, 'KZNY'],
    ['Q) ZZXX/QMRLC/IV/BO/A/000/999/', 'QMRLC', null],
    ['', null, null],
  ])('reads the Q-line "%s"', (line, qCode, fir) => {
    expect(noticeFrom(`${line}\nA) ZZZA B) 2701101200 C) PERM E) RWY 09 CLSD`)).toMatchObject({ qCode, fir });
  });

  it('takes no item from its free text', () => {
    const notice = noticeFrom(notam({ text: 'STANDS: A) ZZZB B) 2705050000 D) DAILY 0100-0200' }));
    expect(notice).toMatchObject({ location: 'ZZZA', validFrom: at('01 00:00'), schedule: null });
  });

  it.each(['ZZZF ZZZG', 'ZZZF/ZZZG'])('for the FIRs %s reaches each', (places) => {
    expect(read(NOTAM.replace('A) ZZZA', `A) ${places}`).replace('/A/', '/W/')).notices).toMatchObject([
      { type: 'FIR_NOTAM', location: 'ZZZF' },
      { type: 'FIR_NOTAM', location: 'ZZZG' },
    ]);
  });

  it('stays with its airfield when its scope is en-route', () => {
    expect(noticeFrom(NOTAM.replace('/A/', '/E/')).type).toBe('NOTAM');
  });

  it('keeps the parts of a long one apart', () => {
    const [first, second] = [1, 2].map((part) => noticeFrom(notam({ text: `WIP. PART ${part} OF 2` })));
    expect(first.id).not.toBe(second.id);
  });

  it('has the id of the same NOTAM from a flight folder', () => {
    const fromFolder = {
      type: 'NOTAM',
      location: 'ZZZA',
      number: notamNumber('A', '1', '2027'),
      text: 'WIP',
    };
    expect(noticeId(fromFolder)).toBe(noticeFrom(notam({ text: 'WIP' })).id);
  });

  it.each([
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

  it('come from a NOTAMR, with the new notice', () => {
    expect(read(notam({ number: 'A1300/27 NOTAMR A1234/27', text: 'WIP' }))).toMatchObject({
      notices: [{ number: 'A1300/27' }],
      withdrawals: [{ kind: 'notice', targetId: noticeFrom(NOTAM).id, location: 'ZZZA' }],
    });
  });

  it('come from a NOTAMC, which is no notice though it says CLSD', () => {
    expect(read(cancellation('ZZZA'))).toMatchObject({
      notices: [],
      withdrawals: [{ targetId: noticeFrom(NOTAM).id }],
    });
  });

  it('spare the same number at another place', () => {
    expect(withdrawnIds(cancellation('YYYA'))).not.toContain(noticeFrom(NOTAM).id);
  });

  it('reach a notice that came in FAA form', () => {
    const text = notam({ number: '01/030 NOTAMC 01/023', place: 'KJFK', text: 'CANCELED' });
    expect(withdrawnIds(text)).toContain(noticeFrom(FAA_NOTAM.replaceAll('OGG', 'JFK')).id);
  });
});

describe('a NOTAM in FAA form', () => {
  it('keeps its three-letter place, and gives its period and hours', () => {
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

  it.each([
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

  it.each(['EXC DLY', 'MON 0100-0200 AND TUE'])('takes no schedule from "%s 0900-1500"', (days) => {
    expect(noticeFrom(FAA_NOTAM.replace('DLY', days)).schedule).toBeNull();
  });
});

describe('the end of a notice', () => {
  it('is in UTC, so 12:00 has passed at 08:00 in UTC−5', () => {
    expect(hasEnded(ending('2701101200'), new Date('2027-01-10T08:00-05:00').toISOString())).toBe(true);
  });

  it.each([
    ['10 11:59', false],
    ['10 12:00', true],
  ])('at 12:00 has come at %s: %s', (time, isEnded) => {
    expect(hasEnded(ending('2701101200'), at(time))).toBe(isEnded);
  });

  it.each(['2701101200EST', '2701101200 EST', 'PERM', 'UFN'])('never comes with %s', (end) => {
    expect(hasEnded(ending(end), at('31 00:00'))).toBe(false);
  });

  it.each([
    ['2701101200EST', '9 Jan 00:00Z to 10 Jan 12:00Z (estimated)'],
    ['2801101200', '9 Jan 2027 00:00Z to 10 Jan 2028 12:00Z'],
    ['PERM', 'From 9 Jan 2027 00:00Z, no end'],
  ])('%s reads "%s"', (end, words) => {
    expect(describeValidity(ending(end))).toBe(words);
  });
});
