import { type BookDetails, getBook } from '@bookstore/domain/api/catalogue';
import { sql } from 'kysely';

import { valueOf } from '../../database/database';
import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { route } from '../../http/route';

export const catalogue: Feature = {
  routes: [
    route(getBook, async ({ db, params }) => {
      const book = await valueOf(db, sql<BookDetails | null>`shop.book_details(${params.id})`);
      if (!book) throw new Refusal('book_not_found');
      return book;
    }),
  ],
  jobs: [
    {
      name: 'retire-price-periods',
      priority: 'upkeep',
      everySeconds: 600,
      step: async ({ db }) =>
        (await valueOf(db, sql<boolean>`shop.retire_price_periods()`)) ? 'more' : 'done',
    },
  ],
};
