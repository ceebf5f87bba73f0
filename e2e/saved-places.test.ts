import { endpoints } from '@cargo-ride/contract';
import {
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
  await routePill(page).click();
  await button(page, 'Drop-off pin and details').click();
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

test('a recent place can be saved, renamed and removed, and recents cleared', async ({
  customer,
}) => {
  const { page } = customer;
  const readBook = () => customer.call(endpoints.getAddressBook);
  async function name(row: RegExp, text: string) {
    await button(page, row).click();
    await field(sheet(page), 'Name').fill(text);
    await button(sheet(page), 'Save').click();
    await expect(sheet(page)).toBeHidden();
  }
  await quoteTo(page, 'Siilitie 9');
  await routePill(page).click();
  await button(page, 'Manage places').click();

  await name(/^Siilitie 9, Recent/, 'Shop');
  await name(/^Shop/, 'Workshop');
  expect((await readBook()).saved).toMatchObject([
    { name: 'Workshop', place: { label: 'Siilitie 9' } },
  ]);

  await button(page, /^Workshop/).click();
  await button(sheet(page), 'Remove').click();
  await expect(sheet(page)).toBeHidden();
  await button(page, 'Clear recent places').click();
  await expect(placeRows(page)).toHaveCount(0);
  expect(await readBook()).toEqual({ saved: [], recent: [] });
});

test('offline, recent places still work, and search and prices resume by themselves', async ({
  customer: { page },
}) => {
  const recent = button(page, /^Koulukatu 3, Recent/);
  await quoteTo(page, 'Koulukatu 3');
  await routePill(page).click();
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
