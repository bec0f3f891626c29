create type shop.alert_kind as enum ('discount', 'lowstock', 'restock', 'offer', 'order');

-- A customer's inbox.
create table shop.alerts (
  id bigint generated always as identity primary key,
  customer_id uuid not null references shop.customers on delete cascade,
  event_id bigint,
  kind shop.alert_kind not null,
  book_id uuid references shop.books on delete restrict,
  offer_id uuid references shop.offers on delete cascade,
  order_id uuid,
  order_status text,
  price_cents integer,
  stock_qty integer,
  created_at timestamptz not null default now(),
  is_read boolean not null default false,
  awaits_push boolean not null default false,
  unique (customer_id, event_id),
  check (
    case kind
      when 'offer' then offer_id is not null
      when 'order' then order_id is not null and order_status is not null
      else book_id is not null
    end
  )
);

comment on column shop.alerts.event_id is 'The row of alert_events that raised it, which is gone once all are told.';
comment on column shop.alerts.price_cents is 'The price that a discount alert announced.';
comment on column shop.alerts.stock_qty is 'The copies that a stock alert announced.';

create unique index alerts_once_an_offer on shop.alerts (offer_id, customer_id) where offer_id is not null;
create index alerts_awaiting_push on shop.alerts (id) where awaits_push;

alter table shop.alerts enable row level security;
create policy own_rows on shop.alerts to authenticated using (customer_id = (select auth.uid()));
grant select, update (is_read) on shop.alerts to authenticated;

-- One step of an order, for the inbox and the customer's phones. Order alerts have no toggle.
create function shop.alert_order(customer uuid, the_order uuid, status text) returns void
language plpgsql set search_path = '' as $$
begin
  with alert as (
    insert into shop.alerts (customer_id, kind, order_id, order_status)
    select id, 'order', the_order, status from shop.customers where id = customer
    returning id
  )
  insert into shop.pushes (token, alert_ids, is_urgent)
  select token, array[alert.id], true from alert, shop.devices where customer_id = customer;
end
$$;
