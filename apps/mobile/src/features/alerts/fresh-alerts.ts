import type { Alert } from '@bookstore/domain/api/alerts';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { getConfig } from '@/api/config';
import type { PushPermission } from '@/platform/notifications';

import { useLatestAlerts } from './latest-alerts';
import { usePushPermission } from './push-permission';

/** A browser has no pushes, so there the inbox is all that can bring news. In a sandbox someone waits to see it. */
function pollMs(permission: PushPermission | undefined): number {
  if (permission !== 'unsupported') return 60_000;
  return getConfig().sandbox ? 5000 : 30_000;
}

/** Reports the alerts that arrive while the app is open, newest first. `onFresh` must be stable. */
export function useFreshAlerts(onFresh: (alerts: Alert[]) => void): void {
  const permission = usePushPermission();
  const { data, dataUpdatedAt } = useLatestAlerts(pollMs(permission));
  const seen = useRef<Set<string>>(null);

  useEffect(() => {
    if (!data) return;
    const before = seen.current;
    seen.current = new Set(data.items.map(({ id }) => id));
    const fresh = data.items.filter(({ id, isRead }) => before && !before.has(id) && !isRead);
    if (fresh.length > 0) onFresh(fresh);
  }, [data, dataUpdatedAt, onFresh]);

  // What came while the app was away has been shown by the system.
  useEffect(() => {
    if (permission !== 'granted') return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') seen.current = null;
    });
    return () => subscription.remove();
  }, [permission]);
}
