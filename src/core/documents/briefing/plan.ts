import { mapValues } from 'es-toolkit';

import {
  fuelBreakdown,
  limitWarnings,
  TRIP_FUEL_CAVEAT,
  type FuelLine,
} from '@/core/aviation/fuel/fuel-wording';
import { checkLimits, type LimitCheck } from '@/core/aviation/fuel/limits';
import { plannedFigures } from '@/core/aviation/fuel/recalculate';
import { formatMass, formatMassDifference } from '@/core/aviation/mass';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import { describeSumErrors, plannedDistance, plannedLevels } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime } from '@/core/aviation/time-format';
import {
  caution,
  facts,
  figureColumns,
  labelled,
  notAvailable,
  paragraph,
  section,
  table,
  warning,
} from '@/core/documents/blocks';
import type { BriefingPdfData } from '@/core/documents/briefing/briefing-data';
import { markup, type Content, type Markup } from '@/core/documents/markup';
import type { EntryOf } from '@/core/records/entries/entry-schema';
import { savedRecalcs } from '@/core/records/flight/recalculations';

function fuelRow({ label, kg, detail, kind }: FuelLine): Content[] {
  if (kind === 'total') return [markup`<b>${label}</b>`, markup`<b>${formatMass(kg)}</b>`];
  if (kind === 'item') return [label, formatMass(kg)];
  return [
    markup`<small>&emsp;${label}${detail && `, ${detail}`}</small>`,
    markup`<small>${formatMass(kg)}</small>`,
  ];
}

function limitRow({ label, valueKg, limitLabel, limitKg, spareKg }: LimitCheck): Content[] {
  return [
    label,
    markup`<b>${formatMass(valueKg)}</b>`,
    markup`${formatMass(limitKg)}<br /><small>${limitLabel}</small>`,
    spareKg === null ? 'not checked' : formatMassDifference(spareKg),
  ];
}

export function planSection({ revision: { plan } }: BriefingPdfData): Markup {
  const figures = plannedFigures(plan);
  return section(
    'Flight plan',
    plan.isReroute &&
      paragraph('This plan was made in flight. It starts en route, with the fuel on board there.'),
    labelled('Route', plan.route),
    labelled('Levels', plannedLevels(plan)),
    labelled('Distance', plannedDistance(plan)),
    plan.remarks.map((remark) => labelled('Remark', remark)),
    markup`<div class="pair">
      ${table(figureColumns('Fuel', 'Planned'), fuelBreakdown(plan).map(fuelRow))}
      ${table(figureColumns('Limits', 'Planned', 'Limit', 'Margin'), checkLimits(figures, plan).map(limitRow))}
    </div>`,
    limitWarnings(figures, plan).map(warning),
    describeSumErrors(plan).map(caution),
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
    <p>${formatDayAndTime(recalc.madeUtc)} by ${recalc.ownerName}</p>
    ${facts(mapValues(figures, formatMass), 6)}
    ${limitWarnings(recalc, plan).map(warning)}
  </div>`;
}

export function recalculationsSection({ entries, revision }: BriefingPdfData): Markup {
  const recalcs = savedRecalcs(entries, revision.revisionId);
  return section(
    'Recalculations',
    paragraph(
      recalcs.length > 0 ? `Newest first. ${TRIP_FUEL_CAVEAT}` : notAvailable('none saved for this plan'),
    ),
    recalcs.map((recalc) => recalculationItem(recalc, revision.plan)),
  );
}
