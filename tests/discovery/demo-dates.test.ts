import { getHome } from '@bookstore/domain/api/home';
import { renewDemo } from '@bookstore/sandbox/demo/renew';
import { endOffer } from '@bookstore/staff/content/offers';
import { afterAll, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';
import { priceDesk } from './prices';

const shop = await startTestShop({ size: 'small' });
afterAll(shop.close);

const home = () => shop.guest.call(getHome, { query: {} });
const offered = async () => (await home()).offers.map(({ title, books }) => ({ title, books }));

async function leaveFor(days: number) {
  await priceDesk(shop).passDays(days);
  await shop.sql('update shop.articles set published_at = published_at - make_interval(days => $1)', [days]);
}

test('a demo shop that was left for weeks starts with the same discounts and fresh news', async () => {
  await renewDemo(shop.databaseUrl);
  const before = await offered();
  expect(before).toHaveLength(2);

  await leaveFor(25);
  expect(await offered()).toEqual([]);
  await renewDemo(shop.databaseUrl);
  expect(await offered()).toEqual(before);
  expect(Date.parse((await home()).news.items[0]!.publishedAt)).toBeGreaterThan(Date.now() - 86_400_000);
});

test('the next start changes nothing, and an offer that staff ended stays ended', async () => {
  await endOffer(shop.db, 'demo-crime');
  const before = await home();
  await renewDemo(shop.databaseUrl);
  expect(await home()).toEqual(before);
});
