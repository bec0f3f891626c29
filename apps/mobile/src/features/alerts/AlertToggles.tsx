import BellRing from 'lucide-react-native/icons/bell-ring';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { useProfile, useProfileChange } from '@/features/account/profile';
import { useI18n } from '@/i18n/use-i18n';
import { openSettings } from '@/platform/settings';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Toggle } from '@/ui/Toggle';

import { askForPushes, usePushPermission } from './push-permission';

const TOGGLES = [
  { name: 'notifyWishlist', icon: Heart },
  { name: 'notifyOffers', icon: Tag },
  { name: 'notifyAtNight', icon: Moon },
] as const;

/** They work even when the system blocks pushes, since they also govern the inbox and other phones. */
export function AlertToggles(): ReactNode {
  const { t, errorText } = useI18n();
  const { data: profile, error, refetch } = useProfile();
  const { mutate } = useProfileChange();
  const permission = usePushPermission();

  if (!profile && error) {
    return (
      <RowGroup title={t('alerts.title')}>
        <ListRow
          icon={RotateCw}
          title={t('common.retry')}
          detail={errorText(error)}
          trailing={null}
          onPress={() => void refetch()}
        />
      </RowGroup>
    );
  }

  return (
    <RowGroup title={t('alerts.title')}>
      {TOGGLES.map(({ name, icon }) => (
        <Toggle
          key={name}
          icon={icon}
          label={t(`alerts.toggles.${name}`)}
          detail={t(permission === 'denied' ? 'alerts.denied' : `alerts.details.${name}`)}
          value={profile?.[name] ?? false}
          disabled={!profile}
          onChange={(isOn) => {
            mutate({ [name]: isOn });
            if (isOn) void askForPushes();
          }}
        />
      ))}
      {permission === 'unasked' && (
        <ListRow icon={BellRing} title={t('alerts.allow')} onPress={() => void askForPushes()} />
      )}
      {permission === 'denied' && openSettings && (
        <ListRow icon={Settings} title={t('common.openSettings')} onPress={openSettings} />
      )}
    </RowGroup>
  );
}
