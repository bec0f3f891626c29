-- `available`: copies can be bought again, though the stock has not changed.
create type shop.alert_event_kind as enum ('price', 'stock', 'available', 'offer');

-- Changes that customers may want to hear of: one row a book, however many wish for it, so that an editor's
-- statement stays quick. There are no foreign keys, since checkout must not lock `books`.
create table shop.alert_events (
  id bigint generated always as identity primary key,
  kind shop.alert_event_kind not null,
  subject_id uuid not null,
  due_at timestamptz not null,
  stock_qty integer,
  stock_change integer,
  after_customer_id uuid not null default '00000000-0000-0000-0000-000000000000',
  unique (due_at, subject_id, kind)
);

comment on column shop.alert_events.subject_id is 'The book, or the offer.';
comment on column shop.alert_events.due_at is 'When the change takes effect. For a price, the start of its period.';
comment on column shop.alert_events.after_customer_id is 'How far the job has come through the customers.';

alter table shop.alert_events enable row level security;

-- Stock as alerts see it: copies held by unpaid orders still count.
create view shop.unsold_stock with (security_invoker) as
select book.id as book_id, coalesce(book.stock_qty, 0) - coalesce(claims.sold_qty, 0) as qty
from shop.books book
left join shop.stock_claims claims on claims.book_id = book.id
where book.format = 'print' and not book.hidden;

create function shop.low_stock_qty() returns integer
language sql immutable parallel safe set search_path = ''
return 3;

create function shop.note_price_changes() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into shop.alert_events (kind, subject_id, due_at)
  select 'price', book_id, starts_at from new_periods period
  where isfinite(starts_at) and (
    -- A book may gain wishes before a future price begins.
    starts_at > clock_timestamp() or (select true from shop.wish_items where book_id = period.book_id limit 1)
  )
  on conflict do nothing;
  return null;
end
$$;

create trigger note_price_changes after insert on shop.price_periods
referencing new table as new_periods for each statement execute function shop.note_price_changes();

-- A transaction's changes to one book add up, so shipping, which lowers both counts, comes to nothing.
create function shop.note_stock_changes(book_ids uuid[], changes integer[]) returns void
language plpgsql set search_path = '' as $$
begin
  insert into shop.alert_events as event (kind, subject_id, due_at, stock_qty, stock_change)
  select 'stock', changed.book_id, now(), stock.qty, changed.change
  from unnest(book_ids, changes) as changed (book_id, change)
  cross join lateral (select qty from shop.unsold_stock where book_id = changed.book_id limit 1) stock
  where least(stock.qty, stock.qty - changed.change) <= shop.low_stock_qty()
    and (select true from shop.wish_items where book_id = changed.book_id limit 1)
  on conflict (due_at, subject_id, kind) do update
    set stock_qty = excluded.stock_qty, stock_change = event.stock_change + excluded.stock_change;
end
$$;

create function shop.note_counted_stock() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform shop.note_stock_changes(array_agg(id), array_agg(change)) from (
    select id, sum(qty)::integer as change
    from (select id, stock_qty from new_books union all select id, -stock_qty from old_books) counts (id, qty)
    group by id having sum(qty) <> 0
  ) changed
  having count(*) > 0;
  return null;
end
$$;

create trigger note_counted_stock after update on shop.books
referencing old table as old_books new table as new_books
for each statement execute function shop.note_counted_stock();

create function shop.note_sold_stock() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform shop.note_stock_changes(array[new.book_id], array[coalesce(old.sold_qty, 0) - new.sold_qty]);
  return null;
end
$$;

create trigger note_first_sale after insert on shop.stock_claims
for each row when (new.sold_qty > 0) execute function shop.note_sold_stock();

create trigger note_sold_stock after update on shop.stock_claims
for each row when (new.sold_qty <> old.sold_qty) execute function shop.note_sold_stock();

-- While unpaid orders hold the last copies, the book shows as out of stock and offers "Notify me".
create function shop.note_released_stock() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into shop.alert_events (kind, subject_id, due_at)
  select 'available', book_id, now() from shop.wish_items where book_id = new.book_id and wants_restock limit 1
  on conflict do nothing;
  return null;
end
$$;

create trigger note_released_stock after update on shop.stock_claims
for each row when (new.held_qty < old.held_qty and new.sold_qty = old.sold_qty)
execute function shop.note_released_stock();

-- A hidden book raises nothing, so what changed meanwhile is told when it is shown again.
create function shop.note_shown_book() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if (select true from shop.wish_items where book_id = new.id limit 1) then
    insert into shop.alert_events (kind, subject_id, due_at)
    select 'available'::shop.alert_event_kind, new.id, now()
    union all
    select 'price', book_id, starts_at from shop.price_periods
    where book_id = new.id and starts_at <= clock_timestamp() and ends_at > clock_timestamp()
    on conflict do nothing;
  end if;
  return null;
end
$$;

create trigger note_shown_book after update of hidden on shop.books
for each row when (old.hidden and not new.hidden) execute function shop.note_shown_book();

-- An offer is announced once it has books and has begun, whichever comes last.
create function shop.note_filled_offers() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into shop.alert_events (kind, subject_id, due_at)
  select 'offer', id, starts_at from shop.offers where id in (select offer_id from added) and ends_at > now()
  on conflict do nothing;
  return null;
end
$$;

create trigger note_filled_offers after insert on shop.offer_books
referencing new table as added for each statement execute function shop.note_filled_offers();

create function shop.note_moved_offer() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into shop.alert_events (kind, subject_id, due_at) values ('offer', new.id, new.starts_at)
  on conflict do nothing;
  return null;
end
$$;

create trigger note_moved_offer after update of starts_at on shop.offers
for each row when (new.starts_at <> old.starts_at) execute function shop.note_moved_offer();
