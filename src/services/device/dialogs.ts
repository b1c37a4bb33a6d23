import { Alert, type AlertButton } from 'react-native';

import type { DialogService } from '../types';

export const dialogs: DialogService = {
  showDialog: ({ title, message, cancelLabel, actions }) =>
    new Promise((resolve) => {
      const actionButtons = actions.map((action): AlertButton => ({
        text: action.label,
        style: action.isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(action.id),
      }));
      Alert.alert(
        title,
        message,
        [{ text: cancelLabel, style: 'cancel', onPress: () => resolve(null) }, ...actionButtons],
        { cancelable: true, onDismiss: () => resolve(null) },
      );
    }),
};
