-- The room left in each page lets the alert job update a row without touching its indexes.
create table shop.wish_items (
  customer_id uuid not null references shop.customers on delete cascade,
  book_id uuid not null references shop.books on delete restrict,
  added_at timestamptz not null default now(),
  added_price_cents integer not null default null,
  last_price_cents integer not null default null,
  last_price_at timestamptz not null default now(),
  alert_below_cents integer check (alert_below_cents > 0),
  wants_restock boolean not null default false,
  low_stock_told_at timestamptz,
  primary key (customer_id, book_id)
) with (fillfactor = 70);

comment on column shop.wish_items.last_price_cents is 'A price below this one is news to the customer.';
comment on column shop.wish_items.alert_below_cents is 'When set, only a price below it raises an alert.';
comment on column shop.wish_items.wants_restock is '"Notify me". Cleared by the alert that answers it.';
comment on column shop.wish_items.low_stock_told_at is 'Holds back further low-stock alerts until stock has passed 3.';

create index wish_items_by_book on shop.wish_items (book_id, customer_id);

alter table shop.wish_items enable row level security;
create policy own_rows on shop.wish_items to authenticated using (customer_id = (select auth.uid()));
grant
  select, delete,
  insert (customer_id, book_id, alert_below_cents, wants_restock),
  update (alert_below_cents, wants_restock)
on shop.wish_items to authenticated;

create function shop.price_new_wish() returns trigger
language plpgsql set search_path = '' as $$
begin
  select price_cents, price_cents into new.added_price_cents, new.last_price_cents
  from shop.price_periods
  where book_id = new.book_id and starts_at <= statement_timestamp() and ends_at > statement_timestamp();
  return new;
end
$$;

create trigger price_new_wish before insert on shop.wish_items
for each row when (new.added_price_cents is null) execute function shop.price_new_wish();

-- Whoever has the token sees the owner's display name and wish list. Revoking deletes the row.
create table shop.gift_links (
  customer_id uuid primary key references shop.customers on delete cascade,
  token uuid not null unique default gen_random_uuid(),
  created_at timestamptz not null default now()
);

alter table shop.gift_links enable row level security;
create policy own_row on shop.gift_links to authenticated using (customer_id = (select auth.uid()));
grant select, delete, insert (customer_id) on shop.gift_links to authenticated;

-- Whose wish list a link opens; null once it is revoked.
create function shop.gift_link_owner(link_token uuid) returns uuid
language sql stable set search_path = ''
return (select customer_id from shop.gift_links where token = link_token);
