import { orderBy, uniq } from 'es-toolkit';

import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { describeFlightKey } from '@/core/aviation/plan/plan-wording';
import { Refusal } from '@/core/aviation/refusal';
import { binaryFormatOf, decodeText } from '@/core/readers/files/bytes';
import { checkSize } from '@/core/readers/files/limits';
import { unpackFolder } from '@/core/readers/files/unpack-folder';
import { isXml } from '@/core/readers/files/xml-tree';
import { readPlan, refusingAsInvalidPlan } from '@/core/readers/plan/read-plan';

export type PlanFile = { xml: string; document: PlanDocument };

const PLAN_TAG = /<([\w.-]+:)?FlightPlan[\s>]/;
// Charts are most of a folder, and a phone is slow to unpack them.
const CHART_NAME = /\.(pdf|gif|jpe?g|png)$/i;

// Tells a plan without parsing it, so a damaged plan is still refused as a plan.
export function looksLikePlan(text: string): boolean {
  return isXml(text) && PLAN_TAG.test(text) && text.includes('M633');
}

function planFileOf(xml: string): PlanFile {
  return { xml, document: readPlan(xml) };
}

// A folder may keep a flight's earlier plans beside the current one.
export function newestPlan(plans: PlanFile[]): PlanFile | null {
  const flights = uniq(plans.map(({ document }) => describeFlightKey(document.header)));
  if (flights.length > 1) throw new Refusal(`The folder holds more than one flight: ${flights.join(', ')}.`);
  return orderBy(plans, [({ document }) => document.plan.computedUtc ?? ''], ['desc'])[0] ?? null;
}

// Lets the caller refuse a file before loading it into memory.
export function checkFileSize(sizeBytes: number): void {
  refusingAsInvalidPlan(() => checkSize('file', sizeBytes));
}

// Takes a plan's XML, or a flight folder (.eff) with the plan inside.
export function readPlanFile(bytes: Uint8Array): PlanFile {
  return refusingAsInvalidPlan(() => {
    const isFolder = binaryFormatOf(bytes) === 'zip';
    checkSize(isFolder ? 'file' : 'xml', bytes.length);
    if (!isFolder) return planFileOf(decodeText(bytes));

    const texts = unpackFolder(bytes, (name) => !CHART_NAME.test(name)).map((member) =>
      decodeText(member.bytes),
    );
    const plan = newestPlan(texts.filter(looksLikePlan).map(planFileOf));
    if (!plan) throw new Refusal('The folder holds no ARINC 633 flight plan.');
    return plan;
  });
}
