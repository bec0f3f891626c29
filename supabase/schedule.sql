-- Wakes the API's jobs every minute. Running it again replaces the schedule.
-- It needs the function's JOBS_SECRET in Vault:
--   select vault.create_secret('the secret', 'bookstore_jobs_secret');
create extension if not exists pg_cron with schema pg_catalog;
create extension if not exists pg_net with schema extensions;

select cron.schedule('bookstore-jobs', '* * * * *', $job$
  select net.http_post(
    url => '{{JOBS_URL}}',
    headers => jsonb_build_object('Content-Type', 'application/json', 'Authorization', 'Bearer ' || decrypted_secret),
    timeout_milliseconds => 60000
  )
  from vault.decrypted_secrets where name = 'bookstore_jobs_secret'
$job$);

-- pg_cron records every run and never forgets one.
select cron.schedule('bookstore-cron-history', '17 3 * * *', $job$
  delete from cron.job_run_details where end_time < now() - interval '7 days'
$job$);
