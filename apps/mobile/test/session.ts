import { secureStore } from '@/platform/secure-store';
import { SESSION_KEY } from '@/session/auth';
import { storedAccount } from '@/storage/stored';

export const ACCOUNT = { id: '00000000-0000-4000-8000-00000000c001', email: 'mari@example.com' };

/** What Auth answers to a sign-in or a refresh. */
export function aSession({ account = ACCOUNT, token = 'token', secondsLeft = 3600 } = {}) {
  return {
    access_token: token,
    refresh_token: `refresh-${token}`,
    token_type: 'bearer',
    expires_in: secondsLeft,
    expires_at: Math.floor(Date.now() / 1000) + secondsLeft,
    user: { ...account, aud: 'authenticated', app_metadata: {}, user_metadata: {} },
  };
}

/** Leaves the phone as an earlier sign-in would have. */
export async function signInEarlier(session = aSession()) {
  await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  storedAccount.set({ id: session.user.id, email: session.user.email });
}
