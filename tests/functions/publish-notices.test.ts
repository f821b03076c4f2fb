import { planXml } from '../../dev/demo/plan-xml';
import { publishContents, publishPlan, publishText, resetGround, setGroundTime } from '../support/ground';
import { notam, NOW, tripData } from '../support/ground-trip';
import { at } from '../support/trip-entries';

const ALL_AT_EGPH = { kinds: ['NOTAM' as const], places: ['EGPH'] };

function snowtam(serial: string, time: string) {
  return `SWEG${serial} EGPH 0115${time}\n(SNOWTAM ${serial}\nEGPH\n0115${time} 06 5/5/5 100/100/100 NR/NR/NR WET/WET/WET)`;
}

function faaNotam(location: string) {
  return `!${location} 01/023 ${location} RWY 04/22 CLSD 2701150600-2701151800`;
}

let flightId: string;

async function airfieldNotices() {
  return (await tripData(flightId)).notices!.items!.map(({ location, number }) => `${location} ${number}`);
}

async function notamCoverage(icao: string) {
  const { notices } = await tripData(flightId);
  return notices!.coverage!.find(({ place, kind }) => place === icao && kind === 'NOTAM');
}

beforeEach(async () => {
  await resetGround(NOW);
  const enroute = [
    { icao: 'KJFK', iata: 'JFK' },
    { icao: 'PHNL', iata: 'HNL' },
    { icao: 'PHOG', iata: 'OGG' },
    { icao: 'EGCC', iata: 'MAN' },
  ];
  flightId = await publishPlan(planXml({ enroute, firs: ['EGPX', 'LPPC', 'PHZH'] }));
});

describe('where a notice goes', () => {
  test('one for several airfields reaches each', async () => {
    await publishText(notam({ at: 'EGPH EGCC EGPF' }));
    expect(await airfieldNotices()).toEqual(['EGCC A0100/27', 'EGPH A0100/27']);
  });

  test.each([
    ['JFK', 'KJFK'],
    ['HNL', 'PHNL'],
    ['OGG', 'PHOG'],
  ])('an FAA notice for %s reaches %s', async (location, icao) => {
    await publishText(faaNotam(location));
    expect((await tripData(flightId)).notices!.items).toMatchObject([{ location: icao }]);
  });

  test('an FAA notice does not reach a foreign airfield with the same three letters', async () => {
    await publishText(faaNotam('MAN'));
    expect(await airfieldNotices()).toEqual([]);
  });

  test("an FAA centre's notice reaches its FIR", async () => {
    await publishText(faaNotam('ZHN'));
    expect((await tripData(flightId)).area!.items).toMatchObject([{ location: 'PHZH' }]);
  });

  test('one filed under a FIR is a FIR NOTAM whatever its scope', async () => {
    await publishText(notam({ at: 'LPPC', scope: 'A' }));
    expect((await tripData(flightId)).area!.items).toMatchObject([{ location: 'LPPC', type: 'FIR_NOTAM' }]);
  });

  test("one filed under an airfield is that airfield's whatever its scope", async () => {
    await publishText(notam({ scope: 'W' }));
    expect((await tripData(flightId)).notices!.items).toMatchObject([{ location: 'EGPH', type: 'NOTAM' }]);
  });
});

describe('when a notice ends', () => {
  const replacement = notam({ number: 'A0101/27', action: 'NOTAMR A0100/27' });
  const cancellation = notam({ number: 'A0102/27', action: 'NOTAMC A0100/27' });
  const twoParts = `${notam()} PART 1 OF 2\n\n${notam()} PART 2 OF 2`;

  test.each([
    ['a NOTAMR after', [notam(), replacement], ['EGPH A0101/27']],
    ['a NOTAMR before', [replacement, notam()], ['EGPH A0101/27']],
    ['a NOTAMC after', [notam(), cancellation], []],
    ['a NOTAMC before', [cancellation, notam()], []],
    ['a NOTAMC in one file with', [`${cancellation}\n\n${notam()}`], []],
  ])('%s its target takes effect', async (_, texts, expected) => {
    for (const text of texts) await publishText(text);
    expect(await airfieldNotices()).toEqual(expected);
  });

  test.each([
    ['after', [twoParts, cancellation]],
    ['before', [cancellation, twoParts]],
    ['in one file with', [`${twoParts}\n\n${cancellation}`]],
  ])('a NOTAMC %s a NOTAM in parts withdraws every part', async (_, texts) => {
    for (const text of texts) await publishText(text);
    expect(await airfieldNotices()).toEqual([]);
  });

  test("a cancellation leaves another state's notice with the same number", async () => {
    await publishText(`${notam({ at: 'LPFR' })}\n\n${cancellation}`);
    expect(await airfieldNotices()).toEqual(['LPFR A0100/27']);
  });

  test.each([
    ['a firm end ends it', '2701150900', []],
    ['an estimated end ends nothing', '2701150900EST', ['EGPH A0100/27']],
    ['a permanent one stays', 'PERM', ['EGPH A0100/27']],
  ])('%s', async (_, end, expected) => {
    await publishText(notam({ end }));
    setGroundTime(at('09:00'));
    expect(await airfieldNotices()).toEqual(expected);
  });

  test('one that has already ended is listed as skipped', async () => {
    const { skipped } = await publishText(notam({ end: '2701140900' }));
    expect(skipped).toEqual(['file-1: NOTAM EGPH A0100/27: it has ended']);
  });

  test('a newer SNOWTAM replaces the last, though it arrived first', async () => {
    await publishText(snowtam('0013', '0745'));
    await publishText(snowtam('0012', '0530'));
    expect((await tripData(flightId)).notices!.items).toMatchObject([{ validFrom: at('07:45') }]);
  });
});

