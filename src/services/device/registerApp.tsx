import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';
import { App } from '../../App';
import type { AppServices } from '../types';

/** Registers the root component that MainActivity and AppDelegate load. */
export function registerApp(services: AppServices): void {
  function Root() {
    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
