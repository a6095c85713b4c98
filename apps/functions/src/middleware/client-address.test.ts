import { expect, test } from 'vitest';
import { clientAddress } from './client-address';

const from = (header) =>
  clientAddress({ headers: { 'x-forwarded-for': header } });

test('counts the address that the front end saw, whatever the client claims', () => {
  expect(from('198.51.100.1, 192.0.2.7')).toBe('192.0.2.7');
  expect(from('::ffff:192.0.2.7')).toBe('192.0.2.7');
  expect(from(undefined)).toBe('unknown');
});

test('counts one IPv6 subscriber as one address', () => {
  expect(from('2001:db8:0:1::a')).toBe(from('2001:db8:0:1:ffff::b'));
  expect(from('2001:db8:0:1::a')).not.toBe(from('2001:db8:0:2::a'));
});
