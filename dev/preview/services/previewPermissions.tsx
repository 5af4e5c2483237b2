import type {
  LocationAccess,
  PermissionService,
} from '../../../src/services/types';
import { SettingsSheet } from '../phone/SettingsSheet';
import { SystemAlert } from '../phone/SystemAlert';
import type { Simulator } from '../simulator/simulator';

export function createPreviewPermissions({
  appState,
  settings,
  systemUi,
}: Simulator): PermissionService {
  const getAccess = () => settings.getState().locationAccess;

  return {
    checkLocationAccess: () => Promise.resolve(getAccess()),
    async requestLocationAccess() {
      if (getAccess() === 'undetermined') {
        const locationAccess = await systemUi.showDialog<LocationAccess>(
          close => (
            <SystemAlert
              title="Allow “Lunchward” to use your location?"
              message="Your location is used to find lunch nearby and to guide you there."
              buttons={[
                {
                  label: 'Allow While Using App',
                  variant: 'preferred',
                  onClick: () => close('granted'),
                },
                {
                  label: 'Allow Approximate Location',
                  onClick: () => close('approximate'),
                },
                { label: "Don't Allow", onClick: () => close('denied') },
              ]}
            />
          ),
        );
        settings.setState({ locationAccess });
      }
      return getAccess();
    },
    async openSettings() {
      appState.setForeground(false);
      await systemUi.showDialog<void>(close => (
        <SettingsSheet settings={settings} onClose={close} />
      ));
      appState.setForeground(true);
    },
  };
}
