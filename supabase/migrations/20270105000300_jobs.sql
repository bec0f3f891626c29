-- When each periodic job is next due. A host claims a run by moving `due_at` on.
create table shop.job_schedule (
  name text primary key,
  due_at timestamptz not null default now(),
  finished_at timestamptz,
  last_error text
);

alter table shop.job_schedule enable row level security;
