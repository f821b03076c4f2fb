import { minBy } from 'es-toolkit';

import { foldText } from '@/core/aviation/message-text';
import { AERODROME_CLOSED, closureIn, runwayNamedIn } from '@/core/aviation/notices/closures';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { FAA_HEADING, letteredItems } from '@/core/aviation/notices/notice-text';
import { runwayCodeColour, runwayCodesOf, type RunwayCodes } from '@/core/aviation/notices/runway-codes';
import { NO_FUEL, SUBJECTS, type Rank, type Subject } from '@/core/aviation/notices/subjects';

export type Classification = {
  rank: Rank;
  // Orders the notices of one rank, lowest first
  order: number;
  label: string;
  // The lowest runway condition code that it reports
  runwayCode: number | null;
};

// By the Q-code's last two letters, or failing that by the words
const STATES: { code: RegExp; words?: RegExp; state: string }[] = [
  { code: /LC$/, words: /\bCLSD|\bCLOSED/, state: 'closed' },
  { code: /AS$/, words: /\bU\/S\W*$|\bU\/S DUE|\bUNSERVICEABLE|\bINOP/, state: 'unserviceable' },
  { code: /AU$/, words: /\bNOT (?:AV|US)|\bSUSPENDED|\bSWITCHED OFF/, state: 'not available' },
  { code: /A[CW]$/, words: /\bWITHDRAWN/, state: 'withdrawn' },
  { code: /L[^C]$|AP$/, state: 'limited' },
  { code: /AH$/, state: 'hours' },
  { code: /CG$/, words: /\bDOWNGRADED/, state: 'downgraded' },
  { code: /CH$/, state: 'changed' },
  { code: /CT$/, words: /\bON TEST/, state: 'on test' },
  { code: /HW$/, words: /\bWIP\b/, state: 'works' },
];

// This is most of a review's work, and each snapshot and each chosen delay asks for it again.
const classified = new WeakMap<Notice, Classification>();

// How much a notice matters and a few words for it, whatever the time.
export function classifyNotice(notice: Notice): Classification {
  const classification = classified.get(notice) ?? classify(notice);
  classified.set(notice, classification);
  return classification;
}

function classify(notice: Notice): Classification {
  const folded = foldText(notice.text);
  if (notice.type === 'ASHTAM') return plain(1, describeAsh(folded));
  // A cancellation may repeat the old text, CLSD included.
  if (/^\S+ NOTAMC\b/.test(folded) || /(?:CN|AK)$/.test(notice.qCode ?? '')) return plain(4, 'Cancellation');

  const body = bodyOf(folded);
  // A three-letter code may also be a word.
  const isAirfield = notice.type !== 'FIR_NOTAM' && notice.location.length === 4;
  const closure = closureIn(body, isAirfield ? notice.location : null);
  if (notice.type === 'SNOWTAM') return classifySnowtam(notice, closure);
  if (closure && notice.qCode !== 'QFALC') return plain(1, closure, closure === AERODROME_CLOSED ? 0 : 1);

  const subject = subjectOf(notice.qCode, body);
  const byCodes = /\d\/\d\/\d/.test(body) ? byRunwayCodes(notice) : null;
  if (byCodes && (!subject || byCodes.rank <= subject.rank)) return byCodes;
  // What is not recognised may matter, so it stands above the obstacles.
  if (!subject) return plain(3, 'Other');
  if (subject.label === NO_FUEL && isOnlyAvgas(body)) return plain(3, 'Avgas not available');
  return plain(subject.rank, fillLabel(subject, notice.qCode, body), SUBJECTS.indexOf(subject));
}

function plain(rank: Rank, label: string, order = SUBJECTS.length): Classification {
  return { rank, order, label, runwayCode: null };
}

// Item E, or what lies between an FAA heading and period. A notice from a flight folder is only its body.
function bodyOf(folded: string): string {
  if (FAA_HEADING.test(folded)) return folded.replace(FAA_HEADING, '').replace(/ \d{10} ?-.{1,15}$/, '');
  const itemE = folded.indexOf('E)');
  return itemE >= 0 && /B\) ?\d\d/.test(folded.slice(0, itemE)) ? folded.slice(itemE + 2).trim() : folded;
}

// The Q-code decides, unless the words show something of the first two ranks that it does not.
function subjectOf(qCode: string | null, body: string): Subject | undefined {
  // A trigger only points to the AIP, whatever its subject.
  const letters = qCode?.slice(1).replace(/^..TT/, '--TT');
  const byCode = letters ? SUBJECTS.find(({ code }) => code?.test(letters)) : undefined;
  const canOverrule = (rank: Rank): boolean => !byCode || (rank <= 2 && rank < byCode.rank);
  return SUBJECTS.find(({ rank, words }) => canOverrule(rank) && words?.test(body)) ?? byCode;
}

function isOnlyAvgas(body: string): boolean {
  return /AVGAS|100 ?LL/.test(body) && !/JET|\bA-?1\b|\bALL\b/.test(body);
}

function fillLabel({ label }: Subject, qCode: string | null, body: string): string {
  return label
    .replace('{runway}', () => runwayNamedIn(body) ?? '')
    .replace('{state}', () => stateOf(qCode ?? '', body))
    .replace('  ', ' ')
    .trim();
}

function stateOf(qCode: string, body: string): string {
  // A later sentence may be about something else, such as the beacon that an approach needs.
  const [firstSentence = ''] = body.split('. ', 1);
  const found =
    STATES.find(({ code }) => code.test(qCode)) ?? STATES.find(({ words }) => words?.test(firstSentence));
  return found?.state ?? '';
}

function describeAsh(folded: string): string {
  const alert = /RED|ORANGE|YELLOW|GREEN/.exec(letteredItems(folded).E ?? '')?.[0];
  return alert ? `Volcano, ${alert.toLowerCase()} alert` : 'Volcanic ash';
}

function classifySnowtam(notice: Notice, closure: string | null): Classification {
  // The older form has no codes, and may still tell of ice.
  const byCodes = byRunwayCodes(notice) ?? plain(2, 'Runway state, see text', 0);
  return closure ? { ...byCodes, rank: 1, label: `${closure}. ${byCodes.label}` } : byCodes;
}

function byRunwayCodes(notice: Notice): Classification | null {
  const reported = runwayCodesOf(notice).filter(({ codes }) => codes.some((code) => code !== null));
  const worst = minBy(reported, lowestCode);
  if (!worst) return null;
  const runwayCode = lowestCode(worst);
  const label = `Runway ${worst.runway} codes ${worst.codes.map((code) => code ?? 'NR').join('/')}`;
  return { rank: runwayCodeColour(runwayCode) === 'none' ? 3 : 2, order: 0, label, runwayCode };
}

function lowestCode({ codes }: RunwayCodes): number {
  return Math.min(...codes.filter((code) => code !== null));
}
