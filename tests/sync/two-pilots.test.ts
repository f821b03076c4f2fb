import { describeFlag } from '@/core/records/report/report-wording';
import { delayBodies, delaysOf } from '@/core/records/trip/delays';
import { tripLogOf } from '@/core/records/trip/trip-log';

import { at } from '../support/trip-entries';
import { FLIGHT_ID, signedInApp, twoPilots } from '../support/test-app';

const ON_BLOCK = at('13:20');

const flagsOn = (ground) => ground.report(FLIGHT_ID).flags.map((flag) => describeFlag(flag, 'kg'));

function saveDelay(app, delayId, value) {
  const full = value && { code: '93', minutes: 25, remark: '', ...value };
  app.sync.record(FLIGHT_ID, ...delayBodies(delaysOf(app.counted()), delayId, full));
}

describe('a field that both pilots set, unaware of each other,', () => {
  async function withTwoUplifts() {
    const crew = await twoPilots();
    crew.captain.recordUplift(4200);
    crew.firstOfficer.recordUplift(4300);
    await crew.meet();
    return crew;
  }

  test('shows the later value, and the report has both', async () => {
    const { ground } = await withTwoUplifts();
    expect(flagsOn(ground)).toEqual([
      'Uplift differs: 4,300 kg (Tomás Okafor) against 4,200 kg (Freya Lindqvist)',
    ]);
  });

  test('is settled by a value from someone who has seen both', async () => {
    const { captain, ground, meet } = await withTwoUplifts();
    captain.recordUplift(4200);
    await meet();
    expect(ground.report(FLIGHT_ID)).toMatchObject({ fuel: { upliftKg: 4200 }, disagreements: [] });
  });

  test('keeps one pilot’s value when the other clears their own', async () => {
    const { captain, firstOfficer, ground, meet } = await twoPilots();
    firstOfficer.recordTime('onBlockUtc', at('13:21'));
    firstOfficer.recordTime('onBlockUtc', null);
    captain.recordTime('onBlockUtc', ON_BLOCK);
    captain.device.passMinutes(5);
    captain.record({ kind: 'close' });
    await meet();
    expect(ground.report(FLIGHT_ID).times.onBlockUtc.actual).toBe(ON_BLOCK);
  });
});

describe('delays', () => {
  async function bothAdding(captains, firstOfficers) {
    const crew = await twoPilots();
    saveDelay(crew.captain, 'a', captains);
    saveDelay(crew.firstOfficer, 'b', firstOfficers);
    await crew.meet();
    return crew;
  }

  async function bothEditing(captains, firstOfficers) {
    const { captain, firstOfficer, ground, meet } = await twoPilots();
    saveDelay(captain, 'a', {});
    await meet();
    saveDelay(captain, 'a', captains);
    saveDelay(firstOfficer, 'a', firstOfficers);
    await meet();
    return ground.report(FLIGHT_ID);
  }

  test('the same one from both pilots counts once', async () => {
    const { ground } = await bothAdding({}, {});
    expect(ground.report(FLIGHT_ID).delays).toMatchObject([{ minutes: 25 }]);
  });

  test('deleting that one does not bring back its twin', async () => {
    const { captain } = await bothAdding({}, {});
    saveDelay(captain, 'a', null);
    expect(delaysOf(captain.counted())).toEqual([]);
  });

  test('one code with other minutes counts twice, and is flagged', async () => {
    const { ground } = await bothAdding({ minutes: 20 }, {});
    expect(flagsOn(ground)).toEqual([expect.stringContaining('Both count, and may be one delay')]);
  });

  test('the same one added again on purpose counts twice', async () => {
    const app = await signedInApp();
    saveDelay(app, 'a', {});
    saveDelay(app, 'b', {});
    expect(delaysOf(app.counted())).toHaveLength(2);
  });

  test('an edit of the minutes and an edit of the remark both hold', async () => {
    expect(await bothEditing({ minutes: 30 }, { remark: 'Late inbound' })).toMatchObject({
      delays: [{ minutes: 30, remark: 'Late inbound' }],
      disagreements: [],
    });
  });

  test('two edits of the minutes are a difference', async () => {
    expect((await bothEditing({ minutes: 30 }, { minutes: 35 })).disagreements).toHaveLength(1);
  });

  test('an edit outlasts a deletion that had not seen it', async () => {
    expect((await bothEditing({ minutes: 30 }, null)).delays).toMatchObject([{ minutes: 30 }]);
  });
});

describe('after the captain closes', () => {
  async function closedByCaptain() {
    const crew = await twoPilots();
    crew.captain.close();
    await crew.captain.sync.drain();
    return crew;
  }

  test('the first officer’s phone is read-only within a minute', async () => {
    const { captain, firstOfficer } = await twoPilots();
    jest.useFakeTimers();
    const stop = firstOfficer.runtime.run();
    await jest.advanceTimersByTimeAsync(1);
    captain.close();
    await captain.sync.drain();
    await jest.advanceTimersByTimeAsync(60_000);
    stop();
    jest.useRealTimers();
    expect(firstOfficer.status().isReadOnly).toBe(true);
  });

  test('a later change to a closed figure is listed, and changes nothing', async () => {
    const { firstOfficer, ground, meet } = await closedByCaptain();
    const late = firstOfficer.recordTime('onBlockUtc', at('13:50'));
    await meet();
    expect(ground.report(FLIGHT_ID)).toMatchObject({
      times: { onBlockUtc: { actual: ON_BLOCK } },
      listedEntries: [{ entry: late, isCounted: false }],
    });
  });

  test('a later figure fills a blank, and is listed', async () => {
    const { firstOfficer, ground, meet } = await closedByCaptain();
    firstOfficer.recordUplift(4200);
    await meet();
    expect(ground.report(FLIGHT_ID)).toMatchObject({
      fuel: { upliftKg: 4200 },
      listedEntries: [{ isCounted: true }],
    });
  });

  test('reopening lets the crew correct the figure and close again', async () => {
    const { firstOfficer, ground, meet } = await closedByCaptain();
    ground.reopen(FLIGHT_ID);
    await meet();
    firstOfficer.recordTime('onBlockUtc', at('13:50'));
    firstOfficer.record({ kind: 'close' });
    await meet();
    expect(ground.report(FLIGHT_ID)).toMatchObject({
      state: 'closed',
      times: { onBlockUtc: { actual: at('13:50') } },
    });
  });

  test('a close from before the reopening does not close it again', async () => {
    const { firstOfficer, ground, meet } = await closedByCaptain();
    firstOfficer.close();
    ground.reopen(FLIGHT_ID);
    await meet();
    expect(firstOfficer.status().isReadOnly).toBe(false);
  });
});

describe('a hand-made entry with a huge sequence', () => {
  async function firstOfficerAfterIt() {
    const { captain, firstOfficer, ground } = await twoPilots();
    const entry = captain.recordUplift(1);
    ground.uploads.set(entry.id, { ...entry, sequence: 1e15 });
    await firstOfficer.catchUp();
    return firstOfficer;
  }

  test('loses to a correction', async () => {
    const app = await firstOfficerAfterIt();
    app.recordUplift(4300);
    expect(tripLogOf(app.counted()).upliftKg).toBe(4300);
  });

  test('does not raise the phone’s own', async () => {
    const app = await firstOfficerAfterIt();
    expect(app.recordUplift().sequence).toBe(Date.parse(app.device.now));
  });
});
