-- Reviews are pooled by work, and the triggers below keep these counts.
create table shop.work_ratings (
  work_id uuid primary key,
  star_counts integer[] not null check (cardinality(star_counts) = 5),
  rating_count integer not null generated always as (
    star_counts[1] + star_counts[2] + star_counts[3] + star_counts[4] + star_counts[5]
  ) stored,
  rating_avg double precision generated always as (
    round(
      (star_counts[1] + 2 * star_counts[2] + 3 * star_counts[3] + 4 * star_counts[4] + 5 * star_counts[5])::numeric
        / nullif(star_counts[1] + star_counts[2] + star_counts[3] + star_counts[4] + star_counts[5], 0),
      2
    )
  ) stored
);

call shop.make_public('shop.work_ratings');

-- Adds to the counts rather than recounting, which two transactions at once would get wrong.
create function shop.tally_stars(added shop.reviews[], removed shop.reviews[]) returns void
language plpgsql set search_path = '' as $$
begin
  insert into shop.work_ratings as rating (work_id, star_counts)
  select work_id, array[
    sum(step * (stars = 1)::integer), sum(step * (stars = 2)::integer), sum(step * (stars = 3)::integer),
    sum(step * (stars = 4)::integer), sum(step * (stars = 5)::integer)
  ]
  from (
    select work_id, stars, status, 1 as step from unnest(added)
    union all
    select work_id, stars, status, -1 from unnest(removed)
  ) changes
  where status = 'published'
  group by work_id
  order by work_id
  on conflict (work_id) do update set star_counts = array(
    select had + change from unnest(rating.star_counts, excluded.star_counts) as star (had, change)
  );
end
$$;

create function shop.rate_works() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  added shop.reviews[];
  removed shop.reviews[];
begin
  if tg_op <> 'DELETE' then
    added := array(select review::shop.reviews from new_reviews review);
  end if;
  if tg_op <> 'INSERT' then
    removed := array(select review::shop.reviews from old_reviews review);
  end if;
  perform shop.tally_stars(added, removed);
  return null;
end
$$;

create trigger rate_added after insert on shop.reviews
referencing new table as new_reviews for each statement execute function shop.rate_works();

create trigger rate_edited after update on shop.reviews
referencing old table as old_reviews new table as new_reviews for each statement execute function shop.rate_works();

create trigger rate_removed after delete on shop.reviews
referencing old table as old_reviews for each statement execute function shop.rate_works();
