// The FIRs with active volcanoes, for an ASHTAM that gives only a name
const CODES_BY_NAME = {
  ANCHORAGE: 'PAZA',
  BOGOTA: 'SKED',
  CANARIAS: 'GCCC',
  FUKUOKA: 'RJJJ',
  GUAYAQUIL: 'SEFG',
  JAKARTA: 'WIIF',
  LIMA: 'SPIM',
  MANILA: 'RPHI',
  MEXICO: 'MMFR',
  'NEW ZEALAND': 'NZZC',
  PIARCO: 'TTZP',
  'PORT MORESBY': 'AYPM',
  REYKJAVIK: 'BIRD',
  ROMA: 'LIRR',
  'SANTA MARIA': 'LPPO',
  'UJUNG PANDANG': 'WAAF',
};

// Item A is "WAAF WIIF", "UJUNG PANDANG FIR (WAAF)" or "ROMA FIR", whose ROMA only looks like a code.
export function firsInItemA(itemA: string): string[] {
  const named = Object.entries(CODES_BY_NAME).filter(([name]) => itemA.includes(name));
  if (named.length > 0) return named.map(([, code]) => code);
  const words = (/\((\w+)\)/.exec(itemA)?.[1] ?? itemA).split(/[ ,/]+/);
  return words.every((word) => /^[A-Z]{4}$/.test(word)) ? words : [];
}
