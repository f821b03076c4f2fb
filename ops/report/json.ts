import { describeShortfall } from '@/core/aviation/fuel/fuel-wording';
import { entryWords } from '@/core/records/entries/entry-wording';
import type { FlightReport } from '@/core/records/report/report-types';
import { describeFlag } from '@/core/records/report/report-wording';
import { describeOrderError } from '@/core/records/trip/time-order';

// Scripts rely on these keys.
export function reportAsJson({
  navLog,
  disagreements,
  timeOrderError,
  flags,
  ...figures
}: FlightReport): object {
  return {
    ...figures,
    navLog: navLog.map(({ shortOf, ...waypoint }) => ({
      ...waypoint,
      shortfall: shortOf && describeShortfall(shortOf),
    })),
    disagreements: disagreements.map((entries) => ({
      subject: entryWords(entries[0]).subject,
      values: entries.map((entry) => ({
        pilotId: entry.ownerId,
        pilotName: entry.ownerName,
        text: entryWords(entry).text,
      })),
    })),
    timeOrderFault: timeOrderError && describeOrderError(timeOrderError),
    flags: flags.map((flag) => ({ level: flag.level, kind: flag.kind, text: describeFlag(flag) })),
  };
}
