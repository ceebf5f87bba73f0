import { endpoints } from '@cargo-ride/contract';
import {
  noAnswer,
  refusal,
  signInAs,
  standInServer,
  standInTokens,
  standInUser,
} from '../../testing/stand-in-server';
import { queryClient } from '../query/query-client';
import { request } from './request';
import { serverNow } from './server-clock';
import { httpClient } from './transport';

const cancellation = { params: { id: 'order-1' }, body: { acceptedFee: 0 } };

const readProfile = () =>
  queryClient.fetchQuery({
    queryKey: ['read'],
    queryFn: ({ signal }) => request(endpoints.getProfile, {}, { signal }),
  });

async function outcomeOf(call: Promise<unknown>) {
  const outcome = call.catch(error => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(async () => {
  await signInAs();
  jest.useFakeTimers();
});

test('a refusal keeps the whole reply', async () => {
  standInServer.fail(
    endpoints.cancelOrder,
    refusal('fee_changed', { fee: 800 }),
  );

  await expect(
    request(endpoints.cancelOrder, cancellation),
  ).rejects.toMatchObject({
    reason: 'fee_changed',
    refusal: { fee: 800 },
    isTransient: false,
  });
});

test('a path parameter cannot reach another path', async () => {
  await outcomeOf(request(endpoints.getOrder, { params: { id: '../me?' } }));

  expect(standInServer.callsTo(endpoints.getOrder)).toMatchObject([
    { params: { id: '..%2Fme%3F' } },
  ]);
});

test('the token goes only to calls that need it', async () => {
  await request(endpoints.getProfile);
  await request(endpoints.requestCode, { body: { phone: standInUser.phone } });

  expect(standInServer.callsTo(endpoints.getProfile)[0].token).toBe(
    standInTokens.sessionToken,
  );
  expect(standInServer.callsTo(endpoints.requestCode)[0].token).toBeUndefined();
});

test.each([
  ['no answer', noAnswer(), 3],
  ['an outage', refusal('database_unavailable'), 3],
  ['a refusal', refusal('not_found'), 1],
  ['a rate limit', refusal('rate_limited'), 1],
])(
  'a read that meets %s is retried only if that can help',
  async (_, error, tries) => {
    standInServer.fail(endpoints.getProfile, error);

    await outcomeOf(readProfile());

    expect(standInServer.callsTo(endpoints.getProfile)).toHaveLength(tries);
  },
);

test('a read outside any query is retried twice too', async () => {
  standInServer.fail(endpoints.getProfile, noAnswer());

  await outcomeOf(request(endpoints.getProfile));

  expect(standInServer.callsTo(endpoints.getProfile)).toHaveLength(3);
});

test('an abandoned read is not retried', async () => {
  standInServer.on(endpoints.getProfile, () => {
    void queryClient.cancelQueries();
    throw noAnswer();
  });

  await outcomeOf(readProfile());

  expect(standInServer.callsTo(endpoints.getProfile)).toHaveLength(1);
});

test('a create is retried with the same idempotency key', async () => {
  standInServer.fail(endpoints.rateOrder, noAnswer());
  const rating = { params: { id: 'order-1' }, body: { stars: 4 } };

  await outcomeOf(
    request(endpoints.rateOrder, rating, { idempotencyKey: 'key' }),
  );

  const keys = standInServer
    .callsTo(endpoints.rateOrder)
    .map(call => call.idempotencyKey);
  expect(keys).toEqual(['key', 'key', 'key']);
});

test('a write without a key is sent once', async () => {
  standInServer.fail(endpoints.cancelOrder, noAnswer());

  const error = await outcomeOf(request(endpoints.cancelOrder, cancellation));

  expect(error).toMatchObject({ reason: 'unreachable', isTransient: true });
  expect(standInServer.callsTo(endpoints.cancelOrder)).toHaveLength(1);
});

test.each([200, 401, 502])(
  "somebody else's page with status %i is no answer",
  async status => {
    jest
      .spyOn(httpClient, 'request')
      .mockResolvedValueOnce({ status, headers: {}, data: '<html>' });

    await expect(
      request(endpoints.cancelOrder, cancellation),
    ).rejects.toMatchObject({ reason: 'unreachable' });
  },
);

test("each reply sets the clock to the server's", async () => {
  standInServer.leadMs = 90_000;

  await request(endpoints.getProfile);

  expect(serverNow()).toBe(Date.now() + 90_000);
});
