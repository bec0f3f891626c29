-- Triggers give each step its effects, so a plain `update shop.orders set status = …` does what the
-- `bookstore` command does.
create table shop.order_transitions (
  from_status shop.order_status,
  to_status shop.order_status,
  primary key (from_status, to_status)
);

alter table shop.order_transitions enable row level security;

insert into shop.order_transitions values
  ('created', 'paid'), ('created', 'failed'), ('created', 'cancelled'),
  ('failed', 'paid'), ('failed', 'cancelled'),
  ('paid', 'shipped'), ('paid', 'ready'), ('paid', 'cancelled'),
  ('shipped', 'ready'), ('shipped', 'delivered'), ('shipped', 'refunded'),
  ('ready', 'delivered'), ('ready', 'refunded'),
  ('delivered', 'refunded'),
  ('cancelled', 'refunded');

-- Whether nothing is left of an order: no copy kept, and all that we owe paid back.
create function shop.is_refunded(subject shop.orders) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return coalesce((select bool_and(status = 'succeeded') from shop.refunds where order_id = subject.id), false)
    and (
      subject.paid_at is null
      or not exists (select from shop.order_lines where order_id = subject.id and refunded_qty < qty)
    );
end
$$;

create function shop.guard_order() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.customer_id is null and new.status in ('created', 'failed') then
    new.status := 'cancelled';
  end if;

  if new.status <> old.status then
    if not exists (select from shop.order_transitions where (from_status, to_status) = (old.status, new.status)) then
      raise exception 'Order % is %, so it cannot become %.', old.number, old.status, new.status;
    elsif new.status = 'ready' and new.delivery_method = 'courier' then
      raise exception 'Order % goes by courier, so it cannot be collected.', old.number;
    elsif new.status = 'refunded' and not shop.is_refunded(old) then
      raise exception 'Order % has not been paid back.', old.number;
    end if;

    new.holds_stock := new.holds_stock and new.status = 'failed';
    if new.status in ('shipped', 'ready') then
      new.shipped_at := coalesce(new.shipped_at, clock_timestamp());
    elsif new.status = 'delivered' then
      new.delivered_at := coalesce(new.delivered_at, now());
    end if;
  end if;

  -- The order stays for the accounts. The person goes with their account, or once the parcel has arrived.
  if new.customer_id is null and new.status in ('delivered', 'cancelled', 'refunded') then
    new.recipient_name := null;
    new.recipient_phone := null;
    new.store_id := null;
    new.locker_id := null;
    new.place_name := null;
    new.address_line := null;
    new.postcode := null;
    new.town := null;
    new.tracking_code := null;
    new.payment_url := null;
    new.request_hash := null;
  end if;
  return new;
end
$$;

create trigger guard_order before update on shop.orders
for each row when (new.status <> old.status or new.customer_id is null) execute function shop.guard_order();

-- Adds an order's copies to the held and the sold ones (1), or takes them away (-1).
create function shop.move_claims(wanted_order uuid, held integer, sold integer) returns void
language plpgsql set search_path = '' as $$
begin
  perform shop.lock_claims(shop.books_in(wanted_order));
  update shop.stock_claims claims
  set held_qty = held_qty + held * line.qty, sold_qty = sold_qty + sold * (line.qty - line.refunded_qty)
  from shop.order_lines line
  where line.order_id = wanted_order and claims.book_id = line.book_id;
end
$$;

create function shop.leave_warehouse(wanted_order uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform shop.lock_catalogue();
  update shop.order_lines set shipped_qty = qty - refunded_qty where order_id = wanted_order;
  update shop.books book set stock_qty = greatest(book.stock_qty - line.shipped_qty, 0)
  from shop.order_lines line
  where line.order_id = wanted_order and book.id = line.book_id and line.shipped_qty > 0;
  perform shop.move_claims(wanted_order, 0, -1);
end
$$;

create function shop.follow_order() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  is_released constant boolean := old.holds_stock and not new.holds_stock;
  is_sold constant boolean := new.status = 'paid' and old.status <> 'paid';
begin
  if is_released or is_sold then
    perform shop.move_claims(new.id, -is_released::integer, is_sold::integer);
  end if;
  if new.status in (old.status, 'failed', 'refunded') then
    return null;
  end if;

  insert into shop.order_events (order_id, kind, is_announced)
  values (new.id, new.status::text::shop.order_event_kind, new.paid_at is not null);

  if old.status = 'paid' and new.status = 'cancelled' then
    perform shop.refund_order(new.id, null, restock => true, with_delivery => true, reason => 'cancelled');
  elsif old.status = 'paid' then
    perform shop.leave_warehouse(new.id);
  end if;
  return null;
end
$$;

create trigger follow_order after update on shop.orders
for each row when (new.status <> old.status or new.holds_stock <> old.holds_stock)
execute function shop.follow_order();

-- Frees the copies of one order whose payment page has closed, and says whether there was one.
create function shop.expire_order() returns boolean
language plpgsql set search_path = '' as $$
begin
  update shop.orders set status = 'failed', holds_stock = false
  where id = (
    select id from shop.orders where holds_stock and expires_at <= now()
    order by expires_at limit 1 for no key update skip locked
  );
  return found;
end
$$;

create function shop.last_day_to_withdraw(delivered_at timestamptz) returns date
language plpgsql stable parallel safe set search_path = '' as $$
begin
  return (delivered_at at time zone 'Europe/Tallinn')::date + 14;
end
$$;

create function shop.can_withdraw(subject shop.orders) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return subject.withdrawn_at is null
    and subject.status in ('shipped', 'ready', 'delivered')
    and coalesce((now() at time zone 'Europe/Tallinn')::date <= shop.last_day_to_withdraw(subject.delivered_at), true);
end
$$;

grant execute on function shop.last_day_to_withdraw, shop.can_withdraw to authenticated;

create function shop.lock_own_order(order_id uuid) returns shop.orders
language plpgsql set search_path = '' as $$
begin
  return shop.lock_order((select id from shop.orders where id = order_id and customer_id = auth.uid()));
end
$$;

-- The customer's own two steps. Each may be repeated, and returns a refusal's code or null.
create function shop.cancel_order(order_id uuid) returns text
language plpgsql security definer set search_path = '' as $$
declare
  own constant shop.orders := shop.lock_own_order(order_id);
begin
  if own.id is null then
    return 'not_found';
  elsif own.shipped_at is not null then
    return 'too_late';
  end if;
  update shop.orders set status = 'cancelled' where id = own.id and status in ('created', 'failed', 'paid');
  return null;
end
$$;

create function shop.withdraw_from_order(order_id uuid) returns text
language plpgsql security definer set search_path = '' as $$
declare
  own constant shop.orders := shop.lock_own_order(order_id);
begin
  if own.id is null then
    return 'not_found';
  elsif shop.can_withdraw(own) then
    update shop.orders set withdrawn_at = now() where id = own.id;
    insert into shop.order_events (order_id, kind, is_announced) values (own.id, 'withdrawn', true);
  elsif own.withdrawn_at is null then
    return 'too_late';
  end if;
  return null;
end
$$;

grant execute on function shop.cancel_order, shop.withdraw_from_order to authenticated;
