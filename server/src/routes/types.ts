import type { FastifyPluginCallbackTypebox } from '@fastify/type-provider-typebox';
import type { Operator } from '../config.js';
import type { RateLimitGroup, RateLimitHook } from '../hooks/rate-limit.js';
import type { Services } from '../services/index.js';

/** A Fastify instance that infers request and reply types from TypeBox schemas. */
export type App = Parameters<FastifyPluginCallbackTypebox>[0];

export interface RouteDependencies extends Services {
  limitRate: (group: RateLimitGroup) => RateLimitHook;
  upstreamTimeoutMs: number;
  operator: Operator;
}
