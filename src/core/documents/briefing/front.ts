import { PART_LABELS, type PartName } from '@/core/aviation/briefing/parts';
import { planName, plannedAirTime } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime, formatFullInstant } from '@/core/aviation/time-format';
import { caution, facts, flag, paragraph, section, table, warning } from '@/core/documents/blocks';
import type { BriefingPdfData } from '@/core/documents/briefing/briefing-data';
import { markup, type Content, type Markup } from '@/core/documents/markup';
import type { EntryOf } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';
import { crewSignOffs } from '@/core/records/flight/sign-off';
import { holdsUntil } from '@/core/review/holds-until';
import { NOTHING_FLAGGED } from '@/core/review/needs-attention';

export function flightFacts({
  revision: { header, plan },
  pilotName,
  isCancelled,
}: BriefingPdfData): Content {
  return [
    isCancelled && warning('Operations have cancelled this flight.'),
    facts({
      'Scheduled departure': formatFullInstant(header.etdUtc),
      'Scheduled arrival': header.staUtc && formatFullInstant(header.staUtc),
      'Air time': plannedAirTime(plan),
      Alternates: header.altIcaos.join(', ') || 'None',
      Registration: plan.registration,
      'Aircraft type': plan.aircraftType,
      [`${planName(plan)}, computed`]: plan.computedUtc && formatDayAndTime(plan.computedUtc),
      'Made for': pilotName,
    }),
  ];
}

export function attentionSection({ attention, review }: BriefingPdfData): Markup {
  const { times } = review;
  const holds = holdsUntil(review);
  const rows = attention.map(({ level, title, detail }) => [
    flag(level === 'note' ? 'info' : level),
    markup`<b>${title}</b> &ensp;<small>${detail}</small>`,
  ]);
  const basis = `Judged for takeoff ${formatDayAndTime(times.takeoffUtc)} and landing ${formatDayAndTime(times.landingUtc)}.`;
  return section(
    'Needs attention',
    rows.length > 0 ? table([{ kind: 'narrow' }, { kind: 'text' }], rows) : paragraph(NOTHING_FLAGGED),
    holds && paragraph(markup`<b>${holds.title}</b> &ensp;<small>${holds.detail}</small>`),
    markup`<small>${basis}</small>`,
  );
}

function partsLine(state: string, names: PartName[]): Content {
  const labels = names.map((name) => PART_LABELS[name]).join(', ');
  return labels && markup`<p><small>${state} when signed: ${labels}</small></p>`;
}

function signature(
  { name, crewRole, madeUtc, staleParts, missingParts }: EntryOf<'signOff'>,
  forPlan: string,
): Content {
  return [
    paragraph(markup`Signed ${formatFullInstant(madeUtc)} by <b>${name}</b>, ${crewRole}, for ${forPlan}`),
    partsLine('Stale', staleParts),
    partsLine('Not received', missingParts),
  ];
}

export function signOffSection({
  entries,
  revision,
  revisions,
  hasChangedSinceSignOff,
}: BriefingPdfData): Markup {
  const signOffs = entriesOfKind(entries, 'signOff');
  const isPlanSigned = crewSignOffs(entries, revision.revisionId).length > 0;

  function planSignedIn({ revisionId }: EntryOf<'signOff'>): string {
    const signed = revisions.find((candidate) => candidate.revisionId === revisionId);
    return signed ? planName(signed.plan) : 'another plan';
  }

  return section(
    'Sign-off',
    signOffs.map((signOff) => signature(signOff, planSignedIn(signOff))),
    signOffs.length === 0 && paragraph('Not signed.'),
    signOffs.length > 0 &&
      !isPlanSigned &&
      caution(`This briefing is for a later plan, ${planName(revision.plan)}, which has no sign-off.`),
    hasChangedSinceSignOff && caution('Data changed since sign-off'),
  );
}
