import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { PlanReceipt } from '@/core/api/ops-answers';
import type { Instant } from '@/core/aviation/time';
import { ANY_AIRFIELD, DEFAULT_MINIMA } from '@/core/aviation/weather/minima';

import type { PublishOutcome } from '../../ops/publish/outcome';
import { publishChart } from '../../ops/publish/publish-chart';
import type { CompleteSet } from '../../ops/publish/publish-feed';
import { publishFiles } from '../../ops/publish/publish-files';
import { openOpsSession, type OpsSession } from '../../ops/session';
import type { EmulatorAddresses } from '../emulators/addresses';
import { addAccount, opsEnv, setServerTime } from '../emulators/admin';
import { chartsFor } from './charts/flight-charts';
import { closeFlight } from './close-flight';
import { beforeAircraftSwap, demoFlights, type DemoFlights } from './flights';
import { flownEntries } from './flown-entries';
import { DEMO_LOGINS } from './logins';
import { noticesText } from './notices';
import { demoOpsNotices } from './ops-notices';
import type { PlanSpec } from './plan-spec';
import { planXml } from './plan-xml';
import { weatherText } from './weather';

type DemoDay = { flightIds: Record<Exclude<keyof DemoFlights, 'spare'>, string>; sparePlanPath: string };

const CREW = [DEMO_LOGINS.captain.email, DEMO_LOGINS.firstOfficer.email];
const SPARE_PLAN_PATH = join(__dirname, 'spare-plan.xml');

// Aberdeen (EGPD) is left out, so that its notices show as not received.
const COMPLETE_SETS: CompleteSet[] = [
  {
    kinds: ['NOTAM', 'SNOWTAM'],
    places: 'EGPH EGPF EGNT ENGM ENTO ENZV ESGG EKCH ESMS BIKF BGSF CYYR CYQX KJFK JFK KBDL KBOS BOS'.split(
      ' ',
    ),
  },
  {
    kinds: ['FIR_NOTAM', 'ASHTAM', 'SIGMET'],
    places: 'EGPX ENOR ESAA EKDK BIRD CZQX CZUL KZBW KZNY'.split(' '),
  },
];

async function publish(
  ops: OpsSession,
  text: string,
  now: Instant,
  complete?: CompleteSet,
): Promise<PublishOutcome> {
  const source = { name: 'demo day', read: async () => Buffer.from(text) };
  const outcome = await publishFiles(ops, [source], { crew: CREW, firs: [], complete, now });
  if (outcome.failures.length > 0) throw new Error(outcome.failures.join('\n'));
  return outcome;
}

async function publishPlan(ops: OpsSession, spec: PlanSpec, now: Instant): Promise<PlanReceipt> {
  const [receipt] = (await publish(ops, planXml(spec), now)).plans;
  if (!receipt) throw new Error(`${spec.flightNumber} was not published`);
  return receipt;
}

async function publishWithCharts(ops: OpsSession, spec: PlanSpec, now: Instant): Promise<string> {
  const { flightId } = await publishPlan(ops, spec, now);
  for (const chart of await chartsFor(spec)) await publishChart(ops, flightId, chart);
  return flightId;
}

async function flyYesterday(
  addresses: EmulatorAddresses,
  receipt: PlanReceipt,
  spec: PlanSpec,
): Promise<void> {
  const entries = flownEntries({ ...receipt, spec });
  // So that the ground received the close when it was made
  setServerTime(addresses, entries.at(-1)?.madeUtc ?? null);
  await closeFlight(addresses, DEMO_LOGINS.captain, entries);
  setServerTime(addresses, null);
}

async function publishBriefing(ops: OpsSession, flights: DemoFlights, now: Instant): Promise<void> {
  await publish(ops, weatherText(now, flights), now);
  for (const complete of COMPLETE_SETS) await publish(ops, noticesText(now, flights), now, complete);
  for (const notice of demoOpsNotices(now)) await ops.call('publishOpsNotice', notice);
  await ops.call('setMinima', { icao: ANY_AIRFIELD, thresholds: DEFAULT_MINIMA });
  const thresholds = { redVisM: 1000, redCeilFt: 300, amberVisM: 2000, amberCeilFt: 700 };
  await ops.call('setMinima', { icao: 'ENTO', thresholds });
}

// Fills empty emulators with an invented winter day, through the code and the functions that ops use.
export async function loadDemoDay(addresses: EmulatorAddresses, now: Instant): Promise<DemoDay> {
  const flights = demoFlights(now);
  writeFileSync(SPARE_PLAN_PATH, planXml(flights.spare));
  // With fixed ids, a phone that was signed in before the emulators restarted is still the same pilot's.
  for (const account of Object.values(DEMO_LOGINS)) await addAccount(addresses, account);

  const ops = await openOpsSession(opsEnv(addresses, DEMO_LOGINS.ops));
  try {
    const flown = await publishPlan(ops, flights.flown, now);
    await flyYesterday(addresses, flown, flights.flown);
    await publishPlan(ops, beforeAircraftSwap(flights.homeward), now);
    const flightIds = {
      flown: flown.flightId,
      next: await publishWithCharts(ops, flights.next, now),
      homeward: await publishWithCharts(ops, flights.homeward, now),
      longHaul: await publishWithCharts(ops, flights.longHaul, now),
    };
    await publishBriefing(ops, flights, now);
    return { flightIds, sparePlanPath: SPARE_PLAN_PATH };
  } finally {
    await ops.close();
  }
}
