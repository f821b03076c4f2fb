import { memoize } from 'es-toolkit';

import { AERODROME, OTHER_FUELS, RUNWAY, type Loss, type Rank } from '@/core/aviation/notices/facilities';
import { mentionsIn, type Mention } from '@/core/aviation/notices/mentions';
import { quote, shorten } from '@/core/aviation/notices/notice-body';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { statementsIn, type State, type Statement } from '@/core/aviation/notices/statements';
import { reachOf, type Reach } from '@/core/aviation/notices/traffic';

// One thing that a notice closes or withdraws, weighed for a scheduled IFR flight
type Outage = {
  rank: Rank;
  label: string;
  loss: Loss | null;
  isUnderstood: boolean;
  // Closed along their whole length, for takeoff and landing
  closedRunways: string[];
};

const WORST_RANK: Record<Reach, Rank> = { us: 1, perhapsUs: 2, notUnderstood: 2, others: 3 };

// What a Q-code says is lost
const CODED_LOSSES: { code: RegExp; rank: Rank; loss: Loss; unless?: RegExp }[] = [
  { code: /QFAL[CI]|QMALC/, rank: 1, loss: 'aerodrome' },
  { code: /QMRLC/, rank: 1, loss: 'runway' },
  { code: /QA[FU]LC/, rank: 1, loss: 'airspace' },
  { code: /QFU(?:AU|AS|LC)/, rank: 1, loss: 'fuel', unless: OTHER_FUELS },
  { code: /QFAA[UW]/, rank: 2, loss: 'aerodrome' },
  { code: /QMRA[UW]/, rank: 2, loss: 'runway' },
  { code: /QI[CGLS](?:A[CSUW]|CT)/, rank: 2, loss: 'ils' },
];

const codedLossOf = memoize((qCode: string) => CODED_LOSSES.find(({ code }) => code.test(qCode)));

// Aids, lights and procedures. Under these, "RWY 27 U/S" is about the runway's equipment.
const EQUIPMENT_CODE = /^Q(?:[CGILNP]|F[CMTW]|MH)/;
const OUT_OF_USE: State[] = ['not available', 'unserviceable'];
const TO_EVERYONE = /^(?:TO|FOR) (?:ALL )?(?:TFC|TRAFFIC|OPS|ACFT)(?:$| (?=EXC))/;
const FOR_BOTH_WAYS = /^(?:$|EXC(?!.*(?:LDG|TKOF))|(?:TO|FOR) .*(?: AND |\/))/;

export function outagesOf(body: string, { type, location, qCode }: Notice): Outage[] {
  // "ESSA CLSD" says the same as "AD CLSD". A three-letter code may also be a word.
  const ownCode = type !== 'FIR_NOTAM' && location.length === 4 ? location : 'AD';
  const isAboutEquipment = EQUIPMENT_CODE.test(qCode ?? '');
  const stated = statementsIn(body).flatMap((statement) =>
    mentionsIn(statement.subject.replace(ownCode, 'AD'), statement.state)
      .filter(({ facility }) => statement.state === 'closed' || !isAboutEquipment || facility.rank > 1)
      .map((mention) => weigh(mention, statement)),
  );
  return codedOutage(qCode ?? '', body, stated).concat(stated);
}

function weigh({ facility, runways, wording }: Mention, statement: Statement): Outage {
  const { state, words } = statement;
  const qualifier = statement.qualifier.replace(TO_EVERYONE, '');
  // Any remark may follow CLSD, but after NOT AVBL it may be what is missing.
  const traffic = reachOf(qualifier, state === 'closed' ? 'us' : 'notUnderstood');
  const reach = wording === 'unclear' && traffic === 'us' ? 'notUnderstood' : traffic;
  const name = facility.name?.replace('{runway}', runways.join(', ')).trim();
  const canReword = name && wording === 'plain' && reach !== 'notUnderstood' && state !== 'not allowed';
  const isClosed = (facility === RUNWAY || facility === AERODROME) && OUT_OF_USE.includes(state);
  const closesRunway = canReword && facility === RUNWAY && reach === 'us' && FOR_BOTH_WAYS.test(qualifier);
  return {
    rank: facility.rank > WORST_RANK[reach] ? facility.rank : WORST_RANK[reach],
    label: canReword ? shorten(`${name} ${isClosed ? 'closed' : state} ${qualifier}`.trim()) : quote(words),
    loss: reach === 'others' || state === 'downgraded' ? null : (facility.loss ?? null),
    isUnderstood: reach !== 'notUnderstood',
    closedRunways: closesRunway ? runways : [],
  };
}

// The Q-code decides where the text leaves doubt. Where the text seems to be about something less, the
// two disagree, which is a caution.
function codedOutage(qCode: string, body: string, stated: Outage[]): Outage[] {
  const coded = codedLossOf(qCode);
  if (!coded) return [];
  const agreeing = stated.filter(({ loss }) => loss === coded.loss);
  const deciding = agreeing.length > 0 ? agreeing : stated.slice(0, 1);
  if (deciding.some(({ isUnderstood }) => isUnderstood)) return [];
  if (agreeing.length === 0 && coded.unless?.test(body)) return [];
  const rank = deciding.length > agreeing.length ? 2 : coded.rank;
  const label = agreeing[0]?.label ?? quote(body);
  return [{ rank, label, loss: coded.loss, isUnderstood: false, closedRunways: [] }];
}