test('a NOTAM with immediate effect is unchanged when its feed runs again', async () => {
  const text = notam().replace(/B\) \d+/, 'B) WIE');
  await publishText(text);
  setGroundTime(at('09:00'));
  expect((await publishText(text)).tallies.NOTAM).toMatchObject({ published: 0, unchanged: 1 });
});

describe('two SIGMETs with one number and end', () => {
  const sigmet = (number: number, words: string) =>
    `EGPX SIGMET ${number} VALID 150800/151200 EGRR- EGPX SCOTTISH FIR ${words}=`;

  beforeEach(async () => {
    await publishText(sigmet(1, 'VA CLD OBS'));
    await publishText(sigmet(1, 'SEV TURB FCST'));
  });

  test('both reach the pilot', async () => {
    expect((await tripData(flightId)).sigmets!.items).toHaveLength(2);
  });

  test('both go with a cancellation of that number', async () => {
    await publishText(sigmet(2, 'CNL SIGMET 1 150800/151200'));
    expect((await tripData(flightId)).sigmets!.items).toEqual([]);
  });
});

describe('a complete set', () => {
  test('withdraws what it leaves out, at its own places only', async () => {
    await publishText(notam({ at: 'EGPH LPFR' }));
    await publishText(notam({ number: 'A0200/27' }), ALL_AT_EGPH);
    expect(await airfieldNotices()).toEqual(['EGPH A0200/27', 'LPFR A0100/27']);
  });

  test('of NOTAMs leaves the SNOWTAM', async () => {
    await publishText(snowtam('0013', '0745'));
    await publishText('', ALL_AT_EGPH);
    expect((await tripData(flightId)).notices!.items).toMatchObject([{ type: 'SNOWTAM' }]);
  });

  test('that is empty differs from nothing published', async () => {
    await publishText('', ALL_AT_EGPH);
    expect(await notamCoverage('EGPH')).toMatchObject({ publishedUtc: NOW, isComplete: true });
    expect(await notamCoverage('LPFR')).toMatchObject({ publishedUtc: null, isComplete: false });
  });

  test('is not implied by a single notice', async () => {
    await publishText(notam());
    expect(await notamCoverage('EGPH')).toMatchObject({ publishedUtc: NOW, isComplete: false });
  });

  test("withdraws what is filed under the airfield's three letters too", async () => {
    await publishText(faaNotam('OGG'));
    await publishText('', { kinds: ['NOTAM'], places: ['PHOG'] });
    expect(await airfieldNotices()).toEqual([]);
  });

  test('lets a notice that it dropped come back', async () => {
    await publishText(notam());
    await publishText('', ALL_AT_EGPH);
    await publishText(notam(), ALL_AT_EGPH);
    expect(await airfieldNotices()).toEqual(['EGPH A0100/27']);
  });

  test('with an unreadable message withdraws nothing', async () => {
    await publishText(notam());
    await publishContents(['A0100/27 NOTAMN\nQ) EGPX/QMR'], { complete: ALL_AT_EGPH });
    expect(await airfieldNotices()).toEqual(['EGPH A0100/27']);
  });
});

describe('a nationwide FDC notice', () => {
  const areaOf = async (plan) =>
    (await tripData(await publishPlan(planXml({ flightNumber: 'CK9', ...plan })))).area!;

  beforeEach(() => publishText('!FDC 7/1234 FDC SPECIAL NOTICE. GPS UNRELIABLE 2701150600-PERM'));

  test('reaches a US flight once, under its first US FIR', async () => {
    expect((await areaOf({ firs: ['CZQX', 'KZBW', 'KZNY'] })).items).toMatchObject([
      { location: 'KZBW', type: 'FIR_NOTAM' },
    ]);
  });

  test('does not make that FIR look published', async () => {
    expect((await areaOf({ firs: ['KZBW'] })).coverage).toMatchObject([
      { publishedUtc: null },
      { publishedUtc: null },
    ]);
  });

  test('reaches a flight that has a US airfield and knows no US FIR', async () => {
    expect(await areaOf({ enroute: [{ icao: 'KJFK', iata: 'JFK' }] })).toMatchObject({
      items: [{ location: 'KFDC' }],
      coverage: expect.arrayContaining([expect.objectContaining({ place: 'KFDC' })]),
    });
  });

  test('does not reach a flight elsewhere', async () => {
    expect((await areaOf({})).items).toEqual([]);
  });
});
