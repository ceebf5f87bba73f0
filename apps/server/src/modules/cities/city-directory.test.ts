import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { cityAt, listServedCities } from './city-directory';
import { setUpCity } from './city-setup';

const server = useTestServer();

const square = (lng: number, half: number) => [
  [lng - half, 63 - half],
  [lng + half, 63 - half],
  [lng + half, 63 + half],
  [lng - half, 63 + half],
  [lng - half, 63 - half],
];

beforeAll(async () => {
  const borders = {
    County: [[square(25, 1), square(25, 0.2)], [square(28, 0.1)]],
    Enclave: [[square(25, 0.1)]],
    Town: [[square(26, 0.3)]],
    Borough: [[square(26, 0.1)]],
  };
  for (const [name, coordinates] of Object.entries(borders)) {
    await setUpCity(
      server.db,
      { name, polygon: { type: 'MultiPolygon', coordinates } },
      async () => [],
    );
  }
});

test.each([
  ['inside a border', 'County', 24.5],
  ['in a detached part', 'County', 28],
  ['in a hole', undefined, 25.15],
  ['in a city within the hole', 'Enclave', 25],
  ['where two overlap', 'Town', 25.8],
  ['where three overlap', 'Borough', 25.95],
  ['outside them all', undefined, 27],
])('a pickup %s is served by %s', async (_, name, lng) => {
  expect(
    cityAt(await listServedCities(server.db), { lat: 63, lng })?.name,
  ).toBe(name);
});
