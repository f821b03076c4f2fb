import { memoize } from 'es-toolkit';

import type { Loss, Rank } from '@/core/aviation/notices/facilities';

export type Subject = {
  rank: Rank;
  // It names the subject and claims nothing about it. {runway} is filled in from the notice.
  // With no label, the notice is quoted.
  label?: string;
  loss?: Loss;
  // Matched against the Q-code's four letters: two of subject, two of condition
  code?: RegExp;
  // For the many notices whose Q-code is missing or says only "see text"
  words?: RegExp;
};

// In order of consequence
export const SUBJECTS: Subject[] = [
  {
    rank: 1,
    label: 'Volcanic activity',
    loss: 'volcano',
    code: /^WW/,
    words: /VOLCANIC (?:ASH|ACT)|\bERUPTION|\b(?:ASH|VA) CL(?:OU)?D/,
  },
  {
    rank: 2,
    loss: 'airspace',
    words: /AIRSPACE(?:(?<=\w{4} AIRSPACE)| OF [A-Z ]{1,30})(?: IS)? (?:CLSD|CLOSED|NOT AV)(?! WI| AS FLW)/,
  },
  {
    rank: 2,
    loss: 'alternate',
    words:
      /(?:NOT|UNAV\w+) [^.]{0,40}\b(?:AS (?:\S+ ){0,2}|FOR )(?:ALTN|ALTERNATE|DIVER[ST])|\bNO DIVERSIONS|DIVERSIONS? (?:\w+ )?NOT A/,
  },
  {
    rank: 2,
    label: 'Poor braking',
    loss: 'braking',
    words: /^(?:\w+ )?RWY\b.{0,200}\b(?:BA|BRAKING ACTION) (?:POOR|NIL)/,
  },
  {
    rank: 2,
    loss: 'braking',
    words: /^(?:\w+ )?(?:RWY|RSC)\b(?:.{0,200}\bMEDIUM TO POOR|(?!.*\d\/\d\/\d)[^.]{0,80}\bICE\b)/,
  },
  { rank: 2, loss: 'fireCover', words: /\b(?:RFFS?|FIRE)\b[^.]{0,40}\b(?:CAT|CATEGORY|LEVEL) (?:0|ZERO)\b/ },
  { rank: 2, label: 'Approach {runway}', code: /^P[IU]/, words: /^IAP\b/ },
  { rank: 2, label: 'ILS {runway} notice', code: /^I/, words: /^ILS\b/ },
  {
    rank: 2,
    label: 'GNSS',
    code: /^G[AW]/,
    words:
      /\b(?:GNSS|GPS)\b[^.]{0,80}(?:JAMM|SPOOF|INTERFER|UNREL|OUTAGE|DEGRAD|NOT BE AV)|\b(?:JAMMING|SPOOFING|LOSS) OF (?:GNSS|GPS)|\b(?:GNSS|GPS|RAIM|EGNOS|WAAS)(?: SIGNAL| IS)? (?:U\/S|NOT AV|UNAV)/,
  },
  { rank: 2, label: 'Approach minima {runway}', code: /^P[MO]/, words: /\b(?:OC[AH]|MDA|IAP)\b/ },
  { rank: 2, label: 'Aerodrome hours', code: /FAAH/ },
  { rank: 2, label: 'Aerodrome limits', code: /FA(?:L[^C]|AP)/ },
  { rank: 2, label: 'Runway {runway} limits', code: /MR(?:L[^C]|A[HS])/ },
  { rank: 2, words: /^RWY\b[^.]{0,80}SLIPPERY/ },
  { rank: 2, label: 'Displaced threshold', code: /MTCM/, words: /\bTHR\b[^.]{0,20}\bDISPLACED/ },
  { rank: 2, label: 'Declared distances {runway}', code: /^MD/, words: /\b(?:DECLARED DIST|TORA\b)/ },
  { rank: 2, label: 'Fire cover', code: /^FF/, words: /\b(?:RFFS?|ARFF|FIRE (?:CAT|FIGHTING|AND RESCUE))\b/ },

  {
    rank: 3,
    label: 'Departure procedure',
    code: /^PD/,
    words: /^(?:SID|ODP)\b|DEPARTURE(?: PROC| \(|\.\.\.)/,
  },
  { rank: 3, label: 'Arrival procedure', code: /^PA/, words: /^STAR\b/ },
  { rank: 3, label: 'Slope indicator {runway}', code: /^L[PV]/, words: /\b(?:PAPI|VASI)/ },
  { rank: 3, label: 'Approach lights {runway}', code: /^L[AFJK]/ },
  {
    rank: 3,
    label: 'Runway lights {runway}',
    code: /^L[CEHIMSTZ]/,
    words: /\b(?:REDL|RCLL|RTZL|RWY END ID LGT)\b/,
  },
  { rank: 3, label: 'Runway {runway} notice', code: /^M[RSTUW]/, words: /^(?:RWY|RUNWAY)/ },
  { rank: 3, label: 'Navigation aid', code: /^N/, words: /^(?:D?VOR|DME|NDB|TACAN)\b/ },
  {
    rank: 3,
    label: 'Airspace restriction',
    code: /^R/,
    words: /\b(?:DANGER|RESTRICTED|PROHIBITED) AREA|FLIGHT RESTRICTION/,
  },
  { rank: 3, label: 'De-icing', code: /^FI/, words: /\bDE-?ICING\b/ },
  { rank: 3, label: 'Fuel', code: /^FU/ },
  { rank: 3, label: 'Taxiway lights', code: /^L[XY]/, words: /^TWY\b[^.]{0,80}\bLGT\b/ },
  { rank: 3, label: 'Lights', code: /^L/ },
  { rank: 3, label: 'Taxiway', code: /^M[XY]/, words: /^(?:TWY|TAXIWAY)/ },
  { rank: 3, label: 'Apron or stand', code: /^M[KNP]/, words: /^(?:APRON|APN|STAND)/ },
  { rank: 3, label: 'Airspace or route', code: /^A/, words: /^(?:AIRSPACE|ROUTE)\b/ },
  { rank: 3, label: 'Air traffic services', code: /^[CS]/, words: /^(?:COM|SVC)\b/ },
  { rank: 3, label: 'Navigation warning', code: /^W/ },

  { rank: 4, label: 'Obstacle', code: /^O[BL]/, words: /^(?:OBST|CRANE)/ },
  { rank: 4, label: 'AIP change', code: /^--TT/, words: /^TRIGGER\b/ },
  { rank: 4, label: 'Checklist', code: /KKKK/, words: /^CHECKLIST\b/ },
];

// The Q-code decides, unless the words show a loss, or something of the first two ranks, that it does not.
export function subjectOf(qCode: string | null, body: string): Subject | undefined {
  const { byCode, rivals } = subjectsForCode(qCode ?? '');
  return rivals.find(({ words }) => words?.test(body)) ?? byCode;
}

// Thousands of notices share a few hundred codes.
const subjectsForCode = memoize((qCode: string): { byCode?: Subject; rivals: Subject[] } => {
  // A trigger only points to the AIP, whatever its subject.
  const letters = qCode.slice(1).replace(/^..TT/, '--TT');
  const byCode = SUBJECTS.find(({ code }) => code?.test(letters));
  const canOverrule = ({ rank, loss }: Subject): boolean =>
    !byCode || (loss ? !byCode.loss : rank <= 2 && rank < byCode.rank);
  return { byCode, rivals: SUBJECTS.filter((subject) => subject.words && canOverrule(subject)) };
});
