-- Adds new alerts to each phone's one waiting push. Returns whether more are left.
create function shop.gather_pushes(settle_seconds integer) returns boolean
language plpgsql set search_path = '' as $$
declare
  batch_size constant integer := 2000;
  batch constant bigint[] := array(
    select id from shop.alerts where awaits_push order by id limit batch_size for update skip locked
  );
begin
  with gathered as (
    update shop.alerts set awaits_push = false where id = any (batch) returning id, customer_id
  )
  insert into shop.pushes as push (token, alert_ids, due_at)
  select token, array_agg(gathered.id), now() + make_interval(secs => settle_seconds)
  from gathered join shop.devices using (customer_id)
  group by token
  order by token
  on conflict (token) where state = 'waiting' and attempts = 0 and not is_urgent
  do update set alert_ids = push.alert_ids || excluded.alert_ids;
  return cardinality(batch) = batch_size;
end
$$;

-- When the quiet hours that a moment falls in end, by Estonian clocks. Null outside them.
create function shop.quiet_until(moment timestamptz, starts time, ends time) returns timestamptz
language sql stable set search_path = ''
return (
  select (clock::date + (clock::time >= ends)::integer + ends) at time zone 'Europe/Tallinn'
  from timezone('Europe/Tallinn', moment) as clock
  where case
    when starts > ends then clock::time >= starts or clock::time < ends
    else clock::time >= starts and clock::time < ends
  end
);

-- Takes the next request's worth of pushes, and leases them so that another host retries if this one dies.
create function shop.claim_pushes(morning timestamptz, most_a_minute integer) returns setof shop.pushes
language plpgsql set search_path = '' as $$
declare
  -- Expo's limits.
  most_a_request constant integer := 100;
  most_a_second constant integer := 600;
  room integer;
  campaign_room integer;
  is_still_raising boolean;
begin
  if not exists (select from shop.pushes where state = 'waiting' and due_at <= now()) then
    return;
  end if;
  -- Hosts take turns, so that the counts below hold for the whole shop.
  perform pg_advisory_xact_lock(hashtext('shop.pushes'));

  if morning is not null then
    update shop.pushes push set due_at = morning
    from shop.devices device join shop.customers customer on customer.id = device.customer_id
    where push.state = 'waiting' and push.due_at <= now() and device.token = push.token
      and not customer.notify_at_night;
  end if;

  select
    least(most_a_request, most_a_second - count(*) filter (where tried_at > now() - interval '1 second')),
    most_a_minute - count(*)
  into room, campaign_room
  from shop.pushes where tried_at > now() - interval '1 minute';

  is_still_raising := exists (select from shop.alert_events where due_at <= now())
    or exists (select from shop.alerts where awaits_push);

  return query
  with urgent as (
    select id from shop.pushes where state = 'waiting' and is_urgent and due_at <= now()
    order by due_at limit greatest(room, 0) for update skip locked
  ),
  campaign as (
    select id from shop.pushes
    where state = 'waiting' and not is_urgent
      -- While alerts are still being raised, a push waits a little for the rest of its customer's.
      and due_at <= now() - case when is_still_raising then interval '5 minutes' else interval '0' end
    order by due_at limit greatest(least(room - (select count(*) from urgent), campaign_room), 0)
    for update skip locked
  )
  update shop.pushes set attempts = attempts + 1, tried_at = now(), due_at = now() + interval '2 minutes'
  where id = any (array(select id from urgent union all select id from campaign))
  returning *;
end
$$;

-- The alerts that are still true and still wanted, with the price and the stock as they are now.
create view shop.true_alerts with (security_invoker) as
select
  alert.id, alert.kind, alert.book_id, alert.book_title, book.price_cents, stock.qty as stock_qty, alert.offer_id,
  alert.offer_title, alert.percent_off, alert.order_id, alert.order_number, alert.order_event, customer.locale
from shop.alert_cards alert
join shop.customers customer on customer.id = alert.customer_id
left join shop.wish_items wish on wish.customer_id = alert.customer_id and wish.book_id = alert.book_id
left join lateral (select price_cents from shop.listed_books where id = wish.book_id limit 1) book on true
left join lateral (select qty from shop.unsold_stock where book_id = wish.book_id limit 1) stock on true
left join shop.offers offer on offer.id = alert.offer_id
where case alert.kind
  when 'discount' then customer.notify_wishlist and book.price_cents <= alert.price_cents
  when 'lowstock' then customer.notify_wishlist and stock.qty between 1 and shop.low_stock_qty()
  when 'restock' then customer.notify_wishlist and stock.qty > 0
  when 'offer' then customer.notify_offers and offer.starts_at <= now() and offer.ends_at > now()
  else true
end;
