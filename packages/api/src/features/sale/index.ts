import type { Book } from '@bookstore/domain/api/catalogue';
import { instant } from '@bookstore/domain/api/fields';
import { listSale, shakeDeals } from '@bookstore/domain/api/sale';
import { sql } from 'kysely';
import { z } from 'zod';

import { valueOf } from '../../database/database';
import type { Feature } from '../../feature';
import { readCursor, writeCursor } from '../../http/cursor';
import { route } from '../../http/route';
import { placeSchema, type ShelfPage, shelfPlace } from '../catalogue/shelf';

const position = z.object({ readAt: instant, last: placeSchema });

/** A cursor belongs to the order that it came from. */
const positionSchemas = {
  discount: position.extend({ sort: z.literal('discount') }),
  price: position.extend({ sort: z.literal('price') }),
};

export const sale: Feature = {
  routes: [
    route(listSale, async ({ db, query: { sort, format, languages, cursor, limit } }) => {
      const from = readCursor<z.infer<typeof position>>(cursor, positionSchemas[sort]);
      const { readAt, page } = await valueOf(
        db,
        sql<{ readAt: string; page: ShelfPage }>`shop.sale_page(
          ${sort === 'price'}, ${format ?? null}, ${languages ?? null},
          ${from?.readAt ?? null}, ${shelfPlace(from?.last)}, ${limit}
        )`,
      );
      return {
        // A discount may have ended since the first page was read.
        items: page.items.filter((book) => book.discountPercent !== null),
        nextCursor: page.last && writeCursor({ sort, readAt, last: page.last }),
      };
    }),

    route(shakeDeals, async ({ db, query }) => ({
      items: await valueOf(db, sql<Book[]>`shop.shake_deals(${query.seed}, ${query.languages ?? null})`),
    })),
  ],
};
