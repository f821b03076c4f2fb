import { compact, minBy, uniq } from 'es-toolkit';

import { foldText } from '@/core/aviation/message-text';
import type { Loss, Rank } from '@/core/aviation/notices/facilities';
import { bodyOf, quote } from '@/core/aviation/notices/notice-body';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { letteredItems } from '@/core/aviation/notices/notice-text';
import { outagesOf } from '@/core/aviation/notices/outages';
import {
  describeRunwayCodes,
  runwayCodeColour,
  runwayCodesOf,
  type RunwayCodes,
} from '@/core/aviation/notices/runway-codes';
import { endsOf, runwaysNamedIn } from '@/core/aviation/notices/runway-names';
import { subjectOf, SUBJECTS, type Subject } from '@/core/aviation/notices/subjects';

export type Classification = {
  rank: Rank;
  // Orders the notices of one rank, lowest first
  order: number;
  // It never says more than the text.
  label: string;
  losses: Loss[];
  closedRunways: string[];
  // The lowest runway condition code that it reports
  runwayCode: number | null;
};

// With every runway end that the notice names
export type ClassifiedNotice = Classification & { namedEnds: string[] };

const MOST_LABELS = 3;
const LOSS_ORDER: (Loss | null)[] = [
  'aerodrome',
  'airspace',
  'runway',
  'fuel',
  'fireCover',
  'runwayLights',
  'ils',
  null,
];
// What is not recognised may matter, so it stands above the obstacles.
const OTHER: Subject = { rank: 3, label: 'Other' };

// This is most of a review's work, and each snapshot and each chosen delay asks for it again.
const classified = new WeakMap<Notice, ClassifiedNotice>();

// How much a notice matters and a few words for it, whatever the time.
export function classifyNotice(notice: Notice): ClassifiedNotice {
  const known = classified.get(notice);
  if (known) return known;
  const body = notice.type === 'SNOWTAM' ? foldText(notice.text) : bodyOf(foldText(notice.text));
  const classification = Object.assign(classify(notice, body), {
    namedEnds: runwaysNamedIn(body).flatMap(endsOf),
  });
  classified.set(notice, classification);
  return classification;
}

function classify(notice: Notice, wholeBody: string): Classification {
  if (notice.type === 'ASHTAM') return plain(1, describeAsh(foldText(notice.text)), 'volcano');
  // A cancellation may repeat the old text, CLSD included.
  if (/^\S+\s+NOTAMC\b/i.test(notice.text) || /(?:CN|AK)$/.test(notice.qCode ?? ''))
    return plain(4, 'Cancellation');

  if (notice.type === 'SNOWTAM') return classifySnowtam(notice);

  const body = withoutPlace(wholeBody, notice);

  const byCodes = /\d\/\d\/\d/.test(body) ? byRunwayCodes(notice) : null;
  const bySubject = classifySubject(body, notice.qCode);
  return worseOf(classifyOutages(body, notice, bySubject.order), worseOf(byCodes, bySubject));
}

function worseOf(first: Classification | null, second: Classification): Classification {
  if (!first) return second;
  if (first.rank !== second.rank) return first.rank < second.rank ? first : second;
  return first.losses.length === 0 && second.losses.length > 0 ? second : first;
}

// The FAA opens with the airfield's three letters, and with a keyword that is no part of the sentence.
function withoutPlace(body: string, { location }: Notice): string {
  const sentence = body.startsWith(`${location.slice(1)} `) ? body.slice(location.length) : body;
  return sentence
    .replace(/^(?:\w{3} )?(?:NAV |AD AP (?!CLSD|NOT ))/, '')
    .replace(/^(?:\w{3} )?AD AP /, 'AD ');
}

// An outage that takes nothing from the flight keeps the `order` of its subject.
function classifyOutages(body: string, notice: Notice, order = 0): Classification | null {
  const outages = outagesOf(body, notice).sort(
    (first, second) =>
      first.rank - second.rank || LOSS_ORDER.indexOf(first.loss) - LOSS_ORDER.indexOf(second.loss),
  );
  const [worst] = outages;
  if (!worst || worst.rank === 4) return null;
  if (!worst.loss) return plain(worst.rank, worst.label, undefined, order);
  const losses = outages.filter(({ rank, loss }) => loss && rank === worst.rank);
  return {
    rank: worst.rank,
    order: LOSS_ORDER.indexOf(worst.loss) - LOSS_ORDER.length,
    label: joinLabels(uniq([worst, ...losses].map(({ label }) => label))),
    losses: uniq(compact(losses.map(({ loss }) => loss))),
    closedRunways: losses.flatMap(({ closedRunways }) => closedRunways),
    runwayCode: null,
  };
}

function joinLabels(labels: string[]): string {
  return labels.slice(0, MOST_LABELS).join('. ') + (labels.length > MOST_LABELS ? ' and more' : '');
}

function plain(rank: Rank, label: string, loss?: Loss, order = 0): Classification {
  return { rank, order, label, losses: loss ? [loss] : [], closedRunways: [], runwayCode: null };
}

function classifySubject(body: string, qCode: string | null): Classification {
  const subject = subjectOf(qCode, body);
  const { rank, label, loss, words } = subject ?? OTHER;
  const heading = label?.replace(' {runway}', () => ` ${runwaysNamedIn(body)[0] ?? ''}`.trimEnd());
  const order = subject ? SUBJECTS.indexOf(subject) : SUBJECTS.length;
  return plain(rank, heading ?? quote(sentenceWith(words, body)), loss, order);
}

function sentenceWith(words: RegExp | undefined, body: string): string {
  return body.split('. ').find((sentence) => words?.test(sentence)) ?? body;
}

function describeAsh(folded: string): string {
  const alert = /RED|ORANGE|YELLOW|GREEN/.exec(letteredItems(folded).E ?? '')?.[0];
  return alert ? `Volcano, ${alert.toLowerCase()} alert` : 'Volcanic ash';
}

function classifySnowtam(notice: Notice): Classification {
  // The remarks follow the last line of thirds, with no full stop before them.
  const byOutages = classifyOutages(foldText(notice.text.replace(/\w\/[\w ]+\/[\w ]+$/gm, '$&.')), notice);
  // The older form has no codes, and may still tell of ice.
  const byCodes = byRunwayCodes(notice) ?? plain(2, 'Runway state, see text', 'braking');
  if (!byOutages?.losses.length) return byCodes;
  return { ...byOutages, runwayCode: byCodes.runwayCode, label: `${byOutages.label}. ${byCodes.label}` };
}

function byRunwayCodes(notice: Notice): Classification | null {
  const reported = runwayCodesOf(notice).filter(({ codes }) => codes.some((code) => code !== null));
  const worst = minBy(reported, lowestCode);
  if (!worst) return null;
  const runwayCode = lowestCode(worst);
  const label = `Runway ${describeRunwayCodes(worst)}`;
  return {
    ...(runwayCodeColour(runwayCode) === 'none' ? plain(3, label) : plain(2, label, 'braking')),
    runwayCode,
  };
}

function lowestCode({ codes }: RunwayCodes): number {
  return Math.min(...codes.filter((code) => code !== null));
}
