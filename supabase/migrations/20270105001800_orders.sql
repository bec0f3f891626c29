create type shop.order_status as enum (
  'created', 'failed', 'paid', 'shipped', 'ready', 'delivered', 'cancelled', 'refunded'
);

-- An order keeps its own copy of all that was agreed, so later changes to the shop never alter it.
create table shop.orders (
  id uuid primary key default gen_random_uuid(),
  number integer not null unique generated always as identity (start with 100001),
  customer_id uuid references shop.customers on delete set null,
  checkout_key uuid not null default gen_random_uuid(),
  request_hash text,
  status shop.order_status not null default 'created',
  holds_stock boolean not null default false check (not holds_stock or status in ('created', 'failed')),
  is_gift boolean not null default false,

  delivery_method shop.delivery_method not null,
  store_id uuid references shop.stores on delete restrict,
  locker_id text,
  recipient_name text,
  recipient_phone text,
  place_name text,
  address_line text,
  postcode text,
  town text,
  min_days integer not null,
  max_days integer not null,
  tracking_code text,

  books_cents integer not null check (books_cents >= 0),
  book_vat_percent integer not null,
  delivery_cents integer not null check (delivery_cents >= 0),
  delivery_vat_percent integer not null,
  total_cents integer not null generated always as (books_cents + delivery_cents) stored,

  payment_url text,
  psp_reference text unique,
  receipt_number integer unique,

  created_at timestamptz not null default now(),
  expires_at timestamptz not null default now() + interval '30 minutes',
  paid_at timestamptz,
  shipped_at timestamptz check (isfinite(shipped_at)),
  delivered_at timestamptz check (isfinite(delivered_at)),
  withdrawn_at timestamptz,

  unique (customer_id, checkout_key),
  constraint payments_have_a_receipt check (num_nulls(paid_at, psp_reference, receipt_number) in (0, 3)),
  constraint paid_orders_have_a_payment
    check (paid_at is not null or status not in ('paid', 'shipped', 'ready', 'delivered'))
) with (fillfactor = 90);

comment on column shop.orders.status is '`failed` is any unpaid order whose payment was refused or whose time ran out.';
comment on column shop.orders.expires_at is 'When the payment page closes, and the hold on the stock with it.';
comment on column shop.orders.psp_reference is 'The payment that paid for the order.';
comment on column shop.orders.shipped_at is 'When the copies left the warehouse, for a store too.';

create index orders_by_customer on shop.orders (customer_id, number);
create index orders_by_store on shop.orders (store_id);
create unique index orders_one_hold_each on shop.orders (customer_id) where holds_stock;
create index orders_holding on shop.orders (expires_at) where holds_stock;
create index orders_open on shop.orders (status, number) where status in ('paid', 'shipped', 'ready');
create index orders_by_paid_at on shop.orders (paid_at) where paid_at is not null;
create index orders_by_shipped_at on shop.orders (shipped_at) where shipped_at is not null;

alter table shop.orders enable row level security;
create policy own_rows on shop.orders for select to authenticated using (customer_id = (select auth.uid()));
grant select on shop.orders to authenticated;

create table shop.order_lines (
  order_id uuid not null references shop.orders on delete restrict,
  -- Checking a key locks its row, and checkout must not wait for an import's locks on `books`.
  book_id uuid not null references shop.stock_claims on delete restrict,
  position integer not null,
  isbn text not null,
  title text not null,
  authors text[] not null,
  qty integer not null check (qty between 1 and 10),
  unit_cents integer not null check (unit_cents >= 0),
  shipped_qty integer not null default 0 check (shipped_qty between 0 and qty),
  refunded_qty integer not null default 0 check (refunded_qty between 0 and qty),
  gift_token uuid,
  primary key (order_id, book_id)
);

comment on column shop.order_lines.gift_token is 'The shared wish list that the book was bought from.';

create index order_lines_by_book on shop.order_lines (book_id);
create index order_lines_by_gift_token on shop.order_lines (gift_token) where gift_token is not null;

alter table shop.order_lines enable row level security;
create policy own_rows on shop.order_lines for select to authenticated
using (exists (select from shop.orders where id = order_id));
grant select on shop.order_lines to authenticated;

-- The copies that customers paid for and kept.
create view shop.purchases with (security_invoker) as
select
  purchase.customer_id, line.book_id, line.qty - line.refunded_qty as qty, purchase.paid_at,
  purchase.is_gift or line.gift_token is not null as is_gift, line.gift_token, line.order_id
from shop.orders purchase
join shop.order_lines line on line.order_id = purchase.id
where purchase.status in ('paid', 'shipped', 'ready', 'delivered') and line.refunded_qty < line.qty;

grant select on shop.purchases to authenticated;

-- The copies that left the warehouse, which a stock count made before then still includes.
create view shop.shipped_copies with (security_invoker) as
select line.book_id, line.shipped_qty as qty, shipment.shipped_at
from shop.orders shipment
join shop.order_lines line on line.order_id = shipment.id
where shipment.shipped_at is not null and line.shipped_qty > 0;

-- Receipts and credit notes are numbered without gaps, which a sequence cannot promise.
create table shop.document_counters (
  kind text primary key,
  last_number integer not null default 0
);

alter table shop.document_counters enable row level security;
insert into shop.document_counters (kind) values ('receipt'), ('credit_note');

create function shop.next_document_number(wanted_kind text) returns integer
language plpgsql set search_path = '' as $$
declare
  issued integer;
begin
  update shop.document_counters set last_number = last_number + 1 where kind = wanted_kind
  returning last_number into strict issued;
  return issued;
end
$$;

-- Locks are always taken in this order, which rules out deadlocks:
-- the customer, the order, the catalogue (never in checkout), stock claims by book id, a document counter.
create function shop.lock_order(order_id uuid) returns shop.orders
language plpgsql set search_path = '' as $$
declare
  locked shop.orders;
begin
  perform from shop.customers where id = (select customer_id from shop.orders where id = order_id) for key share;
  select * into locked from shop.orders where id = order_id for no key update;
  return locked;
end
$$;

create function shop.lock_claims(book_ids uuid[]) returns void
language plpgsql set search_path = '' as $$
begin
  perform from shop.stock_claims where book_id = any (book_ids) order by book_id for no key update;
end
$$;

create function shop.books_in(wanted_order uuid) returns uuid[]
language plpgsql stable set search_path = '' as $$
begin
  return array(select book_id from shop.order_lines where order_id = wanted_order);
end
$$;
