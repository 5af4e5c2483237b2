import type {
  RouteQuery,
  RoutesClient,
} from '../clients/google-maps/routes.client.js';
import { ApiError } from '../errors.js';
import { getDistanceM } from '../geo.js';
import type { Route } from '../schemas/directions.schemas.js';
import type { BudgetService, Caller } from './budget.service.js';

// Far beyond any lunch walk; longer requests are refused before they cost money.
const MAX_DISTANCE_M = 20_000;

export function createDirectionsService(
  routesClient: RoutesClient,
  budgetService: BudgetService,
) {
  return {
    async getWalkingRoute(
      query: RouteQuery,
      caller: Caller,
      deadline: AbortSignal,
    ): Promise<Route> {
      if (getDistanceM(query.origin, query.destination) > MAX_DISTANCE_M) {
        throw new ApiError(
          'no_route',
          `The destination is over ${MAX_DISTANCE_M} m from the origin`,
        );
      }
      const refundBudget = budgetService.consumeBudget('routes', caller);
      const route = await routesClient.computeWalkingRoute(query, {
        deadline,
        onUnbilled: refundBudget,
      });
      if (!route || route.steps.some(step => step.maneuver === 'ferry')) {
        throw new ApiError(
          'no_route',
          'No walking route connects the origin and the destination',
        );
      }
      return route;
    },
  };
}
