import type { IncomingMessage } from 'node:http';

/**
 * Each proxy appends the address it saw to X-Forwarded-For, so the header is
 * read from its end: anything before our own proxies' entries is the client's word.
 */
export function clientAddressOf(
  { headers, socket }: IncomingMessage,
  trustedProxies: number,
): string {
  const forwarded =
    trustedProxies > 0
      ? headers['x-forwarded-for']?.toString().split(',').at(-trustedProxies)
      : undefined;
  return forwarded?.trim() || (socket.remoteAddress ?? '');
}
