import { endpoints } from '@cargo-ride/contract';
import { sampleDoor, sampleFacts } from '@cargo-ride/geo/sample/testing';
import { expect, test } from 'vitest';
import { useFleet } from '../orders/testing/fleet';

const fleet = useFleet();

test("a building's doors are listed, and each has the price of its address", async () => {
  const user = await fleet.server.signIn();
  const { lat, lng, address } = sampleDoor('Bulevardi', '20');
  const { entrances } = await user.call(endpoints.listEntrances, {
    query: { lat, lng },
  });
  expect(entrances.map(({ ref }) => ref).sort()).toEqual(['A', 'B', 'C']);

  const amountsFrom = async pickup => {
    const body = { pickup, dropoff: sampleFacts.trips.finnish.dropoff };
    const { options } = await user.call(endpoints.createQuote, { body });
    return options.map(({ amount }) => amount);
  };
  const amounts = await amountsFrom({ lat, lng, address });
  for (const door of entrances)
    expect(
      await amountsFrom({ lat: door.lat, lng: door.lng, address }),
    ).toEqual(amounts);
});
