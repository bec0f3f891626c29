import { expect, test } from 'vitest';

import { callerAddress } from './address';

const from = (peer: string | undefined, forwarded?: string, CLIENT_ADDRESS_HEADER?: string, PROXY_HOPS = 1) =>
  callerAddress(peer, () => forwarded, { CLIENT_ADDRESS_HEADER, PROXY_HOPS });

test('a forwarding header counts for nothing unless the operator names it', () => {
  expect(from('192.0.2.1', '198.51.100.7')).toBe('192.0.2.1');
});

test.each([
  ['198.51.100.7', 1, '198.51.100.7'],
  ['203.0.113.9, 198.51.100.7', 1, '198.51.100.7'],
  ['203.0.113.9, 198.51.100.7, 10.0.0.2', 2, '198.51.100.7'],
  ['198.51.100.7', 2, '10.0.0.1'],
  ['not an address', 1, '10.0.0.1'],
  [undefined, 1, '10.0.0.1'],
])('%s behind %i proxies is %s', (forwarded, hops, expected) => {
  expect(from('10.0.0.1', forwarded, 'x-forwarded-for', hops)).toBe(expected);
});

test('one subscriber has one address, however it is written', () => {
  expect(from('::ffff:192.0.2.1')).toBe('192.0.2.1');
  expect(from('2001:db8:1:2:aaaa::1')).toBe(from('2001:DB8:1:2::ffff'));
  expect(from('2001:db8:1:2::1')).not.toBe(from('2001:db8:1:3::1'));
});
