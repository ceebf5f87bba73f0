import { sampleDoor } from '@cargo-ride/geo/sample/testing';
import {
  holdRequests,
  openSearch,
  placeRows,
  quoteAfter,
  quoteTo,
  routePill,
  shown,
  typeDropoff,
} from './testing/booking';
import { button, field, heading, radio, sheet } from './testing/controls';
import { expect, test, trip } from './testing/fixtures';

test('check 2, location denied: a banner appears, and a typed pickup reaches Quote', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: await server.addCustomer() });
  await expect(shown(page, 'Location access is off')).toBeVisible();

  await button(page, 'Where to?').click();
  await field(page, 'Drop-off').fill('silitie 9');
  await button(page, /^Siilitie 9,/).click();
  await expect(field(page, 'Pickup')).toBeFocused();
  await page.keyboard.type('bulevardi 12');
  await page.keyboard.press('Enter');

  await expect(button(page, /^Pickup: Bulevardi 12, Lokkilahti/)).toBeVisible();
  await expect(button(page, /^Drop-off: Siilitie 9, Lokkilahti/)).toBeVisible();
  await expect(radio(page, /€\d/)).toHaveCount(3);
});

for (const [phone, town] of [
  ['+358401234567', 'Lokkilahti'],
  ['+37061234567', 'Liepiškis'],
  ['+46701234567', 'Liepiškis'],
]) {
  test(`with location off, ${phone} searches in ${town} first`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp({
      account: await server.addCustomer({ phone }),
    });
    await button(page, 'Where to?').click();
    await field(page, 'Drop-off').fill('kal');

    await expect(placeRows(page).first()).toContainText(town);
  });
}

test('a picked street waits for its number, and keeps its town', async ({
  customer: { page },
}) => {
  await typeDropoff(page, 'kirkkok');
  await button(page, /^Kirkkokatu,.*Koivukoski/).click();
  await expect(field(page, 'Drop-off')).toHaveValue('Kirkkokatu ');
  await expect(field(page, 'Drop-off')).toBeFocused();

  await page.keyboard.type('5 B 7');
  const { dropoff } = await quoteAfter(page, () =>
    page.keyboard.press('Enter'),
  );
  expect(dropoff).toMatchObject({
    address: 'Kirkkokatu 5, Koivukoski',
    unit: 'B 7',
    lng: expect.closeTo(sampleDoor('Kirkkokatu', '5', 'Koivukoski').lng, 4),
  });
});

test('an address can be entered by keyboard alone', async ({
  customer: { page },
}) => {
  await typeDropoff(page, 'kauppakart');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Type the house number')).toBeVisible();

  await page.keyboard.type('7');
  const { dropoff } = await quoteAfter(page, () =>
    page.keyboard.press('Enter'),
  );
  expect(dropoff.address).toBe('Kauppakartanonkatu 7, Lokkilahti');
});

test('a door, floor and code typed with the address reach the driver', async ({
  customer: { page },
}) => {
  await typeDropoff(page, 'Siilitie 9');
  await page.keyboard.type(' ovi 2, 3. krs, koodi 4821');
  const { dropoff } = await quoteAfter(page, () =>
    page.keyboard.press('Enter'),
  );
  expect(dropoff).toMatchObject({ unit: 'ovi 2', note: '3. krs, koodi 4821' });
});

test('while a reply is late the list stays, and Enter waits for the new one', async ({
  customer: { page },
}) => {
  await typeDropoff(page, 'Siilitie 1');
  await expect(placeRows(page).first()).toContainText('Siilitie 1');
  const before = await placeRows(page).allTextContents();

  const release = await holdRequests(page, /\/places\?/);
  await page.keyboard.type('3');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Drop-off')).toHaveValue('Siilitie 13');
  expect(await placeRows(page).allTextContents()).toEqual(before);

  const { dropoff } = await quoteAfter(page, release);
  expect(dropoff.address).toBe('Siilitie 13, Lokkilahti');
});

test('an old fix is no pickup, and a late one leaves a typed pickup alone', async ({
  customer: { page },
}) => {
  await expect(routePill(page)).toHaveAccessibleName('Pickup: Bulevardi 12');
  const release = await holdRequests(page, /\/places\/reverse/);
  await page.reload();

  await button(page, 'Where to?').click();
  await expect(field(page, 'Pickup')).toHaveValue('');
  await expect(field(page, 'Pickup')).toHaveAttribute(
    'placeholder',
    'Finding your location…',
  );
  await field(page, 'Pickup').fill('Torikatu 2');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Drop-off')).toBeFocused();

  await release();
  await expect(button(page, 'My location')).toBeEnabled();
  await expect(field(page, 'Pickup')).toHaveValue('Torikatu 2');
});

