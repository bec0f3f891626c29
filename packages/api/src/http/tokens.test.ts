import { randomUUID } from 'node:crypto';

import { SignJWT } from 'jose';
import { afterEach, expect, test, vi } from 'vitest';

import { createTokenReader } from './tokens';

const SECRET = 'a secret of at least thirty-two letters';

afterEach(() => vi.useRealTimers());

test('a token that was accepted is refused from the second that it expires', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-05T12:00:00Z') });
  const read = createTokenReader({ SUPABASE_URL: 'http://127.0.0.1', SUPABASE_JWT_SECRET: SECRET });
  const sub = randomUUID();
  const token = await new SignJWT({ sub, aud: 'authenticated' })
    .setExpirationTime('10s')
    .setProtectedHeader({ alg: 'HS256' })
    .sign(new TextEncoder().encode(SECRET));

  expect(await read(token)).toBe(sub);
  vi.advanceTimersByTime(9999);
  expect(await read(token)).toBe(sub);
  vi.advanceTimersByTime(1);
  await expect(read(token)).rejects.toMatchObject({ code: 'not_signed_in' });
});
