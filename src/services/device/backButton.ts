import { BackHandler } from 'react-native';
import type { BackButtonService } from '../types';

export const backButton: BackButtonService = {
  interceptPress(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );

    return () => subscription.remove();
  },
};
