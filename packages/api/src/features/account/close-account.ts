import { isRightPassword } from '@bookstore/vendors/supabase-auth/check-password';
import { sql } from 'kysely';

import { Refusal } from '../../http/refusal';
import type { Shop } from '../../shop';

/** Deletes the Auth user. Foreign keys and triggers on `customers` remove or anonymise the rest. */
export async function closeAccount(
  { db, settings, log }: Shop,
  { id, email }: { id: string; email: string | null },
  password: string,
): Promise<void> {
  const auth = { url: settings.SUPABASE_URL, publishableKey: settings.SUPABASE_PUBLISHABLE_KEY };
  const isRight = await isRightPassword(auth, { email: email ?? '', password }).catch((cause: unknown) => {
    log.error('password_check_failed', cause);
    throw new Refusal('try_later');
  });
  if (!isRight) throw new Refusal('wrong_password');
  await sql`delete from auth.users where id = ${id}`.execute(db);
}
