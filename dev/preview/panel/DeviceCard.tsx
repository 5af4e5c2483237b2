import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { useObservable } from '../observable';
import type { Simulator } from '../simulator/simulator';
import { Card } from './Card';
import { SegmentedControl } from './SegmentedControl';
import { ServiceFailureControl } from './ServiceFailureControl';
import { Switch } from './Switch';

const FONT_SCALE_OPTIONS = [
  { value: 1, label: '100%' },
  { value: 2, label: '200%' },
];

const LANGUAGE_OPTIONS = [
  { value: 'browser', label: 'Browser' },
  { value: 'en', label: 'English' },
  { value: 'ja', label: 'Japanese' },
] as const;

export function DeviceCard({ simulator }: { simulator: Simulator }) {
  const { setState } = simulator.settings;
  const settings = useObservable(simulator.settings);

  return (
    <Card title="Device and network" icon={faMobileScreen}>
      <Switch
        label="Offline"
        isOn={settings.isOffline}
        onChange={simulator.setOffline}
      />
      <ServiceFailureControl simulator={simulator} />
      <SegmentedControl
        label="Text size"
        options={FONT_SCALE_OPTIONS}
        value={settings.fontScale}
        onChange={fontScale => setState({ fontScale })}
      />
      <SegmentedControl
        label="Language"
        options={LANGUAGE_OPTIONS}
        value={settings.language}
        onChange={language => {
          setState({ language });
          // A phone also restarts an app when its language changes.
          window.location.reload();
        }}
      />
    </Card>
  );
}
