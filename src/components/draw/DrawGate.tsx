import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectCanReadLocation,
  selectLocationAccess,
} from '../../store/device/deviceSlice';
import { prefetchFix } from '../../store/device/locationThunks';
import { selectDrawFailure } from '../../store/draw/drawSelectors';
import { Button } from '../Button';
import { DrawFailureView } from './DrawFailureView';
import { LocationBlockedView } from './LocationBlockedView';

interface DrawGateProps {
  /** The label of the draw button, which is shown disabled without location access. */
  drawLabel: string;
  children: ReactNode;
}

/** Shows `children`, unless location access is missing or the last draw failed. */
export function DrawGate({ drawLabel, children }: DrawGateProps) {
  const access = useAppSelector(selectLocationAccess);
  const failure = useAppSelector(selectDrawFailure);
  useFixPrefetch();

  if (access !== 'granted') {
    return (
      <LocationBlockedView access={access}>
        <Button label={drawLabel} isDisabled />
      </LocationBlockedView>
    );
  }
  return failure ? <DrawFailureView failure={failure} /> : children;
}

/** Requests one fix whenever the draw button comes into view. */
function useFixPrefetch(): void {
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
