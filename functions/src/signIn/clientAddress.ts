/**
 * Returns the caller's rate-limit key from the X-Forwarded-For header. Google's front end appends
 * the connecting address, and the caller controls every earlier entry. An IPv6 address is reduced
 * to its /64 prefix, which one subscriber holds whole.
 */
export function getClientAddress(forwardedFor: string | undefined): string {
  const address = forwardedFor?.split(',').at(-1)?.trim() ?? 'unknown';
  if (address.includes('.')) return address;
  return address.replace(/::.*/, '').split(':').slice(0, 4).join(':');
}
