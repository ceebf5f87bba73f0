import { metresBetween } from '@cargo-ride/contract';
import type { Locator } from '@playwright/test';
import { relayPhone, vehicle } from '../apps/server/src/modules/orders/testing/enrol-driver';
import { button, heading } from './testing/controls';
import { expect, test, trip } from './testing/fixtures';
import { acceptedTrip, goOnline, openTrip, readOrder, takeSteps } from './testing/trips';


/** The mark's height on screen at each frame, from when it sets off until it rests. */
const sampleGlide = (mark: Locator) =>
  mark.evaluate(async element => {
    const read = () => ({ y: element.getBoundingClientRect().y, at: performance.now() });
    const samples = [read()];
    while (samples.length < 2 || performance.now() - samples.at(-1)!.at < 2000) {
      await new Promise(requestAnimationFrame);
      if (read().y !== samples.at(-1)!.y) samples.push(read());
    }
    return samples;
  });

test('check 8, driver details and tracking: photo, plate and a pin that glides', async ({ customer, driver }) => {
  const { page } = customer;
  await acceptedTrip(customer, driver);

  await expect(heading(page, 'Driver on the way')).toBeVisible();
  await expect(page.getByText(vehicle.plate)).toBeVisible();
  await expect(page.getByAltText('Test Driver')).not.toHaveJSProperty('naturalWidth', 0);

  // With the goods aboard the camera holds the whole route, so only the pin moves.
  await takeSteps(driver, 'Arrived', 'Picked up');
  await page.reload();
  await button(page, /^Goods on the way/).click();
  const van = page.getByRole('img', { name: 'Vehicle' });
  await expect(van).toBeVisible();

  const [[start, ...moves]] = await Promise.all([
    sampleGlide(van),
    driver.page.context().setGeolocation({ latitude: trip.pickup.lat + 0.005, longitude: trip.pickup.lng }),
  ]);
  const end = moves.at(-1)!;
  const heights = moves.map(({ y }) => y);
  expect(start!.y - end.y).toBeGreaterThan(20);
  expect(heights).toEqual(heights.toSorted((a, b) => b - a));
  expect(moves.length).toBeGreaterThan(10);
  expect(end.at - moves[0]!.at).toBeGreaterThan(1000);
});

test('check 9, SMS: Trip details opens the composer for the relay number', async ({ customer, driver }) => {
  const { page } = customer;
  const opened: string[] = [];
  await page.exposeFunction('noteLink', (url: string) => opened.push(url));
  await page.evaluate('void (window.open = noteLink)');
  await acceptedTrip(customer, driver);

  await button(page, 'Trip details').click();
  await expect(heading(page, 'Trip details')).toBeVisible();
  await button(page, 'SMS').click();
  await expect.poll(() => opened).toEqual([`sms:${relayPhone}`]);
});

test('offline, the trip keeps its last position and catches up on return', async ({ customer, driver }) => {
  const { page } = customer;
  await acceptedTrip(customer, driver);
  const van = page.getByRole('img', { name: 'Vehicle' });
  await expect(van).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText(/Reconnecting.*last known position/)).toBeVisible();
  await expect(van).toBeVisible();

  await takeSteps(driver, 'Arrived');
  await page.context().setOffline(false);
  await expect(heading(page, 'Driver has arrived')).toBeVisible();
  await expect(page.getByText(/Reconnecting/)).toBeHidden();
});

test("the demo's simulated position drives to the pickup", async ({ customer, driver }) => {
  await goOnline(driver, { simulated: true });
  const order = await openTrip(customer);
  await takeSteps(driver, 'Accept');

  await expect(async () => {
    const { driverPosition } = await readOrder(customer, order);
    expect(metresBetween(driverPosition!, trip.pickup)).toBeLessThan(5);
  }).toPass({ timeout: 60_000 });
});