test('swapping turns the trip round, and editing an address drops its quote', async ({
  customer: { page },
}) => {
  const there = await quoteTo(page, 'Siilitie 9');
  await openSearch(page);
  await button(page, 'Swap pickup and drop-off').click();
  const back = await quoteAfter(page, () => button(page, 'See prices').click());
  expect(back).toMatchObject({ pickup: there.dropoff, dropoff: there.pickup });

  await openSearch(page);
  await field(page, 'Drop-off').fill('Bulevardi 1');
  await expect(button(page, 'See prices')).toBeHidden();
});

test('a tie between two doors asks, by Enter or by a tap, and leads back to both', async ({
  customer: { page },
}) => {
  await typeDropoff(page, 'siilitie 11 b 7');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'More than one door fits')).toBeVisible();

  await button(page, 'See the others').click();
  await expect(button(page, /^Siilitie 11b, flat 7/)).toBeVisible();
  await button(page, /^Siilitie 11, stair B, flat 7/).click();
  const { dropoff } = await quoteAfter(page, () =>
    button(page, 'Confirm drop-off').click(),
  );
  expect(dropoff).toMatchObject({
    address: 'Siilitie 11, Lokkilahti',
    unit: 'B 7',
  });
});

test('Enter on an address in a town that the map has never heard of asks first', async ({
  customer: { page },
}) => {
  await typeDropoff(page, 'Torikatu 2, Nummela');
  await expect(placeRows(page).first()).toContainText('No match for “Nummela”');
  await page.keyboard.press('Enter');
  await expect(
    shown(page, 'This does not match all that you typed'),
  ).toBeVisible();
});

test('a pasted message fills both stops, once confirmed', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    account: await server.addCustomer(),
    at: trip.pickup,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await typeDropoff(page, '');
  await page.evaluate(() =>
    navigator.clipboard.writeText(
      'Toimitus Siilitie 9 A 4, ovikoodi 4821, puh 040 123 4567. Nouto Torikatu 2 klo 18, sohva 120 e',
    ),
  );
  await button(page, 'Paste').click();
  await expect(sheet(page)).toContainText('Siilitie 9 A 4');

  const stops = await quoteAfter(page, () =>
    button(page, 'Use these addresses').click(),
  );
  expect(stops).toMatchObject({
    pickup: { address: 'Torikatu 2, Lokkilahti' },
    dropoff: {
      address: 'Siilitie 9, Lokkilahti',
      unit: 'A 4',
      note: expect.stringContaining('4821'),
      contactPhone: '+358401234567',
    },
  });
});

test('a field takes a short link, a whole message or coordinates', async ({
  customer: { page },
}) => {
  await typeDropoff(page, 'https://maps.app.goo.gl/abc123');
  await expect(shown(page, 'we never open links')).toBeVisible();

  await button(page, 'Clear').click();
  await field(page, 'Drop-off').fill(
    'Hei! Osoite on Siilitie 9, ovikoodi 4821',
  );
  await expect(heading(page, 'Addresses from a message')).toBeVisible();
  await button(sheet(page), 'Close').click();
  await expect(sheet(page)).toBeHidden();

  const { lat, lng } = trip.dropoff;
  await field(page, 'Drop-off').fill(`${lat}, ${lng}`);
  const { dropoff } = await quoteAfter(page, () =>
    page.keyboard.press('Enter'),
  );
  expect(dropoff).toMatchObject({ lat, lng });
});

test('in the demo, a device outside every city is offered a start in one', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    account: await server.addCustomer(),
    at: { lat: 48.85, lng: 2.35 },
  });
  await expect(shown(page, 'This is a sample map')).toBeVisible();
  await button(page, 'Start in Lokkilahti').click();
  await expect(button(page, 'Start in Lokkilahti')).toBeHidden();

  await button(page, 'Where to?').click();
  await button(page, /^Siilitie/)
    .first()
    .click();
  await placeRows(page).first().click();
  await expect(radio(page, /€\d/)).toHaveCount(3);
});
