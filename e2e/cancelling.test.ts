import { endpoints, timing } from '@cargo-ride/contract';
import { button, heading, sheet, tab } from './testing/controls';
import { expect, test, trip } from './testing/fixtures';
import { placeOrder } from './testing/orders';
import {
  acceptedTrip,
  inEuros,
  openTrip,
  readOrder,
  takeSteps,
} from './testing/trips';

test('check 5, free cancel: cancelling during matching costs nothing', async ({
  customer,
}) => {
  const { page } = customer;
  const order = await openTrip(customer);

  await button(page, 'Cancel').click();
  await expect(sheet(page).getByText('Free', { exact: true })).toBeVisible();
  await button(page, 'Cancel for free').click();
  await expect(heading(page, 'Cancelled by you')).toBeVisible();
  expect(await readOrder(customer, order)).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'customer',
    cancelFee: 0,
  });

  await button(page, 'Done').click();
  await tab(page, 'Orders').click();
  await expect(button(page, /^Cancelled by you.*€0\.00$/)).toBeVisible();
});

test('check 6, fee after arrival: the fee is shown, charged and listed', async ({
  customer,
  driver,
}) => {
  const { page } = customer;
  const order = await acceptedTrip(customer, driver);
  const amount = order.tariff.cancelFeeArrived;
  const fee = inEuros(amount);
  await takeSteps(driver, 'Arrived');
  await expect(heading(page, 'Driver has arrived')).toBeVisible();

  await button(page, 'Cancel').click();
  await expect(sheet(page).getByText(fee, { exact: true })).toBeVisible();
  await button(page, `Cancel and pay ${fee}`).click();
  await expect(heading(page, 'Cancelled by you')).toBeVisible();
  await button(page, 'Trip details').click();
  await expect(heading(page, 'Trip details')).toBeVisible();
  await expect(
    page.getByText(`Cancellation feePaid${fee}`).filter({ visible: true }),
  ).toBeVisible();
  const { cancelFee, payments } = await readOrder(customer, order);
  const captured = payments
    .filter(({ state }) => state === 'captured')
    .reduce((sum, payment) => sum + payment.amount, 0);
  expect({ cancelFee, captured }).toEqual({
    cancelFee: amount,
    captured: amount,
  });
});

test('check 7, no driver: after 120 s the order ends and the hold is released', async ({
  customer,
  server,
}) => {
  const { page } = customer;
  const order = await openTrip(customer);
  await expect(page.getByRole('timer')).toHaveText(/^[0-2]:\d\d$/);

  server.clock.advance(timing.matchingS);
  await expect(heading(page, 'No driver found')).toBeVisible();
  await expect(page.getByText(/^Hold of €.* released$/)).toBeVisible();
  expect(await readOrder(customer, order)).toMatchObject({
    status: 'no_driver_found',
    payments: [{ state: 'released' }],
  });

  await button(page, 'Retry').click();
  await button(page, /^Request/).click();
  await expect(heading(page, 'Finding a driver')).toBeVisible();
});

test('the open sheet follows a fee that rises', async ({
  customer,
  driver,
}) => {
  const { page } = customer;
  const order = await acceptedTrip(customer, driver);
  await button(page, 'Cancel').click();
  await expect(button(page, 'Cancel for free')).toBeVisible();

  await takeSteps(driver, 'Arrived');
  await expect(sheet(page)).toContainText('The cancellation fee has changed');
  expect(await readOrder(customer, order)).toMatchObject({
    status: 'arrived',
    cancelFee: 0,
  });

  await button(page, /^Cancel and pay/).click();
  await expect(heading(driver.page, 'Driver mode')).toBeVisible();
});

test("a driver's cancellation is free, and Retry orders the same trip anew", async ({
  customer,
  driver,
}) => {
  const first = await acceptedTrip(customer, driver);
  await takeSteps(driver, 'Arrived');
  await button(driver.page, 'Cancel job').click();
  await button(sheet(driver.page), 'Cancel job').click();

  await expect(sheet(driver.page)).toBeHidden();
  await expect(heading(customer.page, 'Cancelled by driver')).toBeVisible();
  await expect(customer.page.getByText('Nothing to pay')).toBeVisible();

  await button(customer.page, 'Retry').click();
  await button(customer.page, /^Request/).click();
  await takeSteps(driver, 'Accept');

  await expect(heading(customer.page, 'Driver on the way')).toBeVisible();
  const { job } = await driver.call(endpoints.getDriverState);
  expect(job).toMatchObject({ pickup: first.pickup, dropoff: first.dropoff });
  expect(job!.id).not.toBe(first.id);
});

test('Send again repeats the stops, their details and the goods', async ({
  customer,
}) => {
  const { page } = customer;
  const dropoff = {
    ...trip.dropoff,
    unit: 'B 7',
    note: 'Gate code 4821',
    contactPhone: '+358401234567',
  };
  const goodsNote = 'A piano stool';
  const { id, classCode } = await placeOrder(customer, {
    stops: { ...trip, dropoff },
    goodsNote,
  });
  await customer.call(endpoints.cancelOrder, {
    params: { id },
    body: { acceptedFee: 0 },
  });

  await tab(page, 'Orders').click();
  await button(page, /^Cancelled by you/).click();
  await button(page, 'Send again').click();
  await button(page, /^Request/).click();

  await expect(heading(page, 'Finding a driver')).toBeVisible();
  const { orders } = await customer.call(endpoints.listOrders);
  expect(orders).toMatchObject([
    { status: 'matching', classCode, dropoff, goodsNote },
    { id },
  ]);
});
