import { utc } from '@date-fns/utc';
import { startOfHour } from 'date-fns';
import { clamp, inRange, range, round, sortBy, uniq } from 'es-toolkit';

import { describeFlightKey, planName } from '@/core/aviation/plan/plan-wording';
import { minutesAfter, minutesBetween, touches, type Instant, type TimeWindow } from '@/core/aviation/time';
import { formatTime } from '@/core/aviation/time-format';
import { section } from '@/core/documents/blocks';
import { markup, type Markup } from '@/core/documents/markup';
import { isOnStand } from '@/core/records/trip/trip-log';
import type { HoldsUntil } from '@/core/review/holds-until';
import { formatTimeFrom } from '@/core/review/review-wording';

import { describeProgress, orderedFuel } from '../day/day-wording';
import type { DayException } from '../day/exceptions';
import type { Day, JudgedFlight } from '../day/judge-day';

const MAX_HOUR_LABELS = 16;
// So that yesterday, or a mistyped time, does not squeeze the day
const MAX_HOURS_BEFORE = 12;
const MAX_HOURS_AFTER = 36;

export const TIMELINE_STYLE = markup`
  .aircraft, .hours { column-gap: 12px; display: grid; grid-template-columns: 76px minmax(0, 1fr); }
  .aircraft { border-top: 1px solid var(--rule); padding: 8px 0; }
  .aircraft h3 small { display: block; }
  .hours { background: var(--card); position: sticky; top: 0; z-index: 2; }
  .lane { height: 24px; position: relative; }
  .lane > * { position: absolute; white-space: nowrap; }
  .hours span { border-left: 1px solid var(--outline); padding-left: 4px; }
  .lanes { background: var(--page); border-radius: 6px; position: relative; }
  .now { border-left: 2px solid var(--plain); inset-block: -4px; position: absolute; }
  .bar { border-radius: 5px; font-size: 12px; inset-block: 2px; min-width: 4px; overflow: hidden; text-align: center; text-overflow: ellipsis; }
  .bar, .state { background: var(--action-wash); color: var(--action); }
  .state { border-radius: 6px; font-size: 12px; padding: 0 6px; white-space: nowrap; }
  .signed { background: var(--good-wash); color: var(--good); }
  .moving { background: var(--action); color: var(--inverse); }
  .over { background: var(--well); color: var(--quiet); }
  .bar.warning { box-shadow: 0 0 0 2px var(--warning); }
  .bar.caution { outline: 2px dashed var(--caution); }
  .legs { display: grid; gap: 4px; grid-template-columns: repeat(auto-fit, minmax(min(208px, 100%), 1fr)); margin-top: 4px; }
  .leg { border-radius: 10px; font-size: 13px; line-height: 18px; padding: 4px 8px; scroll-margin-top: 120px; }
  .leg:target { outline: 2px solid var(--action); }
  .leg .warning { color: var(--warning); }
  .leg .caution { color: var(--caution); }
  @media (max-width: 900px) { .hours span:not(:nth-child(4n + 1)) { display: none; } }
`;

export function anchorOf({ flightId }: JudgedFlight): string {
  return `flight-${flightId}`;
}

function toneOf({ state, isCancelled, crew }: JudgedFlight): string {
  if (state === 'inProgress') return 'moving';
  if (state === 'closed' || isCancelled) return 'over';
  return crew.length > 0 && crew.every(({ signedUtc }) => signedUtc) ? 'signed' : '';
}

function windowOf({ flights, now }: Day): TimeWindow {
  const times = [now, ...flights.flatMap(({ estimates }) => [estimates.offBlockUtc, estimates.onBlockUtc])]
    .filter((time) => inRange(minutesBetween(now, time) / 60, -MAX_HOURS_BEFORE, MAX_HOURS_AFTER))
    .map((time) => startOfHour(time, { in: utc }).toISOString())
    .sort();
  return { fromUtc: times[0] ?? now, toUtc: minutesAfter(times.at(-1) ?? now, 60) };
}

function percentAt(time: Instant, { fromUtc, toUtc }: TimeWindow): number {
  return round(clamp((100 * minutesBetween(fromUtc, time)) / minutesBetween(fromUtc, toUtc), 0, 100), 2);
}

function hourLabels(window: TimeWindow): Markup {
  const hours = minutesBetween(window.fromUtc, window.toUtc) / 60;
  const labels = range(0, hours, Math.ceil(hours / MAX_HOUR_LABELS)).map((hour) => {
    const time = minutesAfter(window.fromUtc, hour * 60);
    return markup`<span style="left: ${percentAt(time, window)}%">${time.slice(11, 13)}Z</span>`;
  });
  return markup`<div class="hours"><div></div><div class="lane mono quiet">${labels}</div></div>`;
}

