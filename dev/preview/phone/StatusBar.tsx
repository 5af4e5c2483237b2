import { faBatteryFull } from '@fortawesome/free-solid-svg-icons/faBatteryFull';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import { faSignal } from '@fortawesome/free-solid-svg-icons/faSignal';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { format } from 'date-fns/format';
import { useSyncExternalStore } from 'react';
import { Icon } from '../Icon';

const CLOCK_INTERVAL_MS = 1000;

function subscribeToClock(listener: () => void) {
  const timerId = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timerId);
}

function getClockText() {
  return format(Date.now(), 'H:mm');
}

export function StatusBar({ isOffline }: { isOffline: boolean }) {
  const clockText = useSyncExternalStore(subscribeToClock, getClockText);

  return (
    <div className="status-bar" aria-hidden>
      <span>{clockText}</span>
      <span className="camera-cutout" />
      <span>
        <Icon icon={isOffline ? faPlane : faSignal} />
        {!isOffline && <Icon icon={faWifi} />}
        <Icon icon={faBatteryFull} />
      </span>
    </div>
  );
}
