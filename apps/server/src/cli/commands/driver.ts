import { readFile } from 'node:fs/promises';
import { classCodes, type ClassCode, type Vehicle } from '@cargo-ride/contract';
import { Command, Option } from 'commander';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import { admitNumber } from '../../modules/auth/send-code';
import { listDrivers } from '../../modules/back-office/driver-list';
import { isSameName } from '../../modules/cities/city-area';
import { listServedCities } from '../../modules/cities/city-directory';
import { approveDriver, suspendDriver } from '../../modules/drivers/approval';
import { parseName, parsePhone } from '../arguments';
import { printTable } from '../print-table';
import { withCore } from '../with-core';

interface ApproveOptions extends Omit<Vehicle, 'photoUrl'> {
  name: string;
  photo: string;
  relayPhone: string;
  city: string;
  class: ClassCode;
  vehiclePhoto?: string;
}

async function findClassId(
  db: Db,
  cityName: string,
  code: ClassCode,
): Promise<string> {
  const cities = await listServedCities(db);
  const city = cities.find(({ name }) => isSameName(name, cityName));
  if (!city)
    throw new Error(
      `No city named ${cityName} is served. See \`cargo-ride city list\`.`,
    );
  const vehicleClass = city.classes.find(offered => offered.code === code);
  if (!vehicleClass)
    throw new Error(`${city.name} does not offer the class ${code}.`);
  return vehicleClass.id;
}

async function approve(
  core: Core,
  phone: string,
  options: ApproveOptions,
): Promise<void> {
  const { name, relayPhone, make, model, colour, plate, vehiclePhoto } =
    options;
  // A driver who gets no code cannot sign in.
  admitNumber(phone, core.settings);
  await approveDriver(core, {
    phone,
    relayPhone,
    name,
    classId: await findClassId(core.db, options.city, options.class),
    vehicle: { make, model, colour, plate },
    photo: await readFile(options.photo),
    vehiclePhoto: vehiclePhoto ? await readFile(vehiclePhoto) : undefined,
  });
  console.log(`${name} is approved, and signs in with ${phone}.`);
}

async function suspend({ db }: Core, phone: string): Promise<void> {
  await suspendDriver(db, phone);
  console.log(`${phone} is suspended.`);
}

export function driverCommand(): Command {
  const driver = new Command('driver').description(
    'approve, suspend and list drivers',
  );
  driver
    .command('approve')
    .description("let a person drive, or replace a driver's details")
    .argument('<phone>', 'the number that the driver signs in with', parsePhone)
    .requiredOption('--name <name>', 'the name that customers see', parseName)
    .requiredOption('--photo <file>', 'a portrait: JPEG, PNG or WebP')
    .requiredOption(
      '--relay-phone <phone>',
      'the number that customers call and text',
      parsePhone,
    )
    .requiredOption(
      '--city <name>',
      'the city whose orders the driver gets',
      parseName,
    )
    .addOption(
      new Option('--class <code>', "the vehicle's class")
        .choices(classCodes)
        .makeOptionMandatory(),
    )
    .requiredOption('--make <text>', 'such as Ford', parseName)
    .requiredOption('--model <text>', 'such as Transit', parseName)
    .requiredOption('--colour <text>', 'such as white', parseName)
    .requiredOption('--plate <text>', 'such as ABC-123', parseName)
    .option('--vehicle-photo <file>', 'a photo of the vehicle')
    .action((phone: string, options: ApproveOptions) =>
      withCore(core => approve(core, phone, options)),
    );
  driver
    .command('suspend')
    .description('take driver mode away, until the next approval')
    .argument('<phone>', 'the number that the driver signs in with', parsePhone)
    .action((phone: string) => withCore(core => suspend(core, phone)));
  driver
    .command('list')
    .description('list the drivers, with their ratings')
    .action(() =>
      withCore(async ({ db }) =>
        printTable(await listDrivers(db), 'There are no drivers.'),
      ),
    );
  return driver;
}
