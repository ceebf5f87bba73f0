import type { Locator } from '@playwright/test';
import { addCard, quoteTo } from './testing/booking';
import { button, heading } from './testing/controls';
import { expect, test, trip } from './testing/fixtures';

test.use({ simulatedDrivers: 3 });

test('a simulated driver takes a newcomer through a whole trip', async ({
  customer,
  server,
}) => {
  const { page } = customer;
  const hurryUntil = (sight: Locator) =>
    expect(async () => {
      server.clock.advance(10);
      await expect(sight).toBeVisible({ timeout: 500 });
    }).toPass({ intervals: [0], timeout: 90_000 });

  await expect(page.getByRole('img', { name: 'Vehicle' })).toHaveCount(3);
  await addCard(customer);
  await quoteTo(page, trip.dropoff.address);
  await button(page, /^Request/).click();

  await expect(page.getByText('SIM-1')).toBeVisible();
  await expect(page.getByAltText('Simulated driver 1')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await hurryUntil(heading(page, 'Trip complete'));
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
});
