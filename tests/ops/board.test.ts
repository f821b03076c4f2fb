import { planXml } from '../../dev/demo/plan-xml';
import { exceptionsOf } from '../../ops/day/exceptions';
import { followDay } from '../../ops/day/follow-day';
import { loadFormat1Ground } from '../support/format-1-ground';
import {
  asOps,
  damageWeather,
  publishOpsNotice,
  publishPlan,
  publishText,
  resetGround,
  setGroundTime,
  storeDocument,
} from '../support/ground';
import { ops, readSaved } from '../support/ground-cli';
import { fetchAs, recordAs, signAs } from '../support/ground-day';
import { closeAs, notam, NOW } from '../support/ground-trip';
import { CAPTAIN, FIRST_OFFICER } from '../support/people';
import { at, fuelOver, time, timeOver } from '../support/trip-entries';

const CLOSURE = 'EGPH runway 06/24 closed';
const metar = (conditions: string, minute = '0750') =>
  `METAR LPFR 15${minute}Z 24005KT ${conditions} 08/06 Q1015=`;

let flightId: string;
let refresh: ReturnType<typeof followDay>;
let call: jest.Mock;

// The notes under one title. Each is a refresh of a board that is already open, so it also shows that news is heard.
async function notes(title: string | RegExp) {
  const exceptions = exceptionsOf(await refresh());
  return exceptions.filter((exception) => exception.title.match(title)).map(({ note }) => note);
}

beforeEach(async () => {
  await resetGround(NOW);
  flightId = await publishPlan(planXml(), [CAPTAIN, FIRST_OFFICER]);
  call = jest.fn(asOps);
  refresh = followDay({ call });
  await refresh();
});

test('a crewed flight two hours from departure is no exception', async () => {
  expect(await notes(/./)).toEqual([]);
});

test('a refresh with nothing changed reads no flight again', async () => {
  await signAs(CAPTAIN, flightId);
  await refresh();
  call.mockClear();
  await refresh();
  expect(call).not.toHaveBeenCalledWith('readStatuses', expect.anything());
});

test('a refresh that fails half way misses nothing', async () => {
  await recordAs(CAPTAIN, flightId, { kind: 'arrival', value: 'LEZL' });
  call.mockImplementationOnce(asOps).mockRejectedValueOnce(new Error('cut off'));
  await expect(refresh()).rejects.toThrow('cut off');
  expect(await notes('Diversion')).toEqual(['Diverted to LEZL']);
});

describe('crew and sign-off', () => {
  test('a flight with no crew is listed, unless it is cancelled', async () => {
    await publishPlan(planXml({ flightNumber: 'CK102' }), []);
    await asOps('setCancelled', {
      flightId: await publishPlan(planXml({ flightNumber: 'CK103' }), []),
      isCancelled: true,
    });
    expect(exceptionsOf(await refresh())).toMatchObject([
      { title: 'No crew', flight: { flightNumber: 'CK102' } },
    ]);
  });

  test('the pilot who has not signed is named 30 minutes before departure', async () => {
    await signAs(CAPTAIN, flightId);
    setGroundTime(at('09:30'));
    expect(await notes('Not signed')).toEqual([FIRST_OFFICER.name]);
  });

  test('a disabled pilot is named', async () => {
    await asOps('changeUser', { email: CAPTAIN.email, isDisabled: true });
    expect(await notes('can’t sign in')).toEqual([CAPTAIN.name]);
  });

  test('a pilot who signed an old plan is named', async () => {
    await signAs(CAPTAIN, flightId);
    await publishPlan(planXml({ ofpNumber: '2' }));
    expect(await notes('Signed for an old plan')).toEqual([CAPTAIN.name]);
  });

  test('a notice that came after a sign-off is named', async () => {
    await signAs(CAPTAIN, flightId);
    await publishOpsNotice({ flightId, title: 'Stand', body: 'Stand 14.' });
    expect(await notes('Data changed')).toEqual([`${CAPTAIN.name} · New: Stand`]);
  });

  test("a flight's notice that has run out is no change", async () => {
    await signAs(CAPTAIN, flightId);
    await publishOpsNotice({ flightId, title: 'Stand', body: 'Stand 14.', expiresUtc: at('08:30') });
    setGroundTime(at('08:31'));
    expect(await notes('Data changed')).toEqual([]);
  });

  test('what was signed for, and a new METAR that is still green, are no change', async () => {
    await publishText(`${notam()}\n\n${metar('CAVOK', '0720')}`);
    const { id, version } = await publishOpsNotice({ flightId, title: 'Stand', body: 'Stand 14.' });
    await recordAs(CAPTAIN, null, { kind: 'readMark', noticeId: id, version, isRead: true });
    await signAs(CAPTAIN, flightId);
    await publishText(metar('9999 FEW030'));
    expect(await notes('Data changed')).toEqual([]);
  });
});

