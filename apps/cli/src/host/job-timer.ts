import { setTimeout as sleep } from 'node:timers/promises';

import { runDueJobs } from '@bookstore/api/jobs/run';
import type { Shop } from '@bookstore/api/shop';

/** Short, so that a long job cannot keep new work waiting. */
const BUDGET_MS = 1000;

/** Wakes the jobs where there is no pg_cron. The function it returns stops them after the step in hand. */
export function startJobTimer(shop: Shop, everyMs: number): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loop = (async () => {
    while (!signal.aborted) {
      const hasMore = await runDueJobs(shop, BUDGET_MS, signal).catch((cause) =>
        shop.log.error('jobs_failed', cause),
      );
      if (!hasMore) await sleep(everyMs, undefined, { signal }).catch(() => undefined);
    }
  })();
  return () => {
    stopping.abort();
    return loop;
  };
}
