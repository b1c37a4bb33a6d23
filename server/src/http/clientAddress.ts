import { isIP, isIPv6 } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;
const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/i;

/** Returns the client's IPv4 address or its IPv6 /64 network, which one subscriber holds whole. */
export function getClientAddress(c: Context, trustProxy: boolean): string {
  // The proxy appends the last entry. The client can write any before it.
  const forwardedAddress = c.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? '';
  const address = trustProxy && isIP(forwardedAddress) ? forwardedAddress : getSocketAddress(c);
  const unmappedAddress = address.replace(IPV4_MAPPED_PREFIX, '');
  return isIPv6(unmappedAddress) ? getIpv6Network(unmappedAddress) : unmappedAddress;
}

/** A request that `app.request()` makes has no socket. */
function getSocketAddress(c: Context): string {
  return (c.env && getConnInfo(c).remote.address) ?? '';
}

function getIpv6Network(address: string): string {
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail]
    .slice(0, IPV6_NETWORK_GROUP_COUNT)
    .map((group) => group.toLowerCase().padStart(4, '0'))
    .join(':');
}
