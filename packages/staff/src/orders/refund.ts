import { type Database, valueOf } from '@bookstore/api/database/database';
import { readOrder } from '@bookstore/api/features/orders/details';
import type { Order } from '@bookstore/domain/api/orders';
import { sql } from 'kysely';

import { findOrder } from './find';

export interface RefundRequest {
  /** Null refunds every copy that is left. A line with no quantity refunds all that is left of it. */
  lines: { isbn: string; qty?: number }[] | null;
  restock: boolean;
  withDelivery: boolean;
}

function copiesOf(order: Order, wanted: NonNullable<RefundRequest['lines']>): Record<string, number> {
  const copies: Record<string, number> = {};
  for (const { isbn, qty } of wanted) {
    const line = order.lines.find((candidate) => candidate.isbn === isbn);
    if (!line) throw new Error(`Order ${order.number} has no book ${isbn}.`);
    copies[line.bookId] = (copies[line.bookId] ?? 0) + (qty ?? line.qty - line.refundedQty);
  }
  return copies;
}

export async function refundOrder(
  db: Database,
  name: string,
  { lines, restock, withDelivery }: RefundRequest,
): Promise<Order['refunds'][number]> {
  const { id, number } = await findOrder(db, name);
  const copies = lines && JSON.stringify(copiesOf(await readOrder(db, id), lines));
  const refundId = await valueOf(db, sql`shop.refund_order(${id}, ${copies}, ${restock}, ${withDelivery})`);
  const refund = (await readOrder(db, id)).refunds.find((candidate) => candidate.id === refundId);
  if (!refund) throw new Error(`Order ${number} has nothing of that left to refund.`);
  return refund;
}

/** Sends an order's failed refunds to Adyen as new requests, and gives their number. */
export async function retryRefunds(db: Database, name: string): Promise<number> {
  const { id, number } = await findOrder(db, name);
  const { numUpdatedRows } = await db
    .updateTable('refunds')
    .set({
      status: 'pending',
      attempt: sql`attempt + 1`,
      pspReference: null,
      lastError: null,
      dueAt: sql`now()`,
    })
    .where('orderId', '=', id)
    .where('status', '=', 'failed')
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new Error(`Order ${number} has no failed refund.`);
  return Number(numUpdatedRows);
}

/** Closes an order's failed refunds, which staff have paid some other way, and gives their number. */
export async function settleRefunds(db: Database, name: string, note: string): Promise<number> {
  const { id, number } = await findOrder(db, name);
  const settled = await valueOf(db, sql<number>`shop.settle_refunds(${id}, ${note})`);
  if (settled === 0) throw new Error(`Order ${number} has no failed refund.`);
  return settled;
}
