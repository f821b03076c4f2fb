import { pick, uniqBy } from 'es-toolkit';

import { PART_NAMES } from '@/core/aviation/briefing/parts';
import { readPlan } from '@/core/readers/plan/read-plan';
import { needsAttention } from '@/core/review/needs-attention';
import { reviewBriefing } from '@/core/review/review-briefing';

import { airportOf } from '../../../dev/demo/airports';
import { planXml } from '../../../dev/demo/plan-xml';
import { at, read } from '../readers/messages/messages';

export const NOW = at('15 09:00');

// Off-block 10:00 on 15 January, takeoff 10:15, landing 13:15
const planned = readPlan(
  planXml({
    dep: 'EGPH',
    dest: { icao: 'LPFR', iata: 'FAO' },
    alternates: [{ icao: 'LEZL', minutes: 25 }],
    takeoffAlternate: { icao: 'EGPF', minutes: 20 },
    enroute: ['LEST'],
    firs: ['EGPX'],
  }),
);

export const revision = {
  ...planned,
  airfields: planned.airfields.map((airfield) => ({
    ...airfield,
    ...pick(airportOf(airfield.icao), ['latitude', 'longitude']),
  })),
};

export const ALL_FETCHED = Object.fromEntries(
  PART_NAMES.map((name) => [name, { fetchedUtc: NOW, isStale: false }]),
);

const complete = (place, kinds) =>
  kinds.map((kind) => ({ place, kind, publishedUtc: NOW, isComplete: true }));

// A complete briefing with fine weather and no notices, but for the messages given
export function briefingWith(...messages) {
  const icaos = revision.airfields.map(({ icao }) => icao);
  const fine = icaos.map((icao) => `METAR ${icao} 150850Z CAVOK\nTAF ${icao} 150500Z 1506/1606 CAVOK`);
  const { weather, notices, sigmets } = read([...messages, ...fine].join('\n'), NOW);
  return {
    airfields: revision.airfields,
    firs: revision.firs,
    weather: uniqBy(weather, ({ icao, type }) => icao + type),
    notices,
    sigmets,
    charts: [],
    coverage: [
      ...icaos.flatMap((icao) => complete(icao, ['NOTAM', 'SNOWTAM'])),
      ...complete('EGPX', ['FIR_NOTAM', 'ASHTAM', 'SIGMET']),
    ],
  };
}

export const reviewOf = (briefing, rest) => reviewBriefing({ revision, briefing, minima: [], ...rest });

export const sigmet = (hazard, period = '150800/151200') =>
  `EGPX SIGMET 1 VALID ${period} EGRR-\nEGPX SCOTTISH FIR ${hazard} FCST`;

export const snowtam = (codes, time = '01150800') => `(SNOWTAM 0001\nLPFR\n${time} 10 ${codes} 100/100/100)`;

export function attention(briefing, rest) {
  return needsAttention({
    review: reviewOf(briefing),
    parts: ALL_FETCHED,
    exceededLimits: [],
    now: NOW,
    ...rest,
  });
}
export const titles = (briefing, rest) => attention(briefing, rest).map(({ title }) => title);

// The same flight, with other details for one airfield
export const revisionWith = (icao, details) => ({
  ...revision,
  airfields: revision.airfields.map((airfield) =>
    airfield.icao === icao ? { ...airfield, ...details } : airfield,
  ),
});

export function attentionFor(plan, ...messages) {
  const briefing = briefingWith(...messages);
  return attention(briefing, { review: reviewOf(briefing, { revision: plan }) });
}
