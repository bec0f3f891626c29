import { VendorError } from '@bookstore/vendors/vendor';
import { sql } from 'kysely';

import type { Job } from '../../jobs/job';
import { messageOf } from '../../log';
import type { Shop } from '../../shop';

const BATCH = 10;

interface DueRefund {
  id: string;
  attempt: number;
  reference: string;
  paymentReference: string;
  amount: { value: number; currency: string } | null;
}

async function send({ db, vendors, log }: Shop, refund: DueRefund): Promise<void> {
  // The webhook may get there first, and then it has the last word.
  const unanswered = db
    .updateTable('refunds')
    .where('id', '=', refund.id)
    .where('attempt', '=', refund.attempt)
    .where('status', '=', 'pending');
  try {
    const pspReference = await vendors.adyen.refund(refund);
    await unanswered.set({ status: 'sent', pspReference, lastError: null }).execute();
  } catch (cause) {
    log.error('refund_not_sent', cause, { refund: refund.id });
    // Only 422 says that Adyen read this request and will not act on it. After anything else an earlier try
    // may have got through, so the refund keeps its idempotency key and goes again.
    const isRefused = cause instanceof VendorError && cause.status === 422;
    await unanswered.set({ status: isRefused ? 'failed' : 'pending', lastError: messageOf(cause) }).execute();
  }
}

export const sendRefunds: Job = {
  name: 'send-refunds',
  priority: 'money',
  async step(shop) {
    // Claiming sets the next try, which comes later the older the refund is.
    const { rows } = await sql<DueRefund>`
      with due as materialized (
        select id from shop.refunds where status = 'pending' and due_at <= now()
        order by due_at limit ${BATCH} for no key update skip locked
      )
      update shop.refunds refund
      set due_at = now() + least(interval '20 seconds' + (now() - refund.created_at) / 2, interval '1 hour')
      from due, shop.payments payment
      where refund.id = due.id and payment.psp_reference = refund.payment_reference
      returning refund.id, refund.attempt, shop.refund_reference(refund) as reference, refund.payment_reference,
        case when refund.amount_cents < payment.amount_cents then
          json_build_object('value', refund.amount_cents, 'currency', payment.currency)
        end as amount
    `.execute(shop.db);
    await Promise.all(rows.map((refund) => send(shop, refund)));
    return rows.length === BATCH ? 'more' : 'done';
  },
};
