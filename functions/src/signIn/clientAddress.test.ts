import { getClientAddress } from './clientAddress';

test('getClientAddress ignores the entries that the caller supplied', () => {
  expect(getClientAddress('198.51.100.7, 192.0.2.1')).toBe('192.0.2.1');
});

test.each([
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2::9'],
  ['2001:db8::1', '2001:db8::a:b:c:d'],
])('getClientAddress gives %s and %s one key', (firstAddress, secondAddress) => {
  expect(getClientAddress(firstAddress)).toBe(getClientAddress(secondAddress));
});

test('getClientAddress separates two IPv6 prefixes', () => {
  expect(getClientAddress('2001:db8:1:2::9')).not.toBe(getClientAddress('2001:db8:1:3::9'));
});

test.each([
  ['a load balancer', '198.51.100.7, 192.0.2.1,203.0.113.9', ['203.0.113.9/32']],
  ['an IPv6 CDN', '198.51.100.7, 192.0.2.1, 2001:db8:ffff::5', ['2001:db8:ffff::/48']],
])('getClientAddress finds the caller behind %s', (_description, forwardedFor, ranges) => {
  expect(getClientAddress(forwardedFor, ranges)).toBe('192.0.2.1');
});

test("getClientAddress ignores a proxy's address that a direct caller supplied", () => {
  const forwardedFor = '198.51.100.7, 203.0.113.9, 192.0.2.1';
  expect(getClientAddress(forwardedFor, ['203.0.113.9/32'])).toBe('192.0.2.1');
});
