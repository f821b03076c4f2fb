import { mapValues } from 'es-toolkit';

import {
  fuelBreakdown,
  plannedDistance,
  plannedLevels,
  type FuelLine,
} from '@/aviation/briefing/plan-wording';
import type { EntryOf } from '@/aviation/entries/entry-schema';
import { formatDifference, formatKg } from '@/aviation/figures/format';
import { plannedFigures, savedRecalcs, TRIP_FUEL_CAVEAT } from '@/aviation/fuel/recalculate';
import { checkLimits, limitWarnings, type LimitCheck } from '@/aviation/fuel/recalculate-limits';
import type { FlightPlan } from '@/aviation/plan/plan-schema';
import { formatDayAndTime } from '@/aviation/time/format';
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
} from '@/pdf/blocks';
import type { BriefingPaper } from '@/pdf/briefing/paper';
import { markup, type Content, type Markup } from '@/pdf/markup';

function fuelRow({ label, kg, detail, kind }: FuelLine): Content[] {
  if (kind === 'total') return [markup`<b>${label}</b>`, markup`<b>${formatKg(kg)}</b>`];
  if (kind === 'item') return [label, formatKg(kg)];
  return [
    markup`<small>&emsp;${label}${detail && `, ${detail}`}</small>`,
    markup`<small>${formatKg(kg)}</small>`,
  ];
}

function limitRow({ label, valueKg, limitLabel, limitKg, spareKg }: LimitCheck): Content[] {
  return [
    label,
    markup`<b>${formatKg(valueKg)}</b>`,
    markup`${formatKg(limitKg)}<br /><small>${limitLabel}</small>`,
    spareKg === null ? 'not checked' : formatDifference(spareKg, 'kg'),
  ];
}

export function planSection({ revision: { plan } }: BriefingPaper): Markup {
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
    plan.sumFaults.map(caution),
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
    ${facts(mapValues(figures, formatKg), 6)}
    ${limitWarnings(recalc, plan).map(warning)}
  </div>`;
}

export function recalculationsSection({ entries, revision }: BriefingPaper): Markup {
  const recalcs = savedRecalcs(entries, revision.revisionId);
  return section(
    'Recalculations',
    paragraph(
      recalcs.length > 0 ? `Newest first. ${TRIP_FUEL_CAVEAT}` : notAvailable('none saved for this plan'),
    ),
    recalcs.map((recalc) => recalculationItem(recalc, revision.plan)),
  );
}
