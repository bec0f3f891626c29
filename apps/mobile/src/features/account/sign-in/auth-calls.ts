import { type AuthError, isAuthError } from '@supabase/auth-js';

import { webLink } from '@/api/config';
import { isOnline } from '@/api/connection';
import { currentLocale } from '@/i18n/i18n';
import { getAuth } from '@/session/auth';

export type CodePurpose = 'signup' | 'recovery';

interface Credentials {
  email: string;
  password: string;
}

/** Auth's error codes that a customer can do something about. */
const faults = {
  invalid_credentials: 'wrongCredentials',
  email_not_confirmed: 'unconfirmed',
  user_already_exists: 'emailTaken',
  email_exists: 'emailTaken',
  email_address_invalid: 'badEmail',
  weak_password: 'weakPassword',
  same_password: 'samePassword',
  otp_expired: 'badCode',
  over_email_send_rate_limit: 'tooOften',
  over_request_rate_limit: 'tooOften',
} as const;

export type AuthFault = (typeof faults)[keyof typeof faults] | 'offline' | 'unreachable' | 'notSaved';

export function faultOf(error: unknown): AuthFault {
  // The SDK returns its own errors and throws the rest, which come from the phone's secure store.
  if (!isAuthError(error)) return 'notSaved';
  if (error.code && error.code in faults) return faults[error.code as keyof typeof faults];
  return isOnline() ? 'unreachable' : 'offline';
}

async function dataOf<Data>(call: Promise<{ data: Data; error: AuthError | null }>): Promise<Data> {
  const { data, error } = await call;
  if (error) throw error;
  return data;
}

const landing = (): string => webLink('/email-link');

export async function signIn(credentials: Credentials): Promise<void> {
  await dataOf<unknown>(getAuth().signInWithPassword(credentials));
}

/** A hosted project wants the address confirmed first, and then gives no session. */
export async function signUp({
  displayName,
  ...credentials
}: Credentials & { displayName: string }): Promise<{ isSignedIn: boolean }> {
  const options = { data: { displayName, locale: currentLocale() }, emailRedirectTo: landing() };
  const { session } = await dataOf<{ session: object | null }>(getAuth().signUp({ ...credentials, options }));
  return { isSignedIn: session !== null };
}

export async function sendCode(purpose: CodePurpose, email: string): Promise<void> {
  await dataOf<unknown>(
    purpose === 'recovery'
      ? getAuth().resetPasswordForEmail(email, { redirectTo: landing() })
      : getAuth().resend({ type: 'signup', email, options: { emailRedirectTo: landing() } }),
  );
}

export async function signInWithCode(type: CodePurpose, email: string, token: string): Promise<void> {
  await dataOf<unknown>(getAuth().verifyOtp({ type, email, token }));
}

/** Auth sends whoever follows an e-mail's link to our page, with the session after the `#`. */
export async function signInWithLink(url: string): Promise<{ isRecovery: boolean }> {
  const fields = new URLSearchParams(url.split('#')[1]);
  await dataOf<unknown>(
    getAuth().setSession({
      access_token: fields.get('access_token') ?? '',
      refresh_token: fields.get('refresh_token') ?? '',
    }),
  );
  return { isRecovery: fields.get('type') === 'recovery' };
}

export async function setPassword(password: string): Promise<void> {
  await dataOf<unknown>(getAuth().updateUser({ password }));
}
