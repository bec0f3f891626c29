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
create index wish_items_wanting_restock on shop.wish_items (book_id) where wants_restock;

alter table shop.wish_items enable row level security;
create policy own_rows on shop.wish_items to authenticated using (customer_id = (select auth.uid()));
grant
  select, delete,
  insert (customer_id, book_id),
  update (added_at, added_price_cents, alert_below_cents, wants_restock)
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

-- Whoever has a live token sees the owner's display name and wish list. A revoked link is kept, since the
-- books that were bought from it stay taken.
create table shop.gift_links (
  token uuid primary key default gen_random_uuid(),
  customer_id uuid not null references shop.customers on delete cascade,
  created_at timestamptz not null default now(),
  is_revoked boolean not null default false
);

create index gift_links_by_customer on shop.gift_links (customer_id);
create unique index gift_links_live on shop.gift_links (customer_id) where not is_revoked;

alter table shop.gift_links enable row level security;
create policy own_rows on shop.gift_links to authenticated using (customer_id = (select auth.uid()));
grant select, insert (customer_id), update (is_revoked) on shop.gift_links to authenticated;

-- The API's GiftList, or null for a link that is not live. Its owner never learns what is taken.
create function shop.gift_list(link_token uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  return (
    select json_build_object(
      'displayName', owner.display_name,
      'books', shop.cards_of(array(
        select book_id from shop.wish_items where customer_id = owner.id order by added_at desc, book_id
      )),
      'takenIds', array(
        select distinct wish.book_id
        from shop.gift_links link
        join shop.purchases gift on gift.gift_token = link.token
        join shop.wish_items wish on wish.customer_id = owner.id and wish.book_id = gift.book_id
        where link.customer_id = owner.id and gift.paid_at >= wish.added_at
          and owner.id is distinct from auth.uid()
      )
    )
    from shop.gift_links join shop.customers owner on owner.id = customer_id
    where token = link_token and not is_revoked
  );
end
$$;

grant execute on function shop.gift_list to anon, authenticated;
