import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { allowMotion } from '@/platform/motion';
import { IconButton } from '@/ui/IconButton';

import { showNewDeals } from './shake';

export function ShakeButton(): ReactNode {
  const { t } = useI18n();
  return (
    <IconButton
      icon={Dices}
      label={t('shake.title')}
      onPress={() => {
        allowMotion();
        showNewDeals();
      }}
    />
  );
}
