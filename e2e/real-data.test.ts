import { hasSharedData } from '@cargo-ride/geo/testing';
import { quoteTo } from './testing/booking';
import { radio } from './testing/controls';
import { expect, test } from './testing/fixtures';

test.skip(!hasSharedData, 'Needs the real regions');
test.use({ onRealData: true, whereabouts: { lat: 60.1654, lng: 24.9404 } });

test('in Helsinki, Bulevardi 12 to Siilitie 9 is about 10 km, with three prices', async ({
  customer: { page },
}) => {
  const { pickup, dropoff } = await quoteTo(page, 'Siilitie 9');

  expect([pickup.address, dropoff.address]).toEqual([
    'Bulevardi 12, Helsinki',
    'Siilitie 9, Helsinki',
  ]);
  await expect(page.getByText(/^(9|10)(\.\d)?\skm/)).toBeVisible();
  await expect(radio(page, /€\d/)).toHaveCount(3);
});
