import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useOnline } from '@/api/connection';
import { useI18n } from '@/i18n/use-i18n';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';

import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

/** Every screen has a banner, but a lost connection is to be said once. */
export function OfflineAnnouncement(): null {
  const { t } = useI18n();
  useAnnouncement(useOnline() ? undefined : t('states.offline'));
  return null;
}

export function OfflineBanner(): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  if (useOnline()) return null;

  return (
    <Row
      role="status"
      gap="sm"
      justify="center"
      style={{ marginBottom: space.xs, padding: space.xs, backgroundColor: colors.sunken }}
    >
      <Icon icon={WifiOff} size={15} color="muted" />
      <Text preset="captionStrong" color="muted">
        {t('states.offline')}
      </Text>
    </Row>
  );
}
