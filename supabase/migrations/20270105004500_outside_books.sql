-- What Google Books said of ISBNs that we do not sell. Its key allows few calls, so misses are kept too.
create table shop.outside_books (
  isbn text collate "C" primary key,
  details json,
  expires_at timestamptz not null
);

comment on column shop.outside_books.details is 'The API''s OutsideBook; null when Google has no such book.';

alter table shop.outside_books enable row level security;

-- Our books with this title and, if any author is given, with one of their surnames in any spelling.
create function shop.editions_of(title text, authors text[]) returns json
language plpgsql stable set search_path = '' as $$
declare
  wanted constant text := shop.heading_of(title);
  surnames constant text[] := array(
    select shop.sound_of(substring(shop.fold(split_part(name, ',', 1)) from '\S+$')) from unnest(authors) as name
  );
begin
  return shop.cards_of(array(
    select book_id from shop.search_rows ours
    where heading = wanted and wanted <> '' and (
      cardinality(surnames) = 0
      or exists (
        select from string_to_table(array_to_string(ours.authors, ' '), ' ') as word
        where shop.sound_of(word) = any (surnames)
      )
    )
    order by popularity desc, book_id limit 6
  ));
end
$$;

grant execute on function shop.editions_of to shop_catalogue;
