import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { endpoints } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import { expect, onTestFinished, test } from 'vitest';
import { idempotencyKeys } from '../../core/db/schema';
import { createLog } from '../../core/log';
import {
  apiClient,
  signInByCode,
  type ApiClient,
} from '../../testing/api-client';
import { dumpDatabase } from '../../testing/dump-database';
import { scratchDir } from '../../testing/scratch-dir';
import { hasPostgres } from '../../testing/test-database';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { approveDriver } from '../drivers/approval';
import { greyPhoto, vehicle } from '../orders/testing/enrol-driver';

const trip = sampleFacts.trips.lithuanian;
const ofCustomer = {
  phone: '+37061200001',
  name: 'Slapta Užsakovė',
  company: 'Slapta UAB',
  address: 'Slaptoji g. 77',
  unit: 'Butas 4711',
  note: 'Key under the mat',
  contactPhone: '+37061200002',
  goodsNote: 'A grand piano',
  comment: 'Carried it upstairs',
  pushToken: 'secret-push-token',
};
const ofDriver = {
  phone: '+37061200003',
  name: 'Slaptas Vairuotojas',
  relayPhone: '+37061200004',
  plate: 'SLP-777',
};

async function signIn({ url }: TestServer, phone: string) {
  const session = await signInByCode(url, phone);
  const api = apiClient(url, session.sessionToken);
  return { ...api, session, socket: await api.connect() };
}

/** Uses every feature that stores something of a customer's, up to a quote. */
async function leaveTraces({ call }: ApiClient) {
  const { name, company, address, unit, note, contactPhone, pushToken } =
    ofCustomer;
  const { lat, lng } = trip.dropoff;
  const stop = {
    place: { label: address, unit, lat, lng, precision: 'house' },
    note,
    contactPhone,
  } as const;
  await call(endpoints.changeProfile, { body: { name, company } });
  await call(endpoints.setPhoto, {
    body: { base64: greyPhoto.toString('base64') },
  });
  await call(endpoints.registerDevice, {
    body: { pushToken, platform: 'ios' },
  });
  await call(
    endpoints.savePlace,
    { body: { ...stop, name } },
    { idempotencyKey: 'place' },
  );
  await call(endpoints.addRecentPlace, { body: stop });
  await call(endpoints.addPaymentMethod, {
    body: { type: 'card', token: 'test_card_ok' },
  });
  const dropoff = { lat, lng, address, unit, note, contactPhone };
  return call(endpoints.createQuote, { body: { ...trip, dropoff } });
}

async function startJob(server: TestServer) {
  const customer = await signIn(server, ofCustomer.phone);
  const quote = await leaveTraces(customer);
  const { classId } = quote.options[0];
  const { plate, ...approval } = ofDriver;
  await approveDriver(server.core, {
    ...approval,
    classId,
    photo: greyPhoto,
    vehiclePhoto: greyPhoto,
    vehicle: { ...vehicle, plate },
  });
  const driver = await signIn(server, ofDriver.phone);
  await driver.socket.emitWithAck('driver:online', { online: true });
  await driver.socket.emitWithAck('driver:location', {
    ...trip.pickup,
    heading: 0,
    speed: 0,
  });

  const body = {
    quoteId: quote.id,
    classId,
    paymentType: 'card',
    goodsNote: ofCustomer.goodsNote,
  } as const;
  const placeOrder = () =>
    customer.call(endpoints.createOrder, { body }, { idempotencyKey: 'order' });
  await placeOrder();
  const { offer } = await driver.call(endpoints.getDriverState);
  await driver.socket.emitWithAck('offer:accept', { offerId: offer.id });

  // After a crash, the reply stored for a retry names the driver too.
  await server.db.update(idempotencyKeys).set({ reply: null });
  const order = await placeOrder();
  // On PostgreSQL, news of a long route passes through a table.
  const polyline = 'long'.repeat(2500);
  server.core.realtime.emitTo(order.driverId, 'offer', { ...offer, polyline });
  server.core.realtime.emitTo(order.customerId, 'order:update', {
    ...order,
    polyline,
  });
  return { customer, driver, order };
}

async function readEveryFile(dir: string) {
  const entries = await readdir(dir, { recursive: true, withFileTypes: true });
  const contents = [];
  for (const file of entries.filter(entry => entry.isFile())) {
    contents.push(await readFile(join(file.parentPath, file.name)));
  }
  return Buffer.concat(contents);
}

test.each([
  ['customer', ofCustomer],
  ['driver', ofDriver],
])(
  'a deleted %s is in no table, file or log, and their phone is free',
  async (role, personal) => {
    const dataDir = await scratchDir();
    let logged = '';
    const log = createLog('debug', { write: line => (logged += line) });
    const server = await startTestServer({
      env: hasPostgres ? {} : { DATA_DIR: dataDir },
      log,
    });
    onTestFinished(server.close);
    const { order, ...people } = await startJob(server);
    const { call, send, session, socket } = people[role];

    // Customers' receipts keep the plate.
    const traces = Object.values(personal).filter(
      trace => trace !== ofDriver.plate,
    );
    const tracesIn = (content: string | Buffer) =>
      traces.filter(trace => content.includes(trace));
    const findTraces = async () => ({
      tables: tracesIn(await dumpDatabase(server.db)),
      files: tracesIn(await readEveryFile(dataDir)),
      log: tracesIn(logged),
    });

    await expect(call(endpoints.deleteProfile)).rejects.toMatchObject({
      status: 409,
      reason: 'active_order',
    });
    const params = { id: order.id };
    for (const step of ['arrived', 'picked_up', 'delivered']) {
      await people.driver.call(endpoints.takeJobStep, {
        params,
        body: { step, confirmed: true },
      });
    }
    await people.customer.call(
      endpoints.rateOrder,
      { params, body: { stars: 5, comment: ofCustomer.comment } },
      { idempotencyKey: 'rating' },
    );
    // Until then a row is only in the write-ahead log, where a page's end may split it.
    if (!hasPostgres) await server.db.execute('checkpoint');
    expect(await findTraces()).toEqual({
      tables: traces,
      files: hasPostgres ? [] : traces,
      log: [],
    });

    const { photoUrl } = await call(endpoints.getProfile);
    await call(endpoints.deleteProfile);
    expect(await findTraces()).toEqual({ tables: [], files: [], log: [] });
    expect((await fetch(server.url + photoUrl)).status).toBe(404);
    expect(await server.db.query.orders.findMany()).toMatchObject([
      { id: order.id, finalAmount: order.quoteAmount },
    ]);

    expect((await send(endpoints.searchPlaces)).status).toBe(401);
    expect(
      (await send(endpoints.refreshSession, { body: session })).status,
    ).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
    const newcomer = await signInByCode(server.url, personal.phone);
    expect(newcomer.user).toMatchObject({ name: '', roles: ['customer'] });
  },
);
