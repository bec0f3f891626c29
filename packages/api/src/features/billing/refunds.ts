import type { AppStore } from '@bookstore/domain/ebooks';

import type { Job } from '../../jobs/job';
import { recordPurchase } from './record';

const HOUR_MS = 3_600_000;
/** A store may list an event some time after it happened, so each reading overlaps the last. */
const OVERLAP_MS = 6 * HOUR_MS;
/** Google refuses to look back past 30 days. */
const LONGEST_LOOK_BACK_MS = 29 * 24 * HOUR_MS;

/** Reads a store's refunds a page at a time: all of Google's, and those that Apple failed to tell us of. */
export function readRefunds(store: AppStore): Job {
  return {
    name: `read-${store.replace('_', '-')}-refunds`,
    priority: 'money',
    everySeconds: 15 * 60,
    async step({ db, vendors }) {
      const last = await db
        .selectFrom('billingCheckpoints')
        .selectAll()
        .where('store', '=', store)
        .executeTakeFirst();
      const now = Date.now();
      const readTo = last ? last.readingTo.getTime() - OVERLAP_MS : 0;
      const query = last?.pageToken
        ? { from: last.readingFrom, to: last.readingTo, pageToken: last.pageToken }
        : {
            from: new Date(Math.max(readTo, now - LONGEST_LOOK_BACK_MS)),
            to: new Date(now),
            pageToken: null,
          };

      const save = async (readingTo: Date, pageToken: string | null): Promise<void> => {
        const checkpoint = { readingFrom: query.from, readingTo, pageToken };
        await db
          .insertInto('billingCheckpoints')
          .values({ store, ...checkpoint })
          .onConflict((conflict) => conflict.column('store').doUpdateSet(checkpoint))
          .execute();
      };

      // If this page fails, its token may go stale: the next run starts the reading again.
      if (query.pageToken) await save(query.from, null);
      const client = store === 'app_store' ? vendors.appStore : vendors.googlePlay;
      const { purchases, nextPageToken } = await client.changes(query);
      for (const purchase of purchases) await recordPurchase(db, purchase);
      await save(query.to, nextPageToken);
      return nextPageToken ? 'more' : 'done';
    },
  };
}
