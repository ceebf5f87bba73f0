import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { metresBetween } from '@cargo-ride/contract';
import { expect, test } from 'vitest';
import { hasSharedData, sharedPath } from '../../testing';
import { compile, housesOf, OsmSketch, squareAround } from '../testing';

const header = [
  'address_number,address_name_fin,address_name_swe',
  'number_part_of_address_number,number_part_of_address_number2',
  'subdivision_letter_of_address_number,subdivision_letter_of_address_number2',
  'municipality_number,postal_code,postal_office_fin,postal_office_swe,location_geometry_data',
].join();

/** On the grid's central meridian, 27° east, at 61° north. */
const origin = { lat: 61, lng: 27 };
const point = 'POINT (500000.000 6762787.3)';

const read = (rows: string[], osm = new OsmSketch(origin)) =>
  compile({
    'roads.osm.pbf': osm.encode(),
    'open_address.csv.gz': gzipSync(
      [header, ...rows.map(row => `${row},${point}`), ''].join('\r\n'),
    ),
  });

const rows = [
  '"2",Tie,Vägen,"1",,,,"091","00100",KOTILA,HEMBY',
  '"1",Tie,Vägen,"1",,,,"091","00100",KOTILA,HEMBY',
  '"1",Tie,Vägen,"3",,a,,"091","00100",KOTILA,HEMBY',
  '"1",Tie,Vägen,"5","7",,b,"091","00200",YLI-KYLÄ,',
  '"1",,Ågatan,"2",,,,"478","22100",,MARIEHAMN',
  '"1",Tie,Vägen,,,,,"091","00100",KOTILA,HEMBY',
  ',,,,,,,"091",,,',
];

test("Finland's register is read as it is published", async () => {
  const region = await read(rows);
  const houses = housesOf(region);
  expect(
    houses.map(
      ({ address, postcode, district }) => `${address}|${postcode}|${district}`,
    ),
  ).toEqual([
    'Tie 1, Kotila|00100|',
    'Tie 3a, Kotila|00100|',
    'Tie 5-7b, Kotila|00200|Yli-Kylä',
    'Ågatan 2, Mariehamn|22100|',
  ]);
  expect(metresBetween(houses[0]!, origin)).toBeLessThan(1);
  expect(region.streets.map(({ altName }) => altName)).toEqual([
    'Vägen',
    undefined,
  ]);
  expect(region.report).toMatchObject({
    duplicates: 1,
    skipped: [
      { reason: 'the house number is missing', locations: ['line 7'] },
      { reason: 'the street is missing', locations: ['line 8'] },
    ],
  });
  expect(region.report.notes).toContain(
    'open_address.csv.gz: columns not used: address_number.',
  );
});

test('numbers that were saved as decimals keep their letters and ranges', async () => {
  const { addresses } = await read([
    '1.0,Tie,Vägen,3.0,,a,,91.0,100.0,KOTILA,HEMBY',
    '1.0,Tie,Vägen,5.0,7.0,,b,91.0,100.0,KOTILA,HEMBY',
  ]);
  expect(addresses).toEqual(['Tie 3a, Kotila', 'Tie 5-7b, Kotila']);
});

test('the town is the municipality, not the post office, where a border names it', async () => {
  const osm = new OsmSketch(origin);
  osm.border([squareAround([0, 0], 900)], { name: 'Suurkunta' });
  expect(housesOf(await read(rows.slice(0, 1), osm))).toMatchObject([
    { address: 'Tie 1, Suurkunta', district: 'Kotila' },
  ]);
});

test.skipIf(!hasSharedData)(
  "a file in the register's layout gives the houses of Helsinki's own",
  async () => {
    const housesIn = async (file: string) =>
      housesOf(
        await compile({
          [path.basename(file)]: await readFile(sharedPath('geodata', file)),
        }),
      );
    const known = new Map(
      (await housesIn('finland/addresses-helsinki.csv')).map(house => [
        house.address,
        house,
      ]),
    );
    const houses = await housesIn('ryhti-layout/open_address.csv.gz');
    const same = houses.filter(house => {
      const twin = known.get(house.address);
      return (
        twin?.postcode === house.postcode && metresBetween(twin, house) < 1
      );
    });
    expect(houses.length).toBeGreaterThan(3000);
    // The rest have only a Swedish name.
    expect(same.length / houses.length).toBeGreaterThan(0.98);
  },
);
