const NO_BREAK_SPACE = '\u00a0';

// A line must not break inside "1 ASHTAM" or "940 kg".
export function keepUnitsOnLine(text: string): string {
  return text.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);
}
