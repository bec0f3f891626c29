create table shop.stores (
  id uuid primary key default gen_random_uuid(),
  code text not null unique default gen_random_uuid(),
  name text not null check (btrim(name) <> ''),
  town text not null check (btrim(town) <> ''),
  address_line text not null check (btrim(address_line) <> ''),
  phone text,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  hidden boolean not null default false
);

comment on column shop.stores.code is 'The name that stock files and staff commands know the store by.';
comment on column shop.stores.hidden is 'A closed store is hidden, since orders refer to it.';

call shop.make_public('shop.stores');

-- Estonian time. A day with no row is closed.
create table shop.store_hours (
  store_id uuid not null references shop.stores on delete cascade,
  day integer not null check (day between 1 and 7),
  opens time not null,
  closes time not null check (closes > opens),
  primary key (store_id, day)
);

comment on column shop.store_hours.day is '1 is Monday.';

call shop.make_public('shop.store_hours');

-- A date with other hours than its weekday's. With no hours, the store is closed.
create table shop.store_holidays (
  store_id uuid not null references shop.stores on delete cascade,
  date date not null,
  opens time,
  closes time check (closes > opens),
  primary key (store_id, date),
  check ((opens is null) = (closes is null))
);

call shop.make_public('shop.store_holidays');

-- Where a book is on the shelf. Orders are filled from the warehouse, never from these.
create table shop.store_stock (
  book_id uuid not null references shop.books on delete restrict,
  store_id uuid not null references shop.stores on delete cascade,
  qty integer not null check (qty >= 0),
  primary key (book_id, store_id)
);

create index store_stock_by_store on shop.store_stock (store_id);
call shop.make_public('shop.store_stock');

-- Imports write stores' stock too, and could deadlock with a writer who takes those rows in another order.
create trigger lock_catalogue_first before insert or update or delete on shop.store_stock
for each statement execute function shop.lock_catalogue_first();

create function shop.store_directory() returns json
language plpgsql stable set search_path = '' as $$
begin
  return array_to_json(array(
    select json_build_object(
      'id', id, 'name', name, 'town', town, 'addressLine', address_line, 'phone', phone, 'lat', lat, 'lng', lng,
      'hours', array(
        select json_build_object('day', day, 'open', left(opens::text, 5), 'close', left(closes::text, 5))
        from shop.store_hours where store_id = stores.id order by day
      ),
      'holidays', array(
        select json_build_object('date', date, 'open', left(opens::text, 5), 'close', left(closes::text, 5))
        from shop.store_holidays
        where store_id = stores.id and date between current_date - 1 and current_date + 60
        order by date
      )
    )
    from shop.stores where not hidden order by name
  ));
end
$$;

grant execute on function shop.store_directory to shop_catalogue;
