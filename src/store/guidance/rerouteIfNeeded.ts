import { prepareRoute } from '../../domain/draw/draw';
import {
  applyNewRoute,
  recordRerouteRequest,
  shouldReroute,
} from '../../domain/guidance/guidance';
import { measureRoute } from '../../domain/guidance/measuredRoute';
import { selectIsOffline } from '../device/deviceSlice';
import { selectActiveDraw } from '../draw/drawSelectors';
import { drawRerouted } from '../draw/drawSlice';
import type { AppThunk } from '../types';
import { selectTracking, trackingUpdated } from './guidanceSlice';

export function rerouteIfNeeded(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const draw = selectActiveDraw(getState());
    const tracking = selectTracking(getState());
    if (
      !draw ||
      !tracking.fix ||
      selectIsOffline(getState()) ||
      !shouldReroute(tracking, Date.now())
    ) {
      return;
    }

    dispatch(trackingUpdated(recordRerouteRequest(tracking, Date.now())));
    // After a failure the cached route stays, and `shouldReroute` schedules the retry.
    const response = await api
      .getRoute(tracking.fix, draw.place)
      .catch(() => null);
    if (!response || selectActiveDraw(getState()) !== draw) {
      return;
    }

    const nowMs = Date.now();
    const route = prepareRoute(response, draw.place, nowMs);
    const latest = selectTracking(getState());
    dispatch(drawRerouted(route));
    dispatch(
      trackingUpdated(
        applyNewRoute(latest, measureRoute(route), draw.place, nowMs),
      ),
    );
  };
}
