import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import type { ReportFlag } from '@/core/records/report/report-types';
import { describeFlag } from '@/core/records/report/report-wording';
import { useFlightReport } from '@/store/hooks/use-flight-report';

// Figures that were each accepted, but do not agree with one another
const CONTRADICTIONS: ReportFlag['kind'][] = ['timeOrder', 'typedFuelUsed'];

export function FlagBanners({ flags }: { flags: ReportFlag[] }): ReactNode {
  return flags.map((flag, position) => (
    <Banner key={position} tone={flag.level === 'info' ? 'quiet' : flag.level} message={describeFlag(flag)} />
  ));
}

export function ContradictionBanners(): ReactNode {
  const { flags } = useFlightReport();
  return <FlagBanners flags={flags.filter(({ kind }) => CONTRADICTIONS.includes(kind))} />;
}
