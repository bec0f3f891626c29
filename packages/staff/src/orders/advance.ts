import type { Database } from '@bookstore/api/database/database';
import { messageOf } from '@bookstore/api/log';
import { readTable } from '@bookstore/feeds/table/read';
import { readLine } from '@bookstore/feeds/values/text';
import { sql } from 'kysely';

import { findOrder } from './find';

export type Step = 'shipped' | 'ready' | 'delivered';

export interface Parcel {
  order: string;
  tracking?: string | null;
}

export interface Advanced {
  done: number[];
  refused: { order: string; reason: string }[];
}

const TRACKING_CODE = /^[\w-]{1,50}$/;

export function readParcels(path: string, encoding?: string): Promise<Parcel[]> {
  return readTable(
    path,
    {
      order: { headers: ['order', 'tellimus', 'заказ'], read: readLine, required: true },
      tracking: { headers: ['tracking', 'tracking code', 'saadetise kood'], read: readLine },
    },
    { encoding },
  );
}

async function advance(db: Database, { order: name, tracking }: Parcel, status: Step): Promise<number> {
  if (tracking && !TRACKING_CODE.test(tracking)) throw new Error(`"${tracking}" is not a tracking code.`);
  const { id, number } = await findOrder(db, name);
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
