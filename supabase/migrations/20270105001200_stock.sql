-- Copies that are spoken for. Checkout locks these rows and never `books`, which imports lock.
create table shop.stock_claims (
  book_id uuid primary key references shop.books on delete restrict,
  held_qty integer not null default 0 check (held_qty >= 0),
  sold_qty integer not null default 0 check (sold_qty >= 0)
);

comment on column shop.stock_claims.held_qty is 'Copies held by unpaid orders.';
comment on column shop.stock_claims.sold_qty is 'Copies paid for but not shipped.';

call shop.make_public('shop.stock_claims');
