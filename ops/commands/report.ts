import { Option, type Command } from 'commander';

import { Refusal } from '@/core/aviation/refusal';
import { flagCopies } from '@/core/records/report/copies';
import type { FlightReport } from '@/core/records/report/report-types';
import { reportTotals, type ReportTotals } from '@/core/records/report/totals';

import { CSV_SHEETS, reportCsv, type CsvSheet } from '../report/csv';
import { describeFlightInFull } from '../report/detail';
import { reportAsJson } from '../report/json';
import { describeFlights, describeTotals } from '../report/overview';
import type { OpsSession } from '../session';
import { forManyFlights, NO_FLIGHTS, readChosen, type FlightChoice } from './choose-flights';
import { examples, runSignedIn, wantsJson } from './run';

type Options = FlightChoice & { csv?: CsvSheet; full?: true };
type Report = { flights: FlightReport[]; totals: ReportTotals };

async function readReport(ops: OpsSession, choice: FlightChoice): Promise<Report> {
  const flights = flagCopies(
    await readChosen(ops, choice, (flightIds) => ops.call('readReports', { flightIds })),
  );
  return { flights, totals: reportTotals(flights) };
}

function describeReport({ flights, totals }: Report, { csv, full }: Options): string {
  if (csv) return reportCsv(flights, csv);
  if (flights.length === 0) return NO_FLIGHTS;
  const parts = full || flights.length === 1 ? flights.map(describeFlightInFull) : [describeFlights(flights)];
  return [...parts, describeTotals(totals)].join('\n\n');
}

export function addReportCommand(program: Command): void {
  const csvOption = new Option('--csv [rows]', 'print CSV, with a row for each flight, delay or waypoint');
  forManyFlights(program.command('report'))
    .description('times, fuel, delays and sign-offs against the plan, with totals')
    .option('--full', 'show every flight in full, with its navigation log, as a single flight is')
    .addOption(csvOption.choices(Object.keys(CSV_SHEETS)).preset('flights'))
    .addHelpText(
      'after',
      examples(
        'report --flight CK101 --date 2027-01-15',
        'report --from 2027-01-01 --to 2027-01-31 --csv > january.csv',
      ),
    )
    .action(async (options: Options) => {
      if (options.csv && wantsJson(program)) throw new Refusal('Choose --csv or --json, not both.');
      await runSignedIn(
        program,
        (ops) => readReport(ops, options),
        (report) => describeReport(report, options),
        ({ flights, totals }) => ({ flights: flights.map(reportAsJson), totals }),
      );
    });
}
