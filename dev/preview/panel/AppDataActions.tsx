import type { AppServices } from '../../../src/services/types';
import { writeSampleVisits } from '../../fakes/sampleVisits';
import { DEFAULT_SETTINGS } from '../simulator/settings';
import type { Simulator } from '../simulator/simulator';

const APP_KEY_PREFIX = 'lunchward/';

interface AppDataActionsProps {
  simulator: Simulator;
  services: AppServices;
}

export function AppDataActions({ simulator, services }: AppDataActionsProps) {
  const { logError, settings } = simulator;
  const { storage, tokenStorage } = services;

  async function loadSampleVisits() {
    await writeSampleVisits(services, settings.getState().position);
    window.location.reload();
  }

  /** Keeps the store account, so that its purchases can be restored. */
  async function reinstallApp() {
    const keys = await storage.getAllKeys();
    await storage.multiRemove(
      keys.filter(key => key.startsWith(APP_KEY_PREFIX)),
    );
    await tokenStorage.deleteToken();
    settings.setState(DEFAULT_SETTINGS);
    window.location.reload();
  }

  return (
    <div className="actions">
      <button onClick={() => void loadSampleVisits().catch(logError)}>
        Load sample visits
      </button>
      <button
        className="destructive"
        onClick={() => void reinstallApp().catch(logError)}
      >
        Reinstall app
      </button>
    </div>
  );
}
