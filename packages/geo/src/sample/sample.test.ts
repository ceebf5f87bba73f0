import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { countBy, range } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createGeocoder } from '../geocoder';
import { lineCount, roadFlags, type Region } from '../region';
import { sampleRegions } from '../testing';
import { sampleAddresses, writeSampleSources } from '.';
import { finnishPlan } from './plans/finland';
import { lithuanianPlan } from './plans/lithuania';
import { drawMap } from './sample-map';
import { sampleFacts } from './testing';

const regions = await sampleRegions();
const [finland, lithuania] = regions as [Region, Region];

async function writtenFiles() {
  const dir = await mkdtemp(join(tmpdir(), 'cargo-ride-sample-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  await writeSampleSources(dir);
  const names = (await readdir(dir, { recursive: true }))
    .filter(name => name.includes('.'))
    .sort();
  return Promise.all(names.map(name => readFile(join(dir, name), 'base64')));
}

const roadsOf = ({ roads }: Region) =>
  range(lineCount(roads)).map(at => ({
    highway: roads.texts[roads.highway[at]!],
    maxHeightM: roads.maxHeightM[at]!,
    is: (flag: keyof typeof roadFlags) =>
      (roads.flags[at]! & roadFlags[flag]) !== 0,
  }));

function numbersOn({ streets, houses }: Region, name: string) {
  const { firstHouse, houseCount } = streets.find(
    street => street.name === name,
  )!;
  return range(houseCount).map(
    at => houses.texts[houses.number[firstHouse + at]!],
  );
}

const townsWith = ({ streets }: Region, name: string) =>
  streets
    .filter(street => street.name === name)
    .map(({ town }) => town)
    .sort();

test('the same bytes are written every time', async () => {
  const files = await writtenFiles();
  expect(files).toHaveLength(12);
  expect(await writtenFiles()).toEqual(files);
});

describe.each([
  {
    region: finland,
    plan: finnishPlan,
    village: 'Koivukoski',
    usedTwice: 'Kirkkokatu',
    gap: ['Tehtaankatu', 17] as const,
  },
  {
    region: lithuania,
    plan: lithuanianPlan,
    village: 'Beržiškės',
    usedTwice: 'Vilniaus g.',
    gap: ['Gedimino pr.', 26] as const,
  },
])(
  '$plan.demoCity',
  ({ region, plan, village, usedTwice, gap: [street, missing] }) => {
    const { terrain, roads, houses } = drawMap(plan);

    test('has thousands of addresses on dry land, and the builder keeps them all', () => {
      expect(houses.length).toBeGreaterThan(2000);
      expect(
        houses.filter(({ position }) => terrain.isWater(position)),
      ).toEqual([]);
      expect(region.houses.lat).toHaveLength(houses.length);
    });

    test('has named places, and a village that shares a street name with it', () => {
      expect(region.places.map(({ kind }) => kind)).toEqual(
        expect.arrayContaining([
          'town',
          'district',
          'village',
          'station',
          'furniture',
        ]),
      );
      expect(townsWith(region, usedTwice)).toEqual([village, plan.demoCity]);
      expect(region.demoCities).toEqual([plan.demoCity]);
    });

    test('lacks a house number between two that it has', () => {
      const numbers = numbersOn(region, street);
      expect(
        [-2, 0, 2].map(step => numbers.includes(String(missing + step))),
      ).toEqual([true, false, true]);
    });

    test('has bridges over its river, and a one-way street', () => {
      expect(
        roadsOf(region).filter(road => road.is('bridge')).length,
      ).toBeGreaterThan(2);
      expect(
        roads.some(({ tags }) => tags.oneway && tags.highway === 'residential'),
      ).toBe(true);
    });

    test('is no grid: no two square directions hold half of its roads', () => {
      const bearings = roads.flatMap(({ line }) =>
        terrain.stationsEvery(line, 100).map(({ bearing }) => bearing),
      );
      const byAngle = countBy(bearings, bearing =>
        Math.floor(((bearing + 360) % 90) / 15),
      );
      expect(
        Math.max(...Object.values(byAngle)) / bearings.length,
      ).toBeLessThan(0.5);
    });
  },
);

describe('Lokkilahti alone', () => {
  test('names every street in Swedish too', () => {
    expect(finland.streets.filter(({ altName }) => !altName)).toEqual([]);
  });

  test('has a motorway, a tunnel for all, and an underpass too low for a truck', () => {
    const roads = roadsOf(finland);
    expect(roads.map(({ highway }) => highway)).toContain('motorway');
    expect(
      roads
        .filter(road => road.is('tunnel'))
        .map(({ maxHeightM }) => maxHeightM)
        .sort(),
    ).toEqual([0, 3]);
  });

  test('has houses on an island', () => {
    const { terrain } = drawMap(finnishPlan);
    const { lng, lat } = sampleFacts.stops.island;
    const offshore = range(0, 360, 10).map(bearing =>
      terrain.ruler.destination([lng, lat], 600, bearing),
    );
    expect(offshore.every(position => terrain.isWater(position))).toBe(true);
  });
});

test('each address suggested to a newcomer is a house', () => {
  const geocoder = createGeocoder(regions);
  const found = sampleAddresses.map(
    address => geocoder.search(address).places[0]?.precision,
  );
  expect(found).toEqual(sampleAddresses.map(() => 'house'));
});
