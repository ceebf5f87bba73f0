import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { endpoints, type Point } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import { cachedRegionsDir } from '@cargo-ride/geo/testing';
import { bboxPolygon } from '@turf/bbox-polygon';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { scratchDir } from '../../testing/scratch-dir';
import { useTestServer } from '../../testing/test-server';
import { cityCommand } from './city';
import { runCommand } from './testing/run-command';

const server = useTestServer();
const { finnish, lithuanian, outOfTown } = sampleFacts.trips;
const fromVillage = { pickup: outOfTown.dropoff, dropoff: outOfTown.pickup };

let mode: string;
beforeEach(() => void (mode = 'serve'));

vi.mock('../with-core', () => ({
  withCore:
    (command: (core: object, ...args: unknown[]) => unknown) =>
    (...args: unknown[]) => {
      const settings = {
        ...server.core.settings,
        regionsDir: cachedRegionsDir('sample'),
      };
      return command({ ...server.core, settings, mode }, ...args);
    },
}));

const city = (args: string) => runCommand(cityCommand, ...args.split(' '));

const quote = async (body: typeof finnish) =>
  (await server.signIn()).call(endpoints.createQuote, { body });

async function geoJsonFile(content: unknown) {
  const file = join(await scratchDir(), 'border.geojson');
  await writeFile(file, JSON.stringify(content));
  return file;
}

const squareAround = ({ lat, lng }: Point) =>
  bboxPolygon([lng - 0.001, lat - 0.001, lng + 0.001, lat + 0.001]);

describe('city set', () => {
  test('adds a municipality by either name, and the next quote serves it', async () => {
    await expect(quote(fromVillage)).rejects.toMatchObject({
      reason: 'outside_service_area',
    });
    await city('set bjorkfors --base-fare 450');

    expect(await city('list')).toMatch(/Koivukoski.*small_van van box_truck/);
    expect(await quote(fromVillage)).toMatchObject({
      tariff: { baseFare: 450, perKm: 120 },
      paymentTypes: expect.arrayContaining(['cash']),
    });
  });

  test('changes what is named and keeps the rest', async () => {
    const before = await quote(finnish);
    await city('set LOKKILAHTI --per-km 95 --per-min 0 --wait-free-sec 60');
    await city(
      'set Måsvik --free-cancel-sec 30 --cancel-fee-accepted 1 --cancel-fee-arrived 2',
    );

    expect(await quote(finnish)).toMatchObject({
      paymentTypes: before.paymentTypes,
      tariff: {
        baseFare: 300,
        perKm: 95,
        perMin: 0,
        waitFreeSec: 60,
        freeCancelSec: 30,
        cancelFeeAccepted: 1,
        cancelFeeArrived: 2,
      },
    });
  });

  test('takes a time zone by its name, and no other', async () => {
    expect(await city('show Liepiškis')).toContain('Europe/Vilnius');
    await city('set Liepiškis --time-zone Europe/Riga');

    expect(await city('show Liepiškis')).toContain('Europe/Riga');
    await expect(city('set Liepiškis --time-zone Vilnius')).rejects.toThrow(
      'IANA',
    );
  });

  test('slows every class by its time factor, on the same route', async () => {
    const before = await quote(finnish);
    await city('set Lokkilahti --time-factor 1,5');

    expect((await quote(finnish)).options).toMatchObject(
      before.options.map(({ distanceM, durationS }) => ({
        distanceM,
        durationS: expect.closeTo(durationS * 1.5, -0.5),
      })),
    );
  });

  test('takes a border from a file, or from a municipality', async () => {
    const back = { pickup: lithuanian.dropoff, dropoff: lithuanian.pickup };
    await city(
      `set liepiskis --polygon ${await geoJsonFile(squareAround(lithuanian.pickup))}`,
    );

    expect((await quote(lithuanian)).options).toHaveLength(3);
    await expect(quote(back)).rejects.toMatchObject({
      reason: 'outside_service_area',
    });

    await city('set liepiskis --municipality Liepiškis');
    expect((await quote(back)).options).toHaveLength(3);
  });

  test('refuses a city without cash where no processor can take its money', async () => {
    await expect(city('set Liepiškis --no-cash')).rejects.toThrow(
      'must take cash',
    );
    expect((await quote(lithuanian)).paymentTypes).toContain('cash');

    mode = 'demo';
    await city('set Liepiškis --no-cash');
    expect((await quote(lithuanian)).paymentTypes).not.toContain('cash');
  });

  test.each([
    [squareAround({ lat: 25.95, lng: 60.4 }), /swapped/],
    [{ type: 'FeatureCollection', features: [] }, /holds no polygon/],
    [{ type: 'Point', coordinates: [25.95, 60.4] }, /polygon/],
  ])('refuses a file that is no border (%#)', async (content, message) => {
    await expect(
      city(`set Port --polygon ${await geoJsonFile(content)}`),
    ).rejects.toThrow(message);
    expect(await city('list')).not.toContain('Port');
  });
});

describe('city class', () => {
  test('changes one class', async () => {
    await city(
      'class Lokkilahti van --multiplier 1,15 --max-kg 900 --volume-m3 8.5',
    );
    await city(
      'class Lokkilahti van --load-space-cm 300x160x180 --pallets 2 --tail-lift',
    );
    await city(
      'class Lokkilahti van --height-m 2.5 --weight-t 3.2 --top-speed-kmh 100',
    );

    expect((await quote(finnish)).options).toMatchObject([
      { multiplier: 1 },
      {
        multiplier: 1.15,
        maxKg: 900,
        volumeM3: 8.5,
        loadSpaceCm: { length: 300, width: 160, height: 180 },
        pallets: 2,
        tailLift: true,
      },
      { multiplier: 2.2 },
    ]);
    expect(await city('show Lokkilahti')).toMatch(
      / van .*300x160x180.* 2\.5 .* 3\.2 .* 100 /,
    );
  });

  test('withdraws any class but the last', async () => {
    await city('class Liepiškis small_van --no-offered');
    await city('class Liepiškis van --no-offered');
    await expect(
      city('class Liepiškis box_truck --no-offered'),
    ).rejects.toThrow('must offer a class');
    await city('class Liepiškis small_van --offered');

    expect((await quote(lithuanian)).options).toMatchObject([
      { classCode: 'small_van' },
      { classCode: 'box_truck' },
    ]);
  });
});

test('a closed city gives no quotes until it opens', async () => {
  await city('close Lokkilahti');
  await expect(quote(finnish)).rejects.toMatchObject({
    reason: 'outside_service_area',
    cities: expect.not.arrayContaining(['Lokkilahti']),
  });

  await city('open Lokkilahti');
  expect((await quote(finnish)).options).toHaveLength(3);
});

test.each([
  ['set Tallinn', 'No region has a municipality named Tallinn'],
  ['set Port --polygon missing.geojson', 'missing.geojson'],
  [
    'set Port --polygon a.geojson --municipality Lokkilahti',
    'cannot be used with',
  ],
  ['set Lokkilahti --base-fare 3.00', 'Expected whole cents'],
  ['set Lokkilahti --per-km 10001', 'Expected whole cents from 0 to 10000'],
  ['class Lokkilahti van --multiplier 1.2345', 'three decimals at most'],
  ['class Lokkilahti van --load-space-cm 300x160', 'such as 290x170x185'],
  ['class Lokkilahti bus', 'small_van, van, box_truck'],
  ['close Tallinn', 'There is no city named Tallinn'],
])('city %s is refused with its cause', async (args, message) => {
  await expect(city(args)).rejects.toThrow(message);
});
