import type { PoolQueue } from '../database/pool-queue';

/** In the order they are given up under load. Buying, webhooks and operators' requests never are. */
export type Importance = 'browsing' | 'personal' | 'essential';

export interface Queues {
  db: Pick<PoolQueue, 'length' | 'longestWaitMs'>;
  catalogue: Pick<PoolQueue, 'length' | 'longestWaitMs'>;
}

/** A burst that clears quickly, or a few requests held up by a slow connection, is not overload. */
const LONG_QUEUE = 50;
const LONGEST_WAIT_MS = { browsing: 500, personal: 2000 };

export function shouldShed(importance: Importance, { db, catalogue }: Queues): boolean {
  if (importance === 'essential') return false;
  const isBehind = (queue: Queues['db']): boolean =>
    queue.length >= LONG_QUEUE && queue.longestWaitMs > LONGEST_WAIT_MS[importance];
  // Browsing also yields when only the owner's pool is behind, since both share the process and often the server.
  return isBehind(db) || (importance === 'browsing' && isBehind(catalogue));
}
