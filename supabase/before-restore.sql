-- Readies a newly migrated database for a data-only dump. Run it in the dump's own transaction.
do $$
begin
  if exists (select from auth.users) then
    raise exception 'This database has customers. Restore into a new one.';
  end if;
  execute (select 'truncate ' || string_agg(format('shop.%I', tablename), ', ') from pg_tables where schemaname = 'shop');
end
$$;

-- The dump holds the derived rows too, so triggers must not derive them again.
set session_replication_role = replica;
