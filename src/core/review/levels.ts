import type { Alert } from '@/core/aviation/alert';
import type { Classification } from '@/core/aviation/notices/classify-notice';
import { runwayCodeColour } from '@/core/aviation/notices/runway-codes';
import type { Colour } from '@/core/aviation/weather/weather-schema';

export const ALERT_OF_COLOUR: Partial<Record<Colour, Alert>> = { red: 'warning', amber: 'caution' };

export function alertOfNotice({ rank, runwayCode }: Classification): Alert | null {
  if (rank === 1 || runwayCodeColour(runwayCode) === 'red') return 'warning';
  return rank === 2 ? 'caution' : null;
}

// "Runway 01 closed" -> "runway 01 closed", but "ILS 27" stays.
export function midSentence(label: string): string {
  return label.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase());
}
