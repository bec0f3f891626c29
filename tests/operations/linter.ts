/**
 * The rules of Supabase's database linter that a schema like ours can break, by their numbers there.
 * Each query names what breaks its rule.
 */
const OURS = `'shop'::regnamespace`;
const policies = `pg_policies where schemaname = 'shop'`;

/**
 * The linter names these under rule 0011. They are part of queries' plans or of indexes, and a `search_path` would
 * stop Postgres inlining them. Their SQL-standard bodies find their names once, so no search path can affect them.
 */
const INLINED = [
  ...['sellable_cents', 'is_readable', 'suits', 'newness', 'discounts_at'],
  ...['plain_letters', 'rows_matching', 'rows_sampled', 'heading_of', 'passing'],
];

export const linterRules = {
  '0001 unindexed foreign key': `
    select conrelid::regclass || '.' || conname from pg_constraint
    where contype = 'f' and connamespace = ${OURS} and not exists (
      select from pg_index
      where indrelid = conrelid and indisvalid
        and (string_to_array(indkey::text, ' ')::smallint[])[1:cardinality(conkey)] = conkey
    )`,
  '0003 auth function called for each row': `
    select tablename || '.' || policyname from ${policies}
      and concat(qual, ' ', with_check) ~* '(?<!select )(auth\\.(uid|jwt|role|email)|current_setting)\\('`,
  '0006 several permissive policies': `
    select concat_ws(' ', tablename, role, action)
    from (select * from ${policies} and permissive = 'PERMISSIVE') policy, unnest(roles) role,
      unnest(case cmd when 'ALL' then '{SELECT,INSERT,UPDATE,DELETE}' else array[cmd] end) action
    group by tablename, role, action having count(*) > 1`,
  '0010 definer view': `
    select oid::regclass::text from pg_class
    where relnamespace = ${OURS} and relkind = 'v' and not coalesce(reloptions::text ~ 'security_invoker=(true|on)', false)`,
  '0011 mutable search path': `
    select oid::regprocedure::text from pg_proc
    where pronamespace = ${OURS} and prokind <> 'a' and not coalesce(proconfig::text ~ 'search_path=', false)
      and not (proname = any ('{${INLINED.join()}}') and prosqlbody is not null and not prosecdef)`,
  '0013 row security off': `
    select oid::regclass::text from pg_class where relnamespace = ${OURS} and relkind in ('r', 'p') and not relrowsecurity`,
  '0014 extension in public': `select extname::text from pg_extension where extnamespace = 'public'::regnamespace`,
  '0015 policy that trusts user metadata': `
    select tablename || '.' || policyname from ${policies} and concat(qual, with_check) ~ 'user_meta'`,
  '0024 always-true policy for writes': `
    select tablename || '.' || policyname from ${policies} and cmd <> 'SELECT' and 'true' in (qual, with_check)`,
  // Only `public` is exposed to the Data API, and the linter looks no further.
  '0028 and 0029 definer function that clients can call': `
    select oid::regprocedure::text from pg_proc
    where prosecdef and (pronamespace = 'public'::regnamespace or pronamespace = ${OURS} and has_function_privilege('public', oid, 'execute'))`,
};

/** Breaks every rule, to show that each query can find something. */
export const badSchema = `
  create table shop.bad (book_id uuid references shop.books);
  create policy one on shop.bad to authenticated using (book_id = auth.uid());
  create policy two on shop.bad to authenticated using (true) with check (auth.jwt() -> 'user_metadata' is null);
  create view shop.bad_view as select 1 as one;
  create function public.bad() returns integer language sql security definer as 'select 1';
  create function shop.bad() returns integer language sql as 'select 1';
  create extension citext with schema public`;
