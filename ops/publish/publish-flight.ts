import { describeFlightKey, describeSumErrors } from '@/core/aviation/plan/plan-wording';
import { Refusal } from '@/core/aviation/refusal';
import type { FileContent } from '@/core/readers/folder/file-content';
import type { PlanFile } from '@/core/readers/plan/read-plan-file';
import { opsFlightId } from '@/core/records/flight/flight-record';

import { oneLine } from '../output/terminal';
import type { OpsSession } from '../session';
import type { PublishOutcome } from './outcome';
import { publishFolderCharts, replaceFolderCharts } from './publish-chart';

export const NAMES_NO_FLIGHT = 'It names no flight. Add charts and documents with `chart add`.';

// What one file holds for a flight, besides its plan
export type FlightDocuments = Pick<FileContent, 'flightKey' | 'airfields' | 'firs' | 'charts'> & {
  file: string;
};

export async function publishPlanFile(
  ops: OpsSession,
  documents: FlightDocuments & { plan: PlanFile; crew: string[] },
  outcome: PublishOutcome,
): Promise<void> {
  const { file, plan, crew, airfields, firs, charts } = documents;
  const receipt = await ops.call('publishPlan', { xml: plan.xml, crew, airfields, firs });
  const { flightId } = receipt;
  outcome.plans.push({ ...receipt, file });
  for (const copy of receipt.importedCopies) {
    outcome.warnings.push(
      `${file}: ${copy.crew.join(', ') || 'a pilot'} also imported this flight, so there are two. To join them, assign that pilot. To drop theirs: cancel ${copy.flightId}`,
    );
  }
  for (const otherId of receipt.otherDestinations) {
    outcome.warnings.push(
      `${file}: ${flightId} differs from a live flight only in its destination, so crews have both. If it replaces that one: cancel ${otherId}`,
    );
  }
  if (receipt.signedEarlier.length > 0) {
    outcome.warnings.push(
      `${file}: ${oneLine(receipt.signedEarlier.join(' and '))} had already signed the last plan of ${flightId}.`,
    );
  }
  for (const email of receipt.leftOff) {
    outcome.warnings.push(
      `${file}: ${email} was taken off this flight, and stays off. To put them back: assign ${flightId} ${email}`,
    );
  }
  if (receipt.outcome === 'superseded') {
    const subject = charts.length > 0 ? 'the plan and its charts' : 'the plan';
    outcome.skipped.push(`${file}: ${subject}: ${flightId} already has a newer plan`);
    return;
  }
  outcome.warnings.push(...describeSumErrors(plan.document.plan).map((error) => `${file}: ${error}`));
  await replaceFolderCharts(ops, receipt, documents, outcome);
}

// ARINC 633 documents that came without their plan
export async function publishLooseDocuments(
  ops: OpsSession,
  documents: FlightDocuments,
  outcome: PublishOutcome,
): Promise<void> {
  const { file, flightKey, airfields, firs, charts } = documents;
  if (!flightKey) {
    if (charts.length > 0) throw new Refusal(NAMES_NO_FLIGHT);
    return;
  }
  const flightId = opsFlightId(flightKey);
  if (!(await ops.call('findFlights', { flight: flightId })).includes(flightId)) {
    const reason = `${describeFlightKey(flightKey)} has not been published`;
    if (charts.length > 0) throw new Refusal(`${reason}.`);
    outcome.skipped.push(`${file}: its list of airfields and FIRs: ${reason}`);
    return;
  }
  const receipt = await ops.call('addPlaces', { flightId, airfields, firs });
  if (receipt.addedPlaces.length > 0) outcome.plans.push({ ...receipt, file });
  await publishFolderCharts(ops, receipt, documents, outcome);
}
