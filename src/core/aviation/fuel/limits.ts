import { takeoffFuelOf, type LoadFigures } from '@/core/aviation/fuel/recalculate';
import { massOver } from '@/core/aviation/mass';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';

export type LimitName = 'zfw' | 'tow' | 'lw' | 'tanks' | 'margin';

export type LimitCheck = {
  name: LimitName;
  label: string;
  valueKg: number | null;
  limitLabel: string;
  limitKg: number | null;
  // How far inside the limit the figure is. Negative is beyond it, and null is "not checked".
  spareKg: number | null;
  isExceeded: boolean;
};

type Limits = Pick<FlightPlan, 'mzfwKg' | 'mtowKg' | 'mlwKg' | 'tankCapacityKg'>;

const MAXIMA = [
  { name: 'zfw', label: 'Zero fuel weight', figure: 'zfwKg', limitLabel: 'MZFW', limit: 'mzfwKg' },
  { name: 'tow', label: 'Takeoff weight', figure: 'towKg', limitLabel: 'MTOW', limit: 'mtowKg' },
  { name: 'lw', label: 'Landing weight', figure: 'lwKg', limitLabel: 'MLW', limit: 'mlwKg' },
  {
    name: 'tanks',
    label: 'Block fuel',
    figure: 'blockFuelKg',
    limitLabel: 'tank capacity',
    limit: 'tankCapacityKg',
  },
] as const;

function checkMaximum(maximum: (typeof MAXIMA)[number], figures: LoadFigures, limits: Limits): LimitCheck {
  const { name, label, limitLabel } = maximum;
  const valueKg = figures[maximum.figure];
  const limitKg = limits[maximum.limit];
  const spareKg = valueKg === null || limitKg === null ? null : massOver(limitKg, valueKg);
  const isExceeded = spareKg !== null && spareKg < 0;

  return { name, label, valueKg, limitLabel, limitKg, spareKg, isExceeded };
}

// The one limit that is a minimum: takeoff fuel must cover trip and reserve.
function checkMargin(figures: LoadFigures): LimitCheck {
  const valueKg = takeoffFuelOf(figures);
  const spareKg = figures.marginKg;

  return {
    name: 'margin',
    label: 'Takeoff fuel',
    valueKg,
    limitLabel: 'trip and reserve',
    limitKg: valueKg === null || spareKg === null ? null : valueKg - spareKg,
    spareKg,
    isExceeded: spareKg !== null && spareKg < 0,
  };
}

export function checkLimits(figures: LoadFigures, limits: Limits): LimitCheck[] {
  return [...MAXIMA.map((maximum) => checkMaximum(maximum, figures, limits)), checkMargin(figures)];
}
