create type shop.delivery_method as enum ('pickup', 'locker', 'courier');

-- A method with no row is not offered.
create table shop.delivery_prices (
  method shop.delivery_method primary key,
  fee_cents integer not null check (fee_cents between 0 and 100000),
  free_from_cents integer check (free_from_cents >= 0),
  vat_percent integer not null default 24 check (vat_percent between 0 and 100),
  min_days integer not null check (min_days >= 0),
  max_days integer not null check (max_days between min_days and 60)
);

comment on column shop.delivery_prices.free_from_cents is 'Books worth this much travel free. Null: never.';
comment on column shop.delivery_prices.min_days is 'Working days from dispatch to arrival.';

call shop.make_public('shop.delivery_prices');

insert into shop.delivery_prices (method, fee_cents, free_from_cents, min_days, max_days)
values ('pickup', 0, null, 1, 2), ('locker', 299, 3500, 1, 2), ('courier', 499, 6000, 1, 3);

-- Omniva's parcel lockers in Estonia. A daily job replaces the list.
create table shop.lockers (
  id text primary key,
  name text not null,
  address_line text not null,
  town text not null,
  county text not null,
  lat double precision not null,
  lng double precision not null
);

call shop.make_public('shop.lockers');

create table shop.checkout_settings (
  is_only_row boolean primary key default true check (is_only_row),
  book_vat_percent integer not null default 9 check (book_vat_percent between 0 and 100),
  is_paused boolean not null default false,
  pause_notice shop.localised
);

call shop.make_public('shop.checkout_settings');
insert into shop.checkout_settings default values;

-- The VAT inside a price, rounded half up.
create function shop.vat_in(gross_cents bigint, percent integer) returns bigint
language plpgsql immutable parallel safe set search_path = '' as $$
begin
  return (2 * gross_cents * percent + 100 + percent) / (2 * (100 + percent));
end
$$;

grant execute on function shop.vat_in to authenticated;
