import { compact, sortBy } from 'es-toolkit';

import type { FlightRecord } from '@/core/api/ops-archive-calls';
import { NOT_AVAILABLE } from '@/core/aviation/figures';
import { describeFlightKey } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime, formatFullInstant } from '@/core/aviation/time-format';
import { caution, facts, flag, paragraph, section, table, type Column } from '@/core/documents/blocks';
import { markup, type Content, type Markup } from '@/core/documents/markup';
import { readableEntries } from '@/core/records/entries/entry-schema';
import { describeEntry } from '@/core/records/entries/entry-wording';
import { compareEntries, replacedIdsIn } from '@/core/records/entries/merge';
import { countEntries } from '@/core/records/flight/counting';
import type { RevisionSummary } from '@/core/records/flight/flight-record';
import { describeState } from '@/core/records/report/report-wording';

import type { ArchivedSignOff } from '../archive/signed-briefing';
import { groundPage } from './page';

export type ArchivedPlan = { summary: RevisionSummary; name: string; path: string };

function columns(...titles: string[]): Column[] {
  return titles.map((title) => ({ title, kind: 'text' }));
}

function accountName({ accounts }: FlightRecord, id: unknown): Content {
  const account = accounts.find((candidate) => candidate.id === id);
  return account ? markup`${account.name} <small>${account.email}</small>` : `Deleted account ${id}`;
}

function plansSection(record: FlightRecord, plans: ArchivedPlan[]): Markup {
  const rows = plans.map(({ summary: { issuedUtc, onlyForId, revisionId }, name, path }) => {
    const importerId = onlyForId ?? record.flight.ownerId;
    return [
      markup`<a href="${path}">${name}</a> ${revisionId === record.report.revisionId && flag('info', 'Reported against')}`,
      formatFullInstant(issuedUtc),
      importerId ? accountName(record, importerId) : 'Operations',
    ];
  });
  return section('Flight plans', table(columns('XML', 'Issued', 'By'), rows));
}

function signOffsSection(record: FlightRecord, plans: ArchivedPlan[], signOffs: ArchivedSignOff[]): Markup {
  const rows = signOffs.map(({ signOff, path }) => [
    markup`<a href="${path}">${signOff.name}, ${signOff.crewRole}</a>`,
    formatFullInstant(signOff.madeUtc),
    accountName(record, signOff.ownerId),
    plans.find(({ summary }) => summary.revisionId === signOff.revisionId)?.name ?? NOT_AVAILABLE,
  ]);
  return section(
    'Briefings as signed',
    rows.length > 0 && table(columns('Briefing and charts', 'Signed', 'Account', 'Plan'), rows),
    signOffs.map(({ signOff, gaps }) => gaps.map((gap) => caution(`${signOff.name}: ${gap}`))),
    record.report.unsignedCrewIds.map((id) =>
      paragraph([flag('caution', 'Not signed'), ' ', accountName(record, id)]),
    ),
    rows.length + record.flight.crewIds.length === 0 && paragraph('The flight has no crew.'),
  );
}

function entriesSection(record: FlightRecord): Markup {
  const { flight, uploads } = record;
  const entries = readableEntries(uploads.map(({ entry }) => entry)).sort(compareEntries);
  const countedIds = new Set(countEntries(flight, entries).counted.map(({ id }) => id));
  const replacedIds = replacedIdsIn(entries.filter(({ id }) => countedIds.has(id)));
  const rows = entries.map((entry, index) => {
    const corrected = entries.findIndex(({ id }) => id === entry.replaces?.[0]);
    const upload = uploads.find((stored) => stored.entry.id === entry.id);
    const remarks = compact([
      corrected >= 0 && `Corrects ${corrected + 1}`,
      replacedIds.has(entry.id) && 'Corrected later',
      !countedIds.has(entry.id) && 'Not counted',
    ]);
    return [
      index + 1,
      [describeEntry(entry, record.report.massUnit), remarks.map((remark) => [' ', flag('info', remark)])],
      accountName(record, entry.ownerId),
      formatDayAndTime(entry.madeUtc),
      upload && formatDayAndTime(upload.receivedUtc),
    ];
  });
  return section(
    'Every entry',
    rows.length > 0
      ? table([{ kind: 'narrow' }, ...columns('Entry', 'Account', 'Made, by the phone', 'Received')], rows)
      : paragraph('None recorded.'),
    record.report.skippedEntries.map(({ id, reason }) =>
      caution(`Entry ${id ?? 'with no id'} could not be read: ${reason}`),
    ),
  );
}

function opsSection(record: FlightRecord): Content {
  const { reopenings, removals } = record.flight;
  const events = [
    ...reopenings.map(({ reopenedUtc, byEmail, reason }) => ({
      utc: reopenedUtc,
      text: `Reopened by ${byEmail}: ${reason}`,
    })),
    ...removals.map(({ removedUtc, pilotId }) => ({
      utc: removedUtc,
      text: ['Taken off the flight: ', accountName(record, pilotId)],
    })),
  ];
  const rows = sortBy(events, ['utc']).map(({ utc, text }) => [formatFullInstant(utc), text]);
  return (
    rows.length > 0 &&
    section('Reopenings and crew changes', table([{ kind: 'narrow' }, { kind: 'text' }], rows))
  );
}

export function archivePage(
  record: FlightRecord,
  plans: ArchivedPlan[],
  signOffs: ArchivedSignOff[],
): string {
  const { report } = record;
  const files = markup`<p style="margin-top: 12px"><a href="journey-log.html">Journey log</a> · <a href="record.json">The record as JSON</a> · <a href="SHA256SUMS">Checksums</a></p>`;
  return groundPage({
    title: describeFlightKey(report),
    summary: 'Flight archive, without private notes',
    aside: `Made ${formatFullInstant(record.readUtc)}`,
    style: markup`body > header, main { max-width: 1200px; }`,
    body: [
      section(
        'Flight',
        facts({
          'Scheduled departure': formatFullInstant(report.etdUtc),
          Aircraft: report.registration,
          State: describeState(report),
          'Close received': report.receivedUtc
            ? formatFullInstant(report.receivedUtc)
            : 'Not yet, so more may come',
        }),
        files,
      ),
      signOffsSection(record, plans, signOffs),
      plansSection(record, plans),
      opsSection(record),
      entriesSection(record),
    ],
  });
}
