import { endpoints } from '@cargo-ride/contract';
import {
  openSearch,
  placeRows,
  quoteAfter,
  quoteTo,
  routePill,
  shown,
  typeDropoff,
} from './testing/booking';
import { button, field, sheet } from './testing/controls';
import { expect, test, trip } from './testing/fixtures';

test('a saved place keeps its details, and is one tap from Home on any phone', async ({
  customer,
  openApp,
}) => {
  const { page } = customer;
  await quoteTo(page, 'Sahaajankatu 5 B');
  await button(page, /^Drop-off: /).click();
  await field(page, 'Note for the driver').fill('Dock 2');
  await button(page, 'Save this place').click();
  await field(sheet(page), 'Name').fill('Warehouse');
  await button(sheet(page), 'Save').click();
  await expect(button(page, 'Edit saved place')).toBeVisible();

  const other = await openApp({ account: customer, at: trip.pickup });
  await routePill(other).waitFor();
  const { dropoff } = await quoteAfter(other, () =>
    button(other, /^Warehouse/).click(),
  );
  expect(dropoff).toMatchObject({
    address: 'Sahaajankatu 5, Lokkilahti',
    unit: 'B',
    note: 'Dock 2',
  });
});

test('a recent place can be saved, edited whole and removed', async ({
  customer,
}) => {
  const { page } = customer;
  const readBook = () => customer.call(endpoints.getAddressBook);
  await quoteTo(page, 'Siilitie 9');
  await openSearch(page);
  await button(page, 'Manage places').click();

  await button(page, /^Siilitie 9, Recent/).click();
  await field(page, 'Name').fill('Shop');
  await field(page, 'Note for the driver').fill('Old code');
  await button(page, 'Save').click();

  await button(page, /^Shop/).click();
  await button(page, 'Change the address').click();
  await field(sheet(page), 'Address').fill('Torikatu 2 A 1');
  await button(sheet(page), /^Torikatu 2, stair A/)
    .first()
    .click();
  await expect(sheet(page)).toBeHidden();
  await field(page, 'Name').fill('Workshop');
  await field(page, 'Contact name').fill('Virtanen');
  await button(page, 'Save').click();
  await button(page, /^Workshop/).click();
  expect((await readBook()).saved).toEqual([
    {
      id: expect.any(String),
      name: 'Workshop',
      place: expect.objectContaining({ label: 'Torikatu 2', unit: 'A 1' }),
      contactName: 'Virtanen',
    },
  ]);

  await button(page, 'Remove').click();
  await button(page, 'Remove Siilitie 9').click();
  await expect(placeRows(page)).toHaveCount(0);
  expect(await readBook()).toEqual({ saved: [], recent: [] });
});

test('offline, recent places still work, and search and prices resume by themselves', async ({
  customer: { page },
}) => {
  const recent = button(page, /^Koulukatu 3, Recent/);
  await quoteTo(page, 'Koulukatu 3');
  await openSearch(page);
  await expect(recent).toBeVisible();
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await typeDropoff(page, 'ko');
  await expect(
    shown(page, 'Saved and recent places work offline'),
  ).toBeVisible();
  await expect(placeRows(page)).toHaveCount(1);

  await page.context().setOffline(false);
  await expect(placeRows(page).nth(1)).toBeVisible();
  await expect(placeRows(page).first()).toContainText('Recent');

  await page.context().setOffline(true);
  await recent.click();
  await expect(
    shown(page, 'The prices appear when the connection returns'),
  ).toBeVisible();
  const { dropoff } = await quoteAfter(page, () =>
    page.context().setOffline(false),
  );
  expect(dropoff.address).toBe('Koulukatu 3, Lokkilahti');
});
