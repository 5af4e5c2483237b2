import { prepareRoute } from '../../domain/draw/draw';
import {
  applyNewRoute,
  findRerouteOrigin,
  recordRerouteRequest,
  recordRerouteStatus,
} from '../../domain/guidance/guidance';
import { measureRoute } from '../../domain/guidance/measuredRoute';
import { selectIsOffline } from '../device/deviceSlice';
import { selectActiveDraw } from '../draw/drawSelectors';
import { drawRerouted } from '../draw/drawSlice';
import type { AppThunk } from '../types';
import { cueInstruction } from './cueInstruction';
import { selectTracking, trackingUpdated } from './guidanceSlice';
import { saveOdometer } from './saveOdometer';

export function rerouteIfNeeded(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, reportError }) => {
    const getTracking = () => selectTracking(getState());
    const draw = selectActiveDraw(getState());
    const origin = findRerouteOrigin(getTracking(), Date.now());
    if (!draw || !origin || selectIsOffline(getState())) {
      return;
    }

    dispatch(
      trackingUpdated(recordRerouteRequest(getTracking(), origin, Date.now())),
    );
    const outcome = await api.getRoute(origin, draw.place).then(
      route => route ?? ('noRoute' as const),
      (error: unknown) => {
        reportError(error, 'reroute');
        return 'failed' as const;
      },
    );
    if (selectActiveDraw(getState())?.id !== draw.id) {
      return;
    }
    if (outcome === 'noRoute' || outcome === 'failed') {
      dispatch(trackingUpdated(recordRerouteStatus(getTracking(), outcome)));
      return;
    }

    const nowMs = Date.now();
    const route = prepareRoute(outcome, draw.place, nowMs);
    dispatch(saveOdometer());
    dispatch(drawRerouted(route));
    dispatch(
      trackingUpdated(
        applyNewRoute(getTracking(), measureRoute(route), draw.place, nowMs),
      ),
    );
    dispatch(cueInstruction());
  };
}
