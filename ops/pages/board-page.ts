import { compact, countBy, uniq } from 'es-toolkit';

import { formatCount } from '@/core/aviation/figures';
import { describeFlightKey } from '@/core/aviation/plan/plan-wording';
import type { Instant } from '@/core/aviation/time';
import { formatDay, formatDayAndTime, formatTime } from '@/core/aviation/time-format';
import { flag, section } from '@/core/documents/blocks';
import { markup, type Content, type Markup } from '@/core/documents/markup';

import { flightAndTime } from '../day/day-wording';
import { exceptionsOf, groupExceptions, type ExceptionGroup, type Topic } from '../day/exceptions';
import type { Day, JudgedFlight } from '../day/judge-day';
import { groundPage } from './page';
import { anchorOf, timeline, TIMELINE_STYLE } from './timeline';

const RELOAD_MS = 30_000;
// Two refreshes missed
const STALE_AFTER_MS = 150_000;
// So that one long list does not push the next off the first screen
const LINES_SHOWN = 8;
const FLIGHTS_SHOWN = 8;

const TOPICS: [Topic, title: string, whenEmpty: string][] = [
  ['crew', 'Crew and sign-off', 'Every flight has a crew, and no sign-off is due.'],
  ['briefing', 'Warnings and feeds', 'No warnings in what has been published.'],
  ['progress', 'In flight and after', 'Nothing in what phones have sent.'],
];

const STYLE = markup`
  #stale { background: var(--warning); color: var(--inverse); font-size: 20px; line-height: 26px; padding: 16px 20px; position: sticky; top: 0; z-index: 3; }
  #stale:not([hidden]) ~ main { filter: grayscale(1); }
  .topics { display: grid; gap: 16px; }
  @media (min-width: 760px) {
    .topics { grid-template: auto 1fr / minmax(340px, 1fr) 2fr; }
    .topics > :nth-child(2) { grid-row: span 2; }
  }
  .exceptions { column-gap: 24px; display: grid; grid-template-columns: repeat(auto-fill, minmax(min(380px, 100%), 1fr)); }
  .exception { border-top: 1px solid var(--rule); padding: 8px 0; }
  .exception h3 { align-items: baseline; display: flex; gap: 8px; }
  .exception h3 small { margin-left: auto; white-space: nowrap; }
  .line { align-items: baseline; display: flex; gap: 8px; margin-top: 4px; }
  .line > span { flex: 1; min-width: 112px; }
  .briefing .line > span:not(:only-child) { flex: 0 0 112px; }
  .chips { align-items: baseline; display: flex; flex-wrap: wrap; gap: 4px; }
  .chips > details[open] { flex-basis: 100%; }
  .chip { background: var(--action-wash); border-radius: 6px; font: 12px/20px GeistMono, monospace; padding: 0 5px; white-space: nowrap; }
  summary { color: var(--action); cursor: pointer; }
`;

function folded(items: Markup[], shown: number, className: string = ''): Content {
  if (items.length <= shown + 1) return items;
  const rest = items.slice(shown);
  return [
    items.slice(0, shown),
    markup`<details><summary>${rest.length} more</summary><div class="${className}">${rest}</div></details>`,
  ];
}

function groupMarkup({ level, title, lines }: ExceptionGroup, now: Instant): Markup {
  const count = uniq(lines.flatMap(({ flights }) => flights)).length;
  const rows = lines.map(({ note, flights }) => {
    const chips = flights.map((flight) => {
      const tooltip = compact([
        describeFlightKey(flight),
        flight.warnings.find((warning) => warning.title === title)?.detail,
      ]);
      return markup`<a class="chip" href="#${anchorOf(flight)}" title="${tooltip.join(' · ')}">${flightAndTime(flight, now)}</a>`;
    });
    return markup`<div class="line">
      ${note && markup`<span>${note}</span>`}
      ${chips.length > 0 && markup`<div class="chips" data-key="${title} ${note}">${folded(chips, FLIGHTS_SHOWN, 'chips')}</div>`}
    </div>`;
  });
  return markup`<div class="exception" data-key="${title}">
    <h3>${flag(level)}<span>${title}</span><small>${count > 0 && formatCount(count, 'flight')}</small></h3>
    ${folded(rows, LINES_SHOWN)}
  </div>`;
}

// The page goes by the browser's clock, so it needs nothing from a command that may have died.
function staleBanner(now: Instant, writtenAt: number): Markup {
  return markup`<div id="stale" role="alert" hidden>
    <b>This board is out of date.</b> It shows ${formatDayAndTime(now)}. Check that “ops board” is running.
  </div>
  <script>
    function checkAge() {
      if (Date.now() - ${writtenAt} < ${STALE_AFTER_MS}) return;
      document.getElementById('stale').hidden = false;
      document.title = 'OUT OF DATE · Chocks';
    }
    checkAge();
    setInterval(checkAge, 1000);
    setInterval(() => location.reload(), ${RELOAD_MS});
    // A list that the reader has unfolded stays so across reloads.
    addEventListener('DOMContentLoaded', () => {
      for (const list of document.querySelectorAll('details')) {
        const { key } = list.parentElement.dataset;
        list.open = sessionStorage.getItem(key) === 'true';
        list.ontoggle = () => sessionStorage.setItem(key, list.open);
      }
    });
  </script>`;
}

function summaryOf(flights: JudgedFlight[]): string {
  const counts = countBy(flights, ({ state, isCancelled }) => (isCancelled ? 'cancelled' : state));
  const { cancelled = 0, inProgress = 0, closed = 0 } = counts;
  return compact([
    formatCount(flights.length, 'flight'),
    `${flights.length - cancelled - inProgress - closed} to leave`,
    `${inProgress} in progress`,
    `${closed} closed`,
    cancelled > 0 && `${cancelled} cancelled`,
  ]).join(' · ');
}

// `writtenAt` is by this machine's clock, in milliseconds.
export function boardPage(day: Day, writtenAt: number): string {
  const exceptions = exceptionsOf(day);
  const groups = groupExceptions(exceptions);
  const topics = TOPICS.map(([topic, title, whenEmpty]) => {
    const own = groups.filter((group) => group.topic === topic).map((group) => groupMarkup(group, day.now));
    return section(
      title,
      own.length > 0
        ? markup`<div class="exceptions ${topic}">${own}</div>`
        : markup`<p class="quiet">${whenEmpty}</p>`,
    );
  });
  return groundPage({
    title: 'Dispatch board',
    summary: summaryOf(day.flights),
    aside: `Updated ${formatDay(day.now)} ${formatTime(day.now)}`,
    banner: staleBanner(day.now, writtenAt),
    style: markup`${STYLE}${TIMELINE_STYLE}`,
    body: [markup`<div class="topics">${topics}</div>`, timeline(day, exceptions)],
  });
}
