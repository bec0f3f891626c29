import { readFileSync } from 'node:fs';

import { dueJobs } from '@bookstore/api/jobs/run';
import { afterAll, expect, test } from 'vitest';

import { reads } from '../../bench/api/reads';
import type { Call } from '../../bench/api/scenario';
import { sampleWorld } from '../../bench/api/world';
import { writes } from '../../bench/api/writes';
import { growShop } from '../../bench/support/grown-shop';
import { createCaller } from '../support/caller';
import { startTestShop } from '../support/test-shop';

/** Supabase's limits for one request. */
const CPU_MS = 2000;
const MEMORY_MB = 256;

const shop = await startTestShop({
  size: 'full',
  host: 'edge',
  settings: ({ standIns }) => standIns.klevu.settingsToUse,
});
afterAll(shop.close);
await growShop(shop, 200_000);

const status = (file: string) => readFileSync(`/proc/${shop.edge!.pid}/${file}`, 'utf8');

/** The processor time of all Deno's threads, which unlike the clock's does not grow on a busy machine. */
function cpuMs(): number {
  const [user, system] = status('stat').split(' ').slice(13, 15).map(Number);
  return (user! + system!) * 10;
}

const costs = new Map([['boot', cpuMs()]]);

async function metered<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  const before = cpuMs();
  const result = await work();
  costs.set(name, Math.max(costs.get(name) ?? 0, cpuMs() - before));
  return result;
}

test('every request and job step fits an edge function, at 200,000 titles', async ({ annotate }) => {
  const { count } = await shop.db
    .selectFrom('books')
    .select((row) => row.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  expect(Number(count)).toBeGreaterThanOrEqual(200_000);

  // A change to every wished-for price gives the alert jobs a full load.
  await shop.sql(
    'update shop.books set price_cents = price_cents - 1 where price_cents > 100 and id in (select book_id from shop.wish_items)',
  );
  const headers = { authorization: `Bearer ${shop.settings.JOBS_SECRET}` };
  for (const job of await dueJobs(shop.api)) {
    for (let jobs = [job]; jobs.length > 0;) {
      const body = JSON.stringify({ jobs });
      ({ jobs } = await metered(job, async () =>
        (await shop.guest.fetch('/jobs/turn', { method: 'POST', headers, body })).json(),
      ));
    }
  }

  const world = await sampleWorld(shop);
  const call: Call = (endpoint, input, as) =>
    metered(`${endpoint.method} ${endpoint.path}`, () =>
      createCaller(shop.apiUrl, shop.databaseUrl, as && { id: '', token: as.token }).call(endpoint, input),
    );
  for (const { play } of [...reads, ...writes]) {
    for (let turn = 0; turn < 5; turn++) await play(call, world);
  }
  await metered('GET /openapi.json', async () => (await shop.guest.fetch('/openapi.json')).json());

  const peakMb = Number(/VmHWM:\s+(\d+)/.exec(status('status'))![1]) / 1024;
  const costliest = [...costs].sort((a, b) => b[1] - a[1]).slice(0, 4);
  await annotate(
    `Peak memory ${Math.round(peakMb)} MB; most CPU: ${costliest.map(([name, ms]) => `${name} ${ms} ms`).join(', ')}`,
  );
  expect(shop.errors).toEqual([]);
  expect(shop.standIns.klevu.records.size).toBeGreaterThanOrEqual(200_000);
  expect([...costs].filter(([, ms]) => ms >= CPU_MS)).toEqual([]);
  expect(peakMb).toBeLessThan(MEMORY_MB);
});
