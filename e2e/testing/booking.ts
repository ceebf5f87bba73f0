import {
  endpoints,
  type Point,
  type Quote,
  type QuoteRequest,
} from '@cargo-ride/contract';
import type { Page, Route } from '@playwright/test';
import {
  changeCity,
  type CityChange,
} from '../../apps/server/src/modules/cities/city-changes';
import {
  cityAt,
  listServedCities,
} from '../../apps/server/src/modules/cities/city-directory';
import { button, field } from './controls';
import type { Account, DemoServer } from './demo-server';

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const placeRows = (page: Page) =>
  page.getByTestId('place-row').filter({ visible: true });

export const routePill = (page: Page) => button(page, /^Pickup: /);

/** From Quote. */
export const openSearch = (page: Page) =>
  button(page, 'Change drop-off').click();

/** From Home, once the device has given the pickup. */
export async function typeDropoff(page: Page, text: string) {
  await routePill(page).waitFor();
  await button(page, 'Where to?').click();
  await field(page, 'Drop-off').fill(text);
}

/** The quote that an action brings, with the stops that the app sent for it. */
export async function quoteAfter(page: Page, action: () => Promise<unknown>) {
  const [reply] = await Promise.all([
    page.waitForResponse('**/quotes'),
    action(),
  ]);
  const stops: QuoteRequest = reply.request().postDataJSON();
  const quote: Quote = await reply.json();
  return { ...stops, quote };
}

export async function quoteTo(page: Page, address: string) {
  await typeDropoff(page, address);
  return quoteAfter(page, () => page.keyboard.press('Enter'));
}

export const addCard = ({ call }: Account, token = 'test_card_ok') =>
  call(endpoints.addPaymentMethod, { body: { type: 'card', token } });

export async function changeCityAt(
  { core }: DemoServer,
  point: Point,
  change: CityChange,
) {
  const { id } = cityAt(await listServedCities(core.db), point)!;
  await changeCity(core.db, id, change);
}

/** Keeps matching requests from the server until the returned function is called. */
export async function holdRequests(page: Page, url: string | RegExp) {
  const held: Route[] = [];
  let isHolding = true;
  await page.route(url, route =>
    isHolding ? held.push(route) : route.continue(),
  );
  return async () => {
    isHolding = false;
    await Promise.all(held.map(route => route.continue()));
  };
}
