import { expect, test } from 'vitest';

import { redact } from './log';

test.each([
  ['550 <mari.maasikas@example.com> rejected', '550 <[address]> rejected'],
  ['cannot reach postgres://owner:hunter2@db.example/shop', 'cannot reach postgres://db.example/shop'],
  ['GET https://books.example/v1/volumes?q=1&key=hunter2 failed', 'GET https://books.example failed'],
  ['bad token eyJhbGciOi.eyJzdWIi.c2ln here', 'bad token [token] here'],
  ['invalid input syntax for type uuid: "Mari "M" Maasikas"', 'invalid input syntax for type uuid: "…"'],
  [
    'duplicate key value violates unique constraint "orders_pkey"',
    'duplicate key value violates unique constraint "orders_pkey"',
  ],
])('%s is logged as %s', (message, logged) => {
  expect(redact(message)).toBe(logged);
});
