import { timing } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import { button, heading } from './testing/controls';
import { expect, test } from './testing/fixtures';
import { placeOrder } from './testing/orders';
import {
  goOnline,
  inEuros,
  readOrder,
  takeSteps,
  watchLinks,
} from './testing/trips';

// The Lithuanian town takes cash.
const trip = sampleFacts.trips.lithuanian;
test.use({
  whereabouts: { lat: trip.pickup.lat + 0.01, lng: trip.pickup.lng },
});

test('a whole cash trip, from the offer to the earnings', async ({
  driver,
  server,
}) => {
  const { page } = driver;
  const customer = await server.addCustomer();
  const pickup = {
    ...trip.pickup,
    unit: '12',
    note: 'Gate code 4821',
    contactPhone: '+37061234567',
  };
  const links = await watchLinks(page);
  await goOnline(driver);
  const order = await placeOrder(customer, {
    stops: { ...trip, pickup },
    paymentType: 'cash',
    goodsNote: 'A piano stool',
  });
  const { waitFreeSec, perMin } = order.tariff;
  const amount = order.quoteAmount + 3 * perMin;

  await test.step('the offer shows the fare, and no notes', async () => {
    await expect(page.getByText(inEuros(order.quoteAmount))).toBeVisible();
    await expect(page.getByText(pickup.note)).toBeHidden();
    await takeSteps(driver, 'Accept');
  });

  await test.step('the job shows the details, and opens navigation', async () => {
    await expect(page.getByText(/flat: 12\sGate code 4821/)).toBeVisible();
    await expect(page.getByText('A piano stool')).toBeVisible();
    await expect(button(page, 'Call +370 612 34567')).toBeEnabled();
    await button(page, 'Navigate').click();
    await expect
      .poll(() => links)
      .toEqual([expect.stringContaining(pickup.lat.toFixed(5))]);
  });

  await test.step('Arrived is refused from afar', async () => {
    await button(page, 'Arrived').click();
    await expect(page.getByText(/not at the pickup yet/)).toBeVisible();
  });

  await test.step('a restart at the pickup opens the job again', async () => {
    await page
      .context()
      .setGeolocation({ latitude: pickup.lat, longitude: pickup.lng });
    await page.reload();
    await expect
      .poll(() => readOrder(customer, order))
      .toMatchObject({ driverPosition: { lat: pickup.lat } });
    await takeSteps(driver, 'Arrived');
  });

  await test.step('the cash to collect takes in the waiting', async () => {
    // In stretches, each with a fix, or the driver would count as silent.
    for (let stretch = 0; stretch < 3; stretch++) {
      server.clock.advance((waitFreeSec + 3 * 60) / 3);
      const now = server.clock.now().toISOString();
      await expect
        .poll(
          async () =>
            (await readOrder(customer, order)).driverPosition!.at >= now,
        )
        .toBe(true);
    }
    await takeSteps(driver, 'Picked up');
    await page.context().setGeolocation({
      latitude: trip.dropoff.lat,
      longitude: trip.dropoff.lng,
    });
    await expect
      .poll(() => readOrder(customer, order))
      .toMatchObject({ driverPosition: { lat: trip.dropoff.lat } });
    await button(page, 'Delivered').click();
    await expect(
      heading(page, `Collect ${inEuros(amount)} in cash`),
    ).toBeVisible();
    await takeSteps(driver, 'Cash received');
  });

  expect(await readOrder(customer, order)).toMatchObject({
    finalAmount: amount,
    payments: [{ state: 'captured', amount }],
  });
  await button(page, 'Earnings').click();
  await expect(page.getByText(inEuros(amount))).toHaveCount(2);
});

test('an offer goes when it is declined, and when its time is up', async ({
  driver,
  server,
}) => {
  const { page } = driver;
  const customer = await server.addCustomer();
  await goOnline(driver);

  await placeOrder(customer, { stops: trip });
  await takeSteps(driver, 'Decline');
  const order = await placeOrder(customer, { stops: trip });
  await expect(heading(page, 'New offer')).toBeVisible();
  server.clock.advance(timing.offerS);

  await expect(page.getByText('Waiting for offers')).toBeVisible();
  expect(await readOrder(customer, order)).toMatchObject({
    status: 'matching',
  });
});
