create type shop.feedback_topic as enum ('app', 'shop', 'other');

create table shop.feedback (
  id uuid primary key default gen_random_uuid(),
  customer_id uuid references shop.customers on delete set null,
  topic shop.feedback_topic not null,
  text text not null check (shop.character_count(text) between 5 and 2000 and char_length(text) <= 32000),
  wants_reply boolean not null default false,
  guest_email text check (guest_email is null or (wants_reply and customer_id is null)),
  created_at timestamptz not null default now()
);

comment on column shop.feedback.guest_email is 'A customer is answered at the account''s address, which goes with it.';

create index feedback_by_customer on shop.feedback (customer_id);
create index feedback_by_time on shop.feedback (created_at);

alter table shop.feedback enable row level security;
create policy own_rows on shop.feedback to authenticated using (customer_id = (select auth.uid()));
create policy guests_write on shop.feedback for insert to anon with check (customer_id is null);
grant insert (customer_id, topic, text, wants_reply, guest_email) on shop.feedback to anon, authenticated;
grant select on shop.feedback to authenticated;
