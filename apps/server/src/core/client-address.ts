import type { IncomingMessage } from 'node:http';
import { isIP, isIPv6 } from 'node:net';
import ipaddr from 'ipaddr.js';

const ownRanges = ['loopback', 'private', 'uniqueLocal'];

const isOnOwnNetwork = (address: string): boolean =>
  isIP(address) !== 0 && ownRanges.includes(ipaddr.process(address).range());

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
 * read from its end: anything before our own proxies' entries is the client's
 * word. Unless they are counted, proxies are known by their private addresses.
 */
export function clientAddressOf(
  { headers, socket }: IncomingMessage,
  trustedProxies?: number,
): string {
  const peer = socket.remoteAddress ?? '';
  const forwarded = headers['x-forwarded-for']?.toString().match(/[^\s,]+/g);
  if (!forwarded) return subscriberOf(peer);

  const hops = [peer, ...forwarded.reverse()];
  return subscriberOf(
    trustedProxies === undefined
      ? (hops.find(hop => !isOnOwnNetwork(hop)) ?? hops.at(-1) ?? peer)
      : (hops[trustedProxies] ?? peer),
  );
}
