import { SignJWT } from 'jose';
import { expect, test } from 'vitest';

import { settingsSchema } from './settings';

const olderKey = (role: string) =>
  new SignJWT({ role }).setProtectedHeader({ alg: 'HS256', typ: 'JWT' }).sign(new Uint8Array(32));

test('the key that every app is given may be a publishable one, and never a secret one', async () => {
  const keys = ['sb_publishable_a', await olderKey('anon'), 'sb_secret_a', await olderKey('service_role')];
  const accepted = keys.map((key) => settingsSchema.shape.SUPABASE_PUBLISHABLE_KEY.safeParse(key).success);
  expect(accepted).toEqual([true, true, false, false]);
});
