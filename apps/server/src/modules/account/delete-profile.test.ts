import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { endpoints } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../../core/log';
import { apiClient, signInByCode, type ApiClient } from '../../testing/api-client';
import { dumpDatabase } from '../../testing/dump-database';
import { scratchDir } from '../../testing/scratch-dir';
import { startTestServer } from '../../testing/test-server';
import { greyPhoto } from '../orders/testing/enrol-driver';

const trip = sampleFacts.trips.lithuanian;
const personal = {
  phone: '+37061200001',
  name: 'Ona Slaptauskienė',
  company: 'Slapta UAB',
  address: 'Slaptoji g. 77',
  unit: 'Butas 4711',
  note: 'Key under the mat',
  contactPhone: '+37061200002',
  goodsNote: 'A grand piano',
  pushToken: 'push-token-of-ona',
};

/** Uses every feature that stores something of a customer's. */
async function leaveTraces({ call }: ApiClient) {
  const { name, company, address, unit, note, contactPhone, goodsNote, pushToken } = personal;
  const { lat, lng } = trip.dropoff;
  const stop = { place: { label: address, unit, lat, lng, precision: 'house' }, note, contactPhone } as const;
  await call(endpoints.changeProfile, { body: { name, company } });
  await call(endpoints.setPhoto, { body: { base64: greyPhoto.toString('base64') } });
  await call(endpoints.registerDevice, { body: { pushToken, platform: 'ios' } });
  await call(endpoints.savePlace, { body: { ...stop, name } }, { idempotencyKey: 'place' });
  await call(endpoints.addRecentPlace, { body: stop });
  await call(endpoints.addPaymentMethod, { body: { type: 'card', token: 'test_card_ok' } });

  const dropoff = { lat, lng, address, unit, note, contactPhone };
  const quote = await call(endpoints.createQuote, { body: { ...trip, dropoff } });
  const body = { quoteId: quote.id, classId: quote.options[0].classId, paymentType: 'card', goodsNote } as const;
  return call(endpoints.createOrder, { body }, { idempotencyKey: 'order' });
}

const tracesIn = (content: string | Buffer) =>
  Object.values(personal).filter(trace => content.includes(trace));

async function readEveryFile(dir: string) {
  const entries = await readdir(dir, { recursive: true, withFileTypes: true });
  const contents = [];
  for (const file of entries.filter(entry => entry.isFile())) {
    contents.push(await readFile(join(file.parentPath, file.name)));
  }
  return Buffer.concat(contents);
}

test('deletion leaves nothing of the user in any table, file or log, and frees the phone', async () => {
  const dataDir = await scratchDir();
  let logged = '';
  const log = createLog('debug', { write: line => (logged += line) });
  const { url, db, close } = await startTestServer({ env: { DATA_DIR: dataDir }, log });
  onTestFinished(close);

  const session = await signInByCode(url, personal.phone);
  const user = apiClient(url, session.sessionToken);
  const socket = await user.connect();
  const { id, quoteAmount } = await leaveTraces(user);
  const { photoUrl } = await user.call(endpoints.getProfile);

  await expect(user.call(endpoints.deleteProfile)).rejects.toMatchObject({ status: 409, reason: 'active_order' });
  expect(tracesIn(await dumpDatabase(db))).toEqual(Object.values(personal));
  expect(tracesIn(await readEveryFile(dataDir))).toEqual(Object.values(personal));

  await user.call(endpoints.cancelOrder, { params: { id }, body: {} });
  await user.call(endpoints.deleteProfile);
  expect(tracesIn(await dumpDatabase(db))).toEqual([]);
  expect(tracesIn(await readEveryFile(dataDir))).toEqual([]);
  expect(tracesIn(logged)).toEqual([]);
  expect((await fetch(url + photoUrl)).status).toBe(404);
  expect(await db.query.orders.findMany()).toMatchObject([{ id, quoteAmount }]);

  expect((await user.send(endpoints.getProfile)).status).toBe(401);
  expect((await user.send(endpoints.refreshSession, { body: session })).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  const newcomer = await signInByCode(url, personal.phone);
  expect(newcomer.user.id).not.toBe(session.user.id);
});
