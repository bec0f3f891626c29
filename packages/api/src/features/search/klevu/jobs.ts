import { SHOP_TIME_ZONE } from '@bookstore/domain/locales';
import { KLEVU_BATCH, type KlevuBook, type KlevuIndex } from '@bookstore/vendors/klevu/indexing';
import { sql } from 'kysely';

import { type Database, valueOf } from '../../../database/database';
import type { Job } from '../../../jobs/job';
import type { Shop } from '../../../shop';

const EVERY_SECONDS = 15 * 60;
const NIGHTLY_HOUR = 3;

interface Batch {
  books: (KlevuBook & { action: 'put' | 'update' | 'remove'; textHash: string; offer: string })[];
  /** Null at the end of the catalogue. */
  reachedId: string | null;
}

/** Records a change only once Klevu has taken it, so a step that fails is simply taken again. */
async function send({ db, settings }: Shop, index: KlevuIndex, books: Batch['books']): Promise<void> {
  const due = (action: string) => books.filter((book) => book.action === action);
  const [put, updated, removedIds] = [due('put'), due('update'), due('remove').map(({ id }) => id)];

  if (removedIds.length > 0) {
    await index.remove(removedIds);
    await db.deleteFrom('klevuRecords').where('bookId', 'in', removedIds).execute();
  }
  if (put.length > 0) await index.put(put, settings.PUBLIC_URL);
  if (updated.length > 0) await index.updateOffers(updated);
  if (put.length + updated.length === 0) return;

  await db
    .insertInto('klevuRecords')
    .values([...put, ...updated].map(({ id, textHash, offer }) => ({ bookId: id, textHash, offer })))
    .onConflict((conflict) =>
      conflict.column('bookId').doUpdateSet((row) => ({
        textHash: row.ref('excluded.textHash'),
        offer: row.ref('excluded.offer'),
      })),
    )
    .execute();
}

function passJob(kind: 'feed' | 'changes', isDue: (db: Database) => Promise<boolean>): Job {
  return {
    name: `klevu-${kind}`,
    priority: 'upkeep',
    everySeconds: EVERY_SECONDS,
    async step(shop) {
      const { db, vendors } = shop;
      if (!vendors.klevu || !(await isDue(db))) return 'done';
      const { index } = vendors.klevu;

      const pass = db.selectFrom('klevuPasses').select('afterId').where('kind', '=', kind);
      const { afterId } = await pass.executeTakeFirstOrThrow();
      if (kind === 'feed' && afterId === null) await index.declareAttributes();

      const { books, reachedId } = await valueOf(
        db,
        sql<Batch>`shop.klevu_batch(${afterId}, ${kind === 'feed'}, ${KLEVU_BATCH})`,
      );
      await send(shop, index, books);
      await db
        .updateTable('klevuPasses')
        .set({ afterId: reachedId, ...(reachedId === null && { finishedAt: sql<Date>`now()` }) })
        .where('kind', '=', kind)
        .execute();
      return reachedId === null ? 'done' : 'more';
    },
  };
}

/** Whether Klevu has had the whole catalogue at least once. */
export function isFed(db: Database): Promise<boolean> {
  return valueOf(
    db,
    sql`exists (select from shop.klevu_passes where kind = 'feed' and finished_at is not null)`,
  );
}

function isFeedDue(db: Database): Promise<boolean> {
  const night = sql`make_interval(hours => ${NIGHTLY_HOUR})`;
  return valueOf(
    db,
    sql`not exists (
      select from shop.klevu_passes
      where kind = 'feed' and finished_at >= date_trunc('day', now() - ${night}, ${SHOP_TIME_ZONE}) + ${night}
    )`,
  );
}

export const klevuJobs: Job[] = [passJob('feed', isFeedDue), passJob('changes', isFed)];
