import { join } from 'node:path';

import { openToLan } from '@bookstore/cli/host/lan';
import { downloadBook } from '@bookstore/domain/api/library';
import { API_PATH } from '@bookstore/domain/hosting';
import { readJson } from '@bookstore/sandbox/json-file';
import { testCards } from '@bookstore/sandbox/stand-ins/adyen/test-cards';
import { grantBook } from '@bookstore/staff/ebooks/customers';
import { Agent, setGlobalDispatcher } from 'undici';
import { afterAll, describe, expect, test } from 'vitest';

import { copies, tillOf } from '../checkout/support';
import { addEbook } from '../ebooks/shelf';
import { createCaller } from '../support/caller';
import { startTestShop } from '../support/test-shop';

// Linux has a whole range of loopback addresses, so there the phone can know the shop by another.
const ADDRESS = process.platform === 'linux' ? '127.0.0.2' : '127.0.0.1';

const shop = await startTestShop({ host: 'node' });
afterAll(shop.close);
const lan = await openToLan(shop.gateway, ADDRESS, shop.folder, 0);
afterAll(lan.close);

const { cert } = readJson<{ cert: string }>(join(shop.folder, `certificate-${ADDRESS}.json`))!;
setGlobalDispatcher(new Agent({ connect: { ca: cert } }));

const till = await tillOf(shop);
const [book, ebook] = [await shop.addBook(), await addEbook(shop)];

describe.each([
  ['a development build', lan.url],
  ['a browser', lan.secureUrl],
])('on the same network, %s', (_phone, origin) => {
  test('is told to use the address that it came by', async () => {
    expect(await (await fetch(`${origin}/config.json`)).json()).toMatchObject({ supabaseUrl: origin });
  });

  test('can pay and download', async () => {
    const account = await shop.signUp();
    const phone = createCaller(origin + API_PATH, shop.databaseUrl, account);

    const order = await till.place(phone, [copies(book)]);
    expect(new URL(order.paymentUrl).origin).toBe(origin);
    const body = new URLSearchParams({ number: testCards.approves });
    const paid = await fetch(order.paymentUrl, { method: 'POST', body, redirect: 'manual' });
    expect(new URL(paid.headers.get('location')!).origin).toBe(origin);
    await till.settle();
    expect(await till.read(phone, order)).toMatchObject({ status: 'paid' });

    await grantBook(shop.db, ebook.isbn, account.email);
    const { url, sizeBytes } = await phone.call(downloadBook, { params: { bookId: ebook.id } });
    expect(new URL(url).origin).toBe(origin);
    expect((await (await fetch(url)).arrayBuffer()).byteLength).toBe(sizeBytes);
  });

  test.each([
    '/sandbox',
    '/sandbox/cards',
    '/sandbox/actions/set-fault',
    '/sandbox/vendors/%2e%2e/actions/set-fault',
  ])('cannot reach %s', async (path) => {
    const body = new URLSearchParams({ vendor: 'adyen', state: 'down' });
    expect((await fetch(origin + path, { method: 'POST', headers: { origin }, body })).status).toBe(403);
    expect(shop.faults.adyen).toBeUndefined();
  });
});

test("another site cannot press the editor's buttons", async () => {
  const press = (origin: string) =>
    fetch(`${shop.url}/sandbox/actions/set-fault`, {
      method: 'POST',
      headers: { origin },
      body: new URLSearchParams({ vendor: 'omniva', state: 'down' }),
    });
  expect((await press('https://elsewhere.example')).status).toBe(403);
  expect((await press(shop.url)).status).toBe(200);
});
