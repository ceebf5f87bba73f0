import type { Gazetteer } from '@cargo-ride/geo/region';
import type { Db } from '../../core/db/database';
import { cities } from '../../core/db/schema';
import { cityAreaOf, findMunicipality, isSameName } from './city-area';
import {
  changeCity,
  ensureCity,
  type CityArea,
  type CityChange,
} from './city-changes';
import { readCity, type City } from './city-directory';

interface CitySetup extends Pick<
  CityChange,
  'cashAllowed' | 'tariff' | 'timeFactor' | 'timeZone'
> {
  name: string;
  /** The border, or else the municipality that lends its own. */
  polygon?: CityArea['polygon'];
  municipality?: string;
}

const listNames = (db: Db): Promise<Pick<City, 'id' | 'name'>[]> =>
  db
    .select({ id: cities.id, name: cities.name })
    .from(cities)
    .orderBy(cities.name);

/** Closed ones too. */
export const listCities = async (db: Db): Promise<City[]> =>
  Promise.all((await listNames(db)).map(({ id }) => readCity(db, id)));

async function findCity(db: Db, typed: string): Promise<City | undefined> {
  const found = (await listNames(db)).find(it => isSameName(typed, it.name));
  return found && readCity(db, found.id);
}

export async function requireCity(db: Db, name: string): Promise<City> {
  const city = await findCity(db, name);
  if (city) return city;
  throw new Error(
    `There is no city named ${name}. See \`cargo-ride city list\`.`,
  );
}

function namedAreaOf(
  { name, polygon, municipality = name }: CitySetup,
  regions: Gazetteer[],
): { name: string; area: CityArea } {
  if (polygon) return { name, area: cityAreaOf(polygon, regions) };
  const found = findMunicipality(regions, municipality);
  if (!found) {
    throw new Error(
      `No region has a municipality named ${municipality}. Run \`cargo-ride region add\` first, or give a --polygon.`,
    );
  }
  return {
    name: municipality === name ? found.name : name,
    area: cityAreaOf(found.border, regions),
  };
}

/** Adds a city or changes it. Regions are large, so they load only for a new border. */
export async function setUpCity(
  db: Db,
  setup: CitySetup,
  loadRegions: () => Promise<Gazetteer[]>,
): Promise<City> {
  const { cashAllowed, tariff, timeFactor, timeZone } = setup;
  const change = { cashAllowed, tariff, timeFactor, timeZone };
  const known = await findCity(db, setup.name);
  if (known && !setup.polygon && !setup.municipality) {
    return db.transaction(tx => changeCity(tx, known.id, change));
  }
  const { name, area } = namedAreaOf(setup, await loadRegions());
  // A municipality's other name must not reset the border of its city.
  const border = setup.polygon || setup.municipality ? area : {};
  return db.transaction(async tx => {
    const cityId = await ensureCity(tx, known?.name ?? name, area);
    return changeCity(tx, cityId, { ...change, ...border });
  });
}

export async function changeNamedCity(
  db: Db,
  name: string,
  change: CityChange,
): Promise<City> {
  const { id } = await requireCity(db, name);
  return db.transaction(async tx => {
    const city = await changeCity(tx, id, change);
    if (city.classes.length > 0) return city;
    throw new Error(
      `${city.name} must offer a class. To stop serving it, run \`cargo-ride city close\`.`,
    );
  });
}
