import type { PlaceVerdict } from '../../domain/visits/verdict';
import { noticeRaised } from '../noticeSlice';
import { removeUnreadableVisitData } from '../persistence/backups';
import type { AppThunk } from '../types';
import {
  selectVerdictsByPlaceId,
  verdictRemoved,
  verdictSet,
} from './verdictsSlice';
import {
  deletedVisitsPurged,
  photoRefreshFailed,
  photoRefreshStarted,
  photosRefreshed,
  visitDataCleared,
  visitDeleted,
  visitRestored,
} from './visitsSlice';

export function deleteVisit(visitId: string): AppThunk {
  return dispatch => {
    dispatch(visitDeleted(visitId));
    dispatch(
      noticeRaised({
        kind: 'visitDeleted',
        undoAction: visitRestored(visitId),
      }),
    );
  };
}

/** Ends the chance to undo. A blocked place stays blocked without its visits. */
export function purgeDeletedVisits(): AppThunk {
  return (dispatch, getState) => {
    const deletedVisits = getState().visits.records.filter(
      visit => visit.deleted,
    );
    dispatch(deletedVisitsPurged());
    const state = getState();
    for (const { placeId } of deletedVisits) {
      const hasOtherVisit = state.visits.records.some(
        visit => visit.placeId === placeId,
      );
      if (
        !hasOtherVisit &&
        selectVerdictsByPlaceId(state).get(placeId) === 'loved'
      ) {
        dispatch(verdictRemoved(placeId));
      }
    }
  };
}

export function unblockPlace(place: PlaceVerdict): AppThunk {
  return dispatch => {
    dispatch(verdictRemoved(place.placeId));
    dispatch(
      noticeRaised({ kind: 'placeUnblocked', undoAction: verdictSet(place) }),
    );
  };
}

export function clearVisitData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { images, reportError }) => {
    dispatch(visitDataCleared());
    try {
      await Promise.all([
        dispatch(removeUnreadableVisitData()),
        images.clearCache(),
      ]);
      dispatch(noticeRaised({ kind: 'visitDataCleared' }));
    } catch (error) {
      reportError(error, 'clearVisitData');
      dispatch(noticeRaised({ kind: 'saveFailed' }));
    }
  };
}

/** Replaces a place's expired photo references, at most once a launch. An empty result replaces nothing. */
export function refreshPhotos(placeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, reportError }) => {
    if (getState().visits.refreshedPlaceIds[placeId]) {
      return;
    }
    dispatch(photoRefreshStarted(placeId));
    try {
      const photos = await api.getPlacePhotos(placeId);
      if (photos.length > 0) {
        dispatch(photosRefreshed({ placeId, photos }));
      }
    } catch (error) {
      reportError(error, 'refreshPhotos');
      dispatch(photoRefreshFailed(placeId));
    }
  };
}
