import type { Point } from '@cargo-ride/contract';
import { memoize } from 'es-toolkit';
import proj4 from 'proj4';
import { doorRanks } from '../findings';
import { addAddress } from './add-address';
import { type Cells, readPointRows } from './csv-file';
import type { Reading } from './reading';
import { cleanText, readCount, readNumberPart } from './values';

/** ETRS-TM35FIN, EPSG:3067. */
const finnishGrid = proj4('+proj=utm +zone=35 +ellps=GRS80');

const numberColumns = [
  'number_part_of_address_number',
  'subdivision_letter_of_address_number',
  'number_part_of_address_number2',
  'subdivision_letter_of_address_number2',
] as const;

/** To seven decimals, which is a centimetre. */
const rounded = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;

function pointOf(cells: Cells<'location_geometry_data'>): Point {
  const [, east, north] =
    /POINT\s*\(\s*(\d+\.?\d*)\s+(\d+\.?\d*)/i.exec(
      cells.location_geometry_data ?? '',
    ) ?? [];
  if (!east) return { lat: NaN, lng: NaN };
  const { x, y } = finnishGrid.inverse({ x: Number(east), y: Number(north) });
  return { lat: rounded(y), lng: rounded(x) };
}

/** "12", "12a", "12-14b", or the two houses "12a;12b". */
function numberOf(cells: Cells<(typeof numberColumns)[number]>): string {
  const [first, letter = '', last, lastLetter = ''] = numberColumns.map(
    column => readNumberPart(cells[column]),
  );
  if (!first) return '';
  if (last) return `${first}${letter}-${last}${lastLetter}`;
  return first + letter + (lastLetter && `;${first}${lastLetter}`);
}

const outOfCapitals = memoize((name?: string) =>
  name
    ?.toLowerCase()
    .replace(/(?<!\p{L})\p{L}/gu, initial => initial.toUpperCase()),
);

/** Reads `open_address.csv.gz`, Finland's register of the addresses of buildings. */
export const readRyhti = (reading: Reading): Promise<void> =>
  readPointRows(reading, {
    required: [
      'location_geometry_data',
      'address_name_fin',
      'address_name_swe',
      ...numberColumns,
    ],
    optional: [
      'municipality_number',
      'postal_code',
      'postal_office_fin',
      'postal_office_swe',
    ],
    pointOf,
    take({ lat, lng }, cells) {
      const finnishName = cleanText(cells.address_name_fin);
      return addAddress(reading.findings, {
        lat,
        lng,
        street: finnishName ?? cells.address_name_swe,
        streetAlt: finnishName && cells.address_name_swe,
        number: numberOf(cells),
        postcode: cells.postal_code,
        district: outOfCapitals(
          cleanText(cells.postal_office_fin) ??
            cleanText(cells.postal_office_swe),
        ),
        municipalityCode: readCount(cells.municipality_number),
        doorRank: doorRanks.register,
      });
    },
  });
