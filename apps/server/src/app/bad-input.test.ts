import {
  clientEventSchemas,
  endpoints,
  refusalSchema,
  statusOfReason,
  type Endpoint,
} from '@cargo-ride/contract';
import { once } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { reasonsOf } from '../core/http/openapi';
import { asSent } from '../core/input';
import {
  trip,
  untilDelivered,
  useFleet,
} from '../modules/orders/testing/fleet';
import { apiClient } from '../testing/api-client';
import { deeplyNested, exampleOf, spoilt } from '../testing/bad-input';

const fleet = useFleet();
const partNames = ['params', 'query', 'body'] as const;
const commonFields = {
  ...trip,
  phone: '040 123 4567',
  contactPhone: '040 123 4567',
  code: '123456',
  near: '55.4,24.5',
};

/** A user who owns one of everything. */
async function createOwner() {
  const { customer, driver, order } = await fleet.job(untilDelivered);
  const draft = await customer.draft();
  const place = await customer.call(endpoints.savePlace, {
    body: exampleOf(endpoints.savePlace.body, commonFields),
  });
  const { token } = await customer.call(endpoints.beginMethodSetup, {
    body: { type: 'card' },
  });
  return { customer, driver, order, draft, place, token };
}
const sharedOwner = once(createOwner);

/** A valid request of the owner's to the endpoint. */
async function prepare(endpoint: Endpoint) {
  const { customer, driver, order, place, token, ...owned } =
    await sharedOwner();
  const needsFreshQuote = endpoint === endpoints.createOrder;
  const draft = needsFreshQuote ? await customer.draft() : owned.draft;
  const [, area] = endpoint.path.split('/');
  const id =
    { me: place.id, 'payment-methods': draft.paymentMethodId }[area] ??
    order.id;
  const fields = { ...commonFields, ...draft, token, id, cursor: id };
  const { params, query, body } = endpoint;
  return {
    owner: area === 'driver' ? driver : customer,
    ownIds: [customer.id, order.id, place.id, draft.paymentMethodId],
    request: {
      params: params && exampleOf(params, fields),
      query: query && exampleOf(query, { ...fields, lat: '55.4', lng: '24.5' }),
      body: body && exampleOf(body, fields),
    },
  };
}

/** What is left of a value once it has been put in a URL. */
const asUrlFields = (value: unknown) =>
  Object.fromEntries(
    Object.entries(value instanceof Object ? value : {}).map(
      ([name, field]) => [name, String(field).toWellFormed()],
    ),
  );

async function reasonOf(response: Response) {
  const { reason, message } = refusalSchema
    .strict()
    .parse(await response.json());
  expect(response.status).toBe(statusOfReason[reason]);
  expect(message).not.toMatch(/node_modules|\.ts:|Failed query|x{100}/);
  return reason;
}

const { checkHealth, ...endpointsWithInput } = endpoints;

describe.each<[string, Endpoint]>(Object.entries(endpointsWithInput))(
  '%s',
  (_, endpoint) => {
    const inputs = partNames.filter(part => endpoint[part]);

    if (inputs.length > 0) {
      test('odd input gets its reply or a listed refusal, and never a fault', async () => {
        const { owner, request } = await prepare(endpoint);
        const listed = reasonsOf(endpoint).filter(
          reason => statusOfReason[reason] < 500,
        );
        for (const part of inputs) {
          for (const odd of spoilt(request[part])) {
            const sent =
              part === 'body' ? JSON.stringify(odd) : asUrlFields(odd);
            const response = await owner.send(endpoint, {
              ...request,
              [part]: sent,
            });
            if (response.ok) endpoint.reply.parse(await response.json());
            else
              expect(listed, JSON.stringify(odd)).toContain(
                await reasonOf(response),
              );
          }
        }
      });
    }

    if (endpoint.body) {
      test('a broken, deeply nested or oversized body is refused', async () => {
        const user = await fleet.server.signIn();
        const send = (body: unknown) =>
          user.send(endpoint, { params: { id: user.id }, body });
        expect(await reasonOf(await send('{"name":'))).toBe('invalid_request');
        expect(
          await reasonOf(await send('['.repeat(30_000) + ']'.repeat(30_000))),
        ).toBe('invalid_request');
        expect(await (await send({ extra: deeplyNested })).text()).toContain(
          'nests deeper',
        );
        expect(await reasonOf(await send({ extra: 'x'.repeat(8e6) }))).toBe(
          'payload_too_large',
        );
      });
    }

    if (!endpoint.open) {
      test("it needs a session, and shows nothing of another user's", async () => {
        const { request, ownIds } = await prepare(endpoint);
        for (const token of [undefined, 'wrong']) {
          const response = await apiClient(fleet.server.url, token).send(
            endpoint,
            request,
          );
          expect(await reasonOf(response)).toBe('unauthenticated');
        }

        const response = await (await fleet.driver()).send(endpoint, request);
        const reply = await response.text();
        expect(ownIds.filter(id => reply.includes(id))).toEqual([]);
        expect(response.status === 404).toBe(
          reasonsOf(endpoint).includes('not_found'),
        );
      });
    }
  },
);

describe('sockets', () => {
  test.each([undefined, 'wrong', 'a\0b', 7, {}])(
    'the token %j is refused',
    async token => {
      await expect(
        apiClient(fleet.server.url, token).connect(),
      ).rejects.toMatchObject({ data: { reason: 'unauthenticated' } });
    },
  );

  test.each(Object.entries(clientEventSchemas))(
    '%s refuses what is invalid, and never faults',
    async (event, schema) => {
      const { socket } = await fleet.driver();
      const example = exampleOf(schema, {});
      for (const odd of [
        ...spoilt(example),
        deeplyNested,
        Buffer.from('bytes'),
      ]) {
        const { reason } = await socket.emitWithAck(event, odd);
        expect(reason === 'invalid_request').toBe(
          !asSent<unknown>(schema).safeParse(odd).success,
        );
        expect(reason).not.toBe('internal_error');
      }
      const customer = await fleet.customer();
      expect(await customer.socket.emitWithAck(event, example)).toMatchObject({
        ok: false,
      });
    },
  );

  test("another driver's offer can be neither taken nor declined", async () => {
    const [nearest, stranger] = [
      await fleet.driver(),
      await fleet.driver({ awayM: 900 }),
    ];
    await (await fleet.customer()).order();
    const offer = await nearest.offer();
    expect(await stranger.accept(offer.id)).toMatchObject({ ok: false });
    await stranger.decline(offer.id);
    expect(await nearest.offer()).toEqual(offer);
  });

  test.each(['join', 'constructor', 'error', 7])(
    'the unknown event %j is refused',
    async event => {
      const { socket } = await fleet.customer();
      expect(await socket.emitWithAck(event, 'user:another')).toMatchObject({
        reason: 'not_found',
      });
    },
  );

  test('an oversized event closes its socket', async () => {
    const { socket } = await fleet.driver();
    await expect(
      socket.emitWithAck('driver:online', { online: 'x'.repeat(70_000) }),
    ).rejects.toThrow('disconnected');
  });
});
