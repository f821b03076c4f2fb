const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

// A line must not break inside "1 ASHTAM" or "940 kg".
export function keepUnitsOnLine(text: string): string {
  return text.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);
}

// A line that broke inside "-SN" would turn light snow into moderate.
export function keepSignsOnLine(report: string): string {
  return report.replace(/[-+](?=[A-Z])/g, `$&${WORD_JOINER}`);
}
