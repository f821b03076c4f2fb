import type { Alert } from '@/core/aviation/alert';
import type { Classification } from '@/core/aviation/notices/classify-notice';
import { alertOfSigmet } from '@/core/aviation/notices/hazard';
import { runwayCodeColour } from '@/core/aviation/notices/runway-codes';
import type { Judgement } from '@/core/aviation/weather/judgement';
import type { Colour } from '@/core/aviation/weather/weather-schema';
import type { Finding, SigmetReview } from '@/core/review/review-types';

const ALERT_OF_COLOUR: Partial<Record<Colour, Alert>> = { red: 'warning', amber: 'caution' };

// Weather that passes only by the pilot's lower minima is still a caution.
export function alertOfWeather({ colour, ownMinima }: Judgement): Alert | null {
  return ALERT_OF_COLOUR[colour] ?? (ownMinima?.are === 'lower' ? 'caution' : null);
}

export function alertOfNotice({ rank, runwayCode }: Classification): Alert | null {
  if (rank === 1 || runwayCodeColour(runwayCode) === 'red') return 'warning';
  return rank === 2 ? 'caution' : null;
}

export function alertOfReviewedSigmet({ sigmet, isInForce, isClear }: SigmetReview): Alert | null {
  return isInForce && !isClear ? alertOfSigmet(sigmet) : null;
}

// "Runway 01 closed" -> "runway 01 closed", but "ILS 27" stays.
export function midSentence(label: string): string {
  return label.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase());
}

export const LEVEL_ORDER: Finding['level'][] = ['warning', 'caution', 'unknown', 'note'];

// Orders the findings of one level
export const CONCERN_ORDER: Finding['concerns'][] = [
  'dest',
  'limits',
  'dep',
  'alt',
  'data',
  'area',
  'aircraft',
  'enroute',
];
