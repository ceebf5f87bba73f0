import { endpoints, metresBetween } from '@cargo-ride/contract';
import { expect, test } from 'vitest';
import { northOfPickup, trip, useFleet } from '../orders/testing/fleet';

const fleet = useFleet();

async function pins() {
  const user = await fleet.server.signIn();
  const query = { lat: String(trip.pickup.lat), lng: String(trip.pickup.lng) };
  return (await user.call(endpoints.listNearbyDrivers, { query })).drivers;
}

test('a pin is coarse and nameless, and its id soon changes', async () => {
  const position = northOfPickup(333);
  const driver = await fleet.driver({ awayM: 333 });
  const [pin] = await pins();
  expect(Object.keys(pin!).sort()).toEqual(['heading', 'id', 'lat', 'lng']);
  expect(pin!.lat).toBe(Number(position.lat.toFixed(3)));
  expect(metresBetween(pin!, position)).toBeLessThan(100);

  await fleet.wait(300);
  expect(await pins()).toEqual([]);
  await driver.report(position);
  expect((await pins())[0]!.id).not.toBe(pin!.id);
});

test('only the ten nearest free drivers are shown', async () => {
  await fleet.job();
  for (let km = 11; km > 0; km--) await fleet.driver({ awayM: km * 1000 });

  const kilometres = (await pins()).map(pin =>
    Math.round(metresBetween(pin, trip.pickup) / 1000),
  );
  expect(kilometres).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});
