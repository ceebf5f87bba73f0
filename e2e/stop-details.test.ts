import { metresBetween } from '@cargo-ride/contract';
import type { Page } from '@playwright/test';
import {
  quoteAfter,
  quoteTo,
  routePill,
  shown,
  typeDropoff,
} from './testing/booking';
import { button, field, heading } from './testing/controls';
import { expect, test, trip } from './testing/fixtures';

const pin = (page: Page) => page.getByRole('img', { name: 'Pin', exact: true });

async function dragPin(page: Page, right: number, down: number) {
  await pin(page).hover({ position: { x: 22, y: 22 } });
  const { x, y } = (await pin(page).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 22 + right, y + 22 + down, { steps: 4 });
  await page.mouse.up();
}

const confirm = (page: Page, name = 'Confirm drop-off') =>
  quoteAfter(page, () => button(page, name).click());

async function openDropoffDetails(page: Page) {
  await routePill(page).click();
  await button(page, 'Drop-off pin and details').click();
}

test('a nudge keeps the address, and a longer move relabels it', async ({
  customer: { page },
}) => {
  const door = (await quoteTo(page, 'Siilitie 9')).dropoff;

  await openDropoffDetails(page);
  await dragPin(page, 0, 60);
  const nudged = (await confirm(page)).dropoff;
  expect(nudged.address).toBe(door.address);
  expect(metresBetween(door, nudged)).toBeGreaterThan(10);

  await openDropoffDetails(page);
  await dragPin(page, 0, 150);
  await expect(shown(page, 'The pin has left Siilitie 9')).toBeVisible();
  const moved = (await confirm(page)).dropoff;
  expect(metresBetween(door, moved)).toBeGreaterThan(50);
  expect(moved.address).not.toBe(door.address);
});

test('a missing number asks for the pin, and its details survive a restart', async ({
  customer: { page },
}) => {
  await typeDropoff(page, 'Tehtaankatu 17 A 4');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'We placed it between 15 and 19')).toBeVisible();
  await expect(field(page, 'Stair, flat')).toHaveValue('A 4');

  await field(page, 'Note for the driver').fill('3rd floor');
  await field(page, 'Contact phone').fill('040 12');
  await button(page, 'Confirm drop-off').click();
  await expect(shown(page, 'Check the phone number')).toBeVisible();
  await field(page, 'Contact phone').fill('040 123 4567');
  await expect(shown(page, 'Check the phone number')).toBeHidden();

  await page.reload();
  await button(page, 'Where to?').click();
  await button(page, 'See prices').click();
  expect((await confirm(page)).dropoff).toMatchObject({
    address: 'Tehtaankatu 17, Lokkilahti',
    unit: 'A 4',
    note: '3rd floor',
    contactPhone: '+358401234567',
  });
});

test('a coarse fix is checked too, and takes nothing from the drop-off', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    account: await server.addCustomer(),
    at: { ...trip.pickup, accuracyM: 400 },
  });
  await typeDropoff(page, 'Tehtaankatu 17 A 4');
  await page.keyboard.press('Enter');
  await button(page, 'Confirm drop-off').click();

  await expect(shown(page, 'Your location is only approximate')).toBeVisible();
  const { pickup } = await confirm(page, 'Confirm pickup');
  expect(pickup).toEqual({
    ...trip.pickup,
    address: 'Bulevardi 12, Lokkilahti',
  });
});

test('a town whose streets the map lacks keeps the typed text, and needs a pin', async ({
  customer: { page },
}) => {
  await typeDropoff(page, '');
  await page.keyboard.type('Koulukatu 3, Haukivaara');
  await page.keyboard.press('Enter');
  await expect(
    shown(page, 'Our map of Haukivaara does not have Koulukatu 3'),
  ).toBeVisible();
  await expect(button(page, 'Confirm drop-off')).toBeDisabled();

  await expect(pin(page)).toBeVisible();
  await page.mouse.click(250, 250);
  await expect(heading(page, 'Koulukatu 3')).toBeVisible();
  expect((await confirm(page)).dropoff.address).toBe('Koulukatu 3, Haukivaara');
});

test('the map opens on a street that was just picked', async ({
  customer: { page },
}) => {
  await typeDropoff(page, 'siilit');
  await button(page, /^Siilitie,/).click();
  await button(page, 'On map').click();
  expect((await confirm(page)).dropoff.street).toBe('Siilitie');
});
