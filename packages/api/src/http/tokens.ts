import { id } from '@bookstore/domain/api/fields';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import QuickLRU from 'quick-lru';

import type { Settings } from '../settings';
import { Refusal } from './refusal';

/** Gives the id of the customer whom an access token was issued to. */
export type TokenReader = (token: string) => Promise<string>;

/** One screen's requests all carry the same token, and checking its signature costs as much as a small query. */
const REMEMBERED = { maxSize: 10_000, maxAge: 60_000 };

export function createTokenReader({
  SUPABASE_URL,
  SUPABASE_JWT_SECRET,
}: Pick<Settings, 'SUPABASE_URL' | 'SUPABASE_JWT_SECRET'>): TokenReader {
  const publicKeys = createRemoteJWKSet(new URL(`${SUPABASE_URL}/auth/v1/.well-known/jwks.json`));
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const sharedKey = SUPABASE_JWT_SECRET
    ? crypto.subtle.importKey('raw', new TextEncoder().encode(SUPABASE_JWT_SECRET), hmac, false, ['verify'])
    : null;

  const keyFor: JWTVerifyGetKey = async (header, token) => {
    if (header.alg === 'HS256') {
      if (!sharedKey) throw new Refusal('not_signed_in');
      return sharedKey;
    }
    try {
      return await publicKeys(header, token);
    } catch (cause) {
      // Auth being unreachable says nothing about the token, and must not look like a sign-out.
      throw new Refusal(cause instanceof errors.JWKSNoMatchingKey ? 'not_signed_in' : 'try_later');
    }
  };

  const verified = new QuickLRU<string, { customerId: string; expiresAt: number }>(REMEMBERED);

  return async (token) => {
    const known = verified.get(token);
    if (known && Date.now() < known.expiresAt) return known.customerId;
    try {
      const { payload } = await jwtVerify(token, keyFor, {
        algorithms: ['HS256', 'ES256', 'RS256'],
        audience: 'authenticated',
        requiredClaims: ['exp'],
      });
      const customerId = id.parse(payload.sub);
      verified.set(token, { customerId, expiresAt: 1000 * (payload.exp ?? 0) });
      return customerId;
    } catch (cause) {
      throw cause instanceof Refusal ? cause : new Refusal('not_signed_in');
    }
  };
}
