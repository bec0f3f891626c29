-- Puts refunded copies back on sale, or writes them off so that the number on sale does not go up.
create function shop.return_copies(subject shop.orders, copies jsonb, restock boolean) returns void
language plpgsql set search_path = '' as $$
declare
  is_shipped constant boolean := subject.shipped_at is not null;
begin
  if is_shipped and restock then
    perform shop.lock_catalogue();
    update shop.books book set stock_qty = coalesce(book.stock_qty, 0) + copy.qty::integer
    from jsonb_each_text(copies) copy (book_id, qty)
    where book.id = copy.book_id::uuid;
  elsif not is_shipped and not restock then
    perform shop.lock_catalogue();
    -- Copies that a stock count has already found missing are not written off twice.
    update shop.books book
    set stock_qty = greatest(
      book.stock_qty - copy.qty::integer, least(book.stock_qty, claims.sold_qty - copy.qty::integer)
    )
    from jsonb_each_text(copies) copy (book_id, qty)
    join shop.stock_claims claims on claims.book_id = copy.book_id::uuid
    where book.id = claims.book_id;
  end if;

  if not is_shipped then
    perform shop.lock_claims(shop.books_in(subject.id));
    update shop.stock_claims claims set sold_qty = sold_qty - copy.qty::integer
    from jsonb_each_text(copies) copy (book_id, qty)
    where claims.book_id = copy.book_id::uuid;
  end if;
end
$$;

-- Refunds part of a paid order and issues the credit note. `copies` is {"<book id>": qty}, or null for all
-- that is left. Returns the refund's id, or null when there is nothing to refund.
create function shop.refund_order(
  wanted_order uuid, copies jsonb, restock boolean, with_delivery boolean,
  reason shop.refund_reason default 'by_staff'
) returns uuid
language plpgsql set search_path = '' as $$
declare
  subject constant shop.orders := shop.lock_order(wanted_order);
  refund shop.refunds;
  books_before integer;
  books_now integer;
  is_emptied boolean;
begin
  if subject.paid_at is null then
    raise exception 'Order % has not been paid.', subject.number;
  end if;

  select
    coalesce(copies, jsonb_object_agg(book_id, qty - refunded_qty) filter (where refunded_qty < qty), '{}'),
    sum(refunded_qty * unit_cents)
  into copies, books_before
  from shop.order_lines where order_id = subject.id;

  if exists (
    select from jsonb_each_text(copies) copy (book_id, qty)
    left join shop.order_lines line on (line.order_id, line.book_id) = (subject.id, copy.book_id::uuid)
    where copy.qty::integer not between 1 and coalesce(line.qty - line.refunded_qty, 0)
  ) then
    raise exception 'Order % has fewer copies left to refund than that.', subject.number;
  end if;

  update shop.order_lines set refunded_qty = refunded_qty + (copies ->> book_id::text)::integer
  where order_id = subject.id and copies ? book_id::text;

  select sum(refunded_qty * unit_cents), bool_and(refunded_qty = qty) into books_now, is_emptied
  from shop.order_lines where order_id = subject.id;

  -- The fee goes back with the last copy if nothing was sent, and by law if the customer has withdrawn.
  with_delivery := with_delivery or is_emptied and (subject.status = 'paid' or subject.withdrawn_at is not null);
  select case when with_delivery then subject.delivery_cents - coalesce(sum(delivery_cents), 0) else 0 end
  into refund.delivery_cents
  from shop.refunds where order_id = subject.id;

  if copies = '{}' and refund.delivery_cents = 0 then
    return null;
  end if;
  perform shop.return_copies(subject, copies, restock);

  insert into shop.refunds (
    order_id, payment_reference, reason, amount_cents, credit_note_number, delivery_cents,
    book_vat_cents, delivery_vat_cents
  )
  values (
    subject.id, subject.psp_reference, reason, books_now - books_before + refund.delivery_cents,
    shop.next_document_number('credit_note'), refund.delivery_cents,
    -- From the running total, so that an order's credit notes add up to its receipt.
    shop.vat_in(books_now, subject.book_vat_percent) - shop.vat_in(books_before, subject.book_vat_percent),
    shop.vat_in(refund.delivery_cents, subject.delivery_vat_percent)
  )
  returning * into refund;

  insert into shop.refund_lines (refund_id, book_id, qty, is_restocked)
  select refund.id, book_id::uuid, qty::integer, restock from jsonb_each_text(copies) copy (book_id, qty);

  if is_emptied and subject.status = 'paid' then
    update shop.orders set status = 'cancelled' where id = subject.id;
  end if;
  -- Adyen takes no refund of nothing, which is what a free copy comes to.
  update shop.refunds set status = 'succeeded' where id = refund.id and amount_cents = 0;
  return refund.id;
end
$$;

-- Records that staff have paid an order's failed refunds back some other way. Returns how many there were.
create function shop.settle_refunds(wanted_order uuid, note text) returns integer
language plpgsql set search_path = '' as $$
declare
  settled integer;
begin
  perform shop.lock_order(wanted_order);
  update shop.refunds set status = 'succeeded', settled_note = coalesce(note, '')
  where order_id = wanted_order and status = 'failed';
  get diagnostics settled = row_count;
  return settled;
end
$$;

create function shop.follow_refund() returns trigger
language plpgsql set search_path = '' as $$
begin
  if tg_op = 'INSERT' then
    insert into shop.order_events (order_id, kind, refund_id, is_announced)
    values (new.order_id, 'refund_started', new.id, new.reason <> 'cancelled');
  elsif new.status = 'succeeded' and old.status <> 'succeeded' then
    insert into shop.order_events (order_id, kind, refund_id, is_announced)
    values (new.order_id, 'refund_done', new.id, new.amount_cents > 0);

    update shop.orders set status = 'refunded'
    where id = new.order_id and status in ('shipped', 'ready', 'delivered', 'cancelled') and shop.is_refunded(orders);
  end if;
  return null;
end
$$;

create trigger follow_refund after insert or update of status on shop.refunds
for each row execute function shop.follow_refund();
