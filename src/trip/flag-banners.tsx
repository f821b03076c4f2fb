import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import type { Entry } from '@/core/records/entries/entry-schema';
import type { ReportFlag } from '@/core/records/report/report-types';
import { describeFlag } from '@/core/records/report/report-wording';
import { useFlightReport } from '@/store/hooks/use-flight-report';
import { useMassUnit } from '@/store/hooks/use-open-flight';

// Figures that were each accepted, but do not agree with one another
export const CONTRADICTIONS: ReportFlag['kind'][] = ['timeOrder', 'unlikelyTime', 'typedFuelUsed'];

// Without `kinds`, all of them
export function FlagBanners({
  flags,
  kinds,
}: {
  flags: ReportFlag[];
  kinds?: ReportFlag['kind'][];
}): ReactNode {
  const unit = useMassUnit();
  return flags
    .filter(({ kind }) => !kinds || kinds.includes(kind))
    .map((flag, position) => (
      <Banner
        key={position}
        tone={flag.level === 'info' ? 'quiet' : flag.level}
        message={describeFlag(flag, unit)}
      />
    ));
}

// For a form, so that a pilot who saves it has seen every value that it replaces
export function DifferenceBanners({ about }: { about: (Entry | null)[] }): ReactNode {
  const { flags } = useFlightReport();
  const ids = about.map((entry) => entry?.id);
  return (
    <FlagBanners
      flags={flags.filter((flag) => flag.kind === 'disagreement' && ids.includes(flag.entries[0].id))}
    />
  );
}
