import { endpoints, type Language } from '@cargo-ride/contract';
import type { Locator } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import ts from 'typescript';
import { addCard, placeRows } from './testing/booking';
import { button, field, heading, radio, sheet, tab } from './testing/controls';
import { expect, test, trip } from './testing/fixtures';
import { findCutOffTexts, readPage, textsIn, wordsOf } from './testing/texts';

const appDir = join(import.meta.dirname, '../apps/mobile/src');
const everyScreen = readdirSync(appDir, { recursive: true, encoding: 'utf8' })
  .filter(file => file.endsWith('.screen.tsx'))
  .map(file => basename(file, '.screen.tsx'));

/** The product's, the operator's and the driver's, which no language translates. */
const names = /Cargo Transport Ride( demo)?|Test Driver/g;
const smallPhone = {
  at: trip.pickup,
  viewport: { width: 320, height: 640 },
  textScale: 1.3,
};
const startingWith = (text: string) => new RegExp(`^${text.split('{{')[0]}`);

/** Checks each screen that a tour reaches for English, and for text that is cut off. */
function inspectorFor(language: Language) {
  const ownWords = new Set(wordsOf(textsIn(language)));
  const englishWords = new Set(
    wordsOf(textsIn('en')).filter(word => !ownWords.has(word)),
  );
  const seen = new Set<string>();

  async function inspect(screen: string, landmark: Locator) {
    await expect(landmark).toBeVisible();
    const page = landmark.page();
    const findFaults = async () => ({
      english: wordsOf((await readPage(page)).join().replace(names, '')).filter(
        word => englishWords.has(word),
      ),
      cutOff: await findCutOffTexts(page),
    });
    // Soft, so that one tour names every fault.
    await expect
      .configure({ soft: true })
      .poll(findFaults, screen)
      .toEqual({ english: [], cutOff: [] });
    seen.add(screen);
  }
  return { inspect, seen };
}

for (const [title, language, ownName, locale] of [
  [
    'check 12, Finnish: every screen shows Finnish text',
    'fi',
    'Suomi',
    'fi-FI',
  ],
  ['every screen shows Lithuanian text', 'lt', 'Lietuvių', 'lt-LT'],
] as const) {
  test(`${title}, uncut on a small phone with large text`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    const t = textsIn(language);
    const { inspect, seen } = inspectorFor(language);

    await test.step("sign-in follows the phone's language", async () => {
      const page = await openApp({ ...smallPhone, locale });
      await field(page, t.signIn.phone).fill('040 123 4567');
      await inspect('welcome', button(page, t.signIn.sendCode));
      await button(page, t.signIn.sendCode).click();
      await inspect('code', heading(page, t.signIn.codeTitle));
      await field(page, t.signIn.code).fill('123456');
      await inspect('profile-setup', heading(page, t.signIn.setupTitle));
      await page.close();
    });

    const customer = await server.addCustomer({ name: 'Aino' });
    await addCard(customer);
    const page = await openApp({ ...smallPhone, account: customer });
    const goBack = () => button(page, t.common.back).click();

    await test.step('a language chosen in Settings outlasts a restart, and reaches the profile', async () => {
      await tab(page, 'Settings').click();
      await radio(page, ownName).click();
      await inspect('settings', heading(page, t.settings.title));
      await button(page, startingWith(t.settings.profile.edit)).click();
      await inspect('edit-profile', heading(page, t.settings.profile.edit));
      await goBack();
      await button(page, t.settings.savedPlaces).click();
      await inspect('saved-places', page.getByText(t.address.saved.none.title));
      await expect
        .poll(() => customer.call(endpoints.getProfile))
        .toMatchObject({ language });

      await page.reload();
      await tab(page, t.tabs.Payment).click();
      await inspect('payment-methods', button(page, t.payments.add.card));
      await tab(page, t.tabs.Home).click();
    });

    await test.step('booking', async () => {
      await inspect(
        'home',
        button(page, startingWith(`${t.common.stops.pickup}: `)),
      );
      await button(page, t.address.search.placeholder.dropoff).click();
      await field(page, t.common.stops.dropoff).fill(
        `${trip.dropoff.address} B 7`,
      );
      await inspect('address-search', placeRows(page).first());
      await placeRows(page).first().click();
      await button(page, t.quote.goods.describe).click();
      await inspect('quote', sheet(page, t.quote.goods.title));
      await button(sheet(page), t.common.close).click();

      await button(page, startingWith(`${t.common.stops.dropoff}: `)).click();
      await inspect('stop-details', field(page, t.address.details.note));
      await button(page, t.address.details.confirm.dropoff).click();
      await button(page, t.quote.priceDetails).click();
      await inspect('quote', sheet(page, t.quote.priceDetails));
      await button(sheet(page), t.common.close).click();
    });

    await test.step('the trip, for customer and driver', async () => {
      const account = await server.addDriver(trip.pickup);
      await account.call(endpoints.changeProfile, {
        body: { language },
      });
      const cab = await openApp({ ...smallPhone, account });
      await tab(cab, t.tabs.Driver).click();
      await cab
        .getByRole('switch', { name: t.driver.location.simulated })
        .uncheck();
      await cab.getByRole('switch', { name: t.driver.online }).click();
      await inspect('driver', cab.getByText(t.driver.waiting));

      await button(page, startingWith(t.quote.request.small_van)).click();
      await inspect('trip', heading(page, t.orders.stages.matching));
      const { offer, steps } = t.driver;
      for (const [step, screen, title] of [
        [offer.accept, 'trip', t.orders.stages.accepted],
        [steps.arrived, 'trip', t.orders.stages.arrived],
        [steps.picked_up, 'trip', t.orders.stages.picked_up],
        [steps.delivered, 'trip-complete', t.trip.complete],
      ]) {
        await inspect('driver', button(cab, step));
        await button(cab, step).click();
        if (step === steps.delivered) {
          await inspect('driver', sheet(cab, t.driver.afar.title));
          await button(cab, t.driver.afar.confirm).click();
        }
        await inspect(screen, heading(page, title));
      }
      await button(cab, t.driver.earnings.title).click();
      await inspect('earnings', cab.getByText('→'));
    });

    await test.step('afterwards', async () => {
      await button(page, t.rating.skip).click();
      await tab(page, t.tabs.Orders).click();
      const order = button(page, startingWith(t.orders.stages.delivered));
      await inspect('recent-orders', order);
      await order.click();
      await inspect('trip-details', heading(page, t.orders.details));
      await goBack();
      await tab(page, t.tabs.Settings).click();
      await button(page, t.settings.savedPlaces).click();
      await inspect('saved-places', placeRows(page).first());
      await placeRows(page).first().click();
      await inspect('saved-place', field(page, t.address.saved.name));
    });

    expect(seen).toEqual(new Set(everyScreen));
  });
}

test('a missing translation fails the type check', () => {
  const file = join(appDir, 'shared/i18n/locales/fi/tabs.ts');
  const options = { strict: true, types: [], lib: ['lib.es5.d.ts'] };
  const host = ts.createCompilerHost(options);
  host.readFile = name =>
    name === file
      ? ts.sys.readFile(name)?.replace(/Home: .*/, '')
      : ts.sys.readFile(name);

  const errors = ts
    .createProgram([file], options, host)
    .getSemanticDiagnostics();

  expect(errors.map(error => error.messageText)).toEqual([
    expect.stringContaining("'Home' is missing"),
  ]);
});
