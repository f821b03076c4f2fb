import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { BLANK } from '@/core/aviation/figures';
import type { Entry } from '@/core/records/entries/entry-schema';
import { standingEntries } from '@/core/records/entries/merge';
import { JOURNEY_LABELS } from '@/core/records/entries/trip-bodies';
import type { FlightReport } from '@/core/records/report/report-types';
import { describeCrew, journeyTexts } from '@/core/records/report/trip-wording';
import { JOURNEY_FIELDS } from '@/core/records/trip/trip-log';
import { RecordedBy } from '@/trip/recorded-by';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';

export function JourneyRows({ report }: { report: FlightReport }): ReactNode {
  const { log, entries, isReadOnly } = useOpenTrip();
  const { openForm } = useTripRoutes();

  const texts = journeyTexts(report);
  const standing = new Map<string, Entry>([
    ...standingEntries(entries, 'remark'),
    ...standingEntries(entries, 'arrival'),
    ...standingEntries(entries, 'persons'),
  ]);
  const shown = {
    ...texts,
    arrivalIcao: report.journey.isDiverted ? texts.arrivalIcao : `${texts.arrivalIcao}, as planned`,
    extraFuelReason: texts.extraFuelReason ?? report.fuelOrder?.extraReason,
  };

  return (
    <>
      <SectionLabel>Journey log</SectionLabel>
      <RowsCard>
        <ListRow title="Flight crew" detail={describeCrew(report.crew).join('\n')} />
        {JOURNEY_FIELDS.map((field) => (
          <ListRow
            key={field}
            title={JOURNEY_LABELS[field]}
            detail={shown[field] ?? undefined}
            trailing={!shown[field] && <AppText variant="figure">{BLANK}</AppText>}
            onPress={isReadOnly ? undefined : () => openForm('journey', field)}
          >
            {log[field] !== null && <RecordedBy entry={standing.get(field)} />}
          </ListRow>
        ))}
      </RowsCard>
    </>
  );
}
