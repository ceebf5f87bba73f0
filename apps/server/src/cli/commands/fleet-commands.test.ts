import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { endpoints } from '@cargo-ride/contract';
import { afterAll, describe, expect, test, vi } from 'vitest';
import type { Core } from '../../core/core';
import { greyPhoto } from '../../modules/orders/testing/enrol-driver';
import { untilDelivered, useFleet } from '../../modules/orders/testing/fleet';
import { localTime } from '../print-orders';
import { driverCommand } from './driver';
import { orderCommand } from './order';
import { paymentCommand } from './payment';
import { runCommand } from './testing/run-command';

const fleet = useFleet();

vi.mock('../with-core', () => ({
  withCore:
    (command: (core: Core, ...args: unknown[]) => unknown) =>
    (...args: unknown[]) =>
      command(fleet.server.core, ...args),
}));

describe('driver', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'cargo-ride-'));
  const photo = join(folder, 'photo.png');
  await writeFile(photo, greyPhoto);
  afterAll(() => rm(folder, { recursive: true }));

  const approve = (phone: string, ...more: string[]) =>
    runCommand(
      driverCommand,
      ...['approve', phone, '--name', 'Test Driver', '--photo', photo],
      ...['--relay-phone', '045 700 0001', '--city', 'liepiskis'],
      ...['--class', 'van', '--make', 'Ford', '--model', 'Transit'],
      ...['--colour', 'white', '--plate', 'ABC-123', ...more],
    );

  test('approve gives driver mode to a number typed any usual way', async () => {
    await approve('050 123 4567', '--vehicle-photo', photo);
    const user = await fleet.server.signIn({ phone: '+358501234567' });

    expect(await user.call(endpoints.getProfile)).toMatchObject({
      roles: ['customer', 'driver'],
      photoUrl: expect.any(String),
    });
    expect((await user.call(endpoints.getDriverState)).vehicle).toMatchObject({
      plate: 'ABC-123',
      photoUrl: expect.any(String),
    });
    expect(await runCommand(driverCommand, 'list')).toMatch(
      /\+358501234567.*Liepiškis.*ABC-123/,
    );
  });

  test.each([
    [['--city', 'Tallinn'], 'No city named Tallinn'],
    [['--relay-phone', '12'], 'Expected a phone number'],
    [['--plate', ' '], 'Expected 1 to 100 characters'],
    [['--photo', 'missing.png'], 'no such file'],
    [['--photo', import.meta.filename], 'must be a whole JPEG'],
  ])('approve names the fault in %j', async (option, message) => {
    await expect(approve('050 765 4321', ...option)).rejects.toThrow(message);
    expect(await runCommand(driverCommand, 'list')).not.toContain(
      '+358507654321',
    );
  });

  test('approve refuses a number that could get no code', async () => {
    await expect(approve('+370 5 212 3456')).rejects.toThrow(
      'mobile numbers only',
    );
  });

  test('customers see the approved name and photo, whatever the profile becomes', async () => {
    const { customer, driver, order } = await fleet.job();
    await driver.call(endpoints.changeProfile, { body: { name: 'Other' } });
    const { photoUrl } = await driver.call(endpoints.setPhoto, {
      body: { base64: greyPhoto.toString('base64') },
    });

    expect((await customer.read(order)).driver).toEqual(order.driver);
    expect(photoUrl).not.toBe(order.driver.photoUrl);
    expect((await fetch(fleet.server.url + order.driver.photoUrl)).status).toBe(
      200,
    );
    expect(await runCommand(driverCommand, 'list')).not.toContain('Other');
  });

  test('list shows ratings', async () => {
    const { customer, driver, order } = await fleet.job(untilDelivered);
    await customer.call(endpoints.rateOrder, {
      params: { id: order.id },
      body: { stars: 4 },
    });

    expect(await runCommand(driverCommand, 'list')).toMatch(
      new RegExp(`${driver.phone.slice(1)}.*\\| 4\\.00 +\\| 1 `),
    );
  });

  test('suspend takes away driver mode and an open offer', async () => {
    const driver = await fleet.driver();
    await (await fleet.customer()).order();
    const offer = await driver.offer();
    await runCommand(driverCommand, 'suspend', driver.phone);

    expect(await driver.accept(offer!.id)).toMatchObject({
      reason: 'not_a_driver',
    });
    expect(await driver.setOnline(true)).toMatchObject({
      reason: 'not_a_driver',
    });
    expect((await driver.call(endpoints.getProfile)).roles).toEqual([
      'customer',
    ]);
  });

  test('suspend names the job that must end first', async () => {
    const { driver, order } = await fleet.job();

    await expect(
      runCommand(driverCommand, 'suspend', driver.phone),
    ).rejects.toThrow(order.id);
  });
});

describe('order', () => {
  test('end cancels a stuck order free of charge, and the server tells its customer', async () => {
    const { customer, driver, order } = await fleet.job([
      'arrived',
      'picked_up',
    ]);
    expect(await runCommand(orderCommand, 'list')).toContain(order.id);
    await runCommand(orderCommand, 'end', order.id);
    await fleet.wait(0);

    expect((await customer.heard('order:update')).at(-1)).toMatchObject({
      cancelledBy: 'system',
      cancelFee: 0,
      payments: [{ state: 'released' }],
    });
    await runCommand(orderCommand, 'end', order.id);
    expect(await driver.state()).toMatchObject({ job: null });
    await expect(runCommand(orderCommand, 'end', order.id)).rejects.toThrow(
      'status is cancelled',
    );
    await expect(runCommand(orderCommand, 'end', randomUUID())).rejects.toThrow(
      'There is no order',
    );
  });

  test('list tells when each driver was last heard from', async () => {
    const { driver, order } = await fleet.job();
    await fleet.wait(5);
    await driver.report(order.pickup);
    const heardAt = localTime(fleet.server.clock.now(), 'Europe/Vilnius');
    await fleet.wait(600);

    expect(await runCommand(orderCommand, 'list')).toMatch(
      new RegExp(`accepted.*${heardAt}.*${order.id}`),
    );
  });

  test('end --delivered charges the fare', async () => {
    const { order } = await fleet.job(['arrived', 'picked_up']);
    await runCommand(orderCommand, 'end', order.id, '--delivered');
    await fleet.wait(0);

    expect(fleet.holds()).toMatchObject([{ captured: order.quoteAmount }]);
  });
});

describe('payment', () => {
  test.each([
    ['settle', 'captured', 800],
    ['waive', 'released', 0],
  ])('%s closes an owed fee, once', async (action, state, cancelFee) => {
    const { customer, driver, order } = await fleet.job(['arrived'], {
      paymentType: 'cash',
    });
    await customer.cancel(order, 800);
    expect(await runCommand(paymentCommand, 'list')).toContain(
      [order.id, customer.phone, driver.phone].join(' | '),
    );

    expect(await runCommand(paymentCommand, action, order.id)).toContain(
      '€8.00',
    );
    await fleet.wait(0);
    expect((await customer.heard('order:update')).at(-1)).toMatchObject({
      cancelFee,
      payments: [{ state }],
    });
    await expect(runCommand(paymentCommand, action, order.id)).rejects.toThrow(
      'Nothing is owed',
    );
  });

  test('settling cash that was never confirmed frees its driver', async () => {
    const { driver, order } = await fleet.job(untilDelivered, {
      paymentType: 'cash',
    });
    await runCommand(paymentCommand, 'settle', order.id);

    expect(await driver.state()).toMatchObject({ job: null });
  });
});
