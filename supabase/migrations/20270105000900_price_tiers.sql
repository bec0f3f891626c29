-- The app stores sell at fixed prices, one product a price.
create table shop.price_tiers (
  price_cents integer primary key check (price_cents > 0),
  product_id text not null unique check (product_id ~ '^[a-z0-9][a-z0-9_.]{0,99}$')
);

comment on column shop.price_tiers.product_id is 'In the form that both stores accept.';

call shop.make_public('shop.price_tiers');

create trigger lock_catalogue_first before insert or update or delete on shop.price_tiers
for each statement execute function shop.lock_catalogue_first();

-- An e-book goes to the dearest tier not above its price, and the cheapest tier is the floor.
create function shop.sellable_cents(cents integer, format shop.book_format, tiers integer[]) returns integer
language sql immutable parallel safe
return case
  when format = 'print' or cardinality(tiers) = 0 or cents is null then cents
  else tiers[greatest(width_bucket(cents, tiers), 1)]
end;

create function shop.tier_prices() returns integer[]
language sql stable set search_path = ''
return array(select price_cents from shop.price_tiers order by price_cents);
