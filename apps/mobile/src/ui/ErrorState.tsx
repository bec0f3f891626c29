import BookDashed from 'lucide-react-native/icons/book-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { hasCode, isGone } from '@/api/error';
import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactNode {
  const { t, errorText } = useI18n();
  const retry = onRetry && { label: t('common.retry'), onPress: onRetry };

  if (hasCode(error, 'offline')) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={retry}
      />
    );
  }
  if (isGone(error)) {
    const goHome = { label: t('states.goHome'), onPress: () => open('Home') };
    return (
      <EmptyState
        icon={BookDashed}
        title={t('states.goneTitle')}
        message={errorText(error)}
        action={goHome}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('states.errorTitle')}
      message={errorText(error)}
      action={retry}
    />
  );
}
