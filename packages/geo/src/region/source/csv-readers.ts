import type { Point } from '@cargo-ride/contract';
import { doorRanks } from '../findings';
import { addAddress } from './add-address';
import { type Cells, readPointRows } from './csv-file';
import type { Reading } from './reading';
import { cleanText, readCount, readDecimal, readNumberPart } from './values';

const pointOf = ({ lat, lon }: Cells<'lat' | 'lon'>): Point => ({
  lat: readDecimal(lat),
  lng: readDecimal(lon),
});

/** A letter in a column of its own joins a number that is only digits. */
const lettered = ({
  number,
  letter,
}: Cells<'number' | 'letter'>): string | undefined =>
  readNumberPart(number)?.replace(
    /^\d+$/,
    digits => digits + (cleanText(letter) ?? ''),
  );

export const readAddressCsv = (reading: Reading): Promise<void> =>
  readPointRows(reading, {
    required: ['lon', 'lat', 'number', 'street'],
    optional: ['letter', 'street_alt', 'city', 'district', 'postcode'],
    pointOf,
    take: ({ lat, lng }, cells) =>
      addAddress(reading.findings, {
        lat,
        lng,
        street: cells.street,
        streetAlt: cells.street_alt,
        town: cells.city,
        number: lettered(cells),
        postcode: cells.postcode,
        district: cells.district,
        doorRank: doorRanks.register,
      }),
  });

export const readPlaceCsv = (reading: Reading): Promise<void> =>
  readPointRows(reading, {
    required: ['lon', 'lat', 'name'],
    optional: ['name_alt', 'kind', 'city', 'population'],
    pointOf,
    take(point, cells) {
      const name = cleanText(cells.name);
      if (!name) return 'the name is missing';
      reading.findings.places.push({
        ...point,
        name,
        altName: cleanText(cells.name_alt),
        kind: cleanText(cells.kind)?.toLowerCase() ?? 'landmark',
        town: cleanText(cells.city),
        population: readCount(cells.population),
      });
      return undefined;
    },
  });
