-- Money that Adyen took for one of our orders. Each payment paid for its order or is being refunded.
create table shop.payments (
  psp_reference text primary key,
  order_id uuid not null references shop.orders on delete restrict,
  amount_cents bigint not null check (amount_cents >= 0),
  currency text not null default 'EUR',
  received_at timestamptz not null default now()
);

create index payments_by_order on shop.payments (order_id);
alter table shop.payments enable row level security;

create type shop.refund_status as enum ('pending', 'sent', 'succeeded', 'failed');
create type shop.refund_reason as enum (
  'cancelled', 'by_staff', 'sold_out', 'order_closed', 'paid_twice', 'wrong_amount'
);

-- Money that we owe. A job asks Adyen to pay it, and Adyen's webhook says how that ended.
create table shop.refunds (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references shop.orders on delete restrict,
  payment_reference text not null references shop.payments on delete restrict,
  reason shop.refund_reason not null,
  amount_cents bigint not null check (amount_cents >= 0),

  credit_note_number integer unique,
  delivery_cents integer not null default 0,
  book_vat_cents integer not null default 0,
  delivery_vat_cents integer not null default 0,

  status shop.refund_status not null default 'pending',
  attempt integer not null default 1,
  psp_reference text unique,
  due_at timestamptz not null default now(),
  last_error text,
  settled_note text check (btrim(settled_note) <> ''),
  created_at timestamptz not null default now(),

  constraint settled_refunds_stay_paid check (settled_note is null or status = 'succeeded')
);

comment on column shop.refunds.credit_note_number is 'Null for a payment that bought nothing and had no receipt.';
comment on column shop.refunds.attempt is 'Goes up when staff retry a failed refund, making it new to Adyen.';
comment on column shop.refunds.settled_note is 'How staff paid a failed refund back themselves, such as by bank transfer.';

create index refunds_by_order on shop.refunds (order_id);
create index refunds_by_payment on shop.refunds (payment_reference);
create index refunds_by_created_at on shop.refunds (created_at);
create index refunds_unfinished on shop.refunds (status, due_at) where status <> 'succeeded';

alter table shop.refunds enable row level security;
create policy own_rows on shop.refunds for select to authenticated
using (exists (select from shop.orders where orders.id = order_id));
grant select (id, order_id, reason, amount_cents, credit_note_number, book_vat_cents, delivery_vat_cents, status, created_at)
on shop.refunds to authenticated;

create table shop.refund_lines (
  refund_id uuid not null references shop.refunds on delete restrict,
  book_id uuid not null references shop.stock_claims on delete restrict,
  qty integer not null check (qty > 0),
  is_restocked boolean not null,
  primary key (refund_id, book_id)
);

create index refund_lines_by_book on shop.refund_lines (book_id);
alter table shop.refund_lines enable row level security;

create type shop.payment_problem as enum (
  'other_merchant', 'unknown_reference', 'wrong_amount', 'chargeback', 'changed_at_adyen'
);

-- Every webhook with a good signature, once. Those with a problem are listed for staff until dismissed.
create table shop.payment_events (
  psp_reference text not null,
  event_code text not null,
  success boolean not null,
  original_reference text,
  merchant_account text not null,
  merchant_reference text not null,
  amount_cents bigint not null,
  currency text not null,
  reason text,
  received_at timestamptz not null default now(),
  problem shop.payment_problem,
  dismissed_at timestamptz,
  primary key (psp_reference, event_code, success)
);

create index payment_events_for_staff on shop.payment_events (received_at)
where problem is not null and dismissed_at is null;

alter table shop.payment_events enable row level security;

create type shop.order_event_kind as enum (
  'created', 'paid', 'shipped', 'ready', 'delivered', 'cancelled', 'withdrawn', 'refund_started', 'refund_done'
);

-- An order's timeline.
create table shop.order_events (
  id integer primary key generated always as identity,
  order_id uuid not null references shop.orders on delete restrict,
  kind shop.order_event_kind not null,
  refund_id uuid references shop.refunds on delete restrict,
  at timestamptz not null default now(),
  is_announced boolean not null default false
);

comment on column shop.order_events.is_announced is 'Whether the customer gets a push and an e-mail about it.';

create index order_events_by_order on shop.order_events (order_id);
create index order_events_by_refund on shop.order_events (refund_id) where refund_id is not null;

alter table shop.order_events enable row level security;
create policy own_rows on shop.order_events for select to authenticated
using (exists (select from shop.orders where orders.id = order_id));
grant select on shop.order_events to authenticated;
