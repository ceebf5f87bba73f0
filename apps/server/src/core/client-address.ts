import type { IncomingMessage } from 'node:http';
import { isIPv6 } from 'node:net';
import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber holds a whole /64, and may use any address in it. */
function subscriberOf(address: string): string {
  if (!isIPv6(address)) return address;
  const parsed = ipaddr.process(address);
  return 'parts' in parsed
    ? parsed.parts.slice(0, 4).join(':')
    : String(parsed);
}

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
  return subscriberOf(forwarded?.trim() || (socket.remoteAddress ?? ''));
}
