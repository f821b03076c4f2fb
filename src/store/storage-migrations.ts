import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { Refusal } from '@/core/aviation/refusal';
import { rawEntrySchema } from '@/core/records/entries/entry-schema';
import { FORMAT } from '@/core/records/flight/migrations';
import type { KeyValueStore, OpenStore } from '@/services/types';
import { NOT_YET_TRIED } from '@/store/outbox-store';

const FORMAT_KEY = 'format';

type Migration = { to: number; run: (open: OpenStore) => void };

// Null for a damaged record, which is left for its reader to report.
function parsed<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  const [, value] = attempt(() => schema.parse(JSON.parse(text)));
  return value;
}

// Format 1 listed each flight's entries in an index, which every new entry wrote again.
function fileEntriesByFlight(entries: KeyValueStore): void {
  for (const key of entries.keys().filter((name) => name.startsWith('entry/'))) {
    const text = entries.get(key) ?? '';
    const entry = parsed(text, rawEntrySchema);
    if (entry) entries.set(`synced/${entry.flightId ?? entry.ownerId}/${entry.id}`, text);
    entries.remove(key);
  }
  entries
    .keys()
    .filter((key) => key.startsWith('index/'))
    .forEach((key) => entries.remove(key));
}

// Format 1 dropped entries that it could not read, so the next refresh asks for them all.
function forgetSyncCursors(status: KeyValueStore): void {
  const cursors = status.keys().filter((key) => key.endsWith('-through') || key.startsWith('crew-entries/'));
  cursors.forEach((key) => status.remove(key));
}

// A record is now a list of jobs. Each starts afresh, since a ground that was updated first has refused them.
function listJobs(outbox: KeyValueStore): void {
  for (const key of outbox.keys()) {
    const job = parsed(outbox.get(key) ?? '', z.looseObject({}));
    if (job) outbox.set(key, JSON.stringify([{ ...job, ...NOT_YET_TRIED }]));
  }
}

// Consent to diagnostics was the phone's. It stays with whoever is signed in.
function giveConsentToPilot(device: KeyValueStore): void {
  const preferences = parsed(
    device.get('value/preferences') ?? '',
    z.object({ sendsDiagnostics: z.boolean() }),
  );
  const signIn = parsed(device.get('value/session') ?? '', z.object({ user: z.object({ id: z.string() }) }));
  if (preferences?.sendsDiagnostics && signIn) device.set(`value/diagnostics-${signIn.user.id}`, 'true');
}

// Oldest first. Each must be safe to run again after a kill half way, so it writes before it removes.
// Flights and plans are not here: they migrate as they are read, as on the ground.
const MIGRATIONS: Migration[] = [
  {
    to: 2,
    run(open) {
      fileEntriesByFlight(open('entries'));
      forgetSyncCursors(open('status'));
      listJobs(open('outbox'));
      giveConsentToPilot(open('device'));
      open('device').remove('value/highest-sequence');
    },
  },
];

export function migrateStorage(open: OpenStore): void {
  const device = open('device');
  const stored = device.get(FORMAT_KEY);
  const format = Number(stored ?? FORMAT);
  if (format > FORMAT)
    throw new Refusal('A newer version of Chocks saved the data on this phone. Update the app to open it.');

  for (const { to, run } of MIGRATIONS.filter((migration) => migration.to > format)) {
    run(open);
    device.set(FORMAT_KEY, String(to));
  }
  if (stored !== String(FORMAT)) device.set(FORMAT_KEY, String(FORMAT));
}
