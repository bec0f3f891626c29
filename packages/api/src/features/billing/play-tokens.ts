import { InvalidReceipt } from '@bookstore/vendors/store-purchase';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import type { Job } from '../../jobs/job';
import type { Shop } from '../../shop';
import { recordPurchase } from './record';

export async function watchPlayToken(db: Database, token: string): Promise<void> {
  await db
    .insertInto('openPlayTokens')
    .values({ token })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ dueAt: sql`now()` }))
    .execute();
}

/** Claims a due token by putting its next try off: a minute at first, and an hour at most. */
async function claimToken(db: Database): Promise<string | undefined> {
  const { rows } = await sql<{ token: string }>`
    update shop.open_play_tokens
    set attempts = attempts + 1, due_at = now() + least(2 ^ least(attempts, 6), 60) * interval '1 minute'
    where token = (
      select token from shop.open_play_tokens where due_at <= now()
      order by due_at limit 1 for update skip locked
    )
    returning token
  `.execute(db);
  return rows[0]?.token;
}

/** Grants and consumes the purchase once it is paid. False while the payment is still under way. */
async function close({ db, vendors }: Shop, token: string): Promise<boolean> {
  const found = await vendors.googlePlay.lookUp(token).catch((cause: unknown) => {
    if (cause instanceof InvalidReceipt) return { state: 'cancelled' } as const;
    throw cause;
  });
  if (found.state === 'paid') {
    await recordPurchase(db, found.purchase);
    if (!found.isConsumed) await vendors.googlePlay.consume(found.productId, token);
  }
  return found.state !== 'pending';
}

export const closePlayTokens: Job = {
  name: 'close-play-purchases',
  priority: 'money',
  async step(shop) {
    const token = await claimToken(shop.db);
    if (token === undefined) return 'done';
    if (await close(shop, token))
      await shop.db.deleteFrom('openPlayTokens').where('token', '=', token).execute();
    return 'more';
  },
};
