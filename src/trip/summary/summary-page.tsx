import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FootBar } from '@/components/foot-bar';
import { ScrollBody } from '@/components/scroll-body';
import { SectionLabel } from '@/components/section-label';
import { BLANK } from '@/core/aviation/figures';
import { planName } from '@/core/aviation/plan/plan-wording';
import { fuelRows, timeRows, type ReportRow } from '@/core/records/report/report-rows';
import { useFlightReport } from '@/store/hooks/use-flight-report';
import { FlagBanners } from '@/trip/flag-banners';
import { FigureTable, type TableRow } from '@/trip/summary/figure-table';
import { LoadTable } from '@/trip/summary/load-table';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';

const COLUMNS = ['Plan', 'Actual', 'Difference'];

function tableRow({ shortLabel, planned, actual, difference }: ReportRow): TableRow {
  return {
    label: shortLabel,
    cells: [
      { text: planned ?? BLANK, tone: 'quiet' },
      { text: actual ?? BLANK },
      { text: difference ?? BLANK },
    ],
  };
}

export function SummaryPage(): ReactNode {
  const { offBlockPlan, revisionId, isClosed, isReadOnly } = useOpenTrip();
  const report = useFlightReport();
  const { openForm } = useTripRoutes();

  return (
    <>
      <ScrollBody>
        <LoadTable />
        <SectionLabel>{isClosed ? 'The trip as flown' : 'The trip so far'}</SectionLabel>
        {offBlockPlan.revisionId !== revisionId && (
          <Banner
            tone="quiet"
            message={`Compared with the plan current at off-block (${planName(offBlockPlan.plan)}).`}
          />
        )}
        <FlagBanners flags={report.flags} />
        <FigureTable title="Times" columns={COLUMNS} rows={timeRows(report, 'narrow').map(tableRow)} />
        <FigureTable
          title={`Fuel, ${report.massUnit}`}
          columns={COLUMNS}
          rows={fuelRows(report, 'narrow').map(tableRow)}
        />
      </ScrollBody>
      {!isReadOnly && (
        <FootBar>
          <Button icon="sliders" label="Recalculate" onPress={() => openForm('recalculate')} />
        </FootBar>
      )}
    </>
  );
}
