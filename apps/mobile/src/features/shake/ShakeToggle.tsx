import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { useStored } from '@/storage/stored';
import { Toggle } from '@/ui/Toggle';

import { shakeEnabled } from './shake';

export function ShakeToggle(): ReactNode {
  const { t } = useI18n();
  return (
    <Toggle
      icon={Vibrate}
      label={t('shake.setting')}
      value={useStored(shakeEnabled)}
      onChange={shakeEnabled.set}
    />
  );
}
