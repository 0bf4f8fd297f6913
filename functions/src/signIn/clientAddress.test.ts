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
