import { getHome } from '@bookstore/domain/api/home';
import { renewDemo } from '@bookstore/sandbox/demo/renew';
import { endOffer } from '@bookstore/staff/content/offers';
import { checkAccounts } from '@bookstore/staff/orders/check';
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

test('its bestsellers and holidays come back too, and its accounts still add up', async () => {
  const dated = async () => {
    await shop.sql('select shop.count_bestsellers()');
    return shop.sql(`select
      (select count(*) from shop.bestsellers)::integer as bestsellers,
      (select count(*) from shop.store_holidays)::integer as holidays`);
  };
  const before = await dated();
  await shop.sql(`
    update shop.orders set paid_at = paid_at - interval '45 days';
    update shop.order_events set at = at - interval '45 days';
    delete from shop.store_holidays`);
  expect(await dated()).toEqual([{ bestsellers: 0, holidays: 0 }]);

  await renewDemo(shop.databaseUrl);
  expect(await dated()).toEqual(before);
  expect(await shop.sql('select from shop.order_events where at > now()')).toEqual([]);
  expect(await checkAccounts(shop.db)).toMatchObject({ addsUp: true });
});

test('the next start changes nothing, and an offer that staff ended stays ended', async () => {
  await endOffer(shop.db, 'demo-crime');
  const before = await home();
  await renewDemo(shop.databaseUrl);
  expect(await home()).toEqual(before);
});
