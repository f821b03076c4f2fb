import type { FuelLine } from '@/core/aviation/fuel/breakdown-wording';
import type { RoutePoint } from '@/core/aviation/plan/detail-schemas';

// The Flight plan page and the PDF each lay out these same parts, so the two can't differ.

// By label. Null is a figure that the plan lacks.
export type Facts = Record<string, string | null>;

export type PlanHeading = {
  kind: 'heading';
  title: string;
  detail: string | null;
  badge?: { level: 'caution' | 'info'; text: string };
};

// Its first column has names, and the others figures.
export type PlanTable = { kind: 'table'; titles: [string, ...string[]]; rows: string[][] };

export type PlanPart =
  | PlanHeading
  | PlanTable
  | { kind: 'facts'; facts: Facts }
  | { kind: 'text' | 'note' | 'fixedWidth'; text: string }
  | { kind: 'fuel'; lines: FuelLine[] }
  | { kind: 'log'; points: RoutePoint[] };

export type PlanCard = PlanPart[];

export type PlanSection = {
  title: string;
  cards: PlanCard[];
  // Follows the cards. The page and the PDF each have their own way to draw it.
  drawing?: 'limits' | 'route';
  footnote?: string;
};

// For facts that many plans lack and no crew would miss
export function givenFacts(facts: Facts): Facts {
  return Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== null));
}

export function textPart(kind: 'text' | 'note' | 'fixedWidth', text: string | null): PlanPart[] {
  return text ? [{ kind, text }] : [];
}

export function dotted(...details: (string | null)[]): string | null {
  return details.filter(Boolean).join(' · ') || null;
}
