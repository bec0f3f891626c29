import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { onReconnect } from '@/api/connection';
import { useAccount } from '@/session/account';
import { useSignOutHook } from '@/session/sign-out';

import { booksWithUnsentMarks } from './sync/marks';
import { accountPositions, adoptGuestPositions } from './sync/positions';
import { hasUnsentReading, sync } from './sync/sync';

/** Quick page turns share one request. */
const SEND_DELAY_MS = 2000;
const RETRY_MS = 60_000;

/** Keeps positions, bookmarks and highlights in step with the account's other devices. */
export function ReaderBackground(): ReactNode {
  const accountId = useAccount()?.id;
  useSignOutHook({ hasUnsynced: hasUnsentReading, before: sync });

  useEffect(() => {
    if (!accountId) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const syncNow = (): void => void sync();
    const sendChanges = (): void => void (hasUnsentReading() && sync());
    const sendSoon = (): void => {
      clearTimeout(timer);
      timer = setTimeout(sendChanges, SEND_DELAY_MS);
    };

    adoptGuestPositions();
    syncNow();
    const retries = setInterval(sendChanges, RETRY_MS);
    const appState = AppState.addEventListener('change', (state) =>
      state === 'active' ? syncNow() : sendChanges(),
    );
    const stops = [
      onReconnect(syncNow),
      accountPositions.subscribe(sendSoon),
      booksWithUnsentMarks.subscribe(sendSoon),
    ];
    return () => {
      stops.forEach((stop) => stop());
      appState.remove();
      clearInterval(retries);
      clearTimeout(timer);
    };
  }, [accountId]);

  return null;
}
