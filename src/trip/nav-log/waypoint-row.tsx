import { compact, isEqual, uniqBy } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import type { MassUnit } from '@/core/aviation/mass';
import { describeMarks } from '@/core/aviation/plan/leg-wording';
import type { NavLogRow } from '@/core/records/trip/nav-log';
import { navLogColumns, type Cell, type CellGroup } from '@/trip/nav-log/columns';
import { ShortfallPills } from '@/trip/fuel/shortfall-pills';
import { RecordedBy } from '@/trip/recorded-by';
import type { TripRoutes } from '@/trip/use-trip-routes';

const STATUS_WORDS: Record<NavLogRow['status'], string | null> = {
  recorded: null,
  skipped: 'Not logged',
  next: 'Next',
  ahead: null,
  unmatched: 'Not in this plan',
};

const LEFT_WORDS = { direct: 'Bypassed', diversion: 'Old route' };

type TableProps = { unit: MassUnit; isWide: boolean };

function Group({
  group,
  isWide,
  children,
}: {
  group: CellGroup;
  isWide: boolean;
  children: ReactNode;
}): ReactNode {
  if (isWide) return <View className="flex-row items-center">{children}</View>;
  return (
    <View className="items-end" style={{ width: group.width }}>
      {children}
    </View>
  );
}

export function HeadingRow({ unit, isWide }: TableProps): ReactNode {
  return (
    <View aria-hidden className="flex-row border-b border-rule px-gutter pb-1">
      <AppText variant="caption" tone="quiet" className="flex-1">
        {isWide ? 'Waypoint, airway' : 'Waypoint\nAirway'}
      </AppText>
      {navLogColumns(unit).map((group, column) => (
        <Group key={column} group={group} isWide={isWide}>
          {group.cells
            .filter(({ title }) => isWide || group.titles.includes(title))
            .map(({ title, width }) => (
              <AppText
                key={title}
                variant="caption"
                tone="quiet"
                className="text-right"
                style={isWide && { width }}
              >
                {title}
              </AppText>
            ))}
        </Group>
      ))}
    </View>
  );
}

function Name({ row, isWide }: { row: NavLogRow; isWide: boolean }): ReactNode {
  const { label, status, leftBy, directFrom, waypoint } = row;
  const statusWord = leftBy ? LEFT_WORDS[leftBy] : STATUS_WORDS[status];
  const airway = directFrom ? 'Direct' : waypoint?.airway;
  return (
    <View className={isWide ? 'flex-1 flex-row flex-wrap items-center gap-x-2' : 'flex-1'}>
      <View className="flex-row items-center gap-1">
        <AppText variant="strong" tone={status === 'skipped' ? 'quiet' : 'plain'} className="shrink">
          {label}
        </AppText>
        {status === 'recorded' && <Icon name="check" tone="good" size={14} />}
      </View>
      {airway ? (
        <AppText variant="caption" tone="quiet">
          {airway}
        </AppText>
      ) : null}
      {waypoint &&
        describeMarks(waypoint).map((mark) => (
          <AppText key={mark} variant="caption">
            {mark}
          </AppText>
        ))}
      {statusWord && (
        <AppText variant="caption" tone={status === 'next' ? 'action' : 'quiet'}>
          {statusWord}
        </AppText>
      )}
    </View>
  );
}

function Figure({ cell, row, isWide }: { cell: Cell; row: NavLogRow; isWide: boolean }): ReactNode {
  const { name, prefix, variant, width } = cell;
  const text = cell.textOf(row);
  if (text === null) return isWide && <View style={{ width }} />;
  return (
    <AppText
      aria-label={`${typeof name === 'string' ? name : name(row)} ${text}`}
      variant={variant}
      tone={variant === 'caption' || row.status === 'skipped' ? 'quiet' : 'plain'}
      className={`text-right ${variant === 'mono' && !isWide ? 'relative top-0.5' : ''}`}
      style={isWide && { width }}
    >
      {prefix && !isWide ? `${prefix} ${text}` : text}
    </AppText>
  );
}

type WaypointRowProps = TableProps & {
  row: NavLogRow;
  // Without it the row is read-only.
  onOpen?: TripRoutes['editPoint'];
};

function TableRow({ row, unit, isWide, onOpen }: WaypointRowProps): ReactNode {
  const authors = uniqBy(compact([row.timeEntry, row.fuelEntry]), ({ ownerId }) => ownerId);
  const classes = `min-h-control justify-center gap-1 border-b border-rule px-gutter py-1 ${row.status === 'next' ? 'bg-action-wash' : ''}`;
  const content = (
    <>
      <View className={`flex-row ${isWide ? 'items-center' : ''}`}>
        <Name row={row} isWide={isWide} />
        {navLogColumns(unit).map((group, column) => (
          <Group key={column} group={group} isWide={isWide}>
            {group.cells.map((cell) => (
              <Figure key={cell.title} cell={cell} row={row} isWide={isWide} />
            ))}
          </Group>
        ))}
      </View>
      {row.fuelCheck && <ShortfallPills check={row.fuelCheck} />}
      {authors.map((entry) => (
        <RecordedBy key={entry.id} entry={entry} />
      ))}
    </>
  );
  if (!onOpen)
    return (
      <View accessible className={classes}>
        {content}
      </View>
    );
  return (
    <Tappable className={classes} onPress={() => onOpen(row.key, row.status === 'skipped' ? 'time' : 'fuel')}>
      {content}
    </Tappable>
  );
}

// Every entry makes all the rows anew, and changes few of them.
export const WaypointRow = memo(TableRow, isEqual);
