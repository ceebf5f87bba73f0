import { once } from 'node:events';
import { createServer, STATUS_CODES, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { statusOfReason, type Refusal } from '@cargo-ride/contract';
import { getRequestListener } from '@hono/node-server';

export interface HttpServer {
  server: Server;
  /** Takes no more connections, and closes each once its request is answered. */
  drain(): Promise<void>;
}

const maxHeadKb = 16;
const drainMs = 10_000;
// Longer than proxies keep an idle connection, so that none reuses one we are closing.
const keepAliveTimeout = 75_000;

const headTooLarge: Refusal = {
  reason: 'payload_too_large',
  message: `The URL and headers are over ${maxHeadKb} kB.`,
};
const notHttp: Refusal = {
  reason: 'invalid_request',
  message:
    'The request is not whole, valid HTTP. A URL must be percent-encoded.',
};

/** Node's own reply to what it cannot parse gives no reason. */
function refuseUnparsed({ code }: NodeJS.ErrnoException, socket: Duplex): void {
  const refusal = code === 'HPE_HEADER_OVERFLOW' ? headTooLarge : notHttp;
  const status = statusOfReason[refusal.reason];
  const body = JSON.stringify(refusal);
  const reply = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Connection: close',
    '',
    body,
  ];
  socket.end(reply.join('\r\n'), () => socket.destroy());
}

export function createHttpServer(
  answer: Parameters<typeof getRequestListener>[0],
): HttpServer {
  const server = createServer(
    { keepAliveTimeout, maxHeaderSize: maxHeadKb * 1024 },
    getRequestListener(answer, {
      errorHandler: () => Response.json(notHttp, { status: 400 }),
    }),
  );
  server.on('clientError', refuseUnparsed);

  // Node loses track of these, and a phone out of coverage never closes its own.
  const webSockets = new Set<Duplex>();
  server.on('upgrade', (_request, socket) => {
    webSockets.add(socket.on('close', () => webSockets.delete(socket)));
  });

  async function drain(): Promise<void> {
    const sweep = setInterval(() => {
      server.closeIdleConnections();
      webSockets.forEach(socket => socket.destroy());
    }, 20);
    const deadline = setTimeout(() => server.closeAllConnections(), drainMs);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
  }
  return { server, drain };
}
