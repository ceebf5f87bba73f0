import {
  metresBetween,
  timing,
  type Order,
  type Point,
} from '@cargo-ride/contract';
import type { Page } from '@playwright/test';
import {
  relayPhone,
  vehicle,
} from '../apps/server/src/modules/orders/testing/enrol-driver';
import { button, heading } from './testing/controls';
import { expect, test, trip, type Person } from './testing/fixtures';
import { placeOrder } from './testing/orders';
import {
  acceptedTrip,
  goOnline,
  readOrder,
  takeSteps,
  watchLinks,
} from './testing/trips';

const mark = (page: Page, name: string) =>
  page.getByRole('img', { name, exact: true });

/** How far the van is drawn from the pickup: 1 at the drop-off, at any zoom. */
async function vanProgress(page: Page) {
  const [van, pickup, dropoff] = await Promise.all(
    ['Vehicle', 'Pickup', 'Drop-off'].map(async name => {
      const { x, y, width, height } = (await mark(page, name).boundingBox())!;
      return { x: x + width / 2, y: y + height / 2 };
    }),
  );
  return (
    Math.hypot(van.x - pickup.x, van.y - pickup.y) /
    Math.hypot(dropoff.x - pickup.x, dropoff.y - pickup.y)
  );
}

async function driversDistance(customer: Person, order: Order, point: Point) {
  const { driverPosition } = await readOrder(customer, order);
  return metresBetween(driverPosition!, point);
}

test('check 8, driver details and tracking: photo, plate and a pin that glides', async ({
  server,
  customer,
  driver,
}) => {
  const { page } = customer;
  const order = await acceptedTrip(customer, driver);

  await expect(heading(page, 'Driver on the way')).toBeVisible();
  await expect(page.getByText(vehicle.plate)).toBeVisible();
  await expect(page.getByAltText('Test Driver')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );

  await takeSteps(driver, 'Arrived', 'Picked up');
  await expect.poll(() => vanProgress(page)).toBeLessThan(0.01);

  // From here the page's time moves only when told, so a slow machine drops no frames.
  await page.clock.pauseAt(Date.now() + 10_000);
  // Arrived sent a fix between beats, and a glide lasts only as long as the gap to the next.
  server.clock.advance(timing.jobFixIntervalS);
  await driver.page.context().setGeolocation({
    latitude: trip.dropoff.lat,
    longitude: trip.dropoff.lng,
  });
  await expect
    .poll(() => driversDistance(customer, order, trip.dropoff))
    .toBeLessThan(5);
  const sampleAfter = (ms: number) =>
    page.clock.runFor(ms).then(() => vanProgress(page));
  await expect.poll(() => sampleAfter(100)).toBeGreaterThan(0.01);

  let before = 0;
  for (let sample = 0; sample < 6; sample++) {
    const progress = await sampleAfter(400);
    expect(progress).toBeGreaterThan(before);
    expect(progress).toBeLessThan(before + 0.25);
    before = progress;
  }
  await expect.poll(() => sampleAfter(2000)).toBeCloseTo(1, 1);
});

test('check 9, SMS: Trip details opens the composer for the relay number', async ({
  customer,
  driver,
}) => {
  const { page } = customer;
  const opened = await watchLinks(page);
  await acceptedTrip(customer, driver);

  await button(page, 'Trip details').click();
  await expect(heading(page, 'Trip details')).toBeVisible();
  await button(page, 'SMS').click();
  await expect.poll(() => opened).toEqual([`sms:${relayPhone}`]);
});

test('offline, the trip keeps its last position and catches up on return', async ({
  customer,
  driver,
}) => {
  const { page } = customer;
  await acceptedTrip(customer, driver);
  const van = mark(page, 'Vehicle');
  await expect(van).toBeVisible();

  await page.context().setOffline(true);
  await expect(
    page.getByText(/Reconnecting.*last known position/),
  ).toBeVisible();
  await expect(van).toBeVisible();

  await takeSteps(driver, 'Arrived');
  await page.context().setOffline(false);
  await expect(heading(page, 'Driver has arrived')).toBeVisible();
  await expect(page.getByText(/Reconnecting/)).toBeHidden();
});

test("the demo's simulated position sets off for the pickup", async ({
  customer,
  driver,
}) => {
  await goOnline(driver, { simulated: true });
  const order = await placeOrder(customer);
  await takeSteps(driver, 'Accept');

  const metresLeft = () => driversDistance(customer, order, trip.pickup);
  await expect.poll(metresLeft).toBeLessThan((await metresLeft()) - 50);
});
