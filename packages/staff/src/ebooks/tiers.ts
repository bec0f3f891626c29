import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type Database, valueOf } from '@bookstore/api/database/database';
import { productLists, type Tier } from '@bookstore/feeds/tiers';
import { sql } from 'kysely';

export const NO_TIERS = 'No e-book can be bought until price tiers are loaded: see "bookstore tiers --help".';

/** Replaces all tiers at once. E-book prices move to the new ones as the transaction ends. */
export async function replaceTiers(db: Database, tiers: Tier[]): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('priceTiers').execute();
    await transaction.insertInto('priceTiers').values(tiers).execute();
  });
}

/** Writes one list a store, and returns the files' paths. */
export async function writeProductLists(tiers: Tier[], folder: string): Promise<string[]> {
  await mkdir(folder, { recursive: true });
  return Promise.all(
    Object.entries(productLists(tiers)).map(async ([store, csv]) => {
      const path = join(folder, `${store.replace('_', '-')}-products.csv`);
      await writeFile(path, csv);
      return path;
    }),
  );
}

/** Without tiers the app shows e-books that nobody can buy. */
export async function checkTiers(db: Database): Promise<void> {
  const isWanting = await valueOf(
    db,
    sql<boolean>`not exists (select from shop.price_tiers) and exists (select from shop.books where format = 'ebook')`,
  );
  if (isWanting) throw new Error(NO_TIERS);
}
