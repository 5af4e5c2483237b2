import { Alert } from 'react-native';
import type { DialogService } from '../types';

export const dialogs: DialogService = {
  confirmAction: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise(resolve => {
      const confirm = () => resolve(true);
      const cancel = () => resolve(false);

      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: cancel },
          { text: confirmLabel, style: 'destructive', onPress: confirm },
        ],
        { cancelable: true, onDismiss: cancel },
      );
    }),
};
