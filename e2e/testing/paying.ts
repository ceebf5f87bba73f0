import type { Locator, Page } from '@playwright/test';
import { button } from './controls';

/** Taps something that opens the payer's page in a tab of its own. */
export async function payerPageFrom(control: Locator): Promise<Page> {
  const [opened] = await Promise.all([
    control.page().context().waitForEvent('page'),
    control.click(),
  ]);
  return opened;
}

/** Adds a method in the demo, through the stand-in's page. */
export async function addTestMethod(
  page: Page,
  row: 'Add a card' | 'Link PayPal',
) {
  const payerPage = await payerPageFrom(button(page, row));
  await payerPage.getByText(/stand-in/).waitFor();
  await button(payerPage, /^(Visa 4242|Approve)/).click();
  await button(page, 'I have approved').waitFor({ state: 'hidden' });
}
