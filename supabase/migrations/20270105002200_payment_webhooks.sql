-- Adyen's events come twice, late and in any order. Each is applied once, and none undoes a later one.

-- Whether an order that no longer holds its copies could take them again. Locks their claims.
create function shop.can_fill(wanted_order uuid) returns boolean
language plpgsql set search_path = '' as $$
begin
  perform shop.lock_claims(shop.books_in(wanted_order));
  return not exists (
    select from shop.order_lines line
    left join shop.listed_books book on book.id = line.book_id
    where line.order_id = wanted_order and line.qty > coalesce(book.stock_qty, 0)
  );
end
$$;

create function shop.apply_authorisation(event shop.payment_events) returns shop.payment_problem
language plpgsql set search_path = '' as $$
declare
  subject constant shop.orders := shop.lock_order(shop.uuid_or_null(event.merchant_reference));
  refusal shop.refund_reason;
begin
  if subject.id is null then
    -- It may belong to another of the chain's shops, so it is never refunded.
    return case when event.success then 'unknown_reference' end;
  elsif not event.success then
    update shop.orders set status = 'failed' where id = subject.id and status = 'created';
    return null;
  end if;

  insert into shop.payments (psp_reference, order_id, amount_cents, currency)
  values (event.psp_reference, subject.id, event.amount_cents, event.currency);

  if (event.amount_cents, event.currency) <> (subject.total_cents, 'EUR') then
    refusal := 'wrong_amount';
  elsif subject.paid_at is not null then
    refusal := 'paid_twice';
  elsif subject.status not in ('created', 'failed') then
    refusal := 'order_closed';
  elsif subject.holds_stock then
    perform shop.lock_claims(shop.books_in(subject.id));
  elsif not shop.can_fill(subject.id) then
    refusal := 'sold_out';
    update shop.orders set status = 'cancelled' where id = subject.id;
  end if;

  if refusal is null then
    update shop.orders
    set status = 'paid', paid_at = now(), psp_reference = event.psp_reference,
      receipt_number = shop.next_document_number('receipt')
    where id = subject.id;
  elsif event.amount_cents > 0 then
    insert into shop.refunds (order_id, payment_reference, reason, amount_cents)
    values (subject.id, event.psp_reference, refusal, event.amount_cents);
  end if;
  return case when refusal = 'wrong_amount' then 'wrong_amount' end;
end
$$;

-- What Adyen knows one attempt at a refund by. It is the idempotency key too.
create function shop.refund_reference(refund shop.refunds) returns text
language sql immutable parallel safe set search_path = ''
return refund.id::text || '/' || refund.attempt::text;

create function shop.apply_refund_result(event shop.payment_events) returns shop.payment_problem
language plpgsql set search_path = '' as $$
declare
  subject constant shop.orders :=
    shop.lock_order((select order_id from shop.payments where psp_reference = event.original_reference));
  is_undone constant boolean := event.event_code in ('REFUND_FAILED', 'REFUNDED_REVERSED');
  refund shop.refunds;
begin
  select * into refund from shop.refunds
  where payment_reference = event.original_reference
    and (psp_reference = event.psp_reference or id::text = split_part(event.merchant_reference, '/', 1))
  for no key update;

  if refund.id is null then
    return case when subject.id is not null and event.success then 'changed_at_adyen' end;
  elsif refund.psp_reference is distinct from event.psp_reference
    and shop.refund_reference(refund) <> event.merchant_reference then
    -- About an attempt that had already failed.
    return null;
  elsif refund.settled_note is not null then
    -- A late failure must not reopen it. A late success may mean that the customer has the money twice.
    return case when event.success and not is_undone then 'changed_at_adyen' end;
  elsif is_undone = event.success then
    update shop.refunds set status = 'failed', psp_reference = event.psp_reference, last_error = event.reason
    where id = refund.id;
  elsif event.event_code = 'REFUND' and event.amount_cents <> refund.amount_cents then
    return 'wrong_amount';
  elsif not is_undone then
    update shop.refunds set status = 'succeeded', psp_reference = event.psp_reference
    where id = refund.id and (status <> 'failed' or psp_reference is null);
  end if;
  return null;
end
$$;

-- Stores an event whose signature is good and applies it, in one transaction.
create function shop.record_payment_event(fields jsonb, our_merchant_account text) returns void
language plpgsql set search_path = '' as $$
declare
  event shop.payment_events := jsonb_populate_record(null::shop.payment_events, fields);
begin
  event.received_at := now();
  insert into shop.payment_events select event.* on conflict do nothing;
  if not found then
    return;
  end if;

  if event.merchant_account <> our_merchant_account then
    event.problem := case when event.event_code = 'AUTHORISATION' and event.success then 'other_merchant' end;
  elsif event.event_code = 'AUTHORISATION' then
    event.problem := shop.apply_authorisation(event);
  elsif event.event_code in ('REFUND', 'CANCEL_OR_REFUND', 'REFUND_FAILED', 'REFUNDED_REVERSED') then
    event.problem := shop.apply_refund_result(event);
  elsif event.event_code like '%CHARGEBACK%' then
    event.problem := 'chargeback';
  elsif event.event_code in ('CANCELLATION', 'CAPTURE_FAILED', 'EXPIRE') and event.success
    or event.event_code = 'CAPTURE' and not event.success then
    event.problem := 'changed_at_adyen';
  end if;

  if event.problem is not null then
    update shop.payment_events set problem = event.problem
    where (psp_reference, event_code, success) = (event.psp_reference, event.event_code, event.success);
  end if;
end
$$;
