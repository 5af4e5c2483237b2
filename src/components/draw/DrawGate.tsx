import type { ReactNode } from 'react';
import { useFixPrefetch } from '../../hooks/useFixPrefetch';
import { useAppSelector } from '../../hooks/useStore';
import { selectLocationAccess } from '../../store/device/deviceSlice';
import {
  selectDrawFailure,
  selectDrawStage,
} from '../../store/draw/drawSelectors';
import { Button } from '../Button';
import { DrawFailureView } from './DrawFailureView';
import { IndoorsView } from './IndoorsView';
import { LocationBlockedView } from './LocationBlockedView';
import { NoMatchView } from './NoMatchView';

interface DrawGateProps {
  /** The label of the draw button, which is shown disabled without location access. */
  drawLabel: string;
  children: ReactNode;
}

/** Shows `children`, unless location access is missing, or the draw waits for a fix or has failed. */
export function DrawGate({ drawLabel, children }: DrawGateProps) {
  const access = useAppSelector(selectLocationAccess);
  const failure = useAppSelector(selectDrawFailure);
  const stage = useAppSelector(selectDrawStage);
  useFixPrefetch();

  if (access !== 'granted') {
    return (
      <LocationBlockedView access={access}>
        <Button label={drawLabel} isDisabled />
      </LocationBlockedView>
    );
  }
  if (stage === 'indoors') {
    return <IndoorsView />;
  }
  if (failure?.reason === 'noMatch') {
    return <NoMatchView failure={failure} />;
  }
  return failure ? <DrawFailureView reason={failure.reason} /> : children;
}
