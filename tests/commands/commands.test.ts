import { cancelOrder } from '@bookstore/domain/api/orders';
import { checkAccounts } from '@bookstore/staff/orders/check';
import { afterAll, expect, test } from 'vitest';

import { copies, tillOf } from '../checkout/support';
import { startTestShop } from '../support/test-shop';

const shop = await startTestShop();
afterAll(shop.close);
const till = await tillOf(shop);

test('a group named alone lists, and a mistyped command is named', async () => {
  const [listed, mistyped, misplaced] = await Promise.all([
    shop.bookstore('stores'),
    shop.bookstore('stores', 'clsoe'),
    shop.bookstore('stores', '--json', 'close', 'narva'),
  ]);
  expect(misplaced).toMatchObject({ code: 1, stderr: expect.stringContaining("options after 'close'") });
  expect(listed).toMatchObject({ code: 0, stdout: expect.stringContaining('Tartu Kesklinn') });
  expect(mistyped).toMatchObject({ code: 1, stdout: '', stderr: expect.stringContaining("command 'clsoe'") });
});

test('a failed refund that staff paid themselves leaves the problems, and the accounts add up', async () => {
  const mari = await shop.signUp();
  const order = await till.buy(mari, [copies(await shop.addBook({ priceCents: 1295 }))]);
  const settle = () => shop.bookstore('orders', 'settle', String(order.number), '--note', 'Bank transfer');
  shop.standIns.adyen.ledger.refundFailures.push('refused');
  await mari.call(cancelOrder, { params: order });
  await till.settle();
  expect((await checkAccounts(shop.db)).problems).toMatchObject([{ kind: 'refund_failed' }]);

  expect(await settle()).toMatchObject({ code: 0 });
  expect(await checkAccounts(shop.db)).toMatchObject({ addsUp: true, problems: [] });
  expect(await till.read(mari, order)).toMatchObject({ status: 'refunded' });
  expect(await settle()).toMatchObject({ code: 1, stderr: expect.stringContaining('no failed refund') });
});

test('the month’s report can be written for an Estonian Excel', async () => {
  await till.buy(await shop.signUp(), [copies(await shop.addBook({ priceCents: 1090 }))]);
  const month = new Date().toLocaleDateString('sv', { timeZone: 'Europe/Tallinn' }).slice(0, 7);
  const { stdout } = await shop.bookstore('report', '--month', month, '--excel');
  expect(stdout).toMatch(/;receipt;\d+;\d+;books;9;10,00;0,90;10,90$/m);
});

test('a shop with no books has tiers, and doctor misses them once it has an e-book', async () => {
  expect(await shop.sql('delete from shop.price_tiers returning 1')).toHaveLength(30);
  await shop.addBook({ format: 'ebook' });
  expect(await shop.bookstore('doctor')).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('FAILED  E-book tiers'),
  });
});
