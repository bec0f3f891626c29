import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { PUBLIC, queryClient } from '@/api/query-client';
import { askPushPermission, type PushPermission, readPushPermission } from '@/platform/notifications';
import { stored } from '@/storage/stored';

const queryKey = [PUBLIC, 'push-permission'];

/** Android 13 reports "denied" before it has ever asked, so the app remembers for itself. */
const hasAsked = stored({ scope: 'device', key: 'asked-for-pushes', schema: z.boolean(), initial: false });

async function currentPermission(): Promise<PushPermission> {
  const permission = await readPushPermission();
  return permission === 'denied' && !hasAsked.get() ? 'unasked' : permission;
}

/** It is read again whenever the app comes to the front, since it may have changed in Settings. */
export function usePushPermission(): PushPermission | undefined {
  return useQuery({ queryKey, queryFn: currentPermission, staleTime: 0 }).data;
}

/** Shows the system's question, unless it has been answered before. */
export async function askForPushes(): Promise<void> {
  if ((await currentPermission()) !== 'unasked') return;
  hasAsked.set(true);
  queryClient.setQueryData(queryKey, await askPushPermission());
}
