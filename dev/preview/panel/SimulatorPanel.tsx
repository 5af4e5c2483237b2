import './panel.css';
import './controls.css';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { Icon } from '../Icon';
import type { PreviewServices } from '../services/createPreviewServices';
import type { Simulator } from '../simulator/simulator';
import { AccountCard } from './AccountCard';
import { AppDataActions } from './AppDataActions';
import { DeviceCard } from './DeviceCard';
import { EventsCard } from './EventsCard';
import { SensorsCard } from './SensorsCard';
import { WalkCard } from './WalkCard';

interface SimulatorPanelProps {
  simulator: Simulator;
  services: PreviewServices;
}

export function SimulatorPanel({ simulator, services }: SimulatorPanelProps) {
  // Has an effect only in a phone-sized window; see panel.css.
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <aside className="simulator" aria-label="Simulator">
      <button
        className="panel-handle"
        aria-label="Simulator"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        <Icon icon={isExpanded ? faXmark : faChevronLeft} />
      </button>
      <div className="panel">
        <header>
          <img
            className="app-icon"
            src="/icon.svg"
            alt=""
            width={36}
            height={36}
          />
          <h1>
            Lunchward <small>Device simulator</small>
          </h1>
          <AppDataActions simulator={simulator} services={services} />
        </header>
        <div className="panel-column">
          <WalkCard simulator={simulator} />
          <SensorsCard simulator={simulator} />
        </div>
        <div className="panel-column">
          <DeviceCard simulator={simulator} />
          <AccountCard simulator={simulator} billing={services.billing} />
          <EventsCard simulator={simulator} />
        </div>
      </div>
    </aside>
  );
}
