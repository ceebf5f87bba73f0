import { readFile } from 'node:fs/promises';
import { classCodes, type ClassCode, type Vehicle } from '@cargo-ride/contract';
import { Command, Option } from 'commander';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import {
  cities,
  drivers,
  users,
  vehicleClasses,
  vehicles,
} from '../../core/db/schema';
import { admitNumber } from '../../modules/auth/send-code';
import { isSameName } from '../../modules/cities/city-area';
import { listServedCities } from '../../modules/cities/city-directory';
import { approveDriver, suspendDriver } from '../../modules/drivers/approval';
import { averageRating } from '../../modules/drivers/drivers';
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

async function findClassId(db: Db, options: ApproveOptions): Promise<string> {
  const { city: cityName, class: code } = options;
  const served = await listServedCities(db);
  const city = served.find(({ name }) => isSameName(name, cityName));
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
  const { name, relayPhone, vehiclePhoto } = options;
  // A driver who gets no code cannot sign in.
  admitNumber(phone, core.settings);
  await approveDriver(core, {
    phone,
    relayPhone,
    name,
    classId: await findClassId(core.db, options),
    vehicle: pick(options, ['make', 'model', 'colour', 'plate']),
    photo: await readFile(options.photo),
    vehiclePhoto: vehiclePhoto ? await readFile(vehiclePhoto) : undefined,
  });
  console.log(`${name} is approved, and signs in with ${phone}.`);
}

async function suspend({ db }: Core, phone: string): Promise<void> {
  await suspendDriver(db, phone);
  console.log(`${phone} is suspended.`);
}

async function list({ db }: Core): Promise<void> {
  const rows = await db
    .select({
      driver: drivers,
      phone: users.phone,
      city: cities.name,
      classCode: vehicleClasses.code,
      plate: vehicles.plate,
    })
    .from(drivers)
    .innerJoin(users, eq(users.id, drivers.userId))
    .innerJoin(vehicles, eq(vehicles.driverId, drivers.userId))
    .innerJoin(vehicleClasses, eq(vehicleClasses.id, vehicles.classId))
    .innerJoin(cities, eq(cities.id, vehicleClasses.cityId))
    .orderBy(cities.name, drivers.name);
  const listed = rows.map(({ driver, phone, city, classCode, plate }) => ({
    name: driver.name,
    phone,
    relay: driver.relayPhone,
    city,
    class: classCode,
    plate,
    approved: driver.approved,
    online: driver.online,
    rating: averageRating(driver)?.toFixed(2),
    ratings: driver.ratingCount,
  }));
  printTable(listed, 'There are no drivers.');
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
    .action(withCore(approve));
  driver
    .command('suspend')
    .description('take driver mode away, until the next approval')
    .argument('<phone>', 'the number that the driver signs in with', parsePhone)
    .action(withCore(suspend));
  driver
    .command('list')
    .description('list the drivers, with their ratings')
    .action(withCore(list));
  return driver;
}
