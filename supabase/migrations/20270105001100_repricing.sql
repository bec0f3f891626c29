-- Ends the books' current periods now and writes what follows, future offers included.
create function shop.reprice(book_ids uuid[]) returns void
language plpgsql set search_path = '' set jit = off as $$
declare
  moment timestamptz;
begin
  if cardinality(book_ids) = 0 then
    return;
  end if;

  -- Read the clock under the lock: a transaction's start can be earlier than a period already written.
  perform shop.lock_catalogue();
  -- One moment for the whole transaction. No customer saw its steps, so they must not count as prices charged.
  moment := coalesce(
    nullif(current_setting('shop.repriced_at', true), ''),
    set_config('shop.repriced_at', to_json(clock_timestamp()) #>> '{}', true)
  );

  delete from shop.price_periods where book_id = any (book_ids) and not is_over and starts_at >= moment;
  update shop.price_periods set ends_at = moment
  where book_id = any (book_ids) and not is_over and ends_at > moment;

  while cardinality(book_ids) > 0 loop
    perform shop.append_price_periods(book_ids);
    book_ids := array(
      select book_id from shop.price_periods where book_id = any (book_ids) and not is_over
      group by book_id having max(ends_at) < 'infinity'
    );
  end loop;
end
$$;

-- Whoever edits a book, an offer or a tier, the price periods follow.
create function shop.reprice_edited_books() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- A set difference, since transition tables have no index and a cached join plan can turn quadratic.
  perform shop.reprice(array(
    select id from (
      select id, price_cents, old_price_cents, format from new_books
      except all
      select id, price_cents, old_price_cents, format from old_books
    ) edited
  ));
  return null;
end
$$;

create trigger reprice_edited_books after update on shop.books
referencing old table as old_books new table as new_books
for each statement execute function shop.reprice_edited_books();

create function shop.reprice_edited_offers() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform shop.reprice(array(
    select distinct book_id from shop.offer_books
    where offer_id in (
      select id from (
        select id, percent_off, starts_at, ends_at from new_offers
        except
        select id, percent_off, starts_at, ends_at from old_offers
      ) edited
    )
  ));
  return null;
end
$$;

create trigger reprice_edited_offers after update on shop.offers
referencing old table as old_offers new table as new_offers
for each statement execute function shop.reprice_edited_offers();

create function shop.reprice_offer_books() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if tg_op = 'INSERT' then
    perform shop.reprice(array(select distinct book_id from added));
  elsif tg_op = 'DELETE' then
    perform shop.reprice(array(select distinct book_id from removed));
  elsif tg_op = 'TRUNCATE' then
    perform shop.reprice(array(select distinct book_id from shop.price_periods where not is_over and offer_id is not null));
  else
    perform shop.reprice(array(select book_id from added union select book_id from removed));
  end if;
  return null;
end
$$;

create trigger reprice_added after insert on shop.offer_books
referencing new table as added for each statement execute function shop.reprice_offer_books();

create trigger reprice_removed after delete on shop.offer_books
referencing old table as removed for each statement execute function shop.reprice_offer_books();

create trigger reprice_moved after update on shop.offer_books
referencing old table as removed new table as added for each statement execute function shop.reprice_offer_books();

create trigger reprice_emptied after truncate on shop.offer_books
for each statement execute function shop.reprice_offer_books();

-- At commit, so that a table being replaced is never seen half done. Later rows' calls find nothing to do.
create function shop.reprice_ebooks_once() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  tiers constant text := shop.tier_prices()::text;
begin
  if current_setting('shop.priced_tiers', true) is distinct from tiers then
    perform set_config('shop.priced_tiers', tiers, true);
    perform shop.reprice(array(select id from shop.books where format = 'ebook'));
  end if;
  return null;
end
$$;

create constraint trigger reprice_ebooks after insert or update or delete on shop.price_tiers
deferrable initially deferred for each row execute function shop.reprice_ebooks_once();

-- For this long, a customer paging through the Sale keeps the order that its first page had.
create function shop.paging_window() returns interval
language sql immutable parallel safe set search_path = ''
return interval '2 hours';

grant execute on function shop.paging_window to shop_catalogue;

-- Moves ended periods into history. Returns whether more are waiting.
create function shop.retire_price_periods() returns boolean
language plpgsql set search_path = '' as $$
declare
  batch constant integer := 5000;
  retired integer;
begin
  update shop.price_periods set is_over = true
  where (book_id, starts_at) in (
    select book_id, starts_at from shop.price_periods
    where not is_over and ends_at < 'infinity' and ends_at < now() - shop.paging_window()
    limit batch for update skip locked
  );
  get diagnostics retired = row_count;
  return retired = batch;
end
$$;
