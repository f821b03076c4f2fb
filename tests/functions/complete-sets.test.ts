import { range } from 'es-toolkit';

import { describeCoverage } from '@/core/review/coverage';

import { planXml } from '../../dev/demo/plan-xml';
import {
  publishContents,
  publishPlan,
  publishText,
  resetGround,
  setGroundTime,
  storeDocument,
} from '../support/ground';
import { notam, NOW, SIGMET, tripData } from '../support/ground-trip';
import { publishUntil } from '../support/paused-run';
import { at } from '../support/trip-entries';

const COMPLETE = { kinds: ['NOTAM' as const], places: ['EGPH'] };

const numberOf = (serial: number) => `A${1000 + serial}/27`;
const notams = (...serials: number[]) =>
  serials.map((serial) => notam({ number: numberOf(serial) })).join('\n\n');
const replacing = (old: number, serial: number) =>
  notam({ number: numberOf(serial), action: `NOTAMR ${numberOf(old)}` });
const cancelling = (old: number) => notam({ number: numberOf(99), action: `NOTAMC ${numberOf(old)}` });

let flightId: string;

async function shownSerials() {
  return (await tripData(flightId)).notices!.items!.map(({ number }) => Number(number!.slice(2, 5)));
}

async function coverage() {
  return (await tripData(flightId)).notices!.coverage!.find(
    ({ place, kind }) => place === 'EGPH' && kind === 'NOTAM',
  );
}

beforeEach(async () => {
  await resetGround(NOW);
  flightId = await publishPlan(planXml({ firs: ['LPPC'] }));
});

describe('a download that failed', () => {
  const onePage = JSON.stringify({
    totalNotamCount: 2,
    startRecordCount: 1,
    notamList: [{ icaoMessage: notams(1) }],
  });

  test.each([
    ['an empty file', ''],
    ['a status code', '503'],
    ['a banner', '*** SERVICE UNAVAILABLE ***'],
    ['a file cut inside item E', `(${notams(1).replace('/24 CLSD', '')}`],
    ['one page of two', onePage],
  ])('changes nothing, and fails: %s', async (_, file) => {
    await publishText(notams(1, 2));
    const before = (await tripData(flightId)).notices;
    const { failures } = await publishContents([file], { complete: COMPLETE });
    expect(failures.at(-1)).toContain('nothing was withdrawn');
    expect((await tripData(flightId)).notices).toEqual(before);
  });

  test.each([
    [20, 9, 20],
    [20, 10, 10],
    [19, 1, 1],
  ])('with %i in force, a set of %i leaves %i', async (inForce, inFile, left) => {
    await publishText(notams(...range(inForce)));
    await publishContents([notams(...range(inFile))], { complete: COMPLETE });
    expect(await shownSerials()).toHaveLength(left);
  });

  test('is not suspected when no file is named', async () => {
    await publishText(notams(...range(20)));
    await publishText('', COMPLETE);
    expect(await shownSerials()).toEqual([]);
  });

  test('is not suspected for an AIRMET among the notices', async () => {
    const { completed } = await publishText(`${SIGMET.replace('SIGMET', 'AIRMET')}\n${notams(1)}`, COMPLETE);
    expect(completed).toEqual(['NOTAM for EGPH']);
  });
});

describe.each(['publishMessages', 'completeSet'] as const)('while a set waits before %s', (step) => {
  test.each([[[]], [[1, 2, 3]]])('a later set stands whole, with %j in force before', async (before) => {
    await publishText(notams(...before));
    const finish = await publishUntil(step, notams(1, 2), COMPLETE);
    await publishText(notams(1, 3), COMPLETE);
    await finish();
    expect(await shownSerials()).toEqual([1, 3]);
  });

  test('a later set that also ends later stands whole', async () => {
    await publishText(notams(1, 2, 3));
    const finishFirst = await publishUntil(step, notams(1, 2), COMPLETE);
    const finishSecond = await publishUntil('completeSet', notams(1, 3), COMPLETE);
    await finishFirst();
    await finishSecond();
    expect(await shownSerials()).toEqual([1, 3]);
  });

  test.each([[[]], [[2]]])('a closure that is published stays, with %j in force before', async (before) => {
    await publishText(notams(...before));
    const finish = await publishUntil(step, notams(1), COMPLETE);
    await publishText(notams(2));
    await finish();
    expect(await shownSerials()).toEqual([1, 2]);
  });

  test('a replacement of one of its notices stays', async () => {
    const finish = await publishUntil(step, notams(1), COMPLETE);
    await publishText(replacing(1, 2));
    await finish();
    expect(await shownSerials()).toEqual([2]);
  });

  test('a cancellation is remembered', async () => {
    await publishText(notams(1, 2));
    const finish = await publishUntil(step, notams(1), COMPLETE);
    await Promise.all([publishText(cancelling(2)), finish()]);
    await publishText(notams(2));
    expect(await shownSerials()).toEqual([1]);
  });
});

test('two sets at the same moment leave one of them whole', async () => {
  await publishText(notams(1, 2, 3));
  await Promise.all([publishText(notams(1, 2, 4), COMPLETE), publishText(notams(1, 3, 5), COMPLETE)]);
  expect([
    [1, 2, 4],
    [1, 3, 5],
  ]).toContainEqual(await shownSerials());
});

describe('a set that still holds a replaced notice', () => {
  beforeEach(() =>
    publishText(`${notams(3)}\n\n${replacing(1, 2)}\n\n${notam({ number: numberOf(4), at: 'LPFR' })}`),
  );

  test('withdraws nothing at that place, and does at its others', async () => {
    await publishText(notams(1), { ...COMPLETE, places: ['EGPH', 'LPFR'] });
    expect(await shownSerials()).toEqual([2, 3]);
  });

  test('says so, and is not taken as complete there', async () => {
    expect(await publishText(notams(1), COMPLETE)).toMatchObject({
      completed: [],
      warnings: [expect.stringContaining('for EGPH that has been replaced')],
    });
  });

  test('is complete when it holds the replacement too', async () => {
    await publishText(`${notams(1)}\n\n${replacing(1, 2)}`, COMPLETE);
    expect(await shownSerials()).not.toContain(3);
  });
});

describe('the age of a complete set', () => {
  test('is not renewed by a later message', async () => {
    await publishText('', COMPLETE);
    setGroundTime(at('15:00'));
    await publishText(cancelling(1));
    expect(await coverage()).toMatchObject({ publishedUtc: NOW, isComplete: true });
  });

  test('is not renewed for a set that format 1 stored', async () => {
    await storeDocument('places/EGPH', { feeds: { NOTAM: { publishedUtc: at('02:00'), isComplete: true } } });
    await publishText(notams(1));
    expect(await coverage()).toMatchObject({ publishedUtc: at('02:00'), isComplete: true });
  });

  test('ends "None in force" after a day', async () => {
    await publishText('', COMPLETE);
    const later = '2027-01-16T08:01:00.000Z';
    setGroundTime(later);
    expect(describeCoverage({ ...(await coverage())!, count: 0 }, later)).toMatchObject({
      summary: 'Not received',
      age: 'last complete set 24 h 01 ago',
    });
  });
});

test.each([
  ['cancelled', () => publishText(cancelling(1))],
  ['left out of a set', () => publishText('', COMPLETE)],
])('a FIR keeps its SIGMET when the last NOTAM that named it is %s', async (_, withdraw) => {
  await publishText(`${notams(1)}\n\n${SIGMET}`);
  await withdraw();
  expect((await tripData(flightId)).sigmets!.items).toMatchObject([{ fir: 'EGPX' }]);
});
