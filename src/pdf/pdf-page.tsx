import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { FootBar } from '@/components/foot-bar';
import { ListRow } from '@/components/list-row';
import { PageFrame } from '@/components/page-frame';
import { ScrollBody } from '@/components/scroll-body';
import { SectionLabel } from '@/components/section-label';
import { formatCount } from '@/core/aviation/figures';
import type { AttachedChart, BriefingPdfData, ReviewResults } from '@/core/documents/briefing/briefing-data';
import { ContentsCard } from '@/pdf/contents-card';
import { makeBriefingPdf } from '@/pdf/make-pdf';
import { usePdfSharing } from '@/pdf/use-pdf-sharing';
import { useNow, useServices } from '@/store/hooks/use-app';
import { useBriefing, useBriefingStatus } from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useOpsNotices, usePilot } from '@/store/hooks/use-pilot';

function useBriefingPdfData(results: ReviewResults): BriefingPdfData {
  const { flight, revision, revisions, entries } = useOpenFlight();
  const { parts } = useBriefingStatus(flight.id);
  const { charts } = useBriefing();
  const opsNotices = useOpsNotices();
  const pilotName = usePilot().name;
  const now = useNow();
  return {
    ...results,
    revision,
    revisions,
    entries,
    parts,
    charts,
    opsNotices,
    isCancelled: flight.isCancelled,
    pilotName,
    now,
  };
}

function LeftOutCharts({ attached }: { attached: AttachedChart[] }): ReactNode {
  const [first, ...others] = attached.filter((chart) => 'whyLeftOut' in chart);
  if (!first) return null;
  const more = others.length > 0 ? ` and ${formatCount(others.length, 'other')}` : '';
  return (
    <View className="pb-2">
      <Banner tone="caution" message={`Left out: ${first.title}${more}. The PDF says why.`} />
    </View>
  );
}

export function PdfPage(results: ReviewResults): ReactNode {
  const services = useServices();
  const data = useBriefingPdfData(results);
  const [attached, setAttached] = useState<AttachedChart[]>([]);
  const { isMaking, share } = usePdfSharing(() => {
    setAttached([]);
    return makeBriefingPdf(data, services, setAttached);
  });

  const { flightNumber, depIcao, destIcao } = data.revision.header;
  const chartCount = data.charts.length;
  const progress =
    attached.length < chartCount ? `Adding chart ${attached.length + 1} of ${chartCount}` : 'Making the PDF';

  return (
    <PageFrame isBare title="Briefing PDF">
      <ScrollBody>
        <RowsCard>
          <ListRow
            icon="file-text"
            title={`${flightNumber} ${depIcao}–${destIcao}`}
            detail="A4, made from what is on this phone. It needs no connection."
          />
        </RowsCard>
        <SectionLabel>Contents</SectionLabel>
        <ContentsCard data={data} />
      </ScrollBody>
      <FootBar>
        <LeftOutCharts attached={attached} />
        <Button icon="share" label={isMaking ? progress : 'Share PDF'} isBusy={isMaking} onPress={share} />
      </FootBar>
    </PageFrame>
  );
}
