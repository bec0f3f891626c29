import { once } from 'node:events';
import { request } from 'node:http';

import { features } from '@bookstore/api/features/index';
import { MAX_BODY_BYTES } from '@bookstore/api/http/door';
import type { Endpoint } from '@bookstore/domain/api/endpoint';
import { problemSchema } from '@bookstore/domain/api/problems';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';
import { inputFor, MALFORMED_BODIES, urlPart } from './odd-input';

const RUNS = Number(process.env.FUZZ_RUNS ?? 30);
const SEED = Number(process.env.FUZZ_SEED ?? 1918);

const shop = await startTestShop();
afterAll(shop.close);

const customer = await shop.signUp();
const books = [
  await shop.addBook(),
  await shop.addBook({ format: 'ebook' }),
  await shop.addBook({ stockQty: 0 }),
];
const store = await shop.db.selectFrom('stores').select('id').executeTakeFirstOrThrow();
const ids = { bookId: books.map(({ id }) => id), storeId: [store.id] };

const endpoints = features.flatMap(({ routes }) => routes.map(({ endpoint }) => endpoint));

function addressOf({ path }: Endpoint, params: unknown, query: unknown): string {
  const search = Object.entries(query ?? {})
    .slice(0, 20)
    .map(([name, value]) => `${urlPart(name)}=${urlPart(value)}`);
  return `${path.replace(/\{(\w+)\}/g, (_, name) => urlPart(Object(params)[name]))}?${search.join('&')}`;
}

async function expectNoFault(endpoint: Endpoint, address: string, body?: BodyInit): Promise<void> {
  const response = await customer.fetch(address, { method: endpoint.method, body });
  const reply = await response.text();
  // 431 is the HTTP server's own answer to an address that is too long.
  if (response.ok || response.status === 431) return;
  const sent = `${address.slice(0, 300)} ${String(body).slice(0, 600)}`;
  expect(response.headers.get('content-type'), `${response.status} for ${sent}`).toContain('problem+json');
  const { code, status } = problemSchema.parse(JSON.parse(reply));
  const isExpected = status < 500 || endpoint.problems?.includes(code);
  expect(isExpected, `${code} for ${sent}`).toBe(true);
  if (code === 'too_many_requests') await shop.db.deleteFrom('rateWindows').execute();
}

/** Sends only the first byte, so an answer shows that the rest was not waited for. */
async function announceHugeBody(method: string, address: string): Promise<number> {
  const upload = request(shop.apiUrl + address, {
    method,
    headers: { 'content-length': MAX_BODY_BYTES + 1 },
  });
  upload.write('{');
  const [response] = await once(upload, 'response');
  upload.destroy();
  return response.statusCode;
}

test.each(endpoints)('$method $path survives odd input', async (endpoint) => {
  const { params, query, body, method } = endpoint;
  const inputs = fc.tuple(inputFor(params, ids), inputFor(query, ids), inputFor(body, ids));
  for (const input of fc.sample(inputs, { seed: SEED, numRuns: (params ?? query ?? body) ? RUNS : 1 })) {
    await expectNoFault(endpoint, addressOf(endpoint, input[0], input[1]), JSON.stringify(input[2]));
  }
  if (method === 'GET') return;

  const address = endpoint.path.replace(/\{\w+\}/g, books[0]!.id);
  for (const malformed of MALFORMED_BODIES) await expectNoFault(endpoint, address, malformed);
  expect(await announceHugeBody(method, address)).toBe(413);
});

test('the jobs cope with whatever that input stored', async () => {
  shop.errors.length = 0;
  await shop.runJobs();
  expect(shop.errors).toEqual([]);
});
