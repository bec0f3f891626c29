import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { shareLink } from '@/platform/share';

import { IconButton } from './IconButton';
import { toastError } from './toast';

export function ShareButton(link: { title: string; path: string }): ReactNode {
  const { t } = useI18n();
  return (
    <IconButton
      icon={Share}
      label={t('common.share')}
      onPress={() => void shareLink(link).catch(toastError)}
    />
  );
}
