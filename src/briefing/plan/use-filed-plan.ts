import { compact } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useChartsOnPhone } from '@/charts/use-charts-on-phone';
import { FILED_PLAN_TITLE, isFromOtherPlan } from '@/core/aviation/briefing/charts';
import { decodeText } from '@/core/readers/files/bytes';
import { useServices } from '@/store/hooks/use-app';
import { useBriefing } from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

// The plan's own filed ATC plan, or else the one that came in its flight folder
export function useFiledPlan(): string | null {
  const { revision } = useOpenFlight();
  const { chartFiles, log } = useServices();
  const chart = useBriefing().charts.find(
    (candidate) =>
      candidate.title === FILED_PLAN_TITLE &&
      candidate.format === 'txt' &&
      !isFromOtherPlan(candidate, revision.revisionId),
  );
  const isOnPhone = useChartsOnPhone(compact([chart])).stored > 0;
  const [read, setRead] = useState<{ version: string; text: string } | null>(null);

  useEffect(() => {
    if (!chart || !isOnPhone) return;
    chartFiles.read(chart).then(
      (bytes) => setRead({ version: chart.version, text: decodeText(bytes) }),
      (error: unknown) => log.write('The filed plan was not read', error),
    );
  }, [chart, chartFiles, isOnPhone, log]);

  return revision.plan.filedAtcPlan ?? (read && read.version === chart?.version ? read.text : null);
}
