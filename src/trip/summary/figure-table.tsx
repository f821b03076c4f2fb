import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { NOT_AVAILABLE } from '@/core/aviation/figures';
import type { Tone } from '@/theme/tones';

const LABEL_COLUMN = 'flex-[1.12]';

export type Cell = { text: string; tone?: Tone };
export type TableRow = { label: string; cells: Cell[] };

// Columns must stay side by side to be compared, so their text grows only a little.
function TableText(props: ComponentProps<typeof AppText>): ReactNode {
  return <AppText maxFontSizeMultiplier={1.15} {...props} />;
}

// A third column holds differences, and has room for "+1,095 min".
function figureColumn(index: number): string {
  return index === 2 ? 'flex-[1.38] text-right' : 'flex-1 text-right';
}

function FigureLine({ row: { label, cells }, columns }: { row: TableRow; columns: string[] }): ReactNode {
  const spoken = [label, ...cells.map(({ text }, index) => `${columns[index]} ${text}`)].join(', ');

  return (
    <View accessible aria-label={spoken} className="flex-row items-center gap-1 border-t border-rule py-1.5">
      <TableText variant="small" tone="quiet" className={LABEL_COLUMN}>
        {label}
      </TableText>
      {cells.map(({ text, tone }, index) => (
        <TableText
          key={columns[index]}
          variant={text === NOT_AVAILABLE ? 'small' : 'mono'}
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          className={figureColumn(index)}
        >
          {text}
        </TableText>
      ))}
    </View>
  );
}

type FigureTableProps = { title: string; columns: string[]; rows: TableRow[]; children?: ReactNode };

export function FigureTable({ title, columns, rows, children }: FigureTableProps): ReactNode {
  return (
    <Card className="p-3">
      <View className="flex-row items-baseline gap-1 pb-2">
        <TableText role="heading" variant="strong" className={LABEL_COLUMN}>
          {title}
        </TableText>
        {columns.map((column, index) => (
          <TableText key={column} aria-hidden variant="caption" tone="quiet" className={figureColumn(index)}>
            {column}
          </TableText>
        ))}
      </View>
      {rows.map((row) => (
        <FigureLine key={row.label} row={row} columns={columns} />
      ))}
      {children}
    </Card>
  );
}
