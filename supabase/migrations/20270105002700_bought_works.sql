-- What customers bought for themselves and kept, in print or as e-books.
create view shop.bought_works with (security_invoker) as
select bought.customer_id, book.work_id, bought.at
from (
  select customer_id, book_id, paid_at from shop.purchases where not is_gift
  union all
  select customer_id, book_id, granted_at from shop.entitlements where not is_gift and revoked_at is null
) bought (customer_id, book_id, at)
join shop.books book on book.id = bought.book_id;

grant select on shop.bought_works to authenticated;
