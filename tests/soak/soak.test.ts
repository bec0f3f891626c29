import { Agent } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { API_PATH } from '@bookstore/domain/hosting';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { createProxyServer } from 'httpxy';
import { afterAll, expect, test } from 'vitest';

import { growShop } from '../../bench/support/grown-shop';
import { percentile } from '../../bench/support/benchmark';
import { hurryRetries, scrape, waitingWork } from '../operations/metrics';
import { startBookstore } from '../support/command';
import { startTestShop } from '../support/test-shop';
import { runTraffic } from './traffic';

const DURATION_MS = Number(process.env.SOAK_MINUTES ?? 10) * 60_000;
const SAMPLES = 200;
/** How long after a blow requests may still fail. */
const RECOVERY_MS = 10_000;
const MOST_GROWTH = 1.2;

const shop = await startTestShop({ size: 'full', disposable: false });
afterAll(shop.close);
await growShop(shop, 200_000);

const serve = () => startBookstore(['serve', '--port', '0', '--no-web', '--data', shop.folder]);
const servers = [await serve(), await serve()];
afterAll(() => Promise.all(servers.map((server) => server.stop())));

// A load balancer, in the place of the sandbox's own API, so that webhooks are spread too.
const balancer = createProxyServer({ agent: new Agent({ keepAlive: true }) });
let requests = 0;
shop.gateway.mount(API_PATH, async (_request, { incoming, outgoing }) => {
  await balancer
    .web(incoming, outgoing, { target: servers[requests++ % servers.length]!.url })
    .catch(() => outgoing.destroy());
  return RESPONSE_ALREADY_SENT;
});

const survivorsMetrics = () => scrape(servers[0]!.url, shop.settings.METRICS_TOKEN);

test('mixed traffic on two servers, with one killed and Postgres restarted, loses nothing and leaks nothing', async ({
  annotate,
}) => {
  const end = new AbortController();
  const running = runTraffic(shop, end.signal);

  const blows: [from: number, to: number][] = [];
  async function strike(blow: () => Promise<unknown>): Promise<void> {
    const from = Date.now();
    await blow();
    blows.push([from, Date.now() + RECOVERY_MS]);
  }
  async function killServer(): Promise<void> {
    await servers[1]!.stop('SIGKILL');
    servers[1] = await serve();
  }

  const samples: Record<string, number>[] = [];
  for (let sample = 0; sample < SAMPLES; sample++) {
    await sleep(DURATION_MS / SAMPLES);
    samples.push(await survivorsMetrics());
    if (sample === SAMPLES * 0.45) await strike(killServer);
    if (sample === SAMPLES * 0.6) await strike(shop.restartDatabase);
  }
  end.abort();
  const { turns, failures, chargedOrders } = await running;

  /** The second fifth of the run, when it is warm, against the last. */
  const fifths = (series: string, share: number) =>
    [1, 4].map((fifth) =>
      percentile(
        samples
          .slice((fifth * SAMPLES) / 5, ((fifth + 1) * SAMPLES) / 5)
          .map((sample) => sample[series]! / 2 ** 20),
        share,
      ),
    );
  // The heap's troughs are what is left after a collection.
  const memory = {
    resident: fifths('process_resident_memory_bytes', 0.5),
    heap: fifths('nodejs_heap_size_used_bytes', 0.1),
  };
  await annotate(
    `${requests} requests, turns ${JSON.stringify(turns)}, ${failures.length} failed; ` +
      Object.entries(memory)
        .map(([name, sizes]) => `${name} ${sizes.map(Math.round).join(' → ')} MB`)
        .join(', '),
  );

  // Visitors pick customers and books at random, and now and then trip over each other or a rate limit.
  const faults = failures.filter(({ message }) => !/answered 4\d\d/.test(message));
  expect.soft(faults.filter(({ at }) => !blows.some(([from, to]) => at >= from && at <= to))).toEqual([]);
  expect.soft(faults.filter(({ message }) => message.includes('answered 500'))).toEqual([]);
  for (const [before, after] of Object.values(memory))
    expect.soft(after! / before!).toBeLessThan(MOST_GROWTH);

  const drained = async () => {
    await shop.standIns.adyen.webhooks.release();
    await hurryRetries(shop);
    return waitingWork(await survivorsMetrics());
  };
  await expect.poll(drained, { interval: 1000, timeout: 120_000 }).toEqual([]);
  expect(await shop.bookstore('check')).toMatchObject({ code: 0 });

  // What Adyen has kept is what the orders that stand come to.
  const charged = new Set(chargedOrders);
  const kept = shop.standIns.adyen.ledger.payments.values().filter(({ reference }) => charged.has(reference));
  const [{ cents } = { cents: 0 }] = await shop.sql<{ cents: number }>(
    `select sum(total_cents)::integer as cents from shop.orders where id = any ($1) and status = 'paid'`,
    [chargedOrders],
  );
  expect(cents).toBeGreaterThan(0);
  expect(kept.reduce((sum, payment) => sum + payment.amount.value - payment.refundedValue, 0)).toBe(cents);
});
