import type { Request } from 'firebase-functions/https';
import ipaddr from 'ipaddr.js';

/** Who a request counts against: an IPv4 address, or the /64 that one IPv6 subscriber holds. */
export function clientAddress(request: Pick<Request, 'headers'>): string {
  // Google's front end appends the address it saw. Earlier ones are the client's own claim.
  const forwarded = String(request.headers['x-forwarded-for'] ?? '');
  const last = forwarded.slice(forwarded.lastIndexOf(',') + 1).trim();
  if (!ipaddr.isValid(last)) return 'unknown';
  return ipaddr.process(last).toByteArray().slice(0, 8).join('.');
}
