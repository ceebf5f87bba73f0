import { endpoints } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import { addCard, quoteTo, shown } from './testing/booking';
import { button, field, heading, radio, sheet } from './testing/controls';
import { expect, test } from './testing/fixtures';

test('check 4, no cash: the picker offers Cash only where the city takes it', async ({
  customer,
  openApp,
}) => {
  const { page } = customer;
  await addCard(customer);
  await quoteTo(page, 'Siilitie 9');
  await button(page, /^Payment method/).click();
  await expect(radio(sheet(page))).toHaveText([/Visa 4242/]);

  const abroad = await openApp({
    account: customer,
    at: sampleFacts.trips.lithuanian.pickup,
  });
  await quoteTo(abroad, 'ozo 25');
  await button(abroad, /^Payment method/).click();
  await expect(radio(sheet(abroad))).toHaveText([/Visa 4242/, /Cash/]);
});

test('the load picks the class and describes itself, and outlives a change of stop', async ({
  customer,
}) => {
  const { page } = customer;
  await addCard(customer);
  await quoteTo(page, 'Siilitie 9');
  await expect(radio(page, /^Small van/)).toBeChecked();

  await page.getByRole('checkbox', { name: 'Sofa' }).click();
  await expect(radio(page, /^Van/)).toBeChecked();
  await expect(radio(page, /^Small van/)).toContainText(
    'Too short for a sofa (170 cm)',
  );

  await button(page, 'Change pickup').click();
  await field(page, 'Pickup').fill('Torikatu 2');
  await page.keyboard.press('Enter');
  await expect(radio(page, /^Van/)).toBeChecked();

  await radio(page, /^Small van/).click();
  await button(page, /^Request small van/).click();
  await expect(heading(page, 'Finding a driver')).toBeVisible();
  expect(
    (await customer.call(endpoints.listOrders, { query: {} })).orders,
  ).toMatchObject([
    {
      classCode: 'small_van',
      goodsNote: '1 sofa',
      pickup: { address: 'Torikatu 2, Lokkilahti' },
    },
  ]);
});

test('a small phone shows both stops, the route, two classes and Request', async ({
  customer,
}) => {
  const { page } = customer;
  await page.setViewportSize({ width: 360, height: 640 });
  await addCard(customer);
  await quoteTo(page, 'Siilitie 9 B 4');
  const request = button(page, /^Request/);

  for (const part of [
    button(page, 'Pickup: Bulevardi 12, Lokkilahti, You are the contact'),
    button(page, /^Drop-off: Siilitie 9 B 4, Lokkilahti/),
    page.getByTestId('map').filter({ visible: true }),
    radio(page, /^Small van/),
    radio(page, /^Van/),
    request,
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(request).toBeInViewport({ ratio: 1 });

  await button(page, /^Drop-off: /).click();
  await field(page, 'Note for the driver').fill('Code 1379');
  await button(page, 'Confirm drop-off').click();
  await expect(button(page, /^Drop-off: .*Code 1379/)).toBeVisible();
});

test('a class that cannot get there says so, and cannot be chosen', async ({
  customer: { page },
}) => {
  await quoteTo(page, sampleFacts.stops.lowYard.address);
  await expect(radio(page, /^Box truck, Too tall or heavy/)).toBeDisabled();
  await expect(radio(page, /€\d/)).toHaveCount(2);
});

test('each refusal offers the step that mends it', async ({
  customer: { page },
}) => {
  async function change(stop: 'Pickup' | 'Drop-off', address: string) {
    await button(page, `Change ${stop.toLowerCase()}`).click();
    await expect(field(page, stop)).toBeFocused();
    await field(page, stop).fill(address);
    await page.keyboard.press('Enter');
  }

  await quoteTo(page, sampleFacts.stops.island.address);
  await expect(heading(page, /^No road/)).toBeVisible();

  await change('Drop-off', 'Bulevardi 12');
  await expect(heading(page, 'Nowhere to drive')).toBeVisible();

  await change('Pickup', 'Kylätie 3');
  await expect(heading(page, 'Not available here yet')).toBeVisible();
  await expect(shown(page, /We pick up in .*Lokkilahti/)).toBeVisible();

  await change('Pickup', 'Siilitie 9');
  await expect(radio(page, /€\d/)).toHaveCount(3);
});
