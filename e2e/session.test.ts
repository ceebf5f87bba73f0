import { endpoints } from '@cargo-ride/contract';
import { quoteTo } from './testing/booking';
import { button, field, sheet, tab } from './testing/controls';
import { expect, test } from './testing/fixtures';
import { placeOrder } from './testing/orders';
import { storedOn } from './testing/phone';

const pastTokenLifetimeS = 2 * 3600;

test('an expired token is renewed unnoticed, and the new one outlasts a restart', async ({
  customer,
  server,
}) => {
  const { page } = customer;
  await expect(button(page, 'Where to?')).toBeVisible();

  server.clock.advance(pastTokenLifetimeS);
  await tab(page, 'Orders').click();
  await expect(page.getByText('No orders yet')).toBeVisible();
  expect(await storedOn(page)).not.toContain(customer.refreshToken);

  server.clock.advance(pastTokenLifetimeS);
  await page.reload();
  await tab(page, 'Orders').click();
  await expect(page.getByText('No orders yet')).toBeVisible();
});

test('the socket comes back after its token has expired', async ({
  customer: { page, user },
  server,
}) => {
  const { sockets } = server.core.realtime.io.sockets;
  await tab(page, 'Settings').click();
  await expect.poll(() => sockets.size).toBe(1);
  const [first] = sockets.values();

  server.clock.advance(pastTokenLifetimeS);
  first.conn.close();
  await expect
    .poll(() => [...sockets.keys()])
    .toEqual([expect.not.stringContaining(first.id)]);

  const otherPhone = await server.addCustomer(user);
  await placeOrder(otherPhone);
  await tab(page, 'Home').click();
  await expect(button(page, /^Finding a driver/)).toBeVisible();
});

test('a sign-in that the server ends is ended on the phone', async ({
  customer,
}) => {
  await expect(button(customer.page, 'Where to?')).toBeVisible();

  await customer.call(endpoints.signOut);

  await expect(field(customer.page, 'Phone number')).toBeVisible();
});

test('sign-out leaves nothing of the user, on the phone or for the next one', async ({
  customer,
  server,
}) => {
  const { page, user, sessionToken, refreshToken } = customer;
  const traces = [
    user.name,
    user.phone,
    sessionToken,
    refreshToken,
    'Siilitie',
  ];
  const tracesLeft = () =>
    storedOn(page).then(stored =>
      traces.filter(trace => stored.includes(trace)),
    );
  await quoteTo(page, 'Siilitie 9');
  await expect.poll(tracesLeft).toEqual(traces);

  await page.reload();
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await expect.poll(tracesLeft).toEqual([]);
  await expect(sheet(page)).toBeHidden();
  await expect(customer.call(endpoints.getProfile)).rejects.toMatchObject({
    status: 401,
  });

  const next = await server.addCustomer({ name: 'Next Customer' });
  await field(page, 'Phone number').fill(next.user.phone);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('123456');
  await expect(button(page, 'Where to?')).toBeVisible();
  await expect(page.getByText('Siilitie')).toHaveCount(0);
  await tab(page, 'Settings').click();
  await expect(page.getByText(next.user.name)).toBeVisible();
});
