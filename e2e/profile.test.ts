import { endpoints } from '@cargo-ride/contract';
import { spawnSync } from 'node:child_process';
import { dumpDatabase } from '../apps/server/src/testing/dump-database';
import { addCard, quoteTo } from './testing/booking';
import { button, field, heading, sheet, tab } from './testing/controls';
import { expect, test, trip } from './testing/fixtures';
import { storedOn } from './testing/phone';

test.describe(() => {
  test.use({ databaseOnDisk: true });

  test('check 11, delete blocked: only while an order is active, and then nothing is left', async ({
    customer,
    server,
  }) => {
    const { page, user } = customer;
    const traces = [
      user.name,
      user.phone,
      trip.pickup.address,
      trip.dropoff.address,
    ];
    const tracesIn = (content: string | Buffer) =>
      traces.filter(trace => content.includes(trace));
    const tracesOnServer = async () => ({
      tables: tracesIn(await dumpDatabase(server.core.db)),
      files: traces.filter(
        trace =>
          spawnSync('grep', ['-rqF', trace, server.dataDir]).status === 0,
      ),
    });
    async function deleteProfile() {
      await tab(page, 'Settings').click();
      await button(page, 'Delete profile').click();
      await button(sheet(page), 'Delete profile').click();
    }

    await addCard(customer);
    await page.reload();
    await quoteTo(page, trip.dropoff.address);
    await button(page, /^Request/).click();
    await expect(heading(page, 'Finding a driver')).toBeVisible();
    await button(page, 'Back').click();

    await deleteProfile();
    await expect(sheet(page)).toContainText('You have an active order');
    // Until then a row is only in the write-ahead log, where a page's end may split it.
    await server.core.db.execute('checkpoint');
    expect(await tracesOnServer()).toEqual({ tables: traces, files: traces });

    await button(sheet(page), 'Close').click();
    await tab(page, 'Home').click();
    await button(page, /^Finding a driver/).click();
    await button(page, 'Cancel').click();
    await button(page, 'Cancel for free').click();
    await button(page, 'Done').click();

    await deleteProfile();
    await expect(field(page, 'Phone number')).toBeVisible();
    // The phone hears of it while the files are still being rewritten.
    await expect.poll(tracesOnServer).toEqual({ tables: [], files: [] });
    await expect.poll(() => storedOn(page).then(tracesIn)).toEqual([]);
  });
});

test('profile edits are not lost by going back or by a failed save', async ({
  customer,
}) => {
  const { page } = customer;
  await tab(page, 'Settings').click();
  await button(page, /^Edit profile/).click();
  await field(page, 'Company').fill('Test Oy');

  await button(page, 'Back').click();
  await button(sheet(page, 'Discard your changes?'), 'Keep editing').click();
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByText('We could not reach the server')).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await expect(button(page, /^Edit profile/)).toContainText('Test Oy');
  expect(await customer.call(endpoints.getProfile)).toMatchObject({
    company: 'Test Oy',
  });
});
