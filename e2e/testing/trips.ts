import { endpoints, type Order } from '@cargo-ride/contract';
import type { Page } from '@playwright/test';
import { button, tab } from './controls';
import type { Account } from './demo-server';
import { expect, type Person } from './fixtures';
import { placeOrder } from './orders';

export const readOrder = ({ call }: Account, { id }: Order) =>
  call(endpoints.getOrder, { params: { id } });

/** Places an order, and opens it from Home. */
export async function openTrip(customer: Person) {
  const order = await placeOrder(customer);
  await button(customer.page, /^Finding a driver/).click();
  return order;
}

/** By default with the browser's own position, which a test can move. */
export async function goOnline({ page }: Person, { simulated = false } = {}) {
  await tab(page, 'Driver').click();
  await page
    .getByRole('switch', { name: 'Simulated position' })
    .setChecked(simulated);
  const online = page.getByRole('switch', { name: 'Online' });
  await online.click();
  await expect(online).toBeChecked();
}

/** The driver stays at the pickup, so a delivery is confirmed from afar. */
export async function takeSteps({ page }: Person, ...labels: string[]) {
  for (const label of labels) {
    await button(page, label).click();
    if (label === 'Delivered')
      await button(page, 'The goods are handed over').click();
    await expect(button(page, label)).toBeHidden();
  }
}

export async function acceptedTrip(
  customer: Person,
  driver: Person,
  choice?: Parameters<typeof placeOrder>[1],
) {
  await goOnline(driver);
  const order = await placeOrder(customer, choice);
  await takeSteps(driver, 'Accept');
  await button(customer.page, /^Driver on the way/).click();
  return order;
}

export const inEuros = (cents: number) => `€${(cents / 100).toFixed(2)}`;

/** Collects the links that the app hands to other apps, and opens none. */
export async function watchLinks(page: Page) {
  const links: string[] = [];
  await page.exposeFunction('noteLink', (url: string) => links.push(url));
  await page.evaluate('void (window.open = noteLink)');
  return links;
}
