import { listAlerts, pushChannels, pushDataSchema } from '@bookstore/domain/api/alerts';
import { type ReactNode, useEffect } from 'react';
import { z } from 'zod';

import { invalidate } from '@/api/queries';
import { useI18n } from '@/i18n/use-i18n';
import { clearShownPushes, nameChannels, type Tap, watchPushes } from '@/platform/notifications';
import { useAccount } from '@/session/account';
import { useSignOutHook } from '@/session/sign-out';
import { stored } from '@/storage/stored';

import { AlertBanner } from './AlertBanner';
import { useDeviceRegistration } from './device';
import { openSubject } from './open-subject';

/** Android hands the tap that started the app over again when the app is restored from Recents. */
const lastTapId = stored({
  scope: 'device',
  key: 'last-push-tap',
  schema: z.string().nullable(),
  initial: null,
});

function onTap({ id, data }: Tap): void {
  if (id === lastTapId.get()) return;
  lastTapId.set(id);
  openSubject(pushDataSchema.safeParse(data).data ?? {});
}

export function AlertsBackground(): ReactNode {
  const { t } = useI18n();
  const account = useAccount();

  useDeviceRegistration();
  useSignOutHook({ wipe: clearShownPushes });
  useEffect(() => watchPushes({ onTap, onArrive: () => void invalidate(listAlerts) }), []);
  useEffect(() => {
    void nameChannels(Object.fromEntries(pushChannels.map((id) => [id, t(`alerts.channels.${id}`)])));
  }, [t]);

  return account && <AlertBanner key={account.id} />;
}