// Flights that overlap go on separate lines.
function lanesOf(flights: JudgedFlight[]): JudgedFlight[][] {
  const lanes: JudgedFlight[][] = [];
  for (const flight of sortBy(flights, [({ estimates }) => estimates.offBlockUtc])) {
    const free = lanes.find((lane) =>
      lane.every(({ estimates }) => estimates.onBlockUtc <= flight.estimates.offBlockUtc),
    );
    if (free) free.push(flight);
    else lanes.push([flight]);
  }
  return lanes;
}

function bar(flight: JudgedFlight, [worst]: DayException[], window: TimeWindow): Markup {
  const left = percentAt(flight.estimates.offBlockUtc, window);
  const right = round(100 - percentAt(flight.estimates.onBlockUtc, window), 2);
  return markup`<a class="bar ${toneOf(flight)} ${worst?.level}" style="left: ${left}%; right: ${right}%" href="#${anchorOf(flight)}" title="${describeFlightKey(flight)}">${flight.flightNumber}</a>`;
}

// The cause is the tooltip, since a card has no room for it.
function holdsLine({ kind, offBlockUtc, title }: HoldsUntil, now: Instant): Markup {
  const opening = { warning: 'Holds until', noData: 'Data runs out', nothingFound: 'No new warning by' }[
    kind
  ];
  return markup`<p title="${title}">${offBlockUtc ? `${opening} ${formatTimeFrom(offBlockUtc, now)}` : 'A delay can’t be judged'}</p>`;
}

function leg(flight: JudgedFlight, exceptions: DayException[], now: Instant): Markup {
  const { flightNumber, depIcao, destIcao, times, estimates } = flight;
  const departure = `${times.offBlockUtc ? 'Off' : 'ETD'} ${formatTimeFrom(estimates.offBlockUtc, now)}`;
  const arrival = `${times.onBlockUtc ? 'On' : 'ETA'} ${formatTime(estimates.onBlockUtc)}`;
  return markup`<div class="leg" id="${anchorOf(flight)}">
    <p><b>${flightNumber}</b> <span class="state ${toneOf(flight)}">${describeProgress(flight)}</span></p>
    <p>${depIcao}–${destIcao} <small>· ${planName(flight)}</small></p>
    <p>${departure} · ${arrival}</p>
    ${flight.fuelOrder && markup`<p>Ordered ${orderedFuel(flight)}</p>`}
    ${flight.holdsUntil && holdsLine(flight.holdsUntil, now)}
    <p class="quiet">${flight.crew.map(({ name }) => name).join(', ')}</p>
    ${exceptions.map(({ level, title }) => markup`<p class="${level}">${level === 'warning' ? '▲' : '△'} ${title}</p>`)}
  </div>`;
}

export function timeline(day: Day, exceptions: DayException[]): Markup {
  if (day.flights.length === 0)
    return section(
      'Aircraft',
      markup`<p class="quiet">No flight is published for the 24 hours before or after now.</p>`,
    );
  const window = windowOf(day);
  const exceptionsFor = (flight: JudgedFlight): DayException[] =>
    exceptions.filter((exception) => exception.flight === flight);
  const hasBar = ({ isCancelled, times, estimates }: JudgedFlight): boolean =>
    !(isCancelled && isOnStand(times)) && touches(window, estimates.offBlockUtc, estimates.onBlockUtc);
  const rows = uniq(day.flights.map(({ registration }) => registration))
    .sort()
    .map((registration) => {
      const flights = day.flights.filter((flight) => flight.registration === registration);
      const lanes = lanesOf(flights.filter(hasBar)).map(
        (lane) =>
          markup`<div class="lane">${lane.map((flight) => bar(flight, exceptionsFor(flight), window))}</div>`,
      );
      return markup`<div class="aircraft">
      <h3>${registration ?? 'No aircraft'}<small>${registration && flights[0]?.aircraftType}</small></h3>
      <div>
        <div class="lanes"><div class="now" style="left: ${percentAt(day.now, window)}%"></div>${lanes}</div>
        <div class="legs">${flights.map((flight) => leg(flight, exceptionsFor(flight), day.now))}</div>
      </div>
    </div>`;
    });
  return section('Aircraft', hourLabels(window), rows);
}
