import { type ReactNode, useEffect } from 'react';

import { useSignOutHook } from '@/session/sign-out';

import { followLibrary, removeAllOf } from './downloads';
import { useLibrary } from './queries';

export function LibraryBackground(): ReactNode {
  const { data, dataUpdatedAt } = useLibrary();
  useSignOutHook({ wipe: removeAllOf });

  useEffect(() => {
    // A reply kept from an earlier run has no time, and is no ground for deleting a book.
    if (data && dataUpdatedAt > 0) void followLibrary(data.items);
  }, [data, dataUpdatedAt]);

  return null;
}
