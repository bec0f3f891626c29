import { sql } from 'kysely';

import { type Database, valueOf } from '../database/database';
import { Refusal } from './refusal';

/** How often something may be done. It is counted in Postgres, so all API processes share the count. */
export interface Allowance {
  most: number;
  perSeconds: number;
}

/** Counts one use, and refuses with 429 past the allowance. Call it outside any transaction that may roll back. */
export async function spendAllowance(
  db: Database,
  key: string,
  { most, perSeconds }: Allowance,
): Promise<void> {
  const retryAfterSeconds = await valueOf(
    db,
    sql<number>`shop.spend_allowance(${key}, ${most}, ${perSeconds})`,
  );
  if (retryAfterSeconds > 0) throw new Refusal('too_many_requests', { retryAfterSeconds });
}
