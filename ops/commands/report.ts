import { Option, type Command } from 'commander';
import { compact } from 'es-toolkit';

import { formatCount } from '@/core/aviation/figures';
import { Refusal } from '@/core/aviation/refusal';
import { flagCopies } from '@/core/records/report/copies';
import type { FlightReport } from '@/core/records/report/report-types';
import { reportTotals, type ReportTotals } from '@/core/records/report/totals';

import { pathAsTyped } from '../input-files';
import { replaceFile } from '../output/files';
import { CSV_SHEETS, reportCsv, type CsvSheet } from '../report/csv';
import { describeFlightInFull } from '../report/detail';
import { describeGroups, GROUPINGS, groupsCsv, reportGroups, type Grouping } from '../report/groups';
import { reportAsJson } from '../report/json';
import { describeFlights, describeTotals } from '../report/overview';
import type { OpsSession } from '../session';
import { forManyFlights, NO_FLIGHTS, readChosen, type FlightChoice } from './choose-flights';
import { examples, runSignedIn, wantsJson } from './run';

type Options = FlightChoice & { csv?: CsvSheet; full?: true; html?: string; by?: Grouping };
type Report = { flights: FlightReport[]; totals: ReportTotals };

async function makeReport(ops: OpsSession, { html, by, ...choice }: Options): Promise<Report> {
  const flights = flagCopies(
    await readChosen(ops, choice, (flightIds) => ops.call('readReports', { flightIds })),
  );
  if (html) {
    // Loaded here, so that no other command waits for the plotting library.
    const { reportPage } = await import('../pages/report-page');
    await replaceFile(html, reportPage(flights, by, new Date().toISOString()));
  }
  return { flights, totals: reportTotals(flights) };
}

function describeReport({ flights, totals }: Report, { csv, full, html, by }: Options): string {
  if (csv) return by ? groupsCsv(reportGroups(flights, by), by, csv) : reportCsv(flights, csv);
  if (html) return `${pathAsTyped(html)} has ${formatCount(totals.flights, 'flight')}.`;
  if (flights.length === 0) return NO_FLIGHTS;
  const parts = full || flights.length === 1 ? flights.map(describeFlightInFull) : [describeFlights(flights)];
  return compact([
    ...parts,
    describeTotals(totals),
    by && describeGroups(reportGroups(flights, by), by),
  ]).join('\n\n');
}

export function addReportCommand(program: Command): void {
  const csvOption = new Option('--csv [rows]', 'print CSV, with a row for each flight, delay or waypoint');
  forManyFlights(program.command('report'))
    .description('times, fuel, delays and sign-offs against the plan, with totals')
    .option('--full', 'show every flight in full, with its navigation log, as a single flight is')
    .addOption(csvOption.choices(Object.keys(CSV_SHEETS)).preset('flights').conflicts('full'))
    .addOption(
      new Option('--html <file>', 'write a page with the totals and their plots').conflicts(['csv', 'full']),
    )
    .addOption(new Option('--by <group>', 'group the totals').choices(Object.keys(GROUPINGS)))
    .addHelpText(
      'after',
      examples(
        'report --flight CK101 --date 2027-01-15',
        'report --from 2027-01-01 --to 2027-01-31 --csv > january.csv',
        'report --from 2027-01-01 --by route --html routes.html',
      ),
    )
    .action(async (options: Options) => {
      if (options.csv && wantsJson(program)) throw new Refusal('Choose --csv or --json, not both.');
      if (options.by && options.csv === 'navlog')
        throw new Refusal('--by groups totals, and --csv navlog has none.');
      await runSignedIn(
        program,
        (ops) => makeReport(ops, options),
        (report) => describeReport(report, options),
        ({ flights, totals }) => ({
          flights: flights.map(reportAsJson),
          totals,
          groups: options.by && reportGroups(flights, options.by),
        }),
      );
    });
}
