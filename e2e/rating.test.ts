import { endpoints } from '@cargo-ride/contract';
import { button, field, heading, radio, tab } from './testing/controls';
import { expect, test, type Person } from './testing/fixtures';
import { storedOn } from './testing/phone';
import { acceptedTrip, readOrder, takeSteps } from './testing/trips';

async function deliveredTrip(customer: Person, driver: Person) {
  const order = await acceptedTrip(customer, driver);
  await takeSteps(driver, 'Arrived', 'Picked up', 'Delivered');
  await expect(heading(customer.page, 'Trip complete')).toBeVisible();
  return order;
}

async function rate({ page }: Person, stars: string) {
  await radio(page, stars).click();
  await button(page, 'Submit rating').click();
}

const expectAverage = (driver: Person, ratingAvg: number) =>
  expect
    .poll(() => driver.call(endpoints.getDriverState))
    .toMatchObject({ ratingAvg });

test('check 10, rating: 4 stars update the average, and a second submission is refused', async ({
  customer,
  driver,
}) => {
  const { page } = customer;
  const { id } = await deliveredTrip(customer, driver);
  await radio(page, '4 stars').click();
  // The second tap of a double tap must not reach what Home has in that spot.
  const { x, y, width, height } = (await button(
    page,
    'Submit rating',
  ).boundingBox())!;
  await page.mouse.click(x + width / 2, y + height / 2, {
    clickCount: 2,
    delay: 100,
  });
  await expectAverage(driver, 4);
  await expect(button(page, 'Where to?')).toBeVisible();

  await expect(
    customer.call(endpoints.rateOrder, { params: { id }, body: { stars: 1 } }),
  ).rejects.toMatchObject({
    status: 409,
    reason: 'already_rated',
  });

  await tab(page, 'Orders').click();
  await button(page, /^Delivered/).click();
  await expect(page.getByText('4.0 (1 rating)')).toBeVisible();
  await button(page, 'Edit rating').click();
  await rate(customer, '5 stars');
  await expect(page.getByText('5.0 (1 rating)')).toBeVisible();
});

test('a rating is not lost by going back, being offline or a restart', async ({
  customer,
  driver,
  server,
}) => {
  const { page } = customer;
  const order = await deliveredTrip(customer, driver);
  await field(page, 'Comment').fill('Took care of the sofa');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Careful' }).click();
  await rate(customer, '5 stars');
  await expect(page.getByText(/Your rating is saved/)).toBeVisible();
  await expect.poll(() => storedOn(page)).toContain('Took care of the sofa');
  expect(await readOrder(customer, order)).toMatchObject({ rating: null });

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(server.url);
  await expectAverage(driver, 5);
  const { rating } = await readOrder(customer, order);
  expect(rating).toMatchObject({
    tags: ['careful'],
    comment: 'Took care of the sofa',
  });
});
