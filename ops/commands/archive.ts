import type { Command } from 'commander';
import { compact } from 'es-toolkit';

import { formatCount } from '@/core/aviation/figures';
import { planName } from '@/core/aviation/plan/plan-wording';
import { journeyLogHtml } from '@/core/documents/journey-log-html';
import { readableEntries } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';

import { numberedName, writeFolder, type SaveFile } from '../archive/archive-folder';
import { onSheet, saveSignedBriefing, type ArchivedSignOff } from '../archive/signed-briefing';
import { pathAsTyped } from '../input-files';
import { labelled, lines, oneLine } from '../output/terminal';
import { archivePage, type ArchivedPlan } from '../pages/archive-page';
import type { OpsSession } from '../session';
import { forOneFlight, oneFlightId, type FlightChoice } from './choose-flights';
import { examples, runSignedIn } from './run';

type Archive = {
  flightId: string;
  plans: string[];
  briefings: string[];
  entryCount: number;
  warnings: string[];
};

async function writeArchive(ops: OpsSession, flightId: string, save: SaveFile): Promise<Archive> {
  const record = await ops.call('readFlightRecord', { flightId });
  const { flight, report, revisions, uploads, accounts, readUtc } = record;

  const plans: ArchivedPlan[] = [];
  for (const [index, summary] of flight.revisions.entries()) {
    const { revisionId } = summary;
    const name = planName(
      revisions.find((revision) => revision.revisionId === revisionId)?.plan ?? { ofpNumber: null },
    );
    const path = `plans/${numberedName(index, name)}.xml`;
    await save(path, await ops.call('readKeptPlan', { flightId, revisionId }));
    plans.push({ summary, name, path });
  }

  const signOffs: ArchivedSignOff[] = [];
  for (const [index, signOff] of entriesOfKind(
    readableEntries(uploads.map(({ entry }) => entry)),
    'signOff',
  ).entries()) {
    const folder = `sign-offs/${numberedName(index, signOff.ownerName)}`;
    const gaps = await saveSignedBriefing({
      ops,
      record,
      signOff,
      save: (path, content) => save(`${folder}/${path}`, content),
    });
    signOffs.push({ signOff, path: `${folder}/index.html`, gaps });
  }

  await save(
    'journey-log.html',
    onSheet(journeyLogHtml(report, { kind: 'Journey log', flightKey: report, madeUtc: readUtc })),
  );
  await save('record.json', JSON.stringify({ madeUtc: readUtc, flight, accounts, uploads }, null, 2));
  await save('index.html', archivePage(record, plans, signOffs));
  return {
    flightId,
    plans: plans.map(({ path }) => path),
    briefings: signOffs.map(({ path }) => path),
    entryCount: uploads.length,
    warnings: compact([
      !flight.receivedUtc && 'The flight is not closed, so more may come.',
      ...signOffs.flatMap(({ signOff, gaps }) => gaps.map((gap) => oneLine(`${signOff.ownerName}: ${gap}`))),
    ]),
  };
}

function describeArchive({ flightId, plans, briefings, entryCount, warnings }: Archive, out: string): string {
  const counts = [
    formatCount(plans.length, 'plan'),
    formatCount(briefings.length, 'signed briefing'),
    formatCount(entryCount, 'entry', 'entries'),
  ];
  return lines(
    labelled('Warning', warnings),
    `${flightId}: ${counts.join(', ')}. Open ${pathAsTyped(`${out}/index.html`)}`,
  );
}

export function addArchiveCommand(program: Command): void {
  forOneFlight(program.command('archive'))
    .description("write a flight's plans, its briefings as signed, its journey log and every entry")
    .requiredOption('--out <folder>', 'a new or empty folder')
    .addHelpText('after', examples('archive CK101 --date 2027-01-15 --out archive/CK101-2027-01-15'))
    .action(async (flight: string, { out, ...choice }: FlightChoice & { out: string }) => {
      await runSignedIn(
        program,
        async (ops) => {
          const flightId = await oneFlightId(ops, flight, choice);
          return writeFolder(out, (save) => writeArchive(ops, flightId, save));
        },
        (archive) => describeArchive(archive, out),
      );
    });
}
