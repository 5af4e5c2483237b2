import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectCanReadLocation } from '../store/device/deviceSlice';
import { prefetchFix } from '../store/device/locationThunks';
import { useAppDispatch, useAppSelector } from './useStore';

/** Requests one fix whenever the draw button comes into view. */
export function useFixPrefetch(): void {
  const dispatch = useAppDispatch();
  const canReadLocation = useAppSelector(selectCanReadLocation);

  useFocusEffect(
    useCallback(() => {
      if (canReadLocation) {
        dispatch(prefetchFix());
      }
    }, [canReadLocation, dispatch]),
  );
}
