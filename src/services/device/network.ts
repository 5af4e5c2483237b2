import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { NetworkService } from '../types';

export function createNetwork(): NetworkService {
  // By default the library polls a third-party URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    watchOffline: listener =>
      // `isConnected` is unsuitable: it is also false while the type is unknown.
      NetInfo.addEventListener(({ type }) =>
        listener(type === NetInfoStateType.none),
      ),
  };
}
