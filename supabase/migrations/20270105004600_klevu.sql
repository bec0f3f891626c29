-- What Klevu was last sent of each book. Changes are found by comparing, so writers pay nothing for Klevu,
-- and an offer that starts or ends by the clock is noticed too.
create table shop.klevu_records (
  book_id uuid primary key references shop.books on delete cascade,
  text_hash uuid not null,
  offer text not null
);

alter table shop.klevu_records enable row level security;

-- How far each pass over the catalogue has come. A pass that fails goes on from here.
create table shop.klevu_passes (
  kind text primary key check (kind in ('feed', 'changes')),
  after_id uuid,
  finished_at timestamptz
);

insert into shop.klevu_passes (kind) values ('feed'), ('changes');
call shop.make_public('shop.klevu_passes');

-- The next books after `after_id` that Klevu must hear of, and how far the search for them came.
create function shop.klevu_batch(after_id uuid, resend boolean, most integer) returns json
language plpgsql stable set search_path = '' set jit = off as $$
declare
  stretch constant uuid[] := array(
    select id from shop.books where id > coalesce(after_id, '00000000-0000-0000-0000-000000000000')
    order by id limit case when resend then most else 20000 end
  );
  batch json[];
begin
  batch := array(
    select json_build_object(
      'action', due.action, 'textHash', state.text_hash, 'offer', state.offer,
      'id', wanted.id, 'isbn', book.isbn, 'title', book.title, 'authors', book.authors, 'series', book.series,
      'format', book.format, 'language', book.language, 'genres', book.genres, 'coverUrl', book.cover_url,
      'priceCents', book.price_cents, 'oldPriceCents', book.old_price_cents, 'inStock', book.in_stock
    )
    from unnest(stretch) as wanted (id)
    left join lateral (
      select *, stock_qty is distinct from 0 as in_stock from shop.listed_books where id = wanted.id limit 1
    ) book on true
    left join lateral (select * from shop.klevu_records where book_id = wanted.id limit 1) sent on true
    cross join lateral (
      select
        md5((
          book.isbn, book.title, book.authors, book.series, book.format, book.language, book.genres, book.cover_url
        )::text)::uuid,
        (book.price_cents, book.old_price_cents, book.in_stock)::text
    ) state (text_hash, offer)
    cross join lateral (
      select case
        when book.id is null then case when sent.book_id is not null then 'remove' end
        when resend or sent.text_hash is distinct from state.text_hash then 'put'
        when sent.offer <> state.offer then 'update'
      end
    ) due (action)
    where due.action is not null
    limit most
  );
  return json_build_object('books', batch, 'reachedId', case
    when cardinality(batch) = most then (batch[most] ->> 'id')::uuid else stretch[cardinality(stretch)]
  end);
end
$$;
