import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { useAccount } from '@/session/account';
import { IconButton } from '@/ui/IconButton';

import { useLatestAlerts } from './latest-alerts';

export function InboxButton(): ReactNode {
  const { t } = useI18n();
  const count = useLatestAlerts().data?.unreadCount ?? 0;
  const label = count > 0 ? t('alerts.unread', { count }) : t('alerts.title');
  return (
    useAccount() && <IconButton icon={Bell} badge={count} label={label} onPress={() => open('Alerts')} />
  );
}
