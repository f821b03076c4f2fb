import { sortBy } from 'es-toolkit';

import { touches, type TimeWindow } from '@/core/aviation/time';
import type { Taf, TafGroup } from '@/core/aviation/weather/taf-groups';

// A stretch of time in which a group's weather may be met.
export type TafPeriod = TimeWindow & {
  group: TafGroup;
  // False for TEMPO and PROB
  isPrevailing: boolean;
  // The groups that state each element. A BECMG keeps what it does not name.
  visibilityFrom: TafGroup;
  skyFrom: TafGroup;
  windsFrom: TafGroup;
  hazardsFrom: TafGroup;
};

// When some weather is forecast. `change` is "TEMPO" or "PROB30", and null for prevailing weather.
export type Spell = TimeWindow & { change: string | null };

export function periodsIn({ groups, validity }: Taf, window: TimeWindow): TafPeriod[] {
  return tafPeriods(groups, validity ?? window).filter(
    ({ fromUtc, toUtc }) => fromUtc < toUtc && touches(window, fromUtc, toUtc),
  );
}

// Prevailing weather may last all day, so only our part of it is named.
export function spellOf({ group, isPrevailing, fromUtc, toUtc }: TafPeriod, window: TimeWindow): Spell {
  if (!isPrevailing) return { change: group.name, fromUtc, toUtc };
  return {
    change: null,
    fromUtc: fromUtc > window.fromUtc ? fromUtc : window.fromUtc,
    toUtc: toUtc < window.toUtc ? toUtc : window.toUtc,
  };
}

export function percentChanceOf(change: string | null | undefined): number {
  return Number(/PROB ?(\d\d)/.exec(change ?? '')?.[1] ?? 100);
}

function tafPeriods(groups: TafGroup[], validity: TimeWindow): TafPeriod[] {
  // A group whose times can't be read may come at any time, and can't be relied on to come at all.
  const periods = groups.map((group): TafPeriod => ({
    ...(group.period ?? validity),
    group,
    isPrevailing: group.change === 'BASE' || (group.period !== null && /FM|BECMG/.test(group.change)),
    visibilityFrom: group,
    skyFrom: group,
    windsFrom: group,
    hazardsFrom: group,
  }));
  // An amended TAF may keep a change that began before its own validity.
  const inOrder = sortBy(periods, [
    ({ fromUtc }) => (fromUtc < validity.fromUtc ? validity.fromUtc : fromUtc),
  ]);
  handOver(inOrder.filter(({ isPrevailing }) => isPrevailing));
  return inOrder;
}

// Ends each prevailing period where the next takes over. During a BECMG both the old and the new
// weather may be met, which makes a change count from its start when worse and from its end when better.
function handOver(prevailing: TafPeriod[]): void {
  prevailing.forEach((period, index) => {
    const previous = prevailing[index - 1];
    if (!previous) return;
    if (period.group.change === 'FM') {
      for (const earlier of prevailing.slice(0, index)) {
        if (earlier.toUtc > period.fromUtc) earlier.toUtc = period.fromUtc;
      }
      return;
    }
    const endOfChange = period.toUtc;
    period.toUtc = previous.toUtc;
    // Where two changes overlap, the first may still come after the second.
    const endOfLastChange = previous.group.change === 'BECMG' ? previous.group.period?.toUtc : undefined;
    previous.toUtc = endOfLastChange && endOfLastChange > endOfChange ? endOfLastChange : endOfChange;
    if (!period.group.visibility) period.visibilityFrom = previous.visibilityFrom;
    if (!period.group.sky) period.skyFrom = previous.skyFrom;
    if (period.group.winds.length === 0) period.windsFrom = previous.windsFrom;
    if (!period.group.hazards) period.hazardsFrom = previous.hazardsFrom;
  });
}
