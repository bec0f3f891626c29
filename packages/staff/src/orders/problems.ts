import type { Database } from '@bookstore/api/database/database';
import { sql } from 'kysely';

/** Something about money that the shop cannot settle by itself. */
export interface PaymentProblem {
  kind: string;
  since: Date;
  order: number | null;
  pspReference: string;
  amountCents: number;
  currency: string;
  detail: string | null;
}

export async function listPaymentProblems(db: Database): Promise<PaymentProblem[]> {
  const { rows } = await sql<PaymentProblem>`
    select
      event.problem::text as kind, event.received_at as since, orders.number as "order", event.psp_reference,
      event.amount_cents::float8, event.currency,
      concat_ws(': ', event.event_code || ' ' || event.merchant_reference, nullif(event.reason, '')) as detail
    from shop.payment_events event
    left join shop.payments payment on payment.psp_reference = coalesce(nullif(event.original_reference, ''), event.psp_reference)
    left join shop.orders on orders.id = payment.order_id
    where event.problem is not null and event.dismissed_at is null
    union all
    select
      case when refund.status = 'failed' then 'refund_failed' else 'refund_overdue' end, refund.created_at,
      orders.number, refund.payment_reference, refund.amount_cents::float8, payment.currency, refund.last_error
    from shop.refunds refund
    join shop.payments payment on payment.psp_reference = refund.payment_reference
    join shop.orders on orders.id = refund.order_id
    where refund.status = 'failed'
      or refund.status = 'pending' and refund.created_at < now() - interval '1 hour'
      or refund.status = 'sent' and refund.created_at < now() - interval '3 days'
    order by since
  `.execute(db);
  return rows;
}

/** Takes an event off the list once staff have dealt with it. */
export async function dismissPaymentProblem(db: Database, pspReference: string): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('paymentEvents')
    .set({ dismissedAt: sql`now()` })
    .where('pspReference', '=', pspReference)
    .where('problem', 'is not', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n)
    throw new Error(
      `No event ${pspReference} is listed. A failed refund needs "orders retry" or "orders settle".`,
    );
}
