import { storedAccount, useStored, type Account } from '@/storage/stored';

/** Who is signed in. It is known at once and offline, whatever the age of their token. */
export function currentAccount(): Account | null {
  return storedAccount.get();
}

export function useAccount(): Account | null {
  return useStored(storedAccount);
}
