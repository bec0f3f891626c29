import { call } from '../call';
import { VendorError } from '../vendor';

/** Asks Supabase Auth whether this is the account's password. Throws a `VendorError` when it cannot say. */
export async function isRightPassword(
  auth: { url: string; publishableKey: string },
  credentials: { email: string; password: string },
): Promise<boolean> {
  try {
    await call('Supabase Auth', `${auth.url}/auth/v1/token`, (response) => response.json(), {
      method: 'post',
      searchParams: { grant_type: 'password' },
      headers: { apikey: auth.publishableKey },
      json: credentials,
    });
    return true;
  } catch (cause) {
    if (cause instanceof VendorError && cause.body.includes('invalid_credentials')) return false;
    throw cause;
  }
}
