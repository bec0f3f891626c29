import {
  cancelOrder,
  getOrder,
  listOrders,
  type Order,
  withdrawFromOrder,
} from '@bookstore/domain/api/orders';
import type { ProblemCode } from '@bookstore/domain/api/problems';
import { sql } from 'kysely';
import { z } from 'zod';

import { type Database, valueOf } from '../../database/database';
import type { Feature } from '../../feature';
import { readCursor, toPage } from '../../http/cursor';
import { Refusal } from '../../http/refusal';
import { route } from '../../http/route';
import { readOrder, type StoredOrder, toOrder } from './details';
import { expireOrders } from './expire-orders';
import { placeOrderRoute } from './place';

async function takeStep(
  db: Database,
  step: 'cancel_order' | 'withdraw_from_order',
  id: string,
): Promise<Order> {
  const refusal = await valueOf(db, sql<ProblemCode | null>`shop.${sql.id(step)}(${id})`);
  if (refusal) throw new Refusal(refusal);
  return readOrder(db, id);
}

export const orders: Feature = {
  isEssential: true,
  routes: [
    placeOrderRoute,
    route(getOrder, ({ db, params }) => readOrder(db, params.id)),
    route(cancelOrder, ({ db, params }) => takeStep(db, 'cancel_order', params.id)),
    route(withdrawFromOrder, ({ db, params }) => takeStep(db, 'withdraw_from_order', params.id)),

    route(listOrders, async ({ db, query: { limit, cursor } }) => {
      const before = readCursor(cursor, z.int32());
      const { rows } = await sql<{ details: StoredOrder }>`
        select shop.order_details(id) as details from shop.orders
        where (${before}::integer is null or number < ${before})
          and (paid_at is not null or holds_stock or exists (select from shop.refunds where order_id = orders.id))
        order by number desc limit ${limit + 1}
      `.execute(db);
      return toPage(
        rows.map((row) => toOrder(row.details)),
        limit,
        (last) => last.number,
      );
    }),
  ],
  jobs: [expireOrders],
};
