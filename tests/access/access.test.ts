import { deleteAccount, exportMyData } from '@bookstore/domain/api/account';
import { getBook } from '@bookstore/domain/api/catalogue';
import type { Endpoint } from '@bookstore/domain/api/endpoint';
import { writeReview } from '@bookstore/domain/api/reviews';
import { afterAll, describe, expect, test } from 'vitest';

import type { Caller } from '../support/caller';
import { startTestShop } from '../support/test-shop';
import { addOwner } from './owner';
import { answers, routeRules } from './route-rules';
import { tableNames, walkTables } from './tables';

const shop = await startTestShop({ size: 'small' });
afterAll(shop.close);

const belongings = await addOwner(shop);
const { owner, secrets } = belongings;
const other = await shop.signUp();
// Test customers all start with the same password, and this one must not share the owner's.
await shop.sql('update auth.users set encrypted_password = null where id = $1', [other.id]);
const rules = routeRules(belongings);

async function send(caller: Caller, route: string) {
  const [method, path] = route.split(' ');
  const response = await caller.send({ method, path } as Endpoint, rules[route]![1]);
  return { answer: response.ok ? 'ok' : response.status, body: await response.text() };
}

const secretsIn = (text: string) => secrets.filter((secret) => text.includes(secret));

walkTables(shop, owner, other);

test('"Download my data" has every table that names a customer', async () => {
  const { data } = await owner.call(exportMyData);
  expect(Object.keys(data).sort()).toEqual(['customers', ...(await tableNames(shop, 'customer_id'))].sort());
  expect(secretsIn(JSON.stringify(data))).toEqual(secrets);
});

const ownersData = () => owner.sql('select shop.personal_data()');

describe('routes', () => {
  test('each one in the OpenAPI document has a rule', async () => {
    const { paths } = (await (await shop.guest.fetch('/openapi.json')).json()) as {
      paths: Record<string, object>;
    };
    const described = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    expect(described.sort()).toEqual(Object.keys(rules).sort());
  });

  test.each(Object.entries(rules))('%s', async (route, [who]) => {
    const before = await ownersData();
    const [asGuest, asOther] = [await send(shop.guest, route), await send(other, route)];
    expect(await ownersData(), 'others changed the owner’s data').toEqual(before);
    expect(secretsIn(asGuest.body + asOther.body)).toEqual([]);

    const asOwner = await send(owner, route);
    expect({ guest: asGuest.answer, owner: asOwner.answer, other: asOther.answer }, asOwner.body).toEqual(
      answers[who],
    );
    if (who === 'public') expect(secretsIn(asOwner.body), 'a reply that a CDN may keep').toEqual([]);
  });
});

describe('a deleted account', () => {
  test('has a token that has not expired, and opens nothing', async () => {
    const customer = await shop.signUp();
    await customer.call(deleteAccount, { body: { password: customer.password } });
    const opened = [];
    for (const [route, [who]] of Object.entries(rules)) {
      if (who === 'public') continue;
      const { answer, body } = await send(customer, route);
      const isAsForAGuest = who === 'anyone' && body !== '' && body === (await send(shop.guest, route)).body;
      if (answer !== 401 && !isAsForAGuest) opened.push(route);
    }
    expect(opened).toEqual([]);
  });

  test('leaves no trace of the person, and keeps orders, feedback and published reviews', async () => {
    const { owner: leaver, orderId, reviewId, book, unownedEbook } = await addOwner(shop);
    const params = { bookId: unownedEbook.id };
    const kept = await leaver.call(writeReview, { params, body: { stars: 5, text: 'A review that stays' } });
    await shop.sql(`update shop.reviews set status = 'published' where id = $1`, [kept.id]);
    await leaver.call(deleteAccount, { body: { password: leaver.password } });

    expect((await shop.guest.call(getBook, { params: { id: unownedEbook.id } })).reviews).toMatchObject([
      { id: kept.id, authorName: null, authorKey: null },
    ]);
    expect(
      await shop.sql('select from shop.reviews where id = $1 or book_id = $2', [reviewId, book.id]),
    ).toEqual([]);
    expect(
      await shop.sql(`select from shop.feedback where text like '%kept without%' and customer_id is null`),
    ).toHaveLength(2);
    // The open order needs its recipient until it closes.
    expect(await shop.sql('select id from shop.orders where recipient_name = $1', ['Saaja Siilike'])).toEqual(
      [{ id: orderId }],
    );
    await shop.sql(`update shop.orders set status = 'cancelled' where id = $1`, [orderId]);

    await shop.runJobs();
    const traces = (await tableNames(shop))
      .map((table) => `select '${table}' as name from shop.${table} own where own::text ~ $1`)
      .join(' union ');
    expect(await shop.sql(traces, [`${leaver.id}|${leaver.email}|Oravake|Siilike|55599911`])).toEqual([]);
  });
});
