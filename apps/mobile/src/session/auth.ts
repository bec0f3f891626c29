import { GoTrueClient, type Session } from '@supabase/auth-js';

import { getConfig } from '@/api/config';
import { checkConnection, whenOnline } from '@/api/connection';
import { withDeadline } from '@/api/deadline';
import { secureStore } from '@/platform/secure-store';
import { storedAccount } from '@/storage/stored';

export const SESSION_KEY = 'bookstore.session';

/**
 * The SDK ends an expired session on any refusal of a refresh, and rests for a minute after a failure.
 * So a refresh waits for the network, and only Auth's own verdict on the token counts as a refusal:
 * a rate limit or a proxy's error page does not.
 */
const fetchForAuth: typeof fetch = async (url, init) => {
  const isRefresh = typeof url === 'string' && url.includes('grant_type=refresh_token');
  if (isRefresh) await whenOnline();
  const response = await withDeadline((signal) => fetch(url, { ...init, signal })).catch(() => null);
  const isVerdict = response?.status !== 429 && response?.headers.get('content-type')?.includes('json');
  if (response && (isVerdict || !isRefresh)) return response;

  await checkConnection();
  // The SDK takes this status as "try again".
  return new Response(null, { status: 503 });
};

function remember({ user }: Session): void {
  const known = storedAccount.get();
  const account = { id: user.id, email: user.email ?? '' };
  if (known?.id !== account.id || known.email !== account.email) storedAccount.set(account);
}

function createAuth(): GoTrueClient {
  const { supabaseUrl, publishableKey } = getConfig();
  const auth = new GoTrueClient({
    url: `${supabaseUrl}/auth/v1`,
    headers: { apikey: publishableKey },
    storage: secureStore,
    storageKey: SESSION_KEY,
    detectSessionInUrl: false,
    // A token is renewed when a request needs it, so nothing ticks while the app is idle.
    autoRefreshToken: false,
    fetch: fetchForAuth,
  });
  // This callback must not await the SDK. A missing session is no sign-out: it may only be unreachable.
  auth.onAuthStateChange((event, session) => {
    if (session) remember(session);
    else if (event === 'SIGNED_OUT') storedAccount.set(null);
  });
  return auth;
}

let client: GoTrueClient | undefined;

/** The one Supabase Auth client. */
export function getAuth(): GoTrueClient {
  return (client ??= createAuth());
}

/** Drops the tokens without asking Auth. The account's data stays on the phone for when it signs in again. */
export async function forgetSession(): Promise<void> {
  await secureStore.removeItem(SESSION_KEY);
  storedAccount.set(null);
}
