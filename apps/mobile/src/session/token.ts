import { isAuthRetryableFetchError, type AuthError, type Session } from '@supabase/auth-js';

import { unlessOffline } from '@/api/connection';
import { ApiError } from '@/api/error';

import { currentAccount } from './account';
import { forgetSession, getAuth } from './auth';

type Outcome = { data: { session: Session | null }; error: AuthError | null };

async function tokenFrom(ask: () => Promise<Outcome>): Promise<string | null> {
  const account = currentAccount();
  if (!account) return null;
  const { data, error } = await unlessOffline(ask);
  // A request made for one account must never go out as the next.
  if (currentAccount()?.id !== account.id) return null;
  if (data.session) return data.session.access_token;
  if (isAuthRetryableFetchError(error)) throw new ApiError('try_later', { cause: error });
  await forgetSession();
  return null;
}

/** A valid token, or null for a guest. Requests that find it expired share one refresh. */
export function accessToken(): Promise<string | null> {
  return tokenFrom(() => getAuth().getSession());
}

/** For when the API refused a token that looked valid here: a wrong clock, or a deleted account. */
export function renewedToken(): Promise<string | null> {
  return tokenFrom(() => getAuth().refreshSession());
}
