import { MAX_BODY_BYTES } from '@bookstore/api/http/door';
import { getBook } from '@bookstore/domain/api/catalogue';
import { sendFeedback } from '@bookstore/domain/api/feedback';
import { afterAll, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';
import { scrape } from './metrics';

const shop = await startTestShop({ settings: () => ({ MIN_APP_VERSION: '1.10.0' }) });
afterAll(shop.close);

const feedback = { topic: 'app', text: 'A fine shop.' } as const;

test.each([
  ['1.9.5', 426],
  ['1.10.0', 200],
  ['2.0', 200],
  ['what', 200],
])('app version %s gets %i when the minimum is 1.10.0', async (version, status) => {
  expect((await shop.guest.fetch('/stores', { headers: { 'x-app-version': version } })).status).toBe(status);
});

test('a body of undeclared length is cut off at the limit', async () => {
  const body = new Blob([' '.repeat(MAX_BODY_BYTES + 1)]).stream();
  const response = await shop.guest.fetch('/feedback', {
    method: 'POST',
    body,
    duplex: 'half',
  } as RequestInit);
  expect(response.status).toBe(413);
});

test.each([
  { status: 401, path: '/reading/sync' },
  { status: 404, path: '/no-such-route' },
  { status: 413, path: '/feedback', bytes: MAX_BODY_BYTES + 1 },
  { status: 426, path: '/feedback', headers: { 'x-app-version': '1.0' } },
])('a $status that is given before a long body is read reaches the caller', async (refused) => {
  const { status, path, headers, bytes = MAX_BODY_BYTES } = refused;
  for (let attempt = 0; attempt < 20; attempt++) {
    const response = await shop.guest.fetch(path, { method: 'POST', headers, body: ' '.repeat(bytes) });
    expect(response.status).toBe(status);
    expect(await response.json()).toMatchObject({ status });
  }
});

test('a forged forwarding header lifts no limit, and customers at that address are not held up', async () => {
  const replies: Response[] = [];
  for (let attempt = 1; attempt <= 11; attempt++) {
    const forged = `198.51.100.${attempt}`;
    const headers = {
      'x-forwarded-for': forged,
      'x-real-ip': forged,
      'cf-connecting-ip': forged,
      forwarded: `for=${forged}`,
    };
    replies.push(
      await shop.guest.fetch('/feedback', { method: 'POST', headers, body: JSON.stringify(feedback) }),
    );
  }
  expect(replies.map(({ ok }) => ok)).toEqual([...Array(10).fill(true), false]);
  expect(replies.at(-1)!.status).toBe(429);
  expect(Number(replies.at(-1)!.headers.get('retry-after'))).toBeGreaterThan(0);

  const customer = await shop.signUp();
  expect((await customer.send(sendFeedback, { body: feedback })).ok).toBe(true);
  expect((await shop.guest.fetch('/stores')).status).toBe(200);
});

test('a web app on another origin may call the API and read its refusals', async () => {
  const asking = {
    origin: 'https://books.example',
    'access-control-request-method': 'PUT',
    'access-control-request-headers': 'authorization,apikey',
  };
  const preflight = await shop.guest.fetch('/devices', { method: 'OPTIONS', headers: asking });
  expect(preflight.headers.get('access-control-allow-headers')).toBe('authorization,apikey');
  expect(preflight.headers.get('access-control-allow-methods')).toContain('PUT');

  const refusal = await shop.guest.fetch('/no-such-route');
  expect(await refusal.json()).toMatchObject({ code: 'not_found' });
  expect(Object.fromEntries(refusal.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'x-content-type-options': 'nosniff',
  });
});

test("a proxy's request id is kept, and anything else is replaced", async () => {
  const idFor = async (given: string) =>
    (await shop.guest.fetch('/health', { headers: { 'x-request-id': given } })).headers.get('x-request-id');
  expect(await idFor('lb-12345678')).toBe('lb-12345678');
  expect(await idFor('mari@example.com')).toMatch(/^[0-9a-f-]{36}$/);
});

test('metrics need the token, and show latency, refusals and waiting work', async () => {
  expect((await shop.guest.fetch('/metrics')).status).toBe(401);
  expect((await shop.guest.fetch('/metrics', { headers: { authorization: 'Bearer guess' } })).status).toBe(
    401,
  );

  await shop.guest.refusal(getBook, { params: { id: crypto.randomUUID() } });
  await shop.db.deleteFrom('mailOutbox').execute();
  await shop.sql(
    `insert into shop.mail_outbox (recipient, subject, body, due_at) values ('a@example.com', 's', 'b', now() - interval '1 hour')`,
  );

  const metrics = await scrape(shop.url, shop.settings.METRICS_TOKEN);
  expect(metrics).toMatchObject({
    'bookstore_request_seconds_count{route="GET /books/{id}",status="404"}': 1,
    'bookstore_queue_rows{queue="mail"}': 1,
    'bookstore_queue_rows{queue="refunds"}': 0,
    'bookstore_unrefunded_cents{status="failed"}': 0,
    bookstore_database_up: 1,
  });
  expect(metrics['bookstore_queue_overdue_seconds{queue="mail"}']).toBeGreaterThanOrEqual(3600);
});
