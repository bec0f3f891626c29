create type shop.report_reason as enum ('offensive', 'spam', 'spoiler', 'other');

create table shop.review_reports (
  customer_id uuid not null references shop.customers on delete cascade,
  review_id uuid not null references shop.reviews on delete cascade,
  reason shop.report_reason not null,
  created_at timestamptz not null default now(),
  is_settled boolean not null default false,
  primary key (customer_id, review_id)
);

comment on column shop.review_reports.is_settled is 'Staff have since published or rejected the review.';

create index review_reports_by_review on shop.review_reports (review_id);

alter table shop.review_reports enable row level security;
create policy own_rows on shop.review_reports to authenticated using (customer_id = (select auth.uid()));
grant select, insert (customer_id, review_id, reason) on shop.review_reports to authenticated;

-- The app leaves out the reviews of these authors, so that lists of reviews stay the same for everyone.
create table shop.author_blocks (
  customer_id uuid not null references shop.customers on delete cascade,
  author_key uuid not null,
  author_name text,
  created_at timestamptz not null default now(),
  primary key (customer_id, author_key)
);

comment on column shop.author_blocks.author_name is 'The name on the review from which the author was blocked.';

create index author_blocks_by_author on shop.author_blocks (author_key);

alter table shop.author_blocks enable row level security;
create policy own_rows on shop.author_blocks to authenticated using (customer_id = (select auth.uid()));
grant select, delete, insert (customer_id, author_key, author_name) on shop.author_blocks to authenticated;

-- Others' blocks hold the author's name, which goes with the account.
create function shop.forget_blocked_author() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from shop.author_blocks where author_key = old.author_key;
  return null;
end
$$;

create trigger forget_blocked_author after delete on shop.customers
for each row execute function shop.forget_blocked_author();
