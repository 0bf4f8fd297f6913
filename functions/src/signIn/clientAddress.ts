import { BlockList, isIPv6 } from 'node:net';

function getAddressFamily(address: string) {
  return isIPv6(address) ? 'ipv6' : 'ipv4';
}

function isInRanges(address: string, ranges: string[]): boolean {
  const rangeList = new BlockList();
  for (const range of ranges) {
    const [network = '', prefixLength] = range.split('/');
    rangeList.addSubnet(network, Number(prefixLength), getAddressFamily(network));
  }
  return rangeList.check(address, getAddressFamily(address));
}

/**
 * Returns the caller's rate-limit key from the X-Forwarded-For header. Google's front end and each
 * proxy in `trustedProxyRanges` append an address, and the caller controls every earlier entry.
 * An IPv6 address is reduced to its /64 prefix, which one subscriber holds whole.
 */
export function getClientAddress(
  forwardedFor: string | undefined,
  trustedProxyRanges: string[] = [],
): string {
  const addresses = forwardedFor?.split(',').map((entry) => entry.trim()) ?? [];
  const address =
    addresses.reverse().find((entry) => !isInRanges(entry, trustedProxyRanges)) ?? 'unknown';
  if (address.includes('.')) return address;
  return address.replace(/::.*/, '').split(':').slice(0, 4).join(':');
}
