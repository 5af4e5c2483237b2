import { odometerSaved } from '../draw/drawSlice';
import type { AppThunk } from '../types';

/** Copies the odometer into the draw, with which it is stored. */
export function saveOdometer(): AppThunk {
  return (dispatch, getState) => {
    const { odometer } = getState().guidance;
    if (odometer) {
      dispatch(odometerSaved(odometer));
    }
  };
}
