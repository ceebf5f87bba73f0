import sharp from 'sharp';
import type { Page } from '@playwright/test';
import { button, field, heading, tab } from './testing/controls';
import { expect, test, trip } from './testing/fixtures';

async function sendCodeTo(page: Page, phone: string) {
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Send code').click();
}

const enterCode = (page: Page, code: string) =>
  Promise.all([
    page.waitForResponse('**/auth/verify'),
    field(page, 'Code').fill(code),
  ]);

async function choosePhoto(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Add a photo').click(),
  ]);
  await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
}

test('check 1, new account: phone, code and name lead to the map and no orders', async ({
  openApp,
}) => {
  const page = await openApp({ at: trip.pickup });
  await sendCodeTo(page, '040 123 4567');
  await field(page, 'Code').pressSequentially('123456');
  await field(page, 'Name').fill('Test Customer');
  await button(page, 'Continue').click();

  await expect(button(page, 'Where to?')).toBeVisible();
  await expect(page.getByTestId('map').locator('canvas')).toBeVisible();
  await tab(page, 'Orders').click();
  await expect(page.getByText('No orders yet')).toBeVisible();
});

test('a phone can be typed any usual way', async ({ openApp }) => {
  const page = await openApp();
  await sendCodeTo(page, '040 1');
  await expect(page.getByText('Enter a number such as')).toBeVisible();

  for (const [typed, understood] of [
    ['040-1234567', '+358 40 1234567'],
    ['+358 (0)50 123 4567', '+358 50 1234567'],
    [' 00358 44 123 4567 ', '+358 44 1234567'],
    ['+370 612 34567', '+370 612 34567'],
    ['0 612 34568', '+370 612 34568'],
    ['(8-612) 34569', '+370 612 34569'],
    // As copied from a phone's contacts.
    ['\u202a+358\u00a041\u2011123\u00a04567\u202c', '+358 41 1234567'],
  ]) {
    await sendCodeTo(page, typed);
    await expect(page.getByText(understood, { exact: true })).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('a wrong code can be retried, and a known phone skips Profile setup', async ({
  server,
  openApp,
}) => {
  const { user } = await server.addCustomer();
  const page = await openApp();
  await sendCodeTo(page, user.phone);

  await enterCode(page, '000000');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await enterCode(page, 'Your code is 123 456. It lasts 5 minutes.');

  await expect(button(page, 'Where to?')).toBeVisible();
});

test('too many wrong codes start a countdown, after which sign-in works', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await page.clock.install();
  await page.reload();
  await sendCodeTo(page, '040 123 4567');
  for (let tries = 0; tries < 5; tries++) {
    await enterCode(page, '000000');
    await expect(field(page, 'Code')).toBeEmpty();
    await expect(button(page, 'Sign in')).toBeEnabled();
  }

  await enterCode(page, '123456');
  await expect(page.getByText(/Try again in 14:\d\d/)).toBeVisible();
  await expect(button(page, 'Sign in')).toBeDisabled();

  server.clock.advance(15 * 60);
  await page.clock.fastForward('15:00');
  await button(page, 'Send a new code').click();
  await expect(field(page, 'Code')).toBeEmpty();
  await enterCode(page, '123456');
  await expect(heading(page, 'Set up your profile')).toBeVisible();
});

test('offline, sign-in shows a banner and queues nothing', async ({
  openApp,
}) => {
  const page = await openApp();
  const phones: string[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/auth/otp'))
      phones.push(request.postDataJSON().phone);
  });
  await field(page, 'Phone number').fill('040 123 4567');

  await page.context().setOffline(true);
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(button(page, 'Send code')).toBeDisabled();
  await page.keyboard.press('Enter');

  await page.context().setOffline(false);
  await sendCodeTo(page, '050 123 4567');
  await expect(field(page, 'Code')).toBeVisible();
  expect(phones).toEqual(['+358501234567']);
});

test('Profile setup takes a photo, and names a file that is none', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    account: await server.addCustomer({ name: '' }),
  });
  const create = {
    width: 2400,
    height: 1800,
    channels: 3,
    background: 'teal',
  } as const;
  const photo = await sharp({ create })
    .withExif({ IFD0: { Model: 'Test phone' } })
    .jpeg()
    .toBuffer();
  await field(page, 'Name').fill('Test Customer');

  await choosePhoto(page, Buffer.from('A shopping list'));
  await expect(page.getByText('That file is not a photo')).toBeVisible();
  await choosePhoto(page, photo);
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Continue').click();

  await tab(page, 'Settings').click();
  const url = await button(page, /^Edit profile/)
    .locator('img')
    .getAttribute('src');
  const stored = await sharp(
    await (await fetch(url!)).arrayBuffer(),
  ).metadata();
  expect(stored.width).toBeLessThan(create.width);
  expect(stored.exif).toBeUndefined();
});
