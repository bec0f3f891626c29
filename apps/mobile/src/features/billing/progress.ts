import { create } from 'zustand';

import { storedAccount } from '@/storage/stored';

/** `undelivered`: the store has the money, and the shop has not answered yet. */
export type Progress = 'buying' | 'pending' | 'undelivered';

/** By book id. */
export const usePurchases = create<Record<string, Progress | undefined>>(() => ({}));
storedAccount.subscribe(() => usePurchases.setState({}, true));
