import type { Database } from '@bookstore/api/database/database';
import { messageOf } from '@bookstore/api/log';
import type { Parcel } from '@bookstore/feeds/parcels';
import { sql } from 'kysely';

import { findOrder } from './find';

export type Step = 'shipped' | 'ready' | 'delivered';

export interface Advanced {
  done: number[];
  refused: { order: string; reason: string }[];
}

async function advance(db: Database, { order, tracking }: Parcel, status: Step): Promise<number> {
  const { id, number } = await findOrder(db, order);
  await db.transaction().execute(async (transaction) => {
    await sql`select shop.lock_order(${id})`.execute(transaction);
    await transaction
      .updateTable('orders')
      .set({ status, ...(tracking && { trackingCode: tracking }) })
      .where('id', '=', id)
      .execute();
  });
  return number;
}

/** Each order is its own transaction, so one that a customer has just cancelled stops none of the others. */
export async function advanceOrders(db: Database, parcels: Parcel[], status: Step): Promise<Advanced> {
  const result: Advanced = { done: [], refused: [] };
  for (const parcel of parcels) {
    try {
      result.done.push(await advance(db, parcel, status));
    } catch (cause) {
      result.refused.push({ order: parcel.order, reason: messageOf(cause) });
    }
  }
  return result;
}
