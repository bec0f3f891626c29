-- Everything lives in `shop`, which the Data API does not expose: our API is the one door.
--   shop_catalogue   public reads, on a pool of its own. Sees nothing personal and cannot write.
--   authenticated    one customer's request, under row security. (`anon` is the same for a guest.)
--   the owner        webhooks, jobs, staff commands and the back office.
create schema shop;

do $$
begin
  -- Roles belong to the server, so another database on it may have made this one.
  create role shop_catalogue nologin;
  alter role shop_catalogue set default_transaction_read_only = on;
  alter role shop_catalogue set statement_timeout = '5s';
  alter role shop_catalogue set jit = off;
exception when duplicate_object or unique_violation then
  null;
end
$$;

grant usage on schema shop to shop_catalogue, anon, authenticated;

-- Postgres lets everyone run a new function, and a default can only be withdrawn for all schemas at once.
alter default privileges revoke execute on functions from public;

-- Opens a table to every reader. The policy has no condition, because one would keep Postgres from using
-- a GIN index; views leave out the rows that are hidden.
create procedure shop.make_public(public_table regclass)
language plpgsql set search_path = '' as $$
begin
  execute format('alter table %s enable row level security', public_table);
  execute format(
    'create policy anyone_reads on %s for select to shop_catalogue, anon, authenticated using (true)',
    public_table
  );
  execute format('grant select on %s to shop_catalogue, anon, authenticated', public_table);
end
$$;
