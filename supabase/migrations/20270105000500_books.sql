create type shop.book_format as enum ('print', 'ebook');
create type shop.age_band as enum ('0-5', '6-9', '10-13', '14-17', 'adult');

-- The shop's genres. Their names in three languages are in packages/domain/src/genres.ts.
create function shop.genre_slugs() returns text[]
language sql immutable parallel safe set search_path = ''
return array[
  'fiction', 'classics', 'crime', 'fantasy', 'science-fiction', 'horror', 'romance', 'historical-fiction',
  'adventure', 'humour', 'poetry', 'comics', 'children', 'young-adult', 'biography', 'history', 'society',
  'philosophy', 'science', 'nature', 'business', 'wellbeing', 'cooking', 'hobbies', 'art', 'travel',
  'education'
];

-- One edition in one format. Books are hidden, never deleted: orders and libraries refer to them.
create table shop.books (
  id uuid primary key default gen_random_uuid(),
  work_id uuid not null default null,
  isbn text collate "C" not null unique check (isbn ~ '^97[89][0-9]{10}$'),
  title text not null check (btrim(title) <> ''),
  authors text[] not null default '{}' check (array_position(authors, null) is null),
  format shop.book_format not null default 'print',
  language text check (language ~ '^[a-z]{2,3}$'),
  year integer check (year between -5000 and 2999),
  publisher text,
  pages integer check (pages > 0),
  series text,
  series_number double precision check (abs(series_number) < 'infinity'),
  age_band shop.age_band,
  subjects text[] not null default '{}',
  genres text[] not null default '{}' check (genres <@ shop.genre_slugs()),
  description text,
  quotes text[] not null default '{}' check (array_position(quotes, null) is null),
  cover_url text,
  popularity integer not null default 0 check (popularity >= 0),
  work text,
  price_cents integer not null check (price_cents between 0 and 10000000),
  old_price_cents integer check (old_price_cents between 0 and 10000000),
  stock_qty integer check (stock_qty >= 0),
  hidden boolean not null default false,
  created_at timestamptz not null default now()
) with (fillfactor = 90);

comment on column shop.books.work is 'The feed''s own name for the work, if it has one.';
comment on column shop.books.work_id is 'Shared by the formats and editions of one text. Set once, on insert.';
comment on column shop.books.subjects is 'Subjects as suppliers wrote them. `genres` follows from them.';
comment on column shop.books.price_cents is 'The plain price, VAT included. What is charged is in price_periods.';
comment on column shop.books.stock_qty is 'Copies counted in the warehouse, sold but unshipped ones included.';

create index books_by_work on shop.books (work_id);
call shop.make_public('shop.books');

-- The feed's own name for the work, or else its title, first author and language. Null with no author.
create function shop.work_id_of(work text, title text, author text, language text) returns uuid
language plpgsql immutable parallel safe set search_path = '' as $$
begin
  return md5(coalesce(
    'named|' || nullif(btrim(work), ''),
    nullif(shop.fold(title), '') || '|' || nullif(shop.fold(author), '') || '|' || coalesce(language, '')
  ))::uuid;
end
$$;

create function shop.assign_work() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.work_id := coalesce(shop.work_id_of(new.work, new.title, new.authors[1], new.language), new.id);
  return new;
end
$$;

create trigger assign_work before insert on shop.books
for each row when (new.work_id is null) execute function shop.assign_work();

-- Price periods and search rows are derived from several rows at once, so their writers take turns.
-- The lock comes before any row lock, which rules out deadlocks among them. Checkout never takes it.
create function shop.lock_catalogue() returns void
language sql set search_path = ''
return pg_advisory_xact_lock(hashtext('shop.catalogue'));

create function shop.lock_catalogue_first() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform shop.lock_catalogue();
  return null;
end
$$;

create trigger lock_catalogue_first before insert or update on shop.books
for each statement execute function shop.lock_catalogue_first();
