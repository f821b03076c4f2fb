import { describePartAge, PART_LABELS, PART_NAMES, type PartName } from '@/core/aviation/briefing/parts';
import { NOT_AVAILABLE } from '@/core/aviation/figures';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { flag, section, table } from '@/core/documents/blocks';
import type { BriefingPdfData } from '@/core/documents/briefing/briefing-data';
import { markup, type Content, type Markup } from '@/core/documents/markup';

// A first update that lost one chart has no time, yet it brought the others.
function holdsAnyOf(name: PartName, { parts, charts }: BriefingPdfData): boolean {
  return parts[name].fetchedUtc !== null || (name === 'charts' && charts.length > 0);
}

function ageOf(name: PartName, data: BriefingPdfData): Content {
  const { state, text } = describePartAge(data.parts[name], data.now);
  if (state === 'missing') return holdsAnyOf(name, data) ? 'Received only in part' : NOT_AVAILABLE;
  return [state !== 'fresh' && [flag('caution'), ' '], text];
}

export function agesSection(data: BriefingPdfData): Markup {
  const rows = PART_NAMES.map((name) => {
    const { fetchedUtc } = data.parts[name];
    return [PART_LABELS[name], ageOf(name, data), fetchedUtc && formatDayAndTime(fetchedUtc)];
  });
  return section('Age of the data', table([{ kind: 'text' }, { kind: 'text' }, { kind: 'figure' }], rows));
}

// A part's section says its age again, since pages get separated. A part that never came says so instead.
export function partSection(name: PartName, data: BriefingPdfData, contents: Content): Markup {
  const { fetchedUtc } = data.parts[name];
  const age = markup`<p class="lead">${ageOf(name, data)}${fetchedUtc && ` (${formatDayAndTime(fetchedUtc)})`}</p>`;
  return section(PART_LABELS[name], age, holdsAnyOf(name, data) && contents);
}
