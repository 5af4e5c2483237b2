import { noticeRaised } from '../noticeSlice';
import { removeUnreadableVisitData } from '../persistence/backups';
import type { AppThunk } from '../types';
import {
  photoRefreshFailed,
  photoRefreshStarted,
  photosRefreshed,
  visitDataCleared,
  visitDeleted,
} from './visitsSlice';

export function deleteVisit(visitId: string): AppThunk {
  return dispatch => {
    dispatch(visitDeleted(visitId));
    dispatch(noticeRaised({ kind: 'visitDeleted', visitId }));
  };
}

export function clearVisitData(): AppThunk {
  return (dispatch, getState, { storage }) => {
    dispatch(visitDataCleared());
    dispatch(noticeRaised({ kind: 'visitDataCleared' }));
    removeUnreadableVisitData(storage, () => getState().visits.records).catch(
      () => dispatch(noticeRaised({ kind: 'saveFailed' })),
    );
  };
}

/** Replaces a place's expired photo references, at most once a launch. */
export function refreshPhotos(placeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    if (getState().visits.refreshedPlaceIds[placeId]) {
      return;
    }
    dispatch(photoRefreshStarted(placeId));
    try {
      const photos = await api.getPlacePhotos(placeId);
      dispatch(photosRefreshed({ placeId, photos }));
    } catch {
      dispatch(photoRefreshFailed(placeId));
    }
  };
}
