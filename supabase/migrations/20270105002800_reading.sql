-- Every write to a position or a mark takes the next revision, and a device asks for what came after its last.
create sequence shop.reading_revisions;
grant usage on sequence shop.reading_revisions to authenticated;

-- One row a device, so that a later page turn on one never erases how far another has come.
create table shop.reading_positions (
  customer_id uuid not null references shop.customers on delete cascade,
  book_id uuid not null references shop.books on delete restrict,
  device_id uuid not null,
  cfi text not null check (length(cfi) <= 1000),
  progress double precision not null check (progress between 0 and 1),
  updated_at timestamptz not null,
  revision bigint not null default nextval('shop.reading_revisions'),
  primary key (customer_id, book_id, device_id)
);

comment on column shop.reading_positions.updated_at is 'When the reader turned to this page. The latest row is the customer''s position.';

create table shop.reading_marks (
  customer_id uuid not null references shop.customers on delete cascade,
  id uuid not null,
  book_id uuid not null references shop.books on delete restrict,
  cfi text not null check (length(cfi) <= 1000),
  end_cfi text check (length(end_cfi) <= 1000),
  excerpt text not null check (length(excerpt) <= 500),
  progress double precision not null check (progress between 0 and 1),
  colour text not null check (colour in ('yellow', 'green', 'blue', 'pink')),
  note text not null check (length(note) <= 8000),
  removed boolean not null,
  revision bigint not null default nextval('shop.reading_revisions'),
  primary key (customer_id, id)
);

comment on table shop.reading_marks is 'Highlights, and bookmarks, which have no end.';
comment on column shop.reading_marks.removed is 'The row stays, to tell devices that were offline.';

create index reading_positions_by_book on shop.reading_positions (book_id);
create index reading_marks_by_book on shop.reading_marks (book_id);
create index reading_marks_by_revision on shop.reading_marks (customer_id, revision);

alter table shop.reading_positions enable row level security;
create policy own_rows on shop.reading_positions to authenticated using (customer_id = (select auth.uid()));
grant select, delete,
  insert (customer_id, book_id, device_id, cfi, progress, updated_at),
  update (cfi, progress, updated_at, revision)
on shop.reading_positions to authenticated;

alter table shop.reading_marks enable row level security;
create policy own_rows on shop.reading_marks to authenticated using (customer_id = (select auth.uid()));
grant select,
  insert (customer_id, id, book_id, cfi, end_cfi, excerpt, progress, colour, note, removed),
  update (colour, note, removed, revision)
on shop.reading_marks to authenticated;

-- Takes the API's ReadingPosition list. Rows about anything but an e-book are passed over.
create function shop.save_reading_positions(sent jsonb) returns void
language plpgsql set search_path = '' as $$
declare
  devices_kept constant integer := 5;
begin
  insert into shop.reading_positions as stored (customer_id, book_id, device_id, cfi, progress, updated_at)
  select distinct on ("bookId", "deviceId")
    auth.uid(), "bookId", "deviceId", cfi, progress, least("updatedAt", date_trunc('milliseconds', now()))
  from jsonb_to_recordset(sent)
    as place ("bookId" uuid, "deviceId" uuid, cfi text, progress double precision, "updatedAt" timestamptz)
  where exists (select from shop.ebook_files where book_id = "bookId")
  order by "bookId", "deviceId", "updatedAt" desc
  on conflict (customer_id, book_id, device_id) do update
  set cfi = excluded.cfi, progress = excluded.progress, updated_at = excluded.updated_at, revision = excluded.revision
  where excluded.updated_at >= stored.updated_at;

  delete from shop.reading_positions
  where customer_id = auth.uid() and (book_id, device_id) in (
    select book_id, device_id
    from (
      select book_id, device_id, row_number() over (partition by book_id order by updated_at desc) as recency
      from shop.reading_positions
      where customer_id = auth.uid()
        and book_id in (select (place ->> 'bookId')::uuid from jsonb_array_elements(sent) as place)
    ) ranked
    where recency > devices_kept
  );
end
$$;

-- Takes the API's ReadingMark list. An edit of anything but the stored revision is passed over.
create function shop.save_reading_marks(sent jsonb) returns void
language plpgsql set search_path = '' as $$
declare
  mark record;
begin
  for mark in
    select * from jsonb_to_recordset(sent) as marks (
      id uuid, "bookId" uuid, cfi text, "endCfi" text, excerpt text, progress double precision,
      colour text, note text, removed boolean, revision bigint
    )
    where exists (select from shop.ebook_files where book_id = "bookId")
  loop
    insert into shop.reading_marks as stored
      (customer_id, id, book_id, cfi, end_cfi, excerpt, progress, colour, note, removed)
    values (
      auth.uid(), mark.id, mark."bookId", mark.cfi, mark."endCfi", mark.excerpt, mark.progress,
      mark.colour, mark.note, mark.removed
    )
    on conflict (customer_id, id) do update
    set colour = excluded.colour, note = excluded.note, removed = excluded.removed, revision = excluded.revision
    where stored.revision = mark.revision;
  end loop;
end
$$;

-- The API's sync reply, or null when the marks would pass a customer's limit.
create function shop.sync_reading(since bigint, positions jsonb, marks jsonb) returns json
language plpgsql set search_path = '' as $$
declare
  marks_a_reply constant integer := 500;
  marks_a_customer constant integer := 50000;
  cut_at bigint;
begin
  -- One sync at a time, so that a customer's revisions commit in order and `since` skips none.
  perform pg_advisory_xact_lock(hashtextextended('reading ' || auth.uid(), 0));

  if positions <> '[]' then
    perform shop.save_reading_positions(positions);
  end if;
  if marks <> '[]' then
    perform shop.save_reading_marks(marks);
    if (select count(*) from shop.reading_marks where customer_id = auth.uid()) > marks_a_customer then
      return null;
    end if;
  end if;

  select revision into cut_at from shop.reading_marks
  where customer_id = auth.uid() and revision > since
  order by revision offset marks_a_reply limit 1;

  return (
    with changed_positions as (
      select * from shop.reading_positions
      where customer_id = auth.uid() and revision > since and (cut_at is null or revision < cut_at)
    ), changed_marks as (
      select * from shop.reading_marks
      where customer_id = auth.uid() and revision > since
      order by revision limit marks_a_reply
    )
    select json_build_object(
      'positions', (
        select coalesce(json_agg(json_build_object(
          'bookId', book_id, 'deviceId', device_id, 'cfi', cfi, 'progress', progress, 'updatedAt', updated_at
        )), '[]')
        from changed_positions
      ),
      'marks', (
        select coalesce(json_agg(json_build_object(
          'id', id, 'bookId', book_id, 'cfi', cfi, 'endCfi', end_cfi, 'excerpt', excerpt, 'progress', progress,
          'colour', colour, 'note', note, 'removed', removed, 'revision', revision
        )), '[]')
        from changed_marks
      ),
      'revision', greatest(since, (select max(revision) from changed_positions), (select max(revision) from changed_marks)),
      'more', cut_at is not null
    )
  );
end
$$;

grant execute on function shop.save_reading_positions, shop.save_reading_marks, shop.sync_reading to authenticated;
