-- Mail waiting to go. A row is deleted once it is sent, so no address outstays its use.
create table shop.mail_outbox (
  id uuid primary key default gen_random_uuid(),
  recipient text not null,
  customer_id uuid references shop.customers on delete cascade,
  subject text,
  body text,
  reply_to text,
  order_event_id integer references shop.order_events on delete cascade,
  attempts integer not null default 0,
  due_at timestamptz default clock_timestamp(),
  last_error text,
  created_at timestamptz not null default now(),
  check (order_event_id is not null or num_nulls(subject, body) = 0)
);

comment on column shop.mail_outbox.order_event_id is 'Mail about an order is written from the order as it is sent.';
comment on column shop.mail_outbox.due_at is 'Null once sending has been given up.';

create index mail_outbox_due on shop.mail_outbox (due_at);
create index mail_outbox_by_customer on shop.mail_outbox (customer_id);
create index mail_outbox_by_order_event on shop.mail_outbox (order_event_id);
alter table shop.mail_outbox enable row level security;

-- Queues a plain-text mail. One that names a customer is dropped if they delete their account first.
create function shop.queue_mail(
  recipient text, subject text, body text, reply_to text default null, customer_id uuid default null
) returns void
language sql set search_path = '' as $$
  insert into shop.mail_outbox (recipient, subject, body, reply_to, customer_id)
  values (recipient, subject, body, reply_to, customer_id)
$$;

create function shop.announce_order_event() returns trigger
language plpgsql set search_path = '' as $$
declare
  customer shop.customers;
begin
  select * into customer from shop.customers
  where id = (select customer_id from shop.orders where id = new.order_id);

  perform shop.alert_order(customer.id, new.order_id, new.kind::text);
  if customer.email is not null then
    insert into shop.mail_outbox (recipient, customer_id, order_event_id) values (customer.email, customer.id, new.id);
  end if;
  return null;
end
$$;

create trigger announce_order_event after insert on shop.order_events
for each row when (new.is_announced) execute function shop.announce_order_event();
