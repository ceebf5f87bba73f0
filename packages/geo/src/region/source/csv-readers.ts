import { doorRanks } from '../findings';
import { addAddress } from './add-address';
import { readPointRows } from './csv-file';
import type { Reading } from './reading';
import { cleanText, readCount } from './values';

export const readAddressCsv = (reading: Reading): Promise<void> =>
  readPointRows(reading, ['number', 'street'], ({ lat, lng }, cells) =>
    addAddress(reading.findings, {
      lat,
      lng,
      street: cells.street,
      streetAlt: cells.street_alt,
      town: cells.city,
      number: cells.number,
      postcode: cells.postcode,
      district: cells.district,
      doorRank: doorRanks.register,
    }),
  );

export const readPlaceCsv = (reading: Reading): Promise<void> =>
  readPointRows(reading, ['name'], (point, cells) => {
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
  });
