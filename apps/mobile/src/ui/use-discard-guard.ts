import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useI18n } from '@/i18n/use-i18n';
import { confirm } from '@/platform/confirm';

/** Asks before leaving a screen whose text has not been sent. */
export function useDiscardGuard(hasUnsentText: boolean): void {
  const { t } = useI18n();
  const navigation = useNavigation();
  usePreventRemove(hasUnsentText, ({ data }) => {
    const question = {
      title: t('form.discard.question'),
      confirmLabel: t('form.discard.yes'),
      cancelLabel: t('form.discard.no'),
      destructive: true,
    };
    void confirm(question).then((isSure) => isSure && navigation.dispatch(data.action));
  });
}
