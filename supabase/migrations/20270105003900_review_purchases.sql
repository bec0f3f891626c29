-- "Bought here" is stored on the review, because the role that reads reviews cannot see orders.
create function shop.mark_bought_reviews() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  buyer uuid;
begin
  if tg_table_name = 'order_lines' then
    select customer_id into buyer from shop.orders where id = new.order_id;
  else
    buyer := new.customer_id;
  end if;

  if exists (select from shop.reviews where customer_id = buyer) then
    update shop.reviews set is_bought = not is_bought
    where customer_id = buyer
      and is_bought <> (work_id in (select work_id from shop.bought_works where customer_id = buyer));
  end if;
  return null;
end
$$;

create trigger mark_bought_reviews after update of status on shop.orders
for each row when (new.paid_at is not null) execute function shop.mark_bought_reviews();

create trigger mark_bought_reviews after update of refunded_qty on shop.order_lines
for each row execute function shop.mark_bought_reviews();

create trigger mark_bought_reviews after insert or update on shop.entitlements
for each row execute function shop.mark_bought_reviews();
