import hash from '@emotion/hash';

// One spelling of a message, however it was typed or wrapped: capitals, single spaces, no closing "=".
export function foldText(text: string): string {
  const folded = text.replace(/\s\s+|[^\S ]/g, ' ').trim();
  return (folded.endsWith('=') ? folded.slice(0, -1).trim() : folded).toUpperCase();
}

// A few characters that change when the words do.
export function textHash(text: string): string {
  return hash(foldText(text));
}
