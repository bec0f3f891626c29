import { quoteCart } from '@bookstore/domain/api/cart';
import { sql } from 'kysely';

import { valueOf } from '../../database/database';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { type PricedCart, toQuote } from './quote';

export const cart: Feature = {
  isEssential: true,
  routes: [
    route(
      quoteCart,
      async ({ db, body: { lines, delivery } }) =>
        toQuote(
          await valueOf(
            db,
            sql<PricedCart>`shop.quote_cart(${JSON.stringify(lines)}, ${delivery?.method ?? null})`,
          ),
        ),
      { allowance: null },
    ),
  ],
};
