import { findKey, pick } from 'es-toolkit';

import { rosterRowSchema, type OpsRequest, type RosterRow } from '@/core/api/ops-requests';
import { Refusal } from '@/core/aviation/refusal';

import { EMAIL_HEADINGS, readSheet, ROLE_HEADINGS, withoutSigns, type SheetRow } from './read-sheet';
import { readSheetDate } from './sheet-date';

const HEADINGS = {
  flight: ['flight', 'flightnumber', 'flightno', 'flightid', 'flt'],
  date: ['date', 'flightdate', 'dateutc', 'day'],
  from: ['from', 'dep', 'depicao', 'origin'],
  email: EMAIL_HEADINGS,
  role: ROLE_HEADINGS,
};

// As Sign off spells them, with what rosters write
const CREW_ROLES = {
  Captain: ['captain', 'capt', 'cpt', 'cp', 'ca', 'commander', 'cdr', 'pic'],
  'First officer': ['firstofficer', 'fo', 'seniorfirstofficer', 'sfo', 'copilot', 'sic'],
};

export function knownCrewRole(text: string): string | null {
  return findKey(CREW_ROLES, (spellings) => spellings.includes(withoutSigns(text))) ?? null;
}

function rosterRow({ line, flight, date, from, email, role }: SheetRow<keyof typeof HEADINGS>): RosterRow {
  const row = rosterRowSchema.safeParse({
    line,
    flight,
    date: readSheetDate(date),
    from,
    email,
    role: knownCrewRole(role) ?? role,
  });
  if (!row.success) throw new Refusal(`${row.error.issues[0]?.message}.`);
  return row.data;
}

export function readRoster(text: string): OpsRequest<'setRoster'> {
  const roster: OpsRequest<'setRoster'> = { rows: [], badRows: [] };
  for (const row of readSheet(text, HEADINGS, ['flight', 'date', 'email'])) {
    try {
      roster.rows.push(rosterRow(row));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      roster.badRows.push({ ...pick(row, ['line', 'flight', 'email']), cause: error.message });
    }
  }
  return roster;
}
