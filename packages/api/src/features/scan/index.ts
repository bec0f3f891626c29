import type { Book } from '@bookstore/domain/api/catalogue';
import { lookUpIsbn } from '@bookstore/domain/api/scan';
import { parseIsbn } from '@bookstore/domain/isbn';
import { sql } from 'kysely';

import { valueOf } from '../../database/database';
import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { routeInSteps } from '../../http/route';
import { cardsOf } from '../catalogue/cards';
import { findOutside, forgetOutsideBooks } from './outside';

export const scan: Feature = {
  routes: [
    routeInSteps(lookUpIsbn, async ({ shop, params, customerId, address }) => {
      const isbn = parseIsbn(params.code);
      if (!isbn) throw new Refusal('not_a_book_barcode');

      const db = shop.catalogue;
      const [book] = await valueOf(db, cardsOf(db.selectFrom('books').select('id').where('isbn', '=', isbn)));
      if (book) return { book };

      const outside = await findOutside(shop, isbn, customerId ?? address);
      if (!outside) throw new Refusal('book_not_found');
      const editions = await valueOf(db, sql<Book[]>`shop.editions_of(${outside.title}, ${outside.authors})`);
      return { outside, editions };
    }),
  ],
  jobs: [forgetOutsideBooks],
};
