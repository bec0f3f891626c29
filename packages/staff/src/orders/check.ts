import type { Database } from '@bookstore/api/database/database';
import { sql } from 'kysely';

import { rules } from './check-rules';
import { listOrders } from './list';
import { listPaymentProblems, type PaymentProblem } from './problems';

const MOST_WITHDRAWN = 500;

interface Shortage {
  order: number;
  isbn: string;
  title: string;
  missingQty: number;
}

export interface Findings {
  addsUp: boolean;
  rules: { rule: string; brokenBy: string[] }[];
  /** Paid orders that a later stock count left short. The earliest payers get the copies that there are. */
  shortages: Shortage[];
  problems: PaymentProblem[];
  /** The orders whose customer has withdrawn and has not been refunded. */
  withdrawn: number[];
}

const shortages = sql<Shortage>`
  select number as "order", isbn, title, least(qty, needed - in_warehouse)::integer as missing_qty
  from (
    select orders.number, line.isbn, line.title, line.qty - line.refunded_qty as qty,
      sum(line.qty - line.refunded_qty) over (partition by line.book_id order by orders.receipt_number) as needed,
      coalesce(book.stock_qty, 0) as in_warehouse
    from shop.orders
    join shop.order_lines line on line.order_id = orders.id
    join shop.books book on book.id = line.book_id
    where orders.status = 'paid' and line.refunded_qty < line.qty
  ) queue
  where needed > in_warehouse
  order by number, isbn`;

/** Reads one snapshot, so it is exact while the shop is open, and blocks nobody. */
export function checkAccounts(db: Database): Promise<Findings> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (snapshot) => {
      const results: Findings['rules'] = [];
      for (const [rule, query] of Object.entries(rules)) {
        results.push({ rule, brokenBy: (await query.execute(snapshot)).rows.map((row) => row.subject) });
      }
      return {
        addsUp: results.every(({ brokenBy }) => brokenBy.length === 0),
        rules: results,
        shortages: (await shortages.execute(snapshot)).rows,
        problems: await listPaymentProblems(snapshot),
        withdrawn: (await listOrders(snapshot, 'withdrawn', MOST_WITHDRAWN)).map(({ number }) => number),
      };
    });
}
