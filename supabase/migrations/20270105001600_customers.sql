create table shop.customers (
  id uuid primary key references auth.users on delete cascade,
  email text,
  display_name text not null default '' check (char_length(display_name) <= 50),
  locale shop.locale not null default 'et',
  notify_wishlist boolean not null default true,
  notify_offers boolean not null default false,
  notify_at_night boolean not null default false,
  author_key uuid not null default gen_random_uuid(),
  created_at timestamptz not null default now()
);

comment on column shop.customers.notify_at_night is 'Whether pushes may arrive between 22:00 and 08:00.';
comment on column shop.customers.author_key is 'Stands for the customer on reviews, so that their id stays private.';

create index customers_wanting_offers on shop.customers (id) where notify_offers;

alter table shop.customers enable row level security;
create policy own_row on shop.customers to authenticated using (id = (select auth.uid()));
grant select, update (display_name, locale, notify_wishlist, notify_offers, notify_at_night)
on shop.customers to authenticated;

-- The sign-up form's metadata is whatever the caller sent, so nothing in it may fail the insert.
create function shop.copy_auth_user(user_id uuid, address text, form jsonb) returns void
language plpgsql set search_path = '' as $$
begin
  insert into shop.customers (id, email, display_name, locale)
  values (
    user_id,
    address,
    left(btrim(coalesce(form ->> 'displayName', '')), 50),
    case when form ->> 'locale' in ('en', 'ru') then form ->> 'locale' else 'et' end::shop.locale
  )
  on conflict (id) do update set email = excluded.email;
end
$$;

create function shop.follow_auth_user() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform shop.copy_auth_user(new.id, new.email, new.raw_user_meta_data);
  return null;
end
$$;

create trigger follow_auth_user after insert or update of email on auth.users
for each row execute function shop.follow_auth_user();

-- Auth may have had users before the shop came.
select shop.copy_auth_user(id, email, raw_user_meta_data) from auth.users;

-- Request counts are kept under a key that ends in the customer's id.
create function shop.forget_allowances() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from shop.rate_windows where right(key, 36) in (select id::text from gone);
  return null;
end
$$;

create trigger forget_allowances after delete on shop.customers
referencing old table as gone for each statement execute function shop.forget_allowances();
