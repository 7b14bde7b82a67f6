import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** A subscriber can use every address of a /64, which is the first four 16-bit groups. */
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns what the rate limits count as one client: an IPv4 address or an IPv6 /64. */
export function getClientIp({ ip = '' }: Pick<Request, 'ip'>): string {
  // Anything else in a trusted proxy's X-Forwarded-For, such as an address with a port, shares one counter.
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }

  const address = ipaddr.process(ip);
  if (address instanceof ipaddr.IPv4) {
    return address.toString();
  }
  const prefixGroups = address.toNormalizedString().split(':', IPV6_PREFIX_GROUP_COUNT);
  return `${prefixGroups.join(':')}::/64`;
}
