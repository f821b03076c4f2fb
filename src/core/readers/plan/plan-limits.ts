import { words } from 'es-toolkit';
import { strToU8 } from 'fflate';

import { formatFigure } from '@/core/aviation/figures';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { Refusal } from '@/core/aviation/refusal';
import { MAX_WAYPOINTS } from '@/core/readers/files/limits';

// These bind the reader and not the schema, so that a plan which was stored before a limit still opens.
type Limit = { name: string; max: number };

const USUAL_MAX_CHARACTERS = 200;
const TEXT_LIMITS: Partial<Record<string, Limit>> = {
  flightNumber: { name: 'flight number', max: 16 },
  ident: { name: 'waypoint name', max: 64 },
  route: { name: 'route', max: 50_000 },
  levelProfile: { name: 'level profile', max: 20_000 },
  diversionRoute: { name: 'route to an alternate', max: 20_000 },
  remarks: { name: 'remark', max: 20_000 },
  text: { name: 'remark', max: 20_000 },
  filedAtcPlan: { name: 'filed ATC plan', max: 20_000 },
  title: { name: 'MEL or CDL item', max: 2000 },
  notes: { name: 'note on a MEL or CDL item', max: 2000 },
  tankeringAdvice: { name: 'tankering advice', max: 2000 },
  routeName: { name: 'route name', max: 2000 },
};

const USUAL_MAX_ITEMS = 200;
const LIST_LIMITS: Partial<Record<string, Limit>> = {
  waypoints: { name: 'waypoints', max: MAX_WAYPOINTS },
  diversionPoints: { name: 'waypoints to an alternate', max: USUAL_MAX_ITEMS },
  altIcaos: { name: 'alternates', max: 20 },
  firs: { name: 'FIRs', max: USUAL_MAX_ITEMS },
};

// A Firestore document holds 1,024 KB. The rest is for ids, and for the places that ops add.
const MAX_STORED_KILOBYTES = 1000;
const NUMBER_BYTES = 8;

// callSign -> "call sign"
function fieldName(field: string): string {
  return words(field).join(' ').toLowerCase();
}

export function checkListLength(field: string, { length }: unknown[]): void {
  const limit = LIST_LIMITS[field];
  const max = limit?.max ?? USUAL_MAX_ITEMS;
  if (length <= max) return;
  throw new Refusal(`The plan is over the limit of ${formatFigure(max)} ${limit?.name ?? fieldName(field)}.`);
}

function checkTextLength(field: string, { length }: string): void {
  const limit = TEXT_LIMITS[field];
  const max = limit?.max ?? USUAL_MAX_CHARACTERS;
  if (length <= max) return;
  throw new Refusal(
    `The plan’s ${limit?.name ?? fieldName(field)} is over the limit of ${formatFigure(max)} characters.`,
  );
}

// Visits every field, so that a new one has a limit from the start. Sizes are counted as Firestore counts them.
export function checkPlanLimits(document: PlanDocument): void {
  const texts: string[] = [];
  let otherBytes = 0;

  function visit(field: string, value: unknown): void {
    if (typeof value === 'string') {
      checkTextLength(field, value);
      texts.push(value);
    } else if (typeof value !== 'object' || value === null) {
      otherBytes += typeof value === 'number' ? NUMBER_BYTES : 1;
    } else if (Array.isArray(value)) {
      checkListLength(field, value);
      value.forEach((item) => visit(field, item));
    } else {
      for (const key in value) {
        otherBytes += key.length + 1;
        visit(key, value[key as keyof typeof value]);
      }
    }
  }

  visit('plan', document);
  if (otherBytes + strToU8(texts.join(' ')).length > MAX_STORED_KILOBYTES * 1024) {
    throw new Refusal(
      `Once read, the plan is over the limit of ${formatFigure(MAX_STORED_KILOBYTES)} KB that can be stored.`,
    );
  }
}
