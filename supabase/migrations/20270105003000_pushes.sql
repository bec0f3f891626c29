create table shop.devices (
  token text primary key,
  customer_id uuid not null references shop.customers on delete cascade,
  registered_at timestamptz not null default now()
);

comment on column shop.devices.token is 'The Expo push token. It belongs to whoever signed in on the phone last.';

create index devices_by_customer on shop.devices (customer_id);

alter table shop.devices enable row level security;
create policy own_rows on shop.devices for select to authenticated using (customer_id = (select auth.uid()));
grant select on shop.devices to authenticated;

create type shop.push_state as enum ('waiting', 'sent', 'delivered', 'dropped', 'failed');

-- One message to one phone. It is worded when it is sent, from those of its alerts that are still true.
create table shop.pushes (
  id bigint generated always as identity primary key,
  token text not null references shop.devices on delete cascade,
  alert_ids bigint[] not null,
  is_urgent boolean not null default false,
  state shop.push_state not null default 'waiting',
  created_at timestamptz not null default now(),
  due_at timestamptz not null default now(),
  attempts integer not null default 0,
  tried_at timestamptz,
  ticket_id text,
  error text
);

comment on column shop.pushes.is_urgent is 'An order''s push: it goes first and alone.';
comment on column shop.pushes.due_at is 'When to send it; once it is sent, when to ask for its receipt.';

create index pushes_by_token on shop.pushes (token);
create unique index pushes_gathering on shop.pushes (token) where state = 'waiting' and attempts = 0 and not is_urgent;
create index pushes_waiting on shop.pushes (is_urgent, due_at) where state = 'waiting';
create index pushes_awaiting_receipt on shop.pushes (due_at) where state = 'sent';
create index pushes_by_try on shop.pushes (tried_at) where tried_at is not null;

alter table shop.pushes enable row level security;

-- Having a token is the proof of holding the phone, so a phone that signed out offline can call this as a guest.
create function shop.forget_device(device_token text) returns void
language plpgsql security definer set search_path = '' as $$
begin
  delete from shop.devices where token = device_token;
end
$$;

grant execute on function shop.forget_device to anon, authenticated;

create function shop.register_device(device_token text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  most_devices constant integer := 10;
  caller constant uuid := auth.uid();
begin
  -- Deleting, not updating, takes the previous owner's waiting pushes with it.
  delete from shop.devices where token = device_token and customer_id <> caller;
  insert into shop.devices as device (token, customer_id) values (device_token, caller)
  on conflict (token) do update set registered_at = now() where device.customer_id = caller;

  delete from shop.devices where token in (
    select token from shop.devices where customer_id = caller order by registered_at desc offset most_devices
  );
end
$$;

grant execute on function shop.register_device to authenticated;
