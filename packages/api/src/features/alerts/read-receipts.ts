import { sql } from 'kysely';

import type { Shop } from '../../shop';
import { type Attempt, type Outcome, outcomeOfFailure, recordOutcomes } from './outcomes';

const RECEIPTS_A_REQUEST = 300;

/** Asks Expo how sent pushes ended, and says whether any were due. Claiming one puts its next turn off. */
export async function readReceipts({ db, vendors }: Shop): Promise<boolean> {
  const { rows: pushes } = await sql<Attempt & { ticketId: string; isExpired: boolean }>`
    update shop.pushes set due_at = now() + interval '15 minutes'
    where id = any (array(
      select id from shop.pushes where state = 'sent' and due_at <= now()
      order by due_at limit ${RECEIPTS_A_REQUEST} for update skip locked
    ))
    returning id, attempts, ticket_id, tried_at < now() - interval '24 hours' as is_expired
  `.execute(db);
  if (pushes.length === 0) return false;

  const receipts = await vendors.expoPush.receipts(pushes.map((push) => push.ticketId));
  const outcomes = pushes.flatMap((push): Outcome[] => {
    const receipt = receipts[push.ticketId];
    if (!receipt) return push.isExpired ? [{ id: push.id, state: 'failed', error: 'NoReceipt' }] : [];
    return [receipt.status === 'ok' ? { id: push.id, state: 'delivered' } : outcomeOfFailure(push, receipt)];
  });
  await recordOutcomes(db, outcomes);
  return true;
}
