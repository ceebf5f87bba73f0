import { expect, test } from 'vitest';
import { clientAddressOf } from './client-address';

const addressOf = (peer: string, forwarded?: string, proxies?: number) =>
  clientAddressOf(
    {
      headers: { 'x-forwarded-for': forwarded },
      socket: { remoteAddress: peer },
    },
    proxies,
  );

test.each([
  ['127.0.0.1', undefined, '127.0.0.1'],
  ['127.0.0.1', '', '127.0.0.1'],
  ['127.0.0.1', '203.0.113.5', '203.0.113.5'],
  ['::1', '198.51.100.1, 203.0.113.5', '203.0.113.5'],
  ['::ffff:172.17.0.1', '198.51.100.1,203.0.113.5, 10.0.0.2', '203.0.113.5'],
  ['fd00::1', '2001:db8:1:2:3:4:5:6', '8193:3512:1:2'],
  ['10.0.0.2', '192.168.1.7', '192.168.1.7'],
  ['203.0.113.5', '198.51.100.1', '203.0.113.5'],
  ['203.0.113.5', '10.0.0.2', '203.0.113.5'],
])('by default, %s forwarding for %j counts as %s', (peer, header, client) => {
  expect(addressOf(peer, header)).toBe(client);
});

test.each([
  [0, '127.0.0.1'],
  [1, '203.0.113.5'],
  [2, '198.51.100.1'],
  [3, '127.0.0.1'],
])('with %i proxies counted, the client is %s', (proxies, client) => {
  expect(addressOf('127.0.0.1', '198.51.100.1, 203.0.113.5', proxies)).toBe(
    client,
  );
});
