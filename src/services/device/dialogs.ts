import { Alert } from 'react-native';
import type { DialogService } from '../types';

export const dialogs: DialogService = {
  confirmAction: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise(resolve => {
      const handleConfirm = () => resolve(true);
      const handleCancel = () => resolve(false);

      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: handleCancel },
          { text: confirmLabel, style: 'destructive', onPress: handleConfirm },
        ],
        { cancelable: true, onDismiss: handleCancel },
      );
    }),
};
