import { metresBetween } from '@cargo-ride/contract';
import type { Page } from '@playwright/test';
import {
  openSearch,
  quoteAfter,
  quoteTo,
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

const openDropoffDetails = (page: Page) => button(page, /^Drop-off: /).click();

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
  await confirm(page);

  await page.reload();
  await button(page, 'Where to?').click();
  const { dropoff } = await quoteAfter(page, () =>
    button(page, 'See prices').click(),
  );
  expect(dropoff).toMatchObject({
    precision: 'interpolated',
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
  expect(pickup).toMatchObject({
    ...trip.pickup,
    address: 'Bulevardi 12, Lokkilahti',
  });
});

test('a town whose streets the map lacks keeps the typed text and its pin, also when a flat is added', async ({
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
  const pinned = (await confirm(page)).dropoff;
  expect(pinned.address).toBe('Koulukatu 3, Haukivaara');

  await openSearch(page);
  await field(page, 'Drop-off').press('End');
  await page.keyboard.type(' rappu B as 4');
  const { dropoff } = await quoteAfter(page, () =>
    page.keyboard.press('Enter'),
  );
  expect(dropoff).toEqual({ ...pinned, unit: 'B 4' });
});

test('the map opens on a street that was just picked', async ({
  customer: { page },
}) => {
  await typeDropoff(page, 'siilit');
  await button(page, /^Siilitie,/).click();
  await button(page, 'On map').click();
  expect((await confirm(page)).dropoff.street).toBe('Siilitie');
});

test('a typed staircase and a tapped door each set the pin', async ({
  customer: { page },
}) => {
  const typed = (await quoteTo(page, 'Bulevardi 20 B 14')).dropoff;
  expect(typed.entrance).toMatchObject({ ref: 'B' });

  await openDropoffDetails(page);
  await button(page, 'Door C').click();
  await expect(field(page, 'Stair, flat')).toHaveValue('C 14');
  const tapped = (await confirm(page)).dropoff;
  expect(tapped).toMatchObject({ unit: 'C 14', entrance: { ref: 'C' } });
  expect(metresBetween(typed, tapped)).toBeGreaterThan(3);

  await openDropoffDetails(page);
  await button(page, 'Door B').waitFor();
  await field(page, 'Stair, flat').fill('B 15');
  expect((await confirm(page)).dropoff).toEqual({ ...typed, unit: 'B 15' });
});
