import type { Order } from '@bookstore/domain/api/orders';
import { arrivalWindow, type Transit } from '@bookstore/domain/arrival';
import { shopClock } from '@bookstore/domain/opening-hours';
import { sql } from 'kysely';

import { type Database, valueOf } from '../../database/database';
import { Refusal } from '../../http/refusal';

/** An order as `shop.order_details` gives it. */
export type StoredOrder = Omit<Order, 'arrival'> & Transit & { shippedAt: string | null };

export function toOrder({ minDays, maxDays, shippedAt, ...order }: StoredOrder): Order {
  // A parcel that has left counts from the morning of that day: it cannot miss the cut-off any more.
  const start = shippedAt ? shopClock(new Date(shippedAt)).date : order.paidAt;
  const isUnderWay = start !== null && (order.status === 'paid' || order.status === 'shipped');
  return { ...order, arrival: isUnderWay ? arrivalWindow(new Date(start), { minDays, maxDays }) : null };
}

export async function readOrder(db: Database, id: string): Promise<Order> {
  const order = await valueOf(db, sql<StoredOrder | null>`shop.order_details(${id})`);
  if (!order) throw new Refusal('not_found');
  return toOrder(order);
}
