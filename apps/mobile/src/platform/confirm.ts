import { Alert } from 'react-native';

import { i18n } from '@/i18n/i18n';
import type { Question } from '@/ui/ConfirmDialog';

/** Asks in the system's dialog. Dismissing it means no. */
export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? i18n.t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
