import { useObservable, type Observable } from '../observable';
import type { SimulatorSettings } from '../simulator/settings';
import { SystemDialog } from './SystemDialog';

const ACCESS_OPTIONS = [
  { value: 'granted', label: 'While Using the App' },
  { value: 'approximate', label: 'Approximate Location Only' },
  { value: 'denied', label: 'Never' },
  { value: 'servicesOff', label: 'Location Services Off' },
] as const;

interface SettingsSheetProps {
  settings: Observable<SimulatorSettings>;
  onClose: () => void;
}

export function SettingsSheet({ settings, onClose }: SettingsSheetProps) {
  const { locationAccess } = useObservable(settings);

  return (
    <SystemDialog role="dialog" title="Settings" onDismiss={onClose}>
      <small id="access-label">Allow Lunchward to use your location</small>
      <div
        className="sheet-group"
        role="radiogroup"
        aria-labelledby="access-label"
      >
        {ACCESS_OPTIONS.map(({ value, label }) => (
          <label key={value} className="sheet-row">
            <span>{label}</span>
            <input
              type="radio"
              name="location-access"
              checked={value === locationAccess}
              onChange={() => settings.setState({ locationAccess: value })}
            />
          </label>
        ))}
      </div>
      <button className="preferred" onClick={onClose}>
        Back to Lunchward
      </button>
    </SystemDialog>
  );
}
