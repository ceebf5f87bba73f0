import { endpoints, formatNear } from '@cargo-ride/contract';
import { sampleDoor } from '@cargo-ride/geo/sample/testing';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';

const server = useTestServer();
const door = sampleDoor('Bulevardi', '12');
const near = formatNear(door);
const house = { street: 'Bulevardi', houseNumber: '12' };

test.each([near, near.replace(',', ', '), '', undefined])(
  'search finds a door, with near = %j',
  async hint => {
    const user = await server.signIn();
    const { places } = await user.call(endpoints.searchPlaces, {
      query: { q: 'bulevardi 12 b 7 lokkilahti', near: hint },
    });
    expect(places[0]).toMatchObject({
      ...house,
      unit: 'B 7',
      precision: 'house',
    });
  },
);

test.each(['', undefined])('search for %j finds nothing', async q => {
  const user = await server.signIn();
  expect(await user.call(endpoints.searchPlaces, { query: { q } })).toEqual({
    places: [],
  });
});

test('a point is named, and stays where it was put', async () => {
  const user = await server.signIn();
  const point = { lat: door.lat + 0.00001, lng: door.lng };
  const query = { lat: String(point.lat), lng: String(point.lng) };
  const { place } = await user.call(endpoints.namePoint, { query });
  expect(place).toMatchObject({ ...house, ...point });
});

test("a pasted message gives its stops in the text's order", async () => {
  const user = await server.signIn();
  const text = 'Pick up from Bulevardi 12 and deliver to Siilitie 9';
  const { stops } = await user.call(endpoints.parseMessage, {
    body: { text, near },
  });
  expect(stops).toMatchObject([
    { role: 'pickup', place: house },
    { role: 'dropoff', place: { street: 'Siilitie' } },
  ]);
});

test('a tile needs no session, and is not sent twice', async () => {
  const url = `${server.url}/tiles/10/585/295.pbf`;
  const tile = await fetch(url);
  expect(await tile.text()).toContain('roads');
  const headers = { 'If-None-Match': tile.headers.get('ETag') ?? '' };
  expect((await fetch(url, { headers })).status).toBe(304);
});

test.each([
  ['10/0/0.pbf', 204],
  ['16/0/0.pbf', 404],
  ['1/2/0.pbf', 404],
  ['1/-1/0.pbf', 404],
])('tile %s answers %i', async (path, status) => {
  expect((await fetch(`${server.url}/tiles/${path}`)).status).toBe(status);
});
