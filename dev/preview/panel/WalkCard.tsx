import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { Icon } from '../Icon';
import { useObservable } from '../observable';
import type { Simulator } from '../simulator/simulator';
import {
  isUnderway,
  jumpToArrival,
  leaveRoute,
  moveAlongPath,
} from '../simulator/walk';
import { Card } from './Card';
import { RouteOverview } from './RouteOverview';
import { SegmentedControl } from './SegmentedControl';
import { Switch } from './Switch';

const SKIP_DISTANCE_M = 50;
const SPEED_OPTIONS = [1, 5, 25].map(value => ({ value, label: `${value}×` }));

export function WalkCard({ simulator }: { simulator: Simulator }) {
  const { getState, setState } = simulator.settings;
  const settings = useObservable(simulator.settings);
  const guidance = useObservable(simulator.guidance);
  const hasRoute = guidance.isActive && settings.path.length > 0;
  const isWalking = hasRoute && isUnderway(settings);

  return (
    <Card title="Walk" icon={faPersonWalking}>
      {hasRoute ? (
        <RouteOverview walk={settings} />
      ) : (
        <p className="route-overview empty">
          <Icon icon={faRoute} />
          The route appears here after a draw.
        </p>
      )}
      <button
        className="primary"
        disabled={!hasRoute}
        onClick={() =>
          setState({
            walkStatus: isWalking ? 'paused' : 'walking',
            startDelayS: 0,
          })
        }
      >
        <Icon icon={isWalking ? faPause : faPlay} />
        {isWalking ? 'Pause walk' : 'Start walk'}
      </button>
      <div className="actions">
        <button
          disabled={!hasRoute}
          onClick={() =>
            setState({ walkStatus: 'walkingBack', startDelayS: 0 })
          }
        >
          Walk back
        </button>
        <button
          disabled={!hasRoute}
          onClick={() => setState(moveAlongPath(getState(), SKIP_DISTANCE_M))}
        >
          Skip {SKIP_DISTANCE_M} m
        </button>
      </div>
      <div className="actions">
        <button
          disabled={!hasRoute}
          onClick={() => setState(leaveRoute(getState()))}
        >
          Go off route
        </button>
        <button
          disabled={!hasRoute}
          onClick={() => setState(jumpToArrival(getState()))}
        >
          Jump to arrival
        </button>
      </div>
      <SegmentedControl
        label="Speed"
        options={SPEED_OPTIONS}
        value={settings.speedFactor}
        onChange={speedFactor => setState({ speedFactor })}
      />
      <Switch
        label="Walk automatically"
        isOn={settings.shouldAutoWalk}
        onChange={shouldAutoWalk => setState({ shouldAutoWalk })}
      />
    </Card>
  );
}
