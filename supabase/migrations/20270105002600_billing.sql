create type shop.app_store as enum ('app_store', 'google_play');

-- A store's receipt names a price tier, not a book. The intent's id travels inside the signed purchase
-- and says which book and whose. Intents never expire: a parent's approval or a cash payment takes days.
create table shop.purchase_intents (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid not null references shop.customers on delete cascade,
  book_id uuid not null references shop.books on delete restrict,
  product_id text not null,
  price_cents integer not null,
  created_at timestamptz not null default now(),
  unique (customer_id, book_id, product_id, price_cents)
);

create index purchase_intents_by_book on shop.purchase_intents (book_id);

alter table shop.purchase_intents enable row level security;
create policy own_rows on shop.purchase_intents for select to authenticated
using (customer_id = (select auth.uid()));
-- No insert: a customer who could write an intent could pair any book with the cheapest tier.
grant select on shop.purchase_intents to authenticated;

-- The caller's intent to buy a book at its price now. No row when the book cannot be bought.
create function shop.intend_purchase(book uuid) returns setof shop.purchase_intents
language sql security definer set search_path = '' as $$
  insert into shop.purchase_intents (customer_id, book_id, product_id, price_cents)
  select auth.uid(), listed.id, tier.product_id, tier.price_cents
  from shop.listed_books listed
  join shop.ebook_files file on file.book_id = listed.id
  join shop.price_tiers tier on tier.price_cents = listed.price_cents
  where listed.id = book and listed.format = 'ebook' and auth.uid() is not null
  on conflict (customer_id, book_id, product_id, price_cents) do update set created_at = now()
  returning *
$$;

grant execute on function shop.intend_purchase to authenticated;

-- The accounts whose free test purchases count, such as the one given to app review.
create table shop.billing_testers (
  customer_id uuid primary key references shop.customers on delete cascade
);

alter table shop.billing_testers enable row level security;

create type shop.purchase_outcome as enum (
  'granted', 'old_price', 'already_owned', 'no_intent', 'wrong_product', 'unlisted_tester'
);

-- Every verified purchase, whether or not it gave anyone a book.
create table shop.ebook_purchases (
  store shop.app_store not null,
  transaction_key text not null,
  order_id text,
  outcome shop.purchase_outcome not null,
  gives_book boolean not null generated always as (outcome in ('granted', 'old_price', 'already_owned')) stored,
  customer_id uuid references shop.customers on delete set null,
  book_id uuid references shop.books on delete restrict,
  product_id text,
  price_cents integer,
  is_test boolean not null,
  purchased_at timestamptz not null,
  refunded_at timestamptz,
  stated_at timestamptz not null,
  primary key (store, transaction_key)
);

comment on column shop.ebook_purchases.transaction_key is 'Apple''s transaction id, or Google''s purchase token.';
comment on column shop.ebook_purchases.order_id is 'What the store''s own console knows the purchase by.';
comment on column shop.ebook_purchases.stated_at is 'When the store vouched for `refunded_at`. Older word is ignored.';

create index ebook_purchases_by_customer on shop.ebook_purchases (customer_id, book_id);
create index ebook_purchases_by_book on shop.ebook_purchases (book_id);
alter table shop.ebook_purchases enable row level security;

-- A book is owned while any payment for it stands, or as a gift. Returns whether one stands.
create function shop.follow_purchases(customer uuid, book uuid) returns boolean
language plpgsql set search_path = '' as $$
begin
  if exists (
    select from shop.ebook_purchases
    where customer_id = customer and book_id = book and gives_book and refunded_at is null
  ) then
    insert into shop.entitlements as held (customer_id, book_id, is_gift) values (customer, book, false)
    on conflict (customer_id, book_id) do update set revoked_at = null, is_gift = false, granted_at = now()
    where held.revoked_at is not null;
    return true;
  end if;

  update shop.entitlements set revoked_at = now()
  where customer_id = customer and book_id = book and revoked_at is null and not is_gift;
  return false;
end
$$;

-- Records what a store says about a purchase, and makes the buyer's library agree. Receipts, notifications
-- and polls all come here, any number of times and in any order.
create function shop.record_ebook_purchase(
  from_store shop.app_store, key text, store_order text, intent_id uuid, product text, test boolean,
  bought timestamptz, refunded timestamptz, stated timestamptz
) returns shop.ebook_purchases
language plpgsql set search_path = '' as $$
declare
  -- No approval takes longer. A later payment at a price that has since risen gets its book, and staff see it.
  longest_wait constant interval := '7 days';
  intent shop.purchase_intents;
  purchase shop.ebook_purchases;
begin
  select * into intent from shop.purchase_intents where id = intent_id;
  -- One customer's purchases take turns, so each sees the others.
  perform from shop.customers
  where id = coalesce(
    intent.customer_id,
    (select customer_id from shop.ebook_purchases where store = from_store and transaction_key = key)
  )
  for no key update;

  insert into shop.ebook_purchases as known (
    store, transaction_key, order_id, outcome, customer_id, book_id, product_id, price_cents,
    is_test, purchased_at, refunded_at, stated_at
  )
  values (
    from_store, key, store_order,
    case
      when intent.id is null then 'no_intent'
      when intent.product_id <> product then 'wrong_product'
      when test and not exists (select from shop.billing_testers where customer_id = intent.customer_id)
        then 'unlisted_tester'
      when exists (
        select from shop.entitlements
        where customer_id = intent.customer_id and book_id = intent.book_id and revoked_at is null
      ) then 'already_owned'
      when bought > intent.created_at + longest_wait
        and intent.price_cents < (select price_cents from shop.listed_books where id = intent.book_id)
        then 'old_price'
      else 'granted'
    end::shop.purchase_outcome,
    intent.customer_id, intent.book_id, product,
    case
      when intent.product_id = product then intent.price_cents
      else (select price_cents from shop.price_tiers where product_id = product)
    end,
    test, bought, refunded, stated
  )
  on conflict (store, transaction_key) do update set
    refunded_at = case when stated > known.stated_at then refunded else known.refunded_at end,
    stated_at = greatest(stated, known.stated_at)
  returning * into purchase;

  perform shop.follow_purchases(purchase.customer_id, purchase.book_id);
  return purchase;
end
$$;

-- Google refunds a purchase that nobody consumes within three days, and the phone may never come back.
-- A token waits here until its payment has ended one way or the other.
create table shop.open_play_tokens (
  token text primary key,
  due_at timestamptz not null default now(),
  attempts integer not null default 0
);

alter table shop.open_play_tokens enable row level security;

-- How far each store's refunds have been read. `page_token` continues a reading that ends at `reading_to`.
create table shop.billing_checkpoints (
  store shop.app_store primary key,
  reading_from timestamptz not null,
  reading_to timestamptz not null,
  page_token text
);

alter table shop.billing_checkpoints enable row level security;

-- One row a sale and one a refund, at the tier's price with VAT, before the store's commission.
create view shop.ebook_sales with (security_invoker) as
select event.at, event.kind, purchase.store, purchase.order_id, purchase.book_id, book.isbn, book.title, event.amount_cents
from shop.ebook_purchases purchase
left join shop.books book on book.id = purchase.book_id
cross join lateral (
  values (purchase.purchased_at, 'sale', purchase.price_cents), (purchase.refunded_at, 'refund', -purchase.price_cents)
) event (at, kind, amount_cents)
where not purchase.is_test and event.at is not null and event.amount_cents is not null;
