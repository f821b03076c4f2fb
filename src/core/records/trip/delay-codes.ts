import { DELAY_CODE_GROUPS } from '@/core/records/trip/delay-code-list';

type DelayCode = { code: string; letters: string; meaning: string; group: string };

const DELAY_CODES: DelayCode[] = Object.entries(DELAY_CODE_GROUPS).flatMap(([group, codes]) =>
  codes.map(([code, letters, meaning]) => ({ code, letters, meaning, group })),
);

function findDelayCode(typed: string): DelayCode | undefined {
  const wanted = typed.trim().toUpperCase();
  return DELAY_CODES.find(({ code, letters }) => code === wanted || letters === wanted);
}

// Null for an airline's own code, which is as valid as any.
export function delayCodeMeaning(code: string): string | null {
  return findDelayCode(code)?.meaning ?? null;
}

// So that "deicing" finds "De-icing"
function searchable(text: string): string {
  return text.toLowerCase().replaceAll('-', '');
}

// The codes that hold every word typed. The code that was typed exactly comes first.
export function searchDelayCodes(query: string): DelayCode[] {
  const words = searchable(query).split(' ');
  const exact = findDelayCode(query);
  const matches = DELAY_CODES.filter((candidate) => {
    const text = searchable(`${candidate.code} ${candidate.meaning} ${candidate.group}`);
    return candidate !== exact && words.every((word) => text.includes(word));
  });
  return exact ? [exact, ...matches] : matches;
}
