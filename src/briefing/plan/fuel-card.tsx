import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { fuelBreakdown, type FuelLine } from '@/core/aviation/fuel/fuel-wording';
import { formatMass } from '@/core/aviation/mass';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';

export function FuelCard({ plan }: { plan: FlightPlan }): ReactNode {
  return (
    <Card className="px-4 py-3">
      {fuelBreakdown(plan).map((line) =>
        line.kind === 'part' ? (
          <ReservePart key={line.label} line={line} />
        ) : (
          <View
            key={line.label}
            className={line.kind === 'total' ? 'mt-1 border-t border-rule pb-1 pt-2' : 'py-1'}
          >
            <FigureRow label={line.label} value={formatMass(line.kg)} isTotal={line.kind === 'total'} />
          </View>
        ),
      )}
    </Card>
  );
}

// Set in and smaller, so nobody adds it to the column a second time.
function ReservePart({ line: { label, detail, kg } }: { line: FuelLine }): ReactNode {
  const name = detail ? `${label} · ${detail}` : label;

  return (
    <View
      accessible
      aria-label={`${name}, ${formatMass(kg)}`}
      className="ml-1 flex-row gap-3 border-l-2 border-rule py-0.5 pl-3"
    >
      <AppText variant="small" tone="quiet" className="flex-1">
        {name}
      </AppText>
      <AppText variant="mono" tone="quiet">
        {formatMass(kg)}
      </AppText>
    </View>
  );
}
