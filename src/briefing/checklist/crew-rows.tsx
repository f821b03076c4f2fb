import type { ReactNode } from 'react';

import { useCurrentLoad } from '@/briefing/recalculate/use-current-load';
import { describeSignOffs } from '@/briefing/sign-off/signature';
import { useOwnSignOff } from '@/briefing/sign-off/use-sign-off';
import { usePageOpener } from '@/briefing/use-page-opener';
import { ListRow } from '@/components/list-row';
import { formatMass } from '@/core/aviation/mass';
import { formatTime } from '@/core/aviation/time-format';
import { useMassUnit, useOpenFlight } from '@/store/hooks/use-open-flight';
import { usePilot } from '@/store/hooks/use-pilot';

export function RecalculateRow(): ReactNode {
  const { openPage } = usePageOpener();
  const { figures, warnings, cautions, saved } = useCurrentLoad();
  const unit = useMassUnit();
  const quietOrCaution = cautions.length > 0 ? 'caution' : 'quiet';
  const link = saved[0] ? `saved ${formatTime(saved[0].madeUtc)}` : 'as planned';

  return (
    <ListRow
      icon="bar-chart-2"
      title="Recalculate"
      detail={
        [...warnings, ...cautions].join('\n') || `Margin ${formatMass(figures.marginKg, unit)} · ${link}`
      }
      detailTone={warnings.length > 0 ? 'warning' : quietOrCaution}
      onPress={() => openPage('recalculate')}
    />
  );
}

export function SignOffRow(): ReactNode {
  const { openPage } = usePageOpener();
  const { entries, revisionId } = useOpenFlight();
  const pilot = usePilot();
  const hasSigned = useOwnSignOff() !== null;

  return (
    <ListRow
      icon={hasSigned ? 'check' : 'edit-3'}
      iconTone={hasSigned ? 'good' : 'action'}
      title="Sign off"
      detail={describeSignOffs(entries, pilot.id, revisionId)}
      onPress={() => openPage('sign-off')}
    />
  );
}
