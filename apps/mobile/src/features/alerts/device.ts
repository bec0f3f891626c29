import { forgetDevice, registerDevice } from '@bookstore/domain/api/alerts';
import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { api } from '@/api/client';
import { PUBLIC } from '@/api/query-client';
import { readPushPermission, readPushToken } from '@/platform/notifications';
import { currentAccount, useAccount } from '@/session/account';
import { stored } from '@/storage/stored';

import { usePushPermission } from './push-permission';

/** The token that the shop may know. It outlives a sign-out, until the shop has been told to forget it. */
const knownToken = stored({
  scope: 'device',
  key: 'push-token',
  schema: z.string().nullable(),
  initial: null,
});

async function tellShop(): Promise<null> {
  const token = currentAccount() && (await readPushPermission()) === 'granted' ? await readPushToken() : null;
  const known = knownToken.get();
  if (known && known !== token) await api(forgetDevice, { body: { token: known } });
  knownToken.set(token);
  if (token) await api(registerDevice, { body: { token } });
  return null;
}

// In turn, or a slow "forget" for the last customer could undo the next one's registration.
let lastTurn: Promise<unknown> = Promise.resolve();
const inTurn = (): Promise<null> => (lastTurn = lastTurn.then(tellShop, tellShop));

/** Keeps this phone's pushes with whoever is signed in. As a query, it is tried again on reconnecting. */
export function useDeviceRegistration(): void {
  const accountId = useAccount()?.id;
  const permission = usePushPermission();
  useQuery({
    queryKey: [PUBLIC, 'device', accountId, permission],
    queryFn: inTurn,
    enabled: permission !== undefined && permission !== 'unsupported',
    staleTime: Infinity,
    gcTime: 0,
  });
}
