-- How suppliers' subjects map onto our genres. Staff add rows, and every book's genres follow.
create table shop.subject_genres (
  subject text collate "C" not null check (subject <> ''),
  genre text not null check (genre = any (shop.genre_slugs())),
  primary key (subject, genre)
);

comment on column shop.subject_genres.subject is 'Folded on the way in. A code is written thema:FF or bisac:FIC022.';

alter table shop.subject_genres enable row level security;

create function shop.fold_subject() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.subject := shop.fold(new.subject);
  return new;
end
$$;

create trigger fold_subject before insert or update on shop.subject_genres
for each row execute function shop.fold_subject();

-- A subject's own row, or else the nearest above it: a shorter code, or the heading before " - " or "/".
create function shop.genres_of_subject(original text) returns text[]
language plpgsql stable set search_path = '' as $$
declare
  wanted text := shop.fold(original);
  is_code constant boolean := wanted like 'thema %' or wanted like 'bisac %';
  found_genres text[];
begin
  loop
    found_genres := array(select genre from shop.subject_genres where subject = wanted order by genre);
    exit when found_genres <> '{}';
    if is_code then
      wanted := left(wanted, -1);
      exit when length(wanted) <= length('thema ');
    else
      exit when original !~ ' - | -- |[/>]';
      original := regexp_replace(original, '^(.*)( - | -- |[/>]).*$', '\1');
      wanted := shop.fold(original);
    end if;
  end loop;
  return found_genres;
end
$$;

-- In the order of the subjects, since a supplier names the main one first.
-- A bulk load looks each subject up once, and passes the answers in `known`: {"Novels": "{fiction}"}.
create function shop.genres_of(subjects text[], known jsonb default '{}') returns text[]
language plpgsql stable set search_path = '' as $$
declare
  genres text[] := '{}';
  subject text;
  genre text;
begin
  foreach subject in array array_remove(subjects, null) loop
    foreach genre in array coalesce((known ->> subject)::text[], shop.genres_of_subject(subject)) loop
      if genre <> all (genres) then
        genres := genres || genre;
      end if;
    end loop;
  end loop;
  return genres;
end
$$;

create function shop.derive_genres() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- A writer that knows our genres may give them in place of subjects.
  if new.subjects = coalesce(old.subjects, '{}') and new.genres <> coalesce(old.genres, '{}') then
    new.subjects := new.genres;
  end if;
  new.genres := shop.genres_of(new.subjects);
  return new;
end
$$;

-- A bulk load gives both, and so skips this.
create trigger derive_new_genres before insert on shop.books
for each row when ((new.subjects = '{}') <> (new.genres = '{}')) execute function shop.derive_genres();

create trigger derive_edited_genres before update of subjects, genres on shop.books
for each row execute function shop.derive_genres();

-- Rewrites the books that have one of the edited subjects, or a subject below one.
create function shop.remap_subjects() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  edited text[] := '{}';
begin
  if tg_op <> 'DELETE' then
    edited := edited || array(select subject from added);
  end if;
  if tg_op <> 'INSERT' then
    edited := edited || array(select subject from removed);
  end if;

  perform shop.lock_catalogue();
  with uses as materialized (select id, unnest(subjects) as subject from shop.books),
  names as materialized (select subject, shop.fold(subject) as folded from uses group by subject),
  affected as materialized (
    select id from shop.books
    where id in (select id from uses join names using (subject) where folded ^@ any (edited))
    order by id for no key update
  )
  update shop.books set subjects = subjects where id in (select id from affected);
  return null;
end
$$;

create trigger remap_added after insert on shop.subject_genres
referencing new table as added for each statement execute function shop.remap_subjects();

create trigger remap_removed after delete on shop.subject_genres
referencing old table as removed for each statement execute function shop.remap_subjects();

create trigger remap_moved after update on shop.subject_genres
referencing old table as removed new table as added for each statement execute function shop.remap_subjects();
