import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import type { Tone } from '@/theme/tones';

// Columns must stay side by side to be compared, so their text grows only this far.
const MAX_TEXT_SCALE = 1.3;

export type Cell = { text: string; tone?: Tone };
export type TableRow = { label: string; cells: Cell[] };

type FigureTableProps = { title: string; columns: string[]; rows: TableRow[]; children?: ReactNode };

// "Takeoff, Plan 10:15Z, Actual 10:20Z"
function spokenRow({ label, cells }: TableRow, columns: string[]): string {
  return [label, ...cells.map(({ text }, index) => `${columns[index]} ${text}`)].join(', ');
}

export function FigureTable({ title, columns, rows, children }: FigureTableProps): ReactNode {
  return (
    <Card className="gap-2 p-3">
      <View>
        <View className="flex-row items-baseline gap-1 pb-2">
          <AppText role="heading" variant="strong" maxFontSizeMultiplier={MAX_TEXT_SCALE} className="flex-1">
            {title}
          </AppText>
          {columns.map((column) => (
            <AppText
              key={column}
              aria-hidden
              variant="caption"
              tone="quiet"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              className="flex-1 text-right"
            >
              {column}
            </AppText>
          ))}
        </View>
        {rows.map((row) => (
          <View
            key={row.label}
            accessible
            aria-label={spokenRow(row, columns)}
            className="flex-row items-center gap-1 border-t border-rule py-2"
          >
            <AppText variant="small" tone="quiet" maxFontSizeMultiplier={MAX_TEXT_SCALE} className="flex-1">
              {row.label}
            </AppText>
            {row.cells.map(({ text, tone }, index) => (
              <AppText
                key={columns[index]}
                variant="mono"
                tone={tone}
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                className="flex-1 text-right"
              >
                {text}
              </AppText>
            ))}
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}
