-- Unlogged: a crash only forgives a few requests, and counting then costs no disk flush.
create unlogged table shop.rate_windows (
  key text primary key,
  ends_at timestamptz not null,
  used integer not null
);

alter table shop.rate_windows enable row level security;

-- Counts one use. Returns 0 when it is allowed, or else the seconds to wait.
create function shop.spend_allowance(allowance text, most integer, seconds integer) returns integer
language plpgsql set search_path = '' as $$
declare
  wait integer;
begin
  insert into shop.rate_windows as windows (key, ends_at, used)
  values (allowance, now() + make_interval(secs => seconds), 1)
  on conflict (key) do update set
    ends_at = case when windows.ends_at > now() then windows.ends_at else excluded.ends_at end,
    used = case when windows.ends_at > now() then windows.used + 1 else 1 end
  returning case when used > most then ceil(extract(epoch from ends_at - now())) else 0 end into wait;
  return wait;
end
$$;
