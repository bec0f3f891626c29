-- What each book cost, costs and will cost. A book's periods cover all of time with no gap or overlap;
-- its first one starts at -infinity, which is how a new book's price is taken on trust.
create table shop.price_periods (
  book_id uuid not null references shop.books on delete restrict,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  format shop.book_format not null,
  price_cents integer not null,
  old_price_cents integer check (old_price_cents > price_cents),
  discount_percent integer generated always as (
    nullif((200::bigint * (old_price_cents - price_cents) + old_price_cents) / (2 * old_price_cents), 0)
  ) stored,
  offer_id uuid,
  plain_cents integer not null,
  is_marked_down boolean not null,
  plain_ceiling_cents integer not null,
  is_over boolean not null default false,
  primary key (book_id, starts_at)
);

comment on column shop.price_periods.old_price_cents is 'The struck-out price.';
comment on column shop.price_periods.offer_id is 'No foreign key: history outlives a deleted offer.';
comment on column shop.price_periods.plain_cents is 'The price with no offer.';
comment on column shop.price_periods.is_marked_down is 'Whether the book had an old price above its plain one.';
comment on column shop.price_periods.plain_ceiling_cents is 'The most that may be struck out beside the plain price.';
comment on column shop.price_periods.is_over is 'Set some hours after the end, to keep history out of readers'' indexes.';

create index price_periods_open on shop.price_periods (book_id) where not is_over;
create index price_periods_ending on shop.price_periods (ends_at) where not is_over and ends_at < 'infinity';
call shop.make_public('shop.price_periods');

-- The lowest price charged in the 30 days before a moment: the most that EU law lets a reduction strike out.
create function shop.lowest_cents_before(book uuid, moment timestamptz) returns integer
language plpgsql stable set search_path = '' as $$
begin
  return (
    select min(price_cents) from shop.price_periods
    where book_id = book and starts_at < moment and ends_at > moment - interval '720 hours'
  );
end
$$;

-- The most that may be struck out beside an offer's price. Its reduction began when the price last came
-- down to this level, so it resumes after a deeper one. A book that never cost more has nothing to strike out.
create function shop.offer_ceiling_cents(book uuid, charged integer, plain integer) returns integer
language plpgsql stable set search_path = '' as $$
declare
  began constant timestamptz := (
    select max(ends_at) from shop.price_periods
    where book_id = book and (price_cents > charged or plain_cents > plain)
  );
begin
  return least(
    coalesce(shop.lowest_cents_before(book, began), 0),
    -- A plain price that was raised since must not bring back a dearer past.
    (select min(plain_cents) from shop.price_periods where book_id = book and starts_at >= began and plain_cents < plain)
  );
end
$$;

-- Writes each book's next period, the one that starts where its last one ends.
create function shop.append_price_periods(book_ids uuid[]) returns void
language plpgsql set search_path = '' set jit = off as $$
declare
  tiers constant integer[] := shop.tier_prices();
begin
  insert into shop.price_periods (
    book_id, starts_at, ends_at, format, price_cents, old_price_cents, offer_id,
    plain_cents, is_marked_down, plain_ceiling_cents
  )
  select
    book.id, previous.ends_at, coalesce(upcoming.change_at, 'infinity'), book.format, charged.cents,
    case when struck.cents > charged.cents then struck.cents end, offer.id,
    plain.cents, plain.is_marked_down, reduction.ceiling_cents
  from unnest(book_ids) as wanted (id)
  join shop.books book on book.id = wanted.id
  cross join lateral (
    select * from shop.price_periods where book_id = book.id order by starts_at desc limit 1
  ) previous
  left join lateral (
    select offers.id, offers.percent_off
    from shop.offer_books join shop.offers on offers.id = offer_id
    where book_id = book.id and offers.starts_at <= previous.ends_at and offers.ends_at > previous.ends_at
    order by offers.percent_off desc, offers.ends_at desc, offers.id
    limit 1
  ) offer on true
  cross join lateral (
    select min(case when offers.starts_at > previous.ends_at then offers.starts_at else offers.ends_at end)
    from shop.offer_books join shop.offers on offers.id = offer_id
    where book_id = book.id and offers.ends_at > previous.ends_at
  ) upcoming (change_at)
  cross join lateral (
    select
      shop.sellable_cents(book.price_cents, book.format, tiers),
      coalesce(book.old_price_cents > book.price_cents, false)
  ) plain (cents, is_marked_down)
  cross join lateral (
    select shop.sellable_cents(
      (book.price_cents * (100 - coalesce(offer.percent_off, 0)) + 50) / 100, book.format, tiers
    )
  ) charged (cents)
  cross join lateral (
    select case
      when plain.cents < previous.plain_cents then shop.lowest_cents_before(book.id, previous.ends_at)
      -- A rise ends the reduction, unless the book stays marked down through it.
      when plain.cents > previous.plain_cents and not (plain.is_marked_down and previous.is_marked_down)
        then plain.cents
      else previous.plain_ceiling_cents
    end
    offset 0
  ) reduction (ceiling_cents)
  cross join lateral (
    select shop.sellable_cents(
      case
        when charged.cents < plain.cents then least(
          greatest(book.old_price_cents, book.price_cents), shop.offer_ceiling_cents(book.id, charged.cents, plain.cents)
        )
        when plain.is_marked_down then least(book.old_price_cents, reduction.ceiling_cents)
      end,
      book.format, tiers
    )
    offset 0
  ) struck (cents);
end
$$;

create function shop.price_new_books() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  tiers constant integer[] := shop.tier_prices();
begin
  insert into shop.price_periods (
    book_id, starts_at, ends_at, format, price_cents, old_price_cents,
    plain_cents, is_marked_down, plain_ceiling_cents
  )
  select
    id, '-infinity', 'infinity', format, plain, nullif(struck, plain),
    plain, coalesce(old_price_cents > price_cents, false), struck
  from new_books,
    shop.sellable_cents(price_cents, format, tiers) as plain,
    shop.sellable_cents(greatest(old_price_cents, price_cents), format, tiers) as struck;
  return null;
end
$$;

create trigger price_new_books after insert on shop.books
referencing new table as new_books for each statement execute function shop.price_new_books();
