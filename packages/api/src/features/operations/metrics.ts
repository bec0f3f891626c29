import { sql } from 'kysely';
import { Gauge, Registry } from 'prom-client';

import type { Shop } from '../../shop';

interface Sample {
  gauge: string;
  label: string;
  value: number;
}

const dueRows = sql`
  select 'refunds' as queue, due_at from shop.refunds where status = 'pending'
  union all select 'mail', due_at from shop.mail_outbox
  union all select 'pushes', due_at from shop.pushes where state = 'waiting'
  union all select 'alerts', due_at from shop.alert_events where due_at <= now()
  union all select 'play_purchases', due_at from shop.open_play_tokens`;

/** The same on every host, since they are read from the database. */
const SHOP_GAUGES = [
  {
    name: 'bookstore_queue_rows',
    help: 'Work that is waiting, including what rests before a retry.',
    label: 'queue',
    query: sql`
      select queue as label, count(due_at)::float8 as value
      from unnest(array['refunds', 'mail', 'pushes', 'alerts', 'play_purchases']) queue
      left join (${dueRows}) waiting using (queue) group by queue`,
  },
  {
    name: 'bookstore_queue_overdue_seconds',
    help: 'How long the oldest due work has waited. It grows when jobs are not running.',
    label: 'queue',
    query: sql`
      select queue as label, greatest(extract(epoch from now() - min(due_at)), 0)::float8 as value
      from (${dueRows}) waiting group by queue`,
  },
  {
    name: 'bookstore_job_failing',
    help: "1 when a periodic job's last run failed.",
    label: 'job_name',
    query: sql`select name as label, (last_error is not null)::integer as value from shop.job_schedule`,
  },
  {
    name: 'bookstore_unrefunded_cents',
    help: 'Money owed to customers that Adyen has not confirmed paying back.',
    label: 'status',
    query: sql`
      select status::text as label, coalesce(sum(amount_cents), 0)::float8 as value
      from unnest('{pending,sent,failed}'::shop.refund_status[]) status
      left join (select * from shop.refunds where status <> 'succeeded') owed using (status) group by status`,
  },
];

const samples = sql<Sample>`${sql.join(
  SHOP_GAUGES.map(
    ({ name, query }) => sql`select ${sql.lit(name)} as gauge, label, value from (${query}) series`,
  ),
  sql` union all `,
)}`;

/** Prometheus text. This process's own figures are still given when the database is down. */
export async function readMetrics(shop: Shop): Promise<string> {
  const scrape = new Registry();
  const gauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name, help, labelNames, registers: [scrape] });

  const waiting = gauge('bookstore_pool_waiting', 'Requests waiting for a connection.', ['pool']);
  waiting.labels('owner').set(shop.queues.db.length);
  waiting.labels('catalogue').set(shop.queues.catalogue.length);

  const isUp = gauge('bookstore_database_up', '1 when the database answered this scrape.');
  try {
    const { rows } = await samples.execute(shop.db);
    for (const { name, help, label } of SHOP_GAUGES) {
      const series = gauge(name, help, [label]);
      for (const row of rows) if (row.gauge === name) series.labels(row.label).set(row.value);
    }
    isUp.set(1);
  } catch (cause) {
    shop.log.error('metrics_failed', cause);
  }
  return Registry.merge([shop.metrics, scrape]).metrics();
}
