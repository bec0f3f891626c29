create table shop.offers (
  id uuid primary key default gen_random_uuid(),
  slug text not null unique default gen_random_uuid(),
  title shop.localised not null,
  percent_off integer not null check (percent_off between 1 and 90),
  starts_at timestamptz not null default now() check (isfinite(starts_at)),
  ends_at timestamptz not null check (isfinite(ends_at)),
  app_only boolean not null default true,
  check (ends_at >= starts_at)
);

comment on column shop.offers.slug is 'The name that staff commands know the offer by.';
comment on column shop.offers.app_only is 'Gives the offer a place on Home, and a badge.';

call shop.make_public('shop.offers');

create table shop.offer_books (
  offer_id uuid not null references shop.offers on delete cascade,
  book_id uuid not null references shop.books on delete restrict,
  position integer not null default 0,
  primary key (offer_id, book_id)
);

create index offer_books_by_book on shop.offer_books (book_id);
create index offer_books_in_order on shop.offer_books (offer_id, position, book_id);
call shop.make_public('shop.offer_books');

create trigger lock_catalogue_first before insert or update or delete on shop.offers
for each statement execute function shop.lock_catalogue_first();

create trigger lock_catalogue_first before insert or update or delete on shop.offer_books
for each statement execute function shop.lock_catalogue_first();
