import { PART_LABELS, type PartName } from '@/aviation/briefing/parts';
import { planName, plannedAirTime } from '@/aviation/briefing/plan-wording';
import { crewSignOffs } from '@/aviation/briefing/sign-off';
import type { EntryOf } from '@/aviation/entries/entry-schema';
import { NOTHING_FLAGGED } from '@/aviation/review/needs-attention';
import { formatDayAndTime, formatFullInstant } from '@/aviation/time/format';
import { caution, facts, flag, paragraph, section, table, warning } from '@/pdf/blocks';
import type { BriefingPaper } from '@/pdf/briefing/paper';
import { markup, type Content, type Markup } from '@/pdf/markup';

export function flightFacts({ revision: { flight, plan }, pilotName, isCancelled }: BriefingPaper): Content {
  return [
    isCancelled && warning('Operations have cancelled this flight.'),
    facts({
      'Scheduled departure': formatFullInstant(flight.etdUtc),
      'Scheduled arrival': flight.staUtc && formatFullInstant(flight.staUtc),
      'Air time': plannedAirTime(plan),
      Alternates: flight.altIcaos.join(', ') || 'None',
      Registration: plan.registration,
      'Aircraft type': plan.aircraftType,
      [`${planName(plan)}, computed`]: plan.computedUtc && formatDayAndTime(plan.computedUtc),
      'Made for': pilotName,
    }),
  ];
}

export function attentionSection({ attention, review: { times } }: BriefingPaper): Markup {
  const rows = attention.map(({ level, title, detail }) => [
    flag(level),
    markup`<b>${title}</b> &ensp;<small>${detail}</small>`,
  ]);
  const basis = `Judged for takeoff ${formatDayAndTime(times.takeoffUtc)} and landing ${formatDayAndTime(times.landingUtc)}.`;
  return section(
    'Needs attention',
    rows.length > 0 ? table([{ kind: 'narrow' }, { kind: 'text' }], rows) : paragraph(NOTHING_FLAGGED),
    markup`<small>${basis}</small>`,
  );
}

function partsLine(state: string, names: PartName[]): Content {
  const labels = names.map((name) => PART_LABELS[name]).join(', ');
  return labels && markup`<p><small>${state} when signed: ${labels}</small></p>`;
}

function signature({ name, crewRole, madeUtc, staleParts, missingParts }: EntryOf<'signOff'>): Content {
  return [
    paragraph(markup`Signed ${formatFullInstant(madeUtc)} by <b>${name}</b>, ${crewRole}`),
    partsLine('Stale', staleParts),
    partsLine('Not received', missingParts),
  ];
}

export function signOffSection({ entries, revision, hasChangedSinceSignOff }: BriefingPaper): Markup {
  const signOffs = crewSignOffs(entries, revision.revisionId);
  return section(
    'Sign-off',
    signOffs.length > 0 ? signOffs.map(signature) : paragraph('Not signed.'),
    hasChangedSinceSignOff && caution('Data changed since sign-off'),
  );
}
