import { type RawBuilder, sql } from 'kysely';

/** What must hold, and a query for whatever breaks it. */
export const rules: Record<string, RawBuilder<{ subject: string }>> = {
  'An order’s lines add up to its total': sql`
    select 'order ' || number as subject from shop.orders
    left join (select order_id, sum(qty * unit_cents) as cents from shop.order_lines group by 1) line on order_id = id
    where line.cents is distinct from books_cents`,

  'A paid order has a payment of its total': sql`
    select 'order ' || number as subject from shop.orders
    where paid_at is not null and not exists (
      select from shop.payments payment
      where (payment.psp_reference, order_id, amount_cents, currency) = (orders.psp_reference, orders.id, total_cents, 'EUR')
    )`,

  'Every authorisation from Adyen is a payment, or was listed for staff': sql`
    select 'payment ' || psp_reference as subject from shop.payment_events event
    full join shop.payments payment using (psp_reference)
    where event.event_code is null
      or event_code = 'AUTHORISATION' and success and problem is null
        and event.amount_cents is distinct from payment.amount_cents`,

  'A payment paid for its order or is refunded in full, and none is refunded beyond its amount': sql`
    select 'payment ' || payment.psp_reference as subject from shop.payments payment
    left join shop.orders on orders.psp_reference = payment.psp_reference
    left join (select payment_reference, sum(amount_cents) as cents from shop.refunds group by 1) refund
      on payment_reference = payment.psp_reference
    where coalesce(refund.cents, 0) > payment.amount_cents
      or (orders.id is null or orders.status = 'cancelled' or orders.status = 'refunded' and shipped_at is null)
        and coalesce(refund.cents, 0) < payment.amount_cents`,

  'A refund is the price of its copies and delivery': sql`
    select 'credit note ' || credit_note_number as subject from shop.refunds refund
    where credit_note_number is not null and amount_cents <> delivery_cents + (
      select coalesce(sum(copies.qty * line.unit_cents), 0) from shop.refund_lines copies
      join shop.order_lines line on (line.order_id, line.book_id) = (refund.order_id, copies.book_id)
      where copies.refund_id = refund.id
    )`,

  'An order’s refunded copies are those on its credit notes': sql`
    select distinct 'order ' || number as subject from shop.order_lines line
    join shop.orders on orders.id = line.order_id
    left join (
      select order_id, book_id, sum(qty) as qty from shop.refund_lines join shop.refunds on id = refund_id group by 1, 2
    ) copies using (order_id, book_id)
    where line.refunded_qty <> coalesce(copies.qty, 0)`,

  'A finished refund was confirmed by Adyen, or settled by staff': sql`
    select 'refund ' || id as subject from shop.refunds refund
    where status = 'succeeded' and amount_cents > 0 and settled_note is null and not exists (
      select from shop.payment_events event
      where event.psp_reference = refund.psp_reference and event_code in ('REFUND', 'CANCEL_OR_REFUND') and success
    )`,

  'The held and the sold copies are those of unpaid and unshipped orders': sql`
    select 'book ' || book.isbn as subject from shop.stock_claims claims
    join shop.books book on book.id = claims.book_id
    left join (
      select book_id, sum(qty) filter (where holds_stock) as held, sum(qty - refunded_qty) filter (where status = 'paid') as sold
      from shop.order_lines join shop.orders on id = order_id where holds_stock or status = 'paid' group by 1
    ) ordered using (book_id)
    where (held_qty, sold_qty) <> (coalesce(held, 0), coalesce(sold, 0))`,

  'Receipts and credit notes are numbered without gaps': sql`
    select kind as subject from shop.document_counters
    join (
      select 'receipt', count(receipt_number), coalesce(max(receipt_number), 0) from shop.orders
      union all
      select 'credit_note', count(credit_note_number), coalesce(max(credit_note_number), 0) from shop.refunds
    ) issued (kind, count, last) using (kind)
    where count <> last_number or last <> last_number`,
};
