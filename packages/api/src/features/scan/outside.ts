import type { OutsideBook } from '@bookstore/domain/api/scan';
import type { GoogleBooks } from '@bookstore/vendors/google-books/index';
import { VendorError } from '@bookstore/vendors/vendor';
import { sql } from 'kysely';

import { spendAllowance } from '../../http/allowance';
import { Refusal } from '../../http/refusal';
import type { Job } from '../../jobs/job';
import type { Shop } from '../../shop';

const DAY_SECONDS = 86_400;
const KEPT_DAYS = { hit: 30, miss: 1 };
const CALLER_ALLOWANCE = { most: 60, perSeconds: 3600 };

async function askGoogle(shop: Shop, google: GoogleBooks, isbn: string, caller: string) {
  await spendAllowance(shop.db, `google-books ${caller}`, CALLER_ALLOWANCE);
  await spendAllowance(shop.db, 'google-books', { most: google.dailyCalls, perSeconds: DAY_SECONDS });
  const book = await google.find(isbn);

  const answer = {
    details: book && JSON.stringify(book),
    expiresAt: sql<Date>`now() + make_interval(days => ${book ? KEPT_DAYS.hit : KEPT_DAYS.miss})`,
  };
  await shop.db
    .insertInto('outsideBooks')
    .values({ isbn, ...answer })
    .onConflict((conflict) => conflict.column('isbn').doUpdateSet(answer))
    .execute();
  return book;
}

/** Null only when the book is known not to be there: a failure to ask is `try_later`. */
export async function findOutside(shop: Shop, isbn: string, caller: string): Promise<OutsideBook | null> {
  const google = shop.vendors.googleBooks;
  if (!google) return null;

  const cached = await shop.db
    .selectFrom('outsideBooks')
    .select([sql<OutsideBook | null>`details`.as('book'), sql<boolean>`expires_at > now()`.as('isFresh')])
    .where('isbn', '=', isbn)
    .executeTakeFirst();
  if (cached?.isFresh) return cached.book;

  try {
    return await askGoogle(shop, google, isbn, caller);
  } catch (cause) {
    if (cause instanceof VendorError) shop.log.error('google_books_failed', cause);
    else if (!(cause instanceof Refusal)) throw cause;
    if (cached?.book) return cached.book;
    throw new Refusal('try_later', cause instanceof Refusal ? cause.members : {});
  }
}

export const forgetOutsideBooks: Job = {
  name: 'forget-outside-books',
  priority: 'upkeep',
  everySeconds: DAY_SECONDS,
  async step({ db }) {
    // An expired answer stays a while, to be shown if Google cannot be asked again.
    await db
      .deleteFrom('outsideBooks')
      .where('expiresAt', '<', sql<Date>`now() - make_interval(days => ${KEPT_DAYS.hit})`)
      .execute();
    return 'done';
  },
};
