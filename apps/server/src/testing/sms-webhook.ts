import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { onTestFinished, vi } from 'vitest';

/** An operator's SMS gateway on loopback, for the current test. */
export async function startSmsWebhook() {
  const received: { body: { text: string }; authorization?: string }[] = [];
  const answer = vi.fn(async () => 200);
  const server = createServer(async (request, response) => {
    received.push({
      body: await json(request),
      authorization: request.headers.authorization,
    });
    response.writeHead(await answer(), { Location: '/sms' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/sms`,
    received,
    answer,
    codes: () => received.flatMap(({ body }) => body.text.match(/\d{6}/) ?? []),
  };
}
