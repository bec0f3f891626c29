import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { API_PATH } from '@bookstore/domain/hosting';
import { listen } from '@bookstore/sandbox/net/listen';
import { Pool } from 'undici';
import { afterAll, expect, test } from 'vitest';

import { copies, tillOf } from '../checkout/support';
import { createCaller } from '../support/caller';
import { startBookstore } from '../support/command';
import { startTestShop } from '../support/test-shop';

const OVERLOAD = 5;
const DATABASE_DISTANCE_MS = 15;

const shop = await startTestShop();
afterAll(shop.close);

// A distant database and a small pool make a server that this machine has the strength to overload.
const distance = createServer((client) => {
  const database = connect(Number(new URL(shop.databaseUrl).port), '127.0.0.1');
  client.on('data', (chunk) => setTimeout(() => database.write(chunk), DATABASE_DISTANCE_MS));
  database.pipe(client);
  for (const event of ['error', 'close']) client.on(event, () => database.destroy());
  database.on('error', () => client.destroy());
}).unref();
const port = await listen(distance);
const distant = (url = '') => Object.assign(new URL(url), { port }).href;

shop.share({
  ...shop.settings,
  DATABASE_POOL_SIZE: '2',
  DATABASE_URL: distant(shop.databaseUrl),
  CATALOGUE_DATABASE_URL: distant(shop.settings.CATALOGUE_DATABASE_URL),
});
const server = await startBookstore(['serve', '--port', '0', '--no-web', '--no-jobs', '--data', shop.folder]);
afterAll(() => server.stop());

test('at five times its capacity a server sheds browsing, and every checkout and webhook completes', async () => {
  const book = await shop.addBook({ stockQty: 100 });
  const till = await tillOf(shop);
  shop.standIns.adyen.webhooks.apiUrl = server.url + API_PATH;
  const accounts = await Promise.all(Array.from({ length: 8 }, () => shop.signUp()));

  const crowd = new Pool(server.url);
  async function browse(): Promise<number> {
    const { statusCode, body } = await crowd.request({ method: 'GET', path: `${API_PATH}/books/${book.id}` });
    await body.dump();
    return statusCode;
  }

  let served = 0;
  const calm = AbortSignal.timeout(2000);
  const keepBrowsing = async () => {
    while (!calm.aborted) if ((await browse()) === 200) served++;
  };
  await Promise.all(Array.from({ length: 8 }, keepBrowsing));
  const arrivalsPerMs = (OVERLOAD * served) / 2000;

  const replies: Promise<number>[] = [];
  let isRush = true;
  const rush = (async () => {
    const started = performance.now();
    while (isRush) {
      while (replies.length < (performance.now() - started) * arrivalsPerMs) replies.push(browse());
      await sleep(5);
    }
  })();

  const statuses: string[] = [];
  try {
    await expect.poll(browse).toBe(503);
    for (const account of accounts) {
      const customer = createCaller(server.url + API_PATH, shop.databaseUrl, account);
      statuses.push((await till.read(customer, await till.buy(customer, [copies(book)]))).status);
    }
  } finally {
    isRush = false;
    await rush;
  }
  expect(statuses).toEqual(accounts.map(() => 'paid'));

  const codes = await Promise.all(replies);
  expect(new Set(codes)).toEqual(new Set([200, 503]));
  expect(await browse()).toBe(200);
  await crowd.close();
});
