import { countBy, uniqBy } from 'es-toolkit';

import { alertOfSigmet } from '@/core/aviation/notices/hazard';
import type { Sigmet } from '@/core/aviation/notices/notice-schema';
import type { RankedNotice } from '@/core/aviation/notices/rank-notices';
import { FIR_CLOSED, POOR_BRAKING, VOLCANIC_ACTIVITY } from '@/core/aviation/notices/subjects';
import { describeValidity } from '@/core/aviation/notices/validity';
import { alertOfNotice, midSentence } from '@/core/review/levels';
import type { AirfieldReview, Finding, FirReview } from '@/core/review/review-types';

type Place = Pick<Finding, 'concerns'> & { code: string; label: string };

// Closures, no fuel, poor runway codes, ash and SIGMETs, where they are in force around our time
export function noticeFindings(airfields: AirfieldReview[], firs: FirReview[]): Finding[] {
  const atAirfields = airfields.flatMap(({ airfield, roleLabel, notices }) =>
    findingsAt(
      { code: airfield.icao, label: roleLabel, concerns: airfield.role },
      notices.inForce.filter(isSeriousAtAirfield),
    ),
  );
  const inFirs = firs.flatMap(({ fir, notices, sigmets }) => [
    ...findingsAt({ code: fir, label: 'FIR', concerns: 'area' }, notices.inForce.filter(isSeriousInFir)),
    ...sigmets.filter(({ isInForce }) => isInForce).map(({ sigmet }) => sigmetFinding(sigmet)),
  ]);
  return [...atAirfields, ...inFirs];
}

function isSeriousAtAirfield({ rank, label, runwayCode, notice }: RankedNotice): boolean {
  const isRunwayState = runwayCode !== null || notice.type === 'SNOWTAM' || label === POOR_BRAKING;
  return rank === 1 || (rank === 2 && isRunwayState);
}

// A closed runway listed under a FIR is some other airfield's.
function isSeriousInFir({ notice, label }: RankedNotice): boolean {
  return notice.type === 'ASHTAM' || label === VOLCANIC_ACTIVITY || label === FIR_CLOSED;
}

// Notices that say the same make one line.
function findingsAt({ code, label: placeLabel, concerns }: Place, notices: RankedNotice[]): Finding[] {
  const counts = countBy(notices, ({ label }) => label);
  return uniqBy(notices, ({ label }) => label).map((ranked) => {
    const { notice, label } = ranked;
    const count = counts[label] ?? 1;
    return {
      key: `${code} ${label}`,
      level: alertOfNotice(ranked) ?? 'caution',
      title: `${code} ${midSentence(label)}`,
      detail: `${placeLabel} · ${count > 1 ? `${count} notices` : (notice.schedule ?? describeValidity(notice))}`,
      link: { page: concerns === 'area' ? 'area' : 'airfield', place: code, itemId: notice.id },
      concerns,
    };
  });
}

function sigmetFinding(sigmet: Sigmet): Finding {
  return {
    key: sigmet.id,
    level: alertOfSigmet(sigmet),
    title: `${sigmet.fir} SIGMET: ${midSentence(sigmet.hazard)}`,
    detail: describeValidity(sigmet),
    link: { page: 'area', place: sigmet.fir, itemId: sigmet.id },
    concerns: 'area',
  };
}
