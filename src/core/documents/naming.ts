import type { FlightKey } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import { formatFullInstant, formatTime } from '@/core/aviation/time-format';
import { markup, type Markup } from '@/core/documents/markup';

// What tells one PDF from another, on paper and in a folder of files.
export type Naming = { kind: 'Briefing' | 'Journey log'; flightKey: FlightKey; madeUtc: Instant };

// CK101_2027-01-15_EGPH-LPFR_Briefing_0912Z.pdf
export function fileNameOf({ kind, flightKey, madeUtc }: Naming): string {
  const words = [flightKey.flightNumber, flightKey.date, `${flightKey.depIcao}-${flightKey.destIcao}`, kind];
  const safeWords = words.map((word) => word.replace(/\W+/g, '-'));
  return `${safeWords.join('_')}_${formatTime(madeUtc).replace(':', '')}.pdf`;
}

// CK101 EGPH–LPFR 2027-01-15 · Briefing made 15 Jan 2027 09:12Z
export function titleOf({ kind, flightKey, madeUtc }: Naming): string {
  const { flightNumber, depIcao, destIcao, date } = flightKey;
  return `${flightNumber} ${depIcao}–${destIcao} ${date} · ${kind} made ${formatFullInstant(madeUtc)}`;
}

export function mastheadOf({ kind, flightKey, madeUtc }: Naming): Markup {
  return markup`
    <header>
      <div class="spread">
        <b>${kind.toUpperCase()}</b>
        <small>Made with Chocks ${formatFullInstant(madeUtc)} · all times UTC</small>
      </div>
      <div class="spread">
        <h1>${flightKey.flightNumber}</h1>
        <h1>${flightKey.depIcao} – ${flightKey.destIcao}</h1>
      </div>
    </header>`;
}
