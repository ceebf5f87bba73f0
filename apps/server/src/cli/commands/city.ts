import { classCodes, type ClassCode, type Tariff } from '@cargo-ride/contract';
import { loadRegions, readBorder } from '@cargo-ride/geo/region';
import { Argument, Command, Option } from 'commander';
import type { CityChange } from '../../modules/cities/city-changes';
import type { City } from '../../modules/cities/city-directory';
import {
  changeNamedCity,
  listCities,
  requireCity,
  setUpCity,
} from '../../modules/cities/city-setup';
import type { ClassTerms } from '../../modules/cities/standard-terms';
import { parseName } from '../arguments';
import { printTable } from '../print-table';
import { withCore, type CommandCore } from '../with-core';
import { classOptions, tariffOptions, timeOptions } from './city-options';

interface SetFlags extends Partial<
  Tariff & Pick<City, 'timeFactor' | 'timeZone'>
> {
  polygon?: string;
  municipality?: string;
  cash?: boolean;
}

const setHelp = `
What is not named stays as it is. A new city takes cash, starts with a standard
tariff and three classes, and has the border of the municipality of its name.

Example:
  cargo-ride city set Vilnius --base-fare 300 --per-km 120 --per-min 20`;

const summaryOf = (city: City): object => ({
  name: city.name,
  served: city.served,
  km2: (city.areaM2 / 1e6).toFixed(1),
  cash: city.cashAllowed,
  currency: city.currency,
  timeFactor: city.timeFactor,
  timeZone: city.timeZone,
  classes: city.classes.map(({ code }) => code).join(' '),
});

function printCity(city: City): void {
  const classes = city.classes.map(
    ({ id, cityId, offered, timeFactor, ...terms }) => {
      const { length, width, height } = terms.loadSpaceCm;
      return { ...terms, loadSpaceCm: `${length}x${width}x${height}` };
    },
  );
  for (const rows of [[summaryOf(city)], [city.tariff], classes]) {
    printTable(rows);
    console.log();
  }
}

async function set(
  { db, settings, mode }: CommandCore,
  name: string,
  flags: SetFlags,
): Promise<void> {
  const { polygon, municipality, cash, timeFactor, timeZone, ...tariff } =
    flags;
  if (cash === false && mode === 'serve' && !settings.paypal) {
    throw new Error(
      'Without the PayPal settings there is no payment processor, so a city must take cash.',
    );
  }
  const setup = {
    name,
    polygon: polygon === undefined ? undefined : await readBorder(polygon),
    municipality,
    cashAllowed: cash,
    timeFactor,
    timeZone,
    tariff,
  };
  printCity(await setUpCity(db, setup, () => loadRegions(settings.regionsDir)));
}

const change = withCore(({ db }, name: string, changed: CityChange) =>
  changeNamedCity(db, name, changed).then(printCity),
);

const show = withCore(({ db }, name: string) =>
  requireCity(db, name).then(printCity),
);

const list = withCore(async ({ db }) =>
  printTable(
    (await listCities(db)).map(summaryOf),
    'There are no cities. Add one with `cargo-ride city set`.',
  ),
);

export function cityCommand(): Command {
  const city = new Command('city').description(
    "set a city's border, tariff, cash rule and vehicle classes",
  );
  const commandOnCity = (name: string, description: string): Command =>
    city
      .command(name)
      .description(description)
      .argument('<name>', "the city's name", parseName);

  const setCommand = commandOnCity('set', 'add a city, or change one')
    .option('--polygon <file>', 'its border, as GeoJSON in WGS84')
    .addOption(
      new Option('--municipality <name>', "its border, from a region's data")
        .argParser(parseName)
        .conflicts('polygon'),
    )
    .option('--cash', 'customers may pay in cash')
    .option('--no-cash', 'they may not; needs a payment processor')
    .addHelpText('after', setHelp)
    .action(withCore(set));
  [...tariffOptions, ...timeOptions].forEach(option =>
    setCommand.addOption(option),
  );

  const classCommand = commandOnCity(
    'class',
    'change, offer or withdraw a vehicle class',
  )
    .addArgument(new Argument('<class>', 'its code').choices(classCodes))
    .option('--offered', 'customers can order it')
    .option('--no-offered', 'they cannot')
    .action((name: string, code: ClassCode, terms: Partial<ClassTerms>) =>
      change(name, { vehicleClass: { code, ...terms } }),
    );
  classOptions.forEach(option => classCommand.addOption(option));

  commandOnCity(
    'close',
    'give no more quotes there; orders under way go on',
  ).action((name: string) => change(name, { served: false }));
  commandOnCity('open', 'serve a closed city again').action((name: string) =>
    change(name, { served: true }),
  );
  commandOnCity('show', "print a city's tariff and classes").action(show);
  city.command('list').description('list the cities').action(list);
  return city;
}
