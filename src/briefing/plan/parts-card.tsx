import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DiversionLog } from '@/briefing/plan/diversion-log';
import { FixedWidthText } from '@/briefing/plan/fixed-width-text';
import { FuelLines } from '@/briefing/plan/fuel-lines';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { NOT_AVAILABLE } from '@/core/aviation/figures';
import type { Facts, PlanCard, PlanHeading, PlanPart, PlanTable } from '@/core/documents/briefing/plan-parts';
import { keepUnitsOnLine } from '@/utils/line-breaks';

export function PartsCard({ parts }: { parts: PlanCard }): ReactNode {
  return (
    <Card className="gap-2 px-4 py-3">
      {parts.map((part, position) => (
        <View
          key={position}
          className={part.kind === 'heading' && position > 0 ? 'mt-1 border-t border-rule pt-3' : ''}
        >
          <Part part={part} />
        </View>
      ))}
    </Card>
  );
}

function Part({ part }: { part: PlanPart }): ReactNode {
  switch (part.kind) {
    case 'heading':
      return <PartHeading heading={part} />;
    case 'facts':
      return <FactGrid facts={part.facts} />;
    case 'text':
      return <AppText variant="small">{part.text}</AppText>;
    case 'note':
      return (
        <AppText variant="small" tone="quiet">
          {keepUnitsOnLine(part.text)}
        </AppText>
      );
    case 'fixedWidth':
      return <FixedWidthText text={part.text} />;
    case 'table':
      return <FigureColumns table={part} />;
    case 'fuel':
      return <FuelLines lines={part.lines} />;
    case 'log':
      return <DiversionLog points={part.points} />;
  }
}

function PartHeading({ heading: { title, detail, badge } }: { heading: PlanHeading }): ReactNode {
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="strong" className="shrink">
          {title}
        </AppText>
        {badge && <Pill label={badge.text} tone={badge.level === 'caution' ? 'caution' : 'quiet'} />}
      </View>
      {detail ? (
        <AppText variant="small" tone="quiet">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

// Up to three to a row. A long value or large text takes more room, so that no figure breaks across lines.
function FactGrid({ facts }: { facts: Facts }): ReactNode {
  const width = Object.keys(facts).length === 2 ? 'min-w-[50%]' : 'min-w-[33%]';
  return (
    <View className="-mr-3 flex-row flex-wrap gap-y-2">
      {Object.entries(facts).map(([label, value]) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${value ?? NOT_AVAILABLE}`}
          className={`max-w-full pr-3 ${width}`}
        >
          <AppText variant="caption" tone="quiet">
            {label}
          </AppText>
          <AppText variant={value === null ? 'small' : 'mono'} tone={value === null ? 'quiet' : 'plain'}>
            {value ?? NOT_AVAILABLE}
          </AppText>
        </View>
      ))}
    </View>
  );
}

// Built by columns, so that each is as wide as its widest figure.
function FigureColumns({ table: { titles, rows } }: { table: PlanTable }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-2">
      {titles.map((title, column) => (
        <View key={title} className={column > 0 ? 'items-end' : ''}>
          <AppText aria-hidden variant="caption" tone="quiet">
            {title}
          </AppText>
          {rows.map((row, position) => (
            <AppText
              key={position}
              variant="mono"
              aria-label={column > 0 ? `${row[0]}, ${title}, ${row[column]}` : undefined}
            >
              {row[column]}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}
