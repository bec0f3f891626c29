import { sql } from 'kysely';

import { Refusal } from '../http/refusal';
import type { Database } from './database';

/** Runs `work` in one transaction under row security: as the customer, or as a guest for null. */
export function asCaller<Result>(
  db: Database,
  customerId: string | null,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    if (customerId === null) {
      await sql`set local role anon`.execute(transaction);
      return work(transaction);
    }

    // Selecting from `customers` refuses the token of a deleted account, which is valid until it expires.
    const { rows } = await sql`
      select
        set_config('request.jwt.claims', ${JSON.stringify({ sub: customerId, role: 'authenticated' })}, true),
        set_config('request.jwt.claim.sub', id::text, true),
        set_config('role', 'authenticated', true)
      from shop.customers where id = ${customerId}
    `.execute(transaction);
    if (rows.length === 0) throw new Refusal('not_signed_in');
    return work(transaction);
  });
}
