import type { Database } from '@bookstore/api/database/database';
import type { Order, OrderStatus } from '@bookstore/domain/api/orders';
import { sql } from 'kysely';

/** `withdrawn` are the orders whose customer has withdrawn and is still owed a refund. */
export type OrderFilter = OrderStatus | 'withdrawn';

export type ListedOrder = Pick<
  Order,
  'id' | 'number' | 'status' | 'isGift' | 'lines' | 'delivery' | 'totalCents'
>;

/** Oldest first, which is the order to pack them in. */
export async function listOrders(db: Database, filter: OrderFilter, limit: number): Promise<ListedOrder[]> {
  const condition =
    filter === 'withdrawn'
      ? sql`withdrawn_at is not null and exists (select from shop.purchases where order_id = orders.id)`
      : sql`status = ${filter}`;
  const { rows } = await sql<{ details: Order }>`
    select shop.order_details(id) as details
    from (select id, number from shop.orders where ${condition} order by number limit ${limit}) listed
    order by number
  `.execute(db);
  return rows.map(({ details: { id, number, status, isGift, lines, delivery, totalCents } }) => ({
    id,
    number,
    status,
    isGift,
    lines,
    delivery,
    totalCents,
  }));
}