describe('a warning', () => {
  test('is not fetched by a crew that signed before it came', async () => {
    await signAs(CAPTAIN, flightId);
    await publishText(notam());
    expect(await notes(CLOSURE)).toEqual(['Signed without it']);
  });

  test('is fetched once each pilot has updated', async () => {
    await publishText(notam());
    await fetchAs(CAPTAIN, flightId);
    expect(await notes(CLOSURE)).toEqual(['Fetched by some']);
    await fetchAs(FIRST_OFFICER, flightId);
    expect(await notes(CLOSURE)).toEqual(['Fetched']);
  });

  test('goes when its NOTAM is withdrawn', async () => {
    await publishText(notam());
    await refresh();
    await publishText('', { kinds: ['NOTAM'], places: ['EGPH'] });
    expect(await notes(CLOSURE)).toEqual([]);
  });

  test('does not hit a flight that leaves after it ends', async () => {
    await publishText(notam({ end: '2701150830' }));
    expect(await notes(CLOSURE)).toEqual([]);
  });

  test('follows the company minima', async () => {
    await publishText(metar('4000 BR FEW030'));
    await asOps('setMinima', {
      icao: 'LPFR',
      thresholds: { redVisM: 5000, redCeilFt: 200, amberVisM: 6000, amberCeilFt: 500 },
    });
    expect(await notes(/^LPFR/)).toEqual(['Not fetched']);
  });
});

describe('a flight that has left', () => {
  beforeEach(() =>
    recordAs(CAPTAIN, flightId, time('offBlockUtc', at('10:00')), time('takeoffUtc', at('10:15'))),
  );

  test('is overdue half an hour after its landing time', async () => {
    setGroundTime(at('13:46'));
    expect(await notes('Overdue to land')).toEqual(['Due 13:15Z']);
  });

  test('is not overdue when its last waypoint was late too', async () => {
    await recordAs(CAPTAIN, flightId, timeOver('ALDER', at('11:20')));
    setGroundTime(at('13:46'));
    expect(await notes('Overdue')).toEqual([]);
  });

  test('is overdue an hour after on-block, until it is closed', async () => {
    await recordAs(CAPTAIN, flightId, time('onBlockUtc', at('13:20')));
    setGroundTime(at('14:21'));
    expect(await notes('Overdue to close')).toEqual(['Arrived 13:20Z']);
    await closeAs(CAPTAIN, flightId);
    expect(await notes('Overdue')).toEqual([]);
  });

  test('shows a low fuel check', async () => {
    await recordAs(CAPTAIN, flightId, fuelOver('ALDER', 6500));
    expect(await notes('Low fuel')).toEqual([expect.stringContaining('ALDER')]);
  });
});

test('a pilot who records after being taken off is named', async () => {
  await asOps('unassign', { flightId, crew: [CAPTAIN.email] });
  await recordAs(CAPTAIN, flightId, { kind: 'close' });
  expect(await notes('don’t count')).toEqual([expect.stringContaining(`${CAPTAIN.name} recorded on it`)]);
});

test('a feed that has stopped is named', async () => {
  await publishText(metar('CAVOK'));
  setGroundTime(at('09:40'));
  expect(await notes('METAR feed has stopped')).toEqual(['Last published 1 h 40 ago']);
});

test('a flight or a place that cannot be read is named, and takes no other with it', async () => {
  await storeDocument('flights/damaged', { etdUtc: NOW });
  await publishText(metar('CAVOK'));
  await damageWeather('LPFR');
  expect(await refresh()).toMatchObject({ flights: [{ flightId }], unreadable: ['damaged', 'LPFR'] });
});

test("the page shows a pilot's name as text", async () => {
  await asOps('addUser', {
    email: 'x@chocks.test',
    name: '<img src=x>',
    role: 'crew',
    password: 'x'.repeat(8),
  });
  await asOps('assign', { flightId, crew: ['x@chocks.test'] });
  await ops('board', '--once');
  expect(readSaved('board.html')).toContain(`${FIRST_OFFICER.name}, &lt;img src=x&gt;`);
});

test('format-1 flights are read, and their sign-offs do not show as changed', async () => {
  await loadFormat1Ground();
  refresh = followDay({ call });
  expect(await notes(/Data changed|Could not be read/)).toEqual([]);
  expect((await refresh()).flights).toContainEqual(
    expect.objectContaining({ flightNumber: 'CK102', changesSinceSignOff: [expect.anything()] }),
  );
});
