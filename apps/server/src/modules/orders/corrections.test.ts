import {
  endpoints,
  type Order,
  type StopCorrection,
} from '@cargo-ride/contract';
import { sampleDoor, sampleFacts } from '@cargo-ride/geo/sample/testing';
import { expect, test } from 'vitest';
import { refusal, trip, useFleet } from './testing/fleet';

const fleet = useFleet();
const entrance = { kind: 'staircase', ref: 'B' } as const;
const stops = {
  ...trip,
  dropoff: { ...trip.dropoff, entrance, unit: 'B 7', note: 'Code 1379' },
};

const correction = ({ id }: Order, body: StopCorrection) => ({
  params: { id },
  body: { ...body, role: 'dropoff' as const },
});

test("a correction replaces a stop's details, and the driver is told", async () => {
  const { customer, driver, order } = await fleet.job([], { stops });
  const details = {
    unit: 'b 9',
    contactName: 'Rasa',
    contactPhone: '+37061234567',
  };
  const toldBefore = (await driver.heard('driver:changed')).length;

  const corrected = await customer.call(
    endpoints.correctStop,
    correction(order, { ...details, note: '' }),
  );
  expect(corrected).toMatchObject({
    pickup: order.pickup,
    quoteAmount: order.quoteAmount,
  });
  expect(corrected.dropoff).toEqual({ ...trip.dropoff, entrance, ...details });
  expect(await driver.heard('driver:changed')).toHaveLength(toldBefore + 1);
  const { job } = await driver.state();
  expect(job!.dropoff).toEqual({
    ...corrected.dropoff,
    correctedAt: fleet.server.clock.now().toISOString(),
  });
  expect(job!.pickup.correctedAt).toBeUndefined();

  expect(
    await customer.call(endpoints.correctStop, correction(order, details)),
  ).toEqual(corrected);
});

test('a flat in another staircase moves the pin to its door', async () => {
  const customer = await fleet.customer();
  const house = sampleDoor('Bulevardi', '20');
  const doors = fleet.server.services.geocoder.entrances(house);
  const atDoor = (letter: string, unit: string) => {
    const { lat, lng, ...door } = doors.find(({ ref }) => ref === letter)!;
    return { ...house, lat, lng, entrance: door, unit };
  };
  const order = await customer.order({
    stops: { ...sampleFacts.trips.finnish, dropoff: atDoor('C', 'C 26') },
  });

  const { dropoff } = await customer.call(
    endpoints.correctStop,
    correction(order, { unit: 'a 2' }),
  );
  expect(dropoff).toEqual({ ...order.dropoff, ...atDoor('A', 'a 2') });
  await customer.cancel(order);
});

test('a flat in a staircase that the map lacks drops the old door', async () => {
  const { customer, order } = await fleet.job([], { stops });
  const { dropoff } = await customer.call(
    endpoints.correctStop,
    correction(order, { unit: 'C 31' }),
  );
  expect(dropoff).toEqual({ ...trip.dropoff, unit: 'C 31' });
});

test('only its customer corrects an order, and only while it is active', async () => {
  const { customer, driver, order } = await fleet.job();
  const request = correction(order, { note: 'Ring twice' });
  await expect(
    driver.call(endpoints.correctStop, request),
  ).rejects.toMatchObject(refusal('not_found', 404));
  await customer.cancel(order);
  await expect(
    customer.call(endpoints.correctStop, request),
  ).rejects.toMatchObject(refusal('wrong_order_status'));
});
