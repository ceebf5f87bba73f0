import { endpoints, type Order } from '@cargo-ride/contract';
import { button, tab } from './controls';
import type { Account } from './demo-server';
import { expect, trip, type Person } from './fixtures';
import { placeOrder } from './orders';

export const readOrder = ({ call }: Account, { id }: Order) => call(endpoints.getOrder, { params: { id } });

/** Places an order, and opens it from Home. */
export async function openTrip(customer: Person) {
  const order = await placeOrder(customer);
  await button(customer.page, /^Finding a driver/).click();
  return order;
}

/** By default with the browser's own position, which a test can move. */
export async function goOnline({ page }: Person, { simulated = false } = {}) {
  await tab(page, 'Driver').click();
  await page.getByRole('switch', { name: 'Simulated position' }).setChecked(simulated);
  const online = page.getByRole('switch', { name: 'Online' });
  await online.click();
  await expect(online).toBeChecked();
}

export async function takeSteps({ page }: Person, ...labels: string[]) {
  for (const label of labels) {
    await button(page, label).click();
    await expect(button(page, label)).toBeHidden();
  }
}

export async function acceptedTrip(customer: Person, driver: Person) {
  await goOnline(driver);
  const order = await openTrip(customer);
  await takeSteps(driver, 'Accept');
  return order;
}
