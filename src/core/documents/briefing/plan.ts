import { mapValues } from 'es-toolkit';

import { ifGiven } from '@/core/aviation/figures';
import type { FuelLine } from '@/core/aviation/fuel/breakdown-wording';
import { describeCorrection, limitWarnings, loadCautions } from '@/core/aviation/fuel/fuel-wording';
import { checkLimits, type LimitCheck } from '@/core/aviation/fuel/limits';
import { plannedFigures } from '@/core/aviation/fuel/recalculate';
import { formatMass, formatMassDifference, type MassUnit } from '@/core/aviation/mass';
import type { FlightPlan, PlanDocument } from '@/core/aviation/plan/plan-schema';
import { describeSumErrors } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime, formatMinutes } from '@/core/aviation/time-format';
import {
  caution,
  facts,
  figureColumns,
  flag,
  headline,
  notAvailable,
  paragraph,
  section,
  table,
  warning,
} from '@/core/documents/blocks';
import type { BriefingPdfData } from '@/core/documents/briefing/briefing-data';
import { diversionLog } from '@/core/documents/briefing/navigation-log';
import { dotted, type PlanPart } from '@/core/documents/briefing/plan-parts';
import { planSections } from '@/core/documents/briefing/plan-sections';
import { markup, type Content, type Markup } from '@/core/documents/markup';
import type { EntryOf } from '@/core/records/entries/entry-schema';
import { savedRecalcs } from '@/core/records/flight/recalculations';

function fuelRow({ label, kg, minutes, detail, kind }: FuelLine, unit: MassUnit): Content[] {
  const cells = [
    kind === 'part' ? markup`&emsp;${label}` : label,
    detail,
    ifGiven(minutes, formatMinutes),
    formatMass(kg, unit),
  ];
  if (kind === 'item') return cells;
  return cells.map((cell) => (kind === 'total' ? markup`<b>${cell}</b>` : markup`<small>${cell}</small>`));
}

function limitRow({ label, valueKg, limitLabel, limitKg, spareKg }: LimitCheck, unit: MassUnit): Content[] {
  return [
    label,
    markup`<b>${formatMass(valueKg, unit)}</b>`,
    markup`<small>${limitLabel}</small>&ensp;${formatMass(limitKg, unit)}`,
    spareKg === null ? 'not checked' : formatMassDifference(spareKg, unit),
  ];
}

function limitsTable(plan: FlightPlan): Content {
  const figures = plannedFigures(plan);
  return [
    table(
      figureColumns('', 'Planned', 'Limit', 'Margin'),
      checkLimits(figures, plan).map((check) => limitRow(check, plan.massUnit)),
    ),
    limitWarnings(figures, plan).map(warning),
  ];
}

function partMarkup(part: PlanPart, unit: MassUnit): Markup {
  switch (part.kind) {
    case 'heading':
      return headline(
        [part.title, ' ', part.badge && flag(part.badge.level, part.badge.text)],
        dotted(...(part.detail?.split('\n') ?? [])) ?? '',
      );
    case 'facts':
      return facts(part.facts, 6);
    case 'text':
      return paragraph(part.text);
    case 'note':
      return paragraph(markup`<small>${part.text}</small>`);
    case 'fixedWidth':
      return markup`<pre>${part.text}</pre>`;
    case 'table':
      return table(figureColumns(...part.titles), part.rows);
    case 'fuel':
      return table(
        [{ kind: 'text' }, ...figureColumns('', '', '')],
        part.lines.map((line) => fuelRow(line, unit)),
      );
    case 'log':
      return diversionLog(part.points, unit);
  }
}

export function planSection(document: PlanDocument): Markup {
  const { plan } = document;
  return section(
    'Flight plan',
    plan.isReroute &&
      paragraph('This plan was made in flight. It starts en route, with the fuel on board there.'),
    describeSumErrors(plan).map(caution),
    planSections(document).map(({ title, cards, drawing, footnote }) => [
      markup`<h3>${title}</h3>`,
      cards.map(
        (card) =>
          markup`<div class="card whole">${card.map((part) => partMarkup(part, plan.massUnit))}</div>`,
      ),
      drawing === 'limits' && limitsTable(plan),
      footnote && paragraph(footnote),
    ]),
  );
}

function recalculationItem(recalc: EntryOf<'recalc'>, plan: FlightPlan): Markup {
  const figures = {
    'Zero fuel weight': recalc.zfwKg,
    'Block fuel': recalc.blockFuelKg,
    'Taxi fuel': recalc.taxiFuelKg,
    'Takeoff weight': recalc.towKg,
    'Landing weight': recalc.lwKg,
    'Fuel margin': recalc.marginKg,
  };
  return markup`<div class="item">
    <p>${formatDayAndTime(recalc.madeUtc)} by ${recalc.ownerName}${recalc.extra?.reason && ` · Extra fuel: ${recalc.extra.reason}`}</p>
    ${facts(
      mapValues(figures, (kg) => formatMass(kg, plan.massUnit)),
      6,
    )}
    <p><small>${describeCorrection(recalc, plan)}</small></p>
    ${limitWarnings(recalc, plan).map(warning)}
    ${loadCautions(recalc, plan).map(caution)}
  </div>`;
}

export function recalculationsSection({ entries, revision }: BriefingPdfData): Markup {
  const recalcs = savedRecalcs(entries, revision.revisionId);
  return section(
    'Recalculations',
    paragraph(recalcs.length > 0 ? 'Newest first.' : notAvailable('none saved for this plan')),
    recalcs.map((recalc) => recalculationItem(recalc, revision.plan)),
  );
}
