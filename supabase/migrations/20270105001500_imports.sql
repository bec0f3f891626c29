create type shop.import_kind as enum ('table', 'onix', 'edit', 'undo');

-- Every change that a staff command made to the catalogue.
create table shop.imports (
  id integer primary key generated always as identity,
  kind shop.import_kind not null,
  source text not null,
  applied_at timestamptz not null default clock_timestamp(),
  added integer not null,
  changed integer not null,
  unchanged integer not null,
  left_out integer not null,
  undone_at timestamptz
);

alter table shop.imports enable row level security;

-- What an import changed, by column, so that it can be undone.
create table shop.import_changes (
  import_id integer not null,
  isbn text collate "C" not null,
  store_code text,
  before jsonb not null,
  after jsonb not null
);

comment on column shop.import_changes.import_id is 'No foreign key: it would be checked for each of a million rows.';
comment on column shop.import_changes.store_code is 'Set when the change is to one store''s stock.';
comment on column shop.import_changes.before is 'A new book counts as hidden before: books are never deleted.';

create index import_changes_by_import on shop.import_changes (import_id);
alter table shop.import_changes enable row level security;

-- Books that an undo or a supplier's delete hid. A later file may bring these back, but never one that staff hid.
create table shop.import_hidings (
  book_id uuid primary key references shop.books on delete cascade,
  kind shop.import_kind not null
);

alter table shop.import_hidings enable row level security;

create function shop.forget_import_hiding() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from shop.import_hidings where book_id = new.id;
  return null;
end
$$;

create trigger forget_import_hiding after update of hidden on shop.books
for each row when (old.hidden and not new.hidden) execute function shop.forget_import_hiding();

-- A stored value as it would read back from a file. Imports drop outer space, carriage returns and empty
-- items, and an export that is imported again must not count that as a change.
create function shop.as_imported(stored jsonb) returns jsonb
language plpgsql immutable set search_path = '' as $$
begin
  return case jsonb_typeof(stored)
    when 'string' then to_jsonb(normalize(
      regexp_replace(replace(stored #>> '{}', E'\r\n', E'\n'), '^[\s\u00a0]+|[\s\u00a0]+$', '', 'g')
    ))
    when 'array' then to_jsonb(array_remove(
      array(select shop.as_imported(item) from jsonb_array_elements(stored) item), '""'
    ))
    else stored
  end;
end
$$;
