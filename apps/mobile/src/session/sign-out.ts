import { useEffect, useRef, type RefObject } from 'react';
import { z } from 'zod';

import { isOnline } from '@/api/connection';
import { withDeadline } from '@/api/deadline';
import { startOver } from '@/navigation/navigate';
import { secureStore } from '@/platform/secure-store';
import { diskOf } from '@/storage/disk';

import { currentAccount } from './account';
import { forgetSession, getAuth, SESSION_KEY } from './auth';

interface SignOutHook {
  /** Whether signing out now would lose changes that the server has not seen. */
  hasUnsynced?: () => boolean;
  /** Runs while still signed in, if online. A failure or a long wait does not stop the sign-out. */
  before?: () => unknown;
  /** Removes what the feature keeps outside the account's storage, such as files. */
  wipe?: (accountId: string) => unknown;
}

const FAREWELL_MS = 4000;
const hooks = new Set<RefObject<SignOutHook>>();
const savedSession = z.object({ access_token: z.string() });

export function useSignOutHook(hook: SignOutHook): void {
  const latest = useRef(hook);
  useEffect(() => {
    latest.current = hook;
    hooks.add(latest);
    return () => void hooks.delete(latest);
  });
}

export function hasUnsyncedWork(): boolean {
  return [...hooks].some(({ current }) => current.hasUnsynced?.());
}

async function runAll(step: (hook: SignOutHook) => unknown): Promise<void> {
  const results = await Promise.allSettled([...hooks].map(async ({ current }) => await step(current)));
  for (const result of results) {
    if (result.status === 'rejected') console.warn('A sign-out step failed', result.reason);
  }
}

/** Signs out of this phone and leaves nothing of the account on it. It needs no network. */
export async function signOut(accountId = currentAccount()?.id): Promise<void> {
  if (!accountId) return;
  if (isOnline()) {
    await Promise.allSettled([withDeadline(() => runAll((hook) => hook.before?.()), FAREWELL_MS)]);
  }

  // The SDK's own sign-out keeps the session when Auth is unreachable, so the two steps are taken apart.
  const session = savedSession.safeParse(JSON.parse((await secureStore.getItem(SESSION_KEY)) ?? 'null'));
  await forgetSession();
  if (session.success) void getAuth().admin.signOut(session.data.access_token, 'local');

  startOver();
  await runAll((hook) => hook.wipe?.(accountId));
  diskOf(accountId).clearAll();
}
