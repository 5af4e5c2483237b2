import { faCompass } from '@fortawesome/free-solid-svg-icons/faCompass';
import type { LocationAccess } from '../../../src/services/types';
import { useObservable } from '../observable';
import type { Simulator } from '../simulator/simulator';
import { Card } from './Card';
import { Switch } from './Switch';

const ACCESS_LABELS: Record<LocationAccess, string> = {
  undetermined: 'Not asked yet',
  granted: 'Granted',
  approximate: 'Approximate',
  servicesOff: 'Services off',
  denied: 'Denied',
};

export function SensorsCard({ simulator }: { simulator: Simulator }) {
  const { setState } = simulator.settings;
  const settings = useObservable(simulator.settings);
  const headingDeg = Math.floor(settings.headingDeg);

  return (
    <Card title="Sensors" icon={faCompass}>
      <label className="row">
        Heading
        <input
          type="range"
          max={359}
          value={headingDeg}
          disabled={!settings.hasCompass}
          onChange={event =>
            setState({ headingDeg: event.target.valueAsNumber })
          }
        />
        <span className="range-value" aria-hidden>
          {headingDeg}°
        </span>
      </label>
      <Switch
        label="No compass"
        isOn={!settings.hasCompass}
        onChange={isOn => setState({ hasCompass: !isOn })}
      />
      <Switch
        label="Poor accuracy"
        isOn={settings.hasPoorAccuracy}
        onChange={hasPoorAccuracy => setState({ hasPoorAccuracy })}
      />
      <div className="row">
        <label htmlFor="location-access">Location access</label>
        <select
          id="location-access"
          value={settings.locationAccess}
          onChange={event =>
            simulator.setLocationAccess(event.target.value as LocationAccess)
          }
        >
          {Object.entries(ACCESS_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </div>
    </Card>
  );
}
