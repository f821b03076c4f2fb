import { parse } from 'node:path';

import { Option, type Command } from 'commander';

import { chartKindSchema, type ChartDoc, type ChartKind } from '@/core/aviation/briefing/briefing-schema';
import { formatFigure } from '@/core/aviation/figures';
import { Refusal } from '@/core/aviation/refusal';
import { formatDayAndTime } from '@/core/aviation/time-format';

import { readBytes } from '../input-files';
import { labelled, printFailure, table } from '../output/terminal';
import { noteFailure } from '../publish/outcome';
import { publishChart } from '../publish/publish-chart';
import type { OpsSession } from '../session';
import { forOneFlight, oneFlightId, type FlightChoice } from './choose-flights';
import { examples, runSignedIn } from './run';

type AddOptions = FlightChoice & { kind: ChartKind; title?: string };

function describeCharts(charts: ChartDoc[]): string {
  const rows = charts.map(({ title, kind, format, sizeBytes, publishedUtc }) => [
    title,
    kind,
    `${format}, ${formatFigure(Math.ceil(sizeBytes / 1024))} KB`,
    formatDayAndTime(publishedUtc),
  ]);
  return table(['Title', 'Kind', 'File', 'Published'], rows) || 'This flight has no charts or documents.';
}

async function addFiles(
  ops: OpsSession,
  flightId: string,
  files: string[],
  { kind, title }: AddOptions,
): Promise<void> {
  const titleOf = (file: string): string => title ?? parse(file).name;
  if (new Set(files.map(titleOf)).size < files.length) {
    throw new Refusal('Two of these files would get the same title. Add them one at a time, with --title.');
  }
  const failures: string[] = [];
  for (const file of files) {
    await noteFailure({ failures }, file, async () => {
      await publishChart(ops, flightId, { kind, title: titleOf(file), bytes: await readBytes(file) });
    });
  }
  if (failures.length > 0) printFailure(labelled('Failed', failures));
}

export function addChartCommands(program: Command): void {
  // Each of the commands ends by listing what the flight now has.
  async function changeCharts(
    flight: string,
    choice: FlightChoice,
    change?: (ops: OpsSession, flightId: string) => Promise<unknown>,
  ): Promise<void> {
    const work = async (ops: OpsSession): Promise<ChartDoc[]> => {
      const flightId = await oneFlightId(ops, flight, choice);
      await change?.(ops, flightId);
      return ops.call('listCharts', { flightId });
    };
    await runSignedIn(program, work, describeCharts);
  }

  const chart = program
    .command('chart')
    .description("add, remove and list a flight's charts and documents")
    .addHelpText(
      'afterAll',
      examples(
        'chart add CK101 wind.png --kind upperWind --title "Wind FL340"',
        'chart remove CK101 "Wind FL340"',
      ),
    );

  forOneFlight(chart.command('add'))
    .description('add PNG, JPEG, GIF, PDF or text files of up to 20 MB; one with the same title is replaced')
    .argument('<file...>', 'the files')
    .addOption(
      new Option('--kind <kind>', 'where the app lists it')
        .choices(chartKindSchema.options)
        .default('document'),
    )
    .option('--title <title>', "what pilots see (default: the file's name)")
    .action((flight: string, files: string[], options: AddOptions) =>
      changeCharts(flight, options, (ops, flightId) => addFiles(ops, flightId, files, options)),
    );

  forOneFlight(chart.command('remove'))
    .description('take a chart or document off a flight')
    .argument('<title>', 'as `chart list` shows it')
    .action((flight: string, title: string, choice: FlightChoice) =>
      changeCharts(flight, choice, (ops, flightId) => ops.call('removeChart', { flightId, title })),
    );

  forOneFlight(chart.command('list'))
    .description("list a flight's charts and documents")
    .action((flight: string, choice: FlightChoice) => changeCharts(flight, choice));
}
