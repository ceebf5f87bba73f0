import { endpoints } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import type { Page } from '@playwright/test';
import { button, field, heading, radio, tab } from './testing/controls';
import { expect, test } from './testing/fixtures';
import { placeOrder } from './testing/orders';
import { addTestMethod } from './testing/paying';
import { goOnline, inEuros, takeSteps } from './testing/trips';

// The Lithuanian town takes cash too.
const trip = sampleFacts.trips.lithuanian;

test.use({ whereabouts: trip.pickup });

const ways = {
  card: (page: Page) => addTestMethod(page, 'Add a card'),
  paypal: (page: Page) => addTestMethod(page, 'Link PayPal'),
  cash: (page: Page) => radio(page, 'Cash').click(),
};

for (const [paymentType, choose] of Object.entries(ways)) {
  test(`an order is paid by ${paymentType}`, async ({ customer, driver }) => {
    const { page } = customer;
    await goOnline(driver);
    await button(page, 'Where to?').click();
    await field(page, 'Drop-off').fill(trip.dropoff.address);
    await button(page, /^Ozo g\. 25,/).click();
    await button(page, /^Payment method/).click();
    await choose(page);
    await button(page, /^Request/).click();

    await takeSteps(driver, 'Accept', 'Arrived', 'Picked up', 'Delivered');
    if (paymentType === 'cash') {
      await expect(page.getByText('Pay the driver')).toBeVisible();
      await takeSteps(driver, 'Cash received');
    }

    await expect(page.getByText('Paid', { exact: true })).toBeVisible();
    const [order] = (await customer.call(endpoints.listOrders)).orders;
    const amount = order!.finalAmount!;
    expect(order).toMatchObject({
      paymentType,
      payments: [{ state: 'captured', amount }],
    });

    await button(driver.page, 'Earnings').click();
    // The trip's, and the day's total.
    await expect(driver.page.getByText(inEuros(amount))).toHaveCount(2);
  });
}

test('a method can be made the default, and removed unless an order uses it', async ({
  customer,
}) => {
  const { page } = customer;
  await placeOrder(customer, { stops: trip });
  await tab(page, 'Payment').click();
  await expect(heading(page, 'Payment methods')).toBeVisible();
  await expect(page.getByText('Cash', { exact: true })).toBeVisible();

  await ways.paypal(page);
  await button(page, 'PayPal').click();
  await button(page, 'Make default').click();
  await button(page, 'PayPal, Default').click();
  await button(page, 'Remove').click();
  await expect(button(page, /^PayPal/)).toBeHidden();

  await button(page, /^Visa 4242/).click();
  await button(page, 'Remove').click();
  await expect(
    page.getByText(/An active order uses this method/),
  ).toBeVisible();
});
