import { languages } from '@cargo-ride/contract';
import { Command, Option } from 'commander';
import Papa from 'papaparse';
import type { Core } from '../../core/core';
import { decimalText, formatMoney } from '../../core/money';
import { daysInCities, type Day } from '../../modules/back-office/city-days';
import {
  compileReports,
  type CityReport,
  type Figure,
} from '../../modules/back-office/report';
import { findOperator } from '../../modules/service/operator';
import { parseDay } from '../arguments';
import { printable, printTable } from '../print-table';
import { withCore } from '../with-core';

interface ReportFlags {
  from?: Day;
  to?: Day;
  csv?: true;
  locale?: string;
}

function printReport(report: CityReport): void {
  const { city, from, to, currency } = report;
  const money = (amount?: number): string =>
    amount === undefined ? '' : formatMoney({ amount, currency });
  console.log(
    `${printable(city ?? 'All cities')}, ${from === to ? from : `${from} to ${to}`}\n`,
  );
  printTable(
    report.figures.map(({ figure, count, amount, minutes }) => ({
      figure,
      count,
      total: minutes === undefined ? money(amount) : `${minutes} min`,
    })),
  );
  console.log();
  printTable(
    report.drivers.map(({ name, phone, deliveries, earnings, cash }) => ({
      driver: name,
      phone,
      deliveries,
      earnings: money(earnings),
      'cash held': money(cash),
    })),
    'No driver had a job.',
  );
  console.log();
}

const csvColumns =
  'city from to figure driver phone count amount currency minutes'.split(' ');
// Text that a spreadsheet would run as a formula. A negative amount is not.
const formula = /^(?!-\d+([.,]\d+)?$)[=+\-@]/;

function toCsv(reports: CityReport[], locale?: string): string {
  // Where the decimal mark is a comma, spreadsheets part columns at semicolons.
  const mark = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
  const data = reports.flatMap(({ city, from, to, currency, ...report }) => {
    // A total among the rows would be summed twice.
    if (city === null) return [];

    const row = ({ amount, ...figure }: Figure, who?: object): object => ({
      city: printable(city),
      from,
      to,
      ...figure,
      ...who,
      ...(amount !== undefined && {
        amount: decimalText({ amount, currency }).replace('.', mark),
        currency,
      }),
    });
    return [
      ...report.figures.map(figure => row(figure)),
      ...report.drivers.flatMap(({ name, phone, deliveries, earnings, cash }) =>
        [
          { figure: 'Earnings', count: deliveries, amount: earnings },
          { figure: 'Cash held', amount: cash },
        ].map(figure => row(figure, { driver: printable(name), phone })),
      ),
    ];
  });
  const csv = Papa.unparse(
    { fields: csvColumns, data },
    { delimiter: mark === ',' ? ';' : ',', escapeFormulae: formula },
  );
  // Without the mark, Excel does not read the file as UTF-8.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r`;
}

async function report(core: Core, flags: ReportFlags): Promise<void> {
  const { to = 0, from = to } = flags;
  const days = await daysInCities(core, from, to);
  const backwards = days.find(({ start, end }) => start >= end);
  if (backwards)
    throw new Error(`--from ${backwards.from} is after --to ${backwards.to}.`);
  if (!(await findOperator(core.db)))
    console.error('VAT is left out until `cargo-ride operator set` is run.');

  const reports = await compileReports(core.db, days);
  if (flags.csv) console.log(toCsv(reports, flags.locale));
  else if (reports.length === 0) console.log('There are no cities.');
  else reports.forEach(printReport);
}

export const reportCommand = (): Command =>
  new Command('report')
    .description(
      "sum up orders, takings, VAT and drivers' earnings; today's by default",
    )
    .option('--from <date>', 'the first day', parseDay)
    .option('--to <date>', 'the last day', parseDay)
    .option('--csv', 'print it for a spreadsheet')
    .addOption(
      new Option(
        '--locale <code>',
        "the spreadsheet's language, if it is not this machine's",
      ).choices(languages),
    )
    .action(withCore(report));
