-- What a customer chose for themselves. Gifts say nothing about their own taste.
create view shop.choices with (security_invoker) as
select customer_id, book_id, paid_at as chosen_at, true as is_owned from shop.purchases where not is_gift
union all
select customer_id, book_id, granted_at, true from shop.entitlements where revoked_at is null
union all
select customer_id, book_id, added_at, false from shop.wish_items;

grant select on shop.choices to authenticated;

-- The job's copy of each customer's latest choices, by work.
create table shop.tastes (
  customer_id uuid primary key references shop.customers on delete cascade,
  work_ids uuid[] not null
);

alter table shop.tastes enable row level security;

create table shop.work_fans (
  work_id uuid not null,
  customer_id uuid not null references shop.customers on delete cascade,
  primary key (work_id, customer_id)
);

create index work_fans_by_customer on shop.work_fans (customer_id);
alter table shop.work_fans enable row level security;

-- Works that fewer than three customers chose have no row.
create table shop.work_fan_counts (
  work_id uuid primary key,
  fans integer not null
);

alter table shop.work_fan_counts enable row level security;

-- The works that a work's fans also chose, the strongest first.
create table shop.work_neighbours (
  work_id uuid primary key,
  neighbour_ids uuid[] not null,
  weights real[] not null,
  shown_book_ids uuid[] not null
);

comment on column shop.work_neighbours.shown_book_ids is 'The editions for "Readers also bought".';

call shop.make_public('shop.work_neighbours');

-- Each stage takes the id it stopped at, does one batch, and returns where to go on, or null at the end.
-- A batch replaces all rows in its range of ids, which also removes those that no longer belong.

create function shop.copy_tastes(after uuid) returns uuid
language plpgsql set search_path = '' as $$
declare
  batch constant uuid[] := array(select id from shop.customers where id > after order by id limit 500);
begin
  delete from shop.work_fans where customer_id = any (batch);
  delete from shop.tastes where customer_id = any (batch);
  with copied as (
    insert into shop.tastes (customer_id, work_ids)
    select customer_id, (array_agg(work_id order by chosen_at desc))[:300]
    from (
      select customer_id, book.work_id, max(chosen_at) as chosen_at
      from shop.choices join shop.books book on book.id = book_id
      where customer_id = any (batch)
      group by customer_id, book.work_id
    ) chosen
    group by customer_id
    returning *
  )
  insert into shop.work_fans (work_id, customer_id) select unnest(work_ids), customer_id from copied;
  return batch[500];
end
$$;

create function shop.count_fans(after uuid) returns uuid
language plpgsql set search_path = '' as $$
declare
  stop constant uuid := (select work_id from shop.work_fans where work_id > after order by work_id offset 100000 limit 1);
  last_id constant uuid := coalesce(stop, 'ffffffff-ffff-ffff-ffff-ffffffffffff');
begin
  delete from shop.work_fan_counts where work_id > after and work_id <= last_id;
  insert into shop.work_fan_counts (work_id, fans)
  select work_id, count(*) from shop.work_fans where work_id > after and work_id <= last_id
  group by work_id having count(*) >= 3;
  return stop;
end
$$;

-- A neighbour's weight is the share of this work's fans who chose it too, less most of the share that
-- chance would give, so that a book everyone buys is not everyone's neighbour. Ten imagined fans damp
-- small samples, and the power lets one close tie outweigh several loose ones.
create function shop.find_neighbours(after uuid) returns uuid
language plpgsql set search_path = '' as $$
declare
  -- A sample this large gives the shares well, and bounds the work for a book with any number of fans.
  sample_size constant integer := 1000;
  customers constant double precision := (select count(*) from shop.tastes);
  stop constant uuid := (
    select work_id from (
      select work_id, sum(least(fans, sample_size)) over (order by work_id) as sampled
      from shop.work_fan_counts where work_id > after
    ) running
    where sampled >= 4000 order by work_id limit 1
  );
  last_id constant uuid := coalesce(stop, 'ffffffff-ffff-ffff-ffff-ffffffffffff');
begin
  delete from shop.work_neighbours where work_id > after and work_id <= last_id;
  insert into shop.work_neighbours (work_id, neighbour_ids, weights, shown_book_ids)
  select
    work.work_id, nearest.ids, nearest.weights,
    array(
      select edition.id from unnest(nearest.ids) as neighbour (id)
      cross join lateral (
        select id from shop.shelved_books where work_id = neighbour.id order by popularity desc, id limit 1
      ) edition
      limit 6
    )
  from (
    select work_id, least(fans, sample_size) as sampled from shop.work_fan_counts
    where work_id > after and work_id <= last_id
  ) work
  cross join lateral (
    select array_agg(id order by weight desc, id), array_agg(weight order by weight desc, id)
    from (
      select pair.id, (excess / (work.sampled + 10) / other.fans ^ 0.12) ^ 2.5 as weight
      from (
        select chosen.id, count(*) as shared
        from (select customer_id from shop.work_fans where work_id = work.work_id limit sample_size) fan
        cross join lateral (select work_ids from shop.tastes where customer_id = fan.customer_id limit 1) taste
        cross join unnest(taste.work_ids) as chosen (id)
        where chosen.id <> work.work_id
        -- Fewer than three customers could give one of them away.
        group by chosen.id having count(*) >= 3
      ) pair
      cross join lateral (select fans from shop.work_fan_counts where work_id = pair.id limit 1) other
      cross join lateral (select pair.shared - 0.6 * work.sampled * other.fans / customers) chance (excess)
      where excess > 0
      order by weight desc, id limit 50
    ) strongest
  ) nearest (ids, weights)
  where nearest.ids is not null;
  return stop;
end
$$;

create table shop.neighbour_progress (
  is_only_row boolean primary key default true check (is_only_row),
  stage integer not null default 0,
  after uuid
);

alter table shop.neighbour_progress enable row level security;
insert into shop.neighbour_progress default values;

-- One bounded step of the three stages above. Returns whether more are needed.
create function shop.learn_neighbours() returns boolean
language plpgsql set search_path = '' as $$
declare
  progress shop.neighbour_progress;
  start uuid;
begin
  select * into progress from shop.neighbour_progress for update;
  start := coalesce(progress.after, '00000000-0000-0000-0000-000000000000');
  progress.after := case progress.stage
    when 0 then shop.copy_tastes(start)
    when 1 then shop.count_fans(start)
    else shop.find_neighbours(start)
  end;
  if progress.after is null then
    progress.stage := (progress.stage + 1) % 3;
  end if;
  update shop.neighbour_progress set stage = progress.stage, after = progress.after;
  return progress.stage > 0 or progress.after is not null;
end
$$;
