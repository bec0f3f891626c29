import type pg from 'pg';

import { type DemoBook, insertRows } from './demo';
import { inventDrafts } from './invented/drafts';
import { knownDrafts } from './known/drafts';
import { FAME, type Press } from './press';

const BATCH = 10_000;

/** The titles that Home and the offers open with keep their plain price, and each has an e-book. */
const HEADLINERS = 60;

export async function seedKnownBooks(db: pg.Client, press: Press): Promise<DemoBook[]> {
  const rows = knownDrafts().flatMap((draft, rank) =>
    press.editions(
      draft,
      2 * FAME + Math.floor((100 * FAME) / (rank + 5)),
      rank < HEADLINERS ? { ebook: 1, discounted: 0 } : { ebook: 0.4, discounted: 0.25 },
    ),
  );
  await insertRows(db, 'shop.books', rows);
  const { rows: books } = await db.query<DemoBook>(
    `select id, work_id as "workId", isbn, title, authors[1] as author, language, format, genres
     from shop.books order by isbn`,
  );
  return books;
}

export async function seedInventedBooks(
  db: pg.Client,
  press: Press,
  works: number,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { random } = press;
  const shares = { ebook: 0.016, discounted: 0.0115 };
  let written = Promise.resolve();
  for (let done = 0; done < works;) {
    const rows: object[] = [];
    while (rows.length < BATCH && done < works) {
      for (const draft of inventDrafts(random)) {
        rows.push(...press.editions(draft, Math.floor(FAME * random.realZeroToOneExclusive() ** 6), shares));
        done += 1;
      }
    }
    // Postgres writes one batch while the next is invented.
    await written;
    onProgress(done / works);
    written = insertRows(db, 'shop.books', rows);
  }
  await written;
}

/** One tier a euro, from 0.99 to 29.99. */
export async function seedTiers(db: pg.Client): Promise<void> {
  await db.query(`
    insert into shop.price_tiers (price_cents, product_id)
    select cents, 'ebook_' || lpad(cents::text, 4, '0') from generate_series(99, 2999, 100) as cents
  `);
}
