import { endpoints, timing } from '@cargo-ride/contract';
import { addCard, changeCityAt, quoteTo, shown } from './testing/booking';
import { button, heading, radio, sheet } from './testing/controls';
import { expect, test, trip, type Person } from './testing/fixtures';
import { addTestMethod } from './testing/paying';

const request = ({ page }: Person) => button(page, /^Request/);

const ordersOf = async ({ call }: Person) =>
  (await call(endpoints.listOrders, { query: {} })).orders;

test('class and payment are remembered, so that Request is one tap', async ({
  customer,
}) => {
  const { page } = customer;
  await quoteTo(page, 'Siilitie 9');
  await radio(page, /^Box truck/).click();
  await button(page, 'Add a way to pay').click();
  await addTestMethod(page, 'Link PayPal');
  await expect(sheet(page)).toBeHidden();
  await request(customer).click();
  await expect(heading(page, 'Finding a driver')).toBeVisible();

  await button(page, 'Back').click();
  await quoteTo(page, 'Torikatu 2');
  await request(customer).click();
  await expect(heading(page, 'Finding a driver')).toBeVisible();
  const choice = { classCode: 'box_truck', paymentType: 'paypal' };
  expect(await ordersOf(customer)).toMatchObject([choice, choice]);
});

test('a declined card makes no order, and another method then does', async ({
  customer,
}) => {
  const { page } = customer;
  await addCard(customer, 'test_card_declined');
  const card = await addCard(customer);
  await quoteTo(page, 'Siilitie 9');
  await request(customer).click();

  await button(page, 'Choose another method').click();
  expect(await ordersOf(customer)).toEqual([]);
  await radio(sheet(page), card.label).click();
  await expect(sheet(page)).toBeHidden();
  await request(customer).click();
  await expect(heading(page, 'Finding a driver')).toBeVisible();
  expect(await ordersOf(customer)).toMatchObject([
    { paymentMethodId: card.id },
  ]);
});

test('a tap on an expired quote counts only if the price is the same', async ({
  customer,
  server,
}) => {
  const { page } = customer;
  await addCard(customer);
  const { amount } = (await quoteTo(page, 'Siilitie 9')).quote.options[0];

  await changeCityAt(server, trip.pickup, { tariff: { baseFare: 500 } });
  server.clock.advance(timing.quoteLifetimeS + 1);
  await request(customer).click();
  await expect(shown(page, /^The price changed from/)).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);

  server.clock.advance(timing.quoteLifetimeS + 1);
  await request(customer).click();
  await expect(heading(page, 'Finding a driver')).toBeVisible();
  expect(await ordersOf(customer)).toMatchObject([
    { quoteAmount: amount + 200 },
  ]);
});

test('offline, Request is disabled under the banner', async ({ customer }) => {
  const { page } = customer;
  await addCard(customer);
  await quoteTo(page, 'Siilitie 9');
  await expect(request(customer)).toBeEnabled();

  await page.context().setOffline(true);
  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(request(customer)).toBeDisabled();
  await page.context().setOffline(false);
  await expect(request(customer)).toBeEnabled();
});

test('a request whose reply is lost makes one order, which a restart finds', async ({
  customer,
}) => {
  const { page } = customer;
  await addCard(customer);
  await quoteTo(page, 'Siilitie 9');
  await page.route('**/orders', async route => {
    await route.fetch();
    await route.abort();
  });
  await request(customer).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await request(customer).click();

  await page.reload();
  await expect(button(page, /^Finding a driver/)).toBeVisible();
  await expect(button(page, 'Where to?')).not.toContainText('Siilitie 9');
  expect(await ordersOf(customer)).toHaveLength(1);
});
