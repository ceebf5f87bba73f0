import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve, type HttpBindings } from '@hono/node-server';
import { Hono, type Context } from 'hono';
import { webhookPath } from '../../payments.routes';
import {
  createBooks,
  newRef,
  Problem,
  type Json,
  type MockEvent,
} from './books';
import { departuresOf, departuresOfResource } from './open-api';
import { createOperations, type Operation, type Verdict } from './operations';
import { createSite } from './site';

/**
 * `down`: 500, and `unsent`: the connection breaks, both before anything happens.
 * `busy`: 409, as while a twin of the call is under way.
 * `unanswered`: it breaks afterwards. `silent`: no reply ever comes.
 */
export type Fault =
  Verdict | 'busy' | 'down' | 'unsent' | 'unanswered' | 'silent';

type FaultOf = (operation: Operation, clientId: string) => Fault | undefined;

const secret = 'mock-secret';
const webhookId = 'MOCKWEBHOOK1';
const errorNames: Record<number, string> = {
  401: 'AUTHENTICATION_FAILURE',
  404: 'RESOURCE_NOT_FOUND',
  409: 'RESOURCE_CONFLICT',
  422: 'UNPROCESSABLE_ENTITY',
  500: 'INTERNAL_SERVER_ERROR',
};

const sign = (body: string) =>
  `sig${createHmac('sha256', secret).update(body).digest('hex')}`;

/** PayPal on loopback, for tests. It notes each exchange that departs from the OpenAPI files. */
export async function startMockPayPal(nowMs: () => number = Date.now) {
  const books = createBooks();
  const site = createSite(books);
  const answers = new Map<string, { view: () => unknown; until: number }>();
  const mock = {
    ...books,
    approve: site.approve,
    url: '',
    departures: [] as string[],
    /** Client ids by access token. */
    accessTokens: new Map<string, string>(),
    webhook: { url: '', event_types: [{ name: '*' }] },
    faults: {} as Partial<Record<Operation, Fault>>,
    /** Takes the place of `faults`. */
    faultOf: undefined as FaultOf | undefined,
    /** Leaves out of a reply what PayPal need not send. */
    trim: undefined as ((reply: Json, operation: string) => Json) | undefined,
  };

  async function exchange(
    { req, json, body }: Context,
    act: (request: Json, clientId: string) => unknown,
  ) {
    const text = await req.text();
    const request = text ? JSON.parse(text) : undefined;
    let status = req.method === 'DELETE' ? 204 : 200;
    let reply;
    try {
      const clientId = mock.accessTokens.get(req.header('Authorization')!);
      if (!clientId) return json({ error: 'invalid_token' }, 401);
      reply = act(request, clientId);
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      const { issue } = error;
      status = error.status;
      const name = errorNames[status];
      reply = { name, message: name, debug_id: 'mock', details: [{ issue }] };
    }
    reply &&= JSON.parse(JSON.stringify(reply));
    const { method, path } = req;
    mock.departures.push(
      ...departuresOf({ method, path, request, status, reply }),
    );
    return reply ? json(reply, status as 200) : body(null, 204);
  }

  const app = new Hono<{ Bindings: HttpBindings }>().route('/', site.routes);
  app.post('/v1/oauth2/token', async ({ req, json }) => {
    const [clientId = '', given] = atob(
      req.header('Authorization')!.slice(6),
    ).split(':');
    if (
      given !== secret ||
      (await req.text()) !== 'grant_type=client_credentials'
    )
      return json({ error: 'invalid_client' }, 401);
    const access_token = newRef();
    mock.accessTokens.set(`Bearer ${access_token}`, clientId);
    return json({ access_token, token_type: 'Bearer', expires_in: 32_400 });
  });
  app.get('/v1/notifications/webhooks/:id', context =>
    exchange(context, () => {
      if (context.req.param('id') === webhookId) return mock.webhook;
      throw new Problem(404, 'INVALID_RESOURCE_ID');
    }),
  );
  app.post('/v1/notifications/verify-webhook-signature', async context => {
    const [, event = ''] = (await context.req.text()).split('"webhook_event":');
    return exchange(context, ({ transmission_sig, webhook_id }) => ({
      verification_status:
        webhook_id === webhookId &&
        transmission_sig === sign(event.slice(0, -1))
          ? 'SUCCESS'
          : 'FAILURE',
    }));
  });

  const operations = createOperations(books, () => mock.url);
  for (const [name, [route, act]] of Object.entries(operations)) {
    const [method = '', path = ''] = route.split(' ');
    const keyMemoryMs = (path.includes('vault') ? 3 : 6) * 3_600_000;
    app.on(method, path, async context => {
      const key = context.req.header('PayPal-Request-Id')!;
      if (method === 'POST' && !key) mock.departures.push(`${route}: no key`);
      let fault: Fault | undefined;
      const response = await exchange(context, (body, clientId) => {
        fault =
          mock.faultOf?.(name as Operation, clientId) ??
          mock.faults[name as Operation];
        if (fault === 'down' || fault === 'unsent')
          throw new Problem(500, 'DOWN');
        if (fault === 'busy')
          throw new Problem(409, 'PREVIOUS_REQUEST_IN_PROGRESS');
        const known = answers.get(key);
        const isRepeat = known && known.until > nowMs();
        const id = context.req.param('id')!;
        const view = isRepeat
          ? known.view
          : act({ id, body, verdict: fault as Verdict });
        if (key && !isRepeat)
          answers.set(key, { view, until: nowMs() + keyMemoryMs });
        const reply = view();
        return (reply && mock.trim?.(reply, name)) ?? reply;
      });
      const { socket } = context.env.incoming;
      if (fault === 'unsent' || fault === 'unanswered') socket.destroy();
      if (fault === 'silent' && !socket.closed)
        await new Promise(resolve => socket.on('close', resolve));
      return response;
    });
  }

  const server = serve({
    fetch: app.fetch,
    hostname: '127.0.0.1',
    port: 0,
  }) as Server;
  await once(server, 'listening');
  mock.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return Object.assign(mock, {
    settingsFor: (publicUrl: string, clientId = 'mock-client') => ({
      PAYPAL_API_URL: mock.url,
      PAYPAL_CLIENT_ID: clientId,
      PAYPAL_CLIENT_SECRET: secret,
      PAYPAL_WEBHOOK_ID: webhookId,
      PUBLIC_URL: publicUrl,
    }),

    /** Posts an event to a server, and returns the status of its reply. */
    async deliver(
      serverUrl: string,
      { schema, ...event }: MockEvent,
      tamper = (body: string) => body,
    ) {
      // Spaced, so that a receiver which writes it anew breaks the signature.
      const body = JSON.stringify({ id: `WH-${newRef()}`, ...event }, null, 1);
      if (schema)
        mock.departures.push(
          ...departuresOfResource(schema, JSON.parse(body).resource),
        );
      const { status } = await fetch(serverUrl + webhookPath, {
        method: 'POST',
        body: tamper(body),
        headers: {
          'PayPal-Auth-Algo': 'SHA256withRSA',
          'PayPal-Cert-Url': `${mock.url}/cert`,
          'PayPal-Transmission-Id': `t${randomUUID()}`,
          'PayPal-Transmission-Sig': sign(body),
          'PayPal-Transmission-Time': new Date(nowMs()).toISOString(),
        },
      });
      return status;
    },

    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}
export type MockPayPal = Awaited<ReturnType<typeof startMockPayPal>>;
