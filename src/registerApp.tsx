import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import type { AppServices } from './services/types';

/** Registers the root component that MainActivity and AppDelegate load. */
export function registerApp(createServices: () => AppServices): void {
  function Root() {
    // After a language change, Android mounts the root again in the same JavaScript runtime.
    const [services] = useState(createServices);
    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
