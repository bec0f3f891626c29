import { type Database, valueOf } from '@bookstore/api/database/database';
import type { StoreRecord } from '@bookstore/feeds/content/stores';
import type { Hours } from '@bookstore/feeds/values/time';
import { sql } from 'kysely';

import { atShopTime } from './shop-time';

/** Adds or rewrites these stores, matched by code in any letter case, and leaves the others alone. */
export async function loadStores(db: Database, stores: StoreRecord[]): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const known = await transaction.selectFrom('stores').select('code').execute();
    const spellings = new Map(known.map(({ code }) => [code.toLowerCase(), code]));
    for (const { week, ...given } of stores) {
      const store = { ...given, code: spellings.get(given.code.toLowerCase()) ?? given.code };
      const { id: storeId } = await transaction
        .insertInto('stores')
        .values(store)
        .onConflict((conflict) => conflict.column('code').doUpdateSet({ ...store, hidden: false }))
        .returning('id')
        .executeTakeFirstOrThrow();

      await transaction.deleteFrom('storeHours').where('storeId', '=', storeId).execute();
      const days = week.flatMap((hours, index) => (hours ? [{ storeId, day: index + 1, ...hours }] : []));
      if (days.length > 0) await transaction.insertInto('storeHours').values(days).execute();
    }
  });
}

export interface StoreSummary {
  id: string;
  code: string;
  name: string;
  addressLine: string;
  phone: string | null;
}

export function listStores(db: Database): Promise<StoreSummary[]> {
  return db
    .selectFrom('stores')
    .select(['id', 'code', 'name', 'addressLine', 'phone'])
    .where('hidden', '=', false)
    .orderBy('name')
    .execute();
}

/** The open stores with these codes in any letter case, or all of them for no codes. */
async function storeIdsOf(db: Database, codes: string[]): Promise<string[]> {
  const stores = await listStores(db);
  const idOf = (code: string): string => {
    const store = stores.find((open) => open.code.toLowerCase() === code.toLowerCase());
    if (!store) throw new Error(`No store has the code "${code}". See "bookstore stores list".`);
    return store.id;
  };
  return codes.length === 0 ? stores.map(({ id }) => id) : [...new Set(codes.map(idOf))];
}

/** Sets one date's hours: null closes the stores, and `usual` takes the exception away. Returns how many. */
export async function setHoliday(
  db: Database,
  date: string,
  hours: Hours | null | 'usual',
  codes: string[],
): Promise<number> {
  if (await valueOf(db, sql<boolean>`${atShopTime(`${date} 24:00`)} <= now()`)) {
    throw new Error(`${date} is in the past.`);
  }
  const storeIds = await storeIdsOf(db, codes);
  if (storeIds.length === 0) return 0;

  if (hours === 'usual') {
    await db
      .deleteFrom('storeHolidays')
      .where('storeId', 'in', storeIds)
      .where('date', '=', sql<Date>`${date}`)
      .execute();
  } else {
    const times = hours ?? { opens: null, closes: null };
    await db
      .insertInto('storeHolidays')
      .values(storeIds.map((storeId) => ({ storeId, date, ...times })))
      .onConflict((conflict) => conflict.columns(['storeId', 'date']).doUpdateSet(times))
      .execute();
  }
  return storeIds.length;
}

export async function closeStore(db: Database, code: string): Promise<void> {
  await db
    .updateTable('stores')
    .set({ hidden: true })
    .where('id', 'in', await storeIdsOf(db, [code]))
    .execute();
}
