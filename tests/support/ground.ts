import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { ChartKind } from '@/core/aviation/briefing/briefing-schema';
import type { Instant } from '@/core/aviation/time';

import { addressesFromEnv } from '../../dev/emulators/addresses';
import { addAccount, clearEmulators, opsEnv, setServerTime } from '../../dev/emulators/admin';
import { readServerTime } from '../../dev/functions/server-time';
import { publishChart } from '../../ops/publish/publish-chart';
import type { CompleteSet } from '../../ops/publish/publish-feed';
import { publishFiles } from '../../ops/publish/publish-files';
import { openOpsSession, type OpsSession } from '../../ops/session';
import { storeDocument } from './ground-direct';
import { CAPTAIN, EVERYONE, OPS } from './people';

export { callAs, storeDocument, storedDocuments } from './ground-direct';

export const ONE_PIXEL_PNG = new Uint8Array(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
);

export const emulators = addressesFromEnv;

let session: OpsSession | undefined;

function ops() {
  if (!session) throw new Error('Call resetGround first');
  return session;
}

export function setGroundTime(now: Instant | null) {
  setServerTime(emulators(), now);
}

// An empty server with the fixture people, its clock held at `now`
export async function resetGround(now: Instant | null = null) {
  await session?.close();
  await clearEmulators(emulators());
  await Promise.all(EVERYONE.map((person) => addAccount(emulators(), person)));
  setGroundTime(now);
  session = await openOpsSession(opsEnv(emulators(), OPS));
}

export const asOps: OpsSession['call'] = (action, request) => ops().call(action, request);

type PublishOptions = { crew?: { email: string }[]; firs?: string[]; complete?: CompleteSet };

// As `ops publish` does it. Failures are in the outcome.
export function publishContents(
  contents: (string | Uint8Array)[],
  { crew = [], firs = [], complete }: PublishOptions = {},
) {
  const sources = contents.map((content, index) => ({
    name: `file-${index + 1}`,
    read: async () => new Uint8Array(Buffer.from(content)),
  }));
  const now = readServerTime(emulators().folder);
  return publishFiles(ops(), sources, { crew: crew.map(({ email }) => email), firs, complete, now });
}

async function publishOrThrow(contents: (string | Uint8Array)[], options: PublishOptions) {
  const outcome = await publishContents(contents, options);
  if (outcome.failures.length > 0) throw new Error(outcome.failures.join('\n'));
  return outcome;
}

export async function publishPlan(
  xml: string | Uint8Array,
  crew: { email: string }[] = [CAPTAIN],
  firs: string[] = [],
) {
  const { plans } = await publishOrThrow([xml], { crew, firs });
  return plans[0]!.flightId;
}

export function publishText(text: string, complete?: CompleteSet) {
  return publishOrThrow(text ? [text] : [], { complete });
}

export async function addChart(
  flightId: string,
  {
    kind = 'upperWind',
    title = 'Wind FL340',
    bytes = ONE_PIXEL_PNG,
  }: { kind?: ChartKind; title?: string; bytes?: Uint8Array } = {},
) {
  return (await publishChart(ops(), flightId, { kind, title, bytes })).chart;
}

export function publishOpsNotice(notice: {
  id?: string;
  title: string;
  body: string;
  expiresUtc?: Instant | null;
}) {
  return asOps('publishOpsNotice', { expiresUtc: null, ...notice });
}

export async function readReport(flightId: string) {
  const [report] = await asOps('readReports', { flightIds: [flightId] });
  return report!;
}

// Makes the weather part fail for any flight through this airfield, until its next METAR is published.
export async function damageWeather(icao: string) {
  const damaged = { place: icao, filedKind: 'METAR', item: 'damaged', endsUtc: '9999-01-01T00:00:00.000Z' };
  await storeDocument(`weather/${icao}_METAR`, damaged);
  await rm(join(emulators().folder, 'files/cache/weather'), { recursive: true, force: true });
}
