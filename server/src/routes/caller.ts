import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../services/budget.service.js';

/** The largest block that providers commonly assign to one customer. */
const IPV6_PREFIX_LENGTH = 48;
// Some proxies append the client's port, which differs for each connection.
const ADDRESS_WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** Returns the client's IPv4 address or IPv6 prefix. */
export function getNetwork(request: FastifyRequest): string {
  const address = request.ip.replace(ADDRESS_WITH_PORT, '$1$2');
  return normalizeIP(address, IPV6_PREFIX_LENGTH);
}

export function getCaller(request: FastifyRequest): Caller {
  return {
    network: getNetwork(request),
    subscriptionId: request.subscriptionId,
  };
}
