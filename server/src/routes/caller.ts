import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../services/budget.service.js';

/** The largest block that providers commonly assign to one customer. */
const IPV6_PREFIX_LENGTH = 48;

/** Returns the client's IPv4 address or IPv6 prefix. */
export function getNetwork(request: FastifyRequest): string {
  return normalizeIP(request.ip, IPV6_PREFIX_LENGTH);
}

export function getCaller(request: FastifyRequest): Caller {
  return {
    network: getNetwork(request),
    subscriptionId: request.subscriptionId,
  };
}
