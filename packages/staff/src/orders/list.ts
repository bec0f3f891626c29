import type { Database } from '@bookstore/api/database/database';
import type { Order, OrderStatus } from '@bookstore/domain/api/orders';
import { sql } from 'kysely';

/** `withdrawn` are the orders whose customer has withdrawn and is still owed a refund. */
export type OrderFilter = OrderStatus | 'withdrawn';

export interface ListedOrder extends Pick<
  Order,
  'id' | 'number' | 'status' | 'isGift' | 'lines' | 'delivery' | 'totalCents'
> {
  /** The buyer's. An order for pickup may have neither a name nor a phone. */
  email: string | null;
}

/** Oldest first, which is the order to pack them in. */
export async function listOrders(db: Database, filter: OrderFilter, limit: number): Promise<ListedOrder[]> {
  const condition =
    filter === 'withdrawn'
      ? sql`withdrawn_at is not null and exists (select from shop.purchases where order_id = orders.id)`
      : sql`status = ${filter}`;
  const { rows } = await sql<{ details: Order; email: string | null }>`
    select shop.order_details(id) as details, (select email from shop.customers where id = customer_id)
    from (select id, number, customer_id from shop.orders where ${condition} order by number limit ${limit}) listed
    order by number
  `.execute(db);
  return rows.map(({ email, details: { id, number, status, isGift, lines, delivery, totalCents } }) => ({
    id,
    number,
    status,
    isGift,
    email,
    lines,
    delivery,
    totalCents,
  }));
}
