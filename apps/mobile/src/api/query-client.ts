import { QueryClient } from '@tanstack/react-query';

import { storedAccount } from '@/storage/stored';

import { hasCode } from './error';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { save?: (data: unknown) => void };
  }
}

/** The first part of the key of a query that is the same for everyone. */
export const PUBLIC = 'public';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests are always tried, since the answer is what tells whether the phone is online.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: 30_000,
      retry: (failures, error) => failures < 1 && hasCode(error, 'try_later'),
    },
    mutations: { networkMode: 'always' },
  },
});

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  try {
    event.query.meta?.save?.(event.action.data);
  } catch (error) {
    // A full disk costs the offline copy, not the screen.
    console.warn('Could not keep a reply for offline use', error);
  }
});

let owner = storedAccount.get()?.id;
storedAccount.subscribe(() => {
  if (owner === storedAccount.get()?.id) return;
  owner = storedAccount.get()?.id;
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== PUBLIC });
});
