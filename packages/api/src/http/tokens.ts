import { id } from '@bookstore/domain/api/fields';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

import type { Settings } from '../settings';
import { Refusal } from './refusal';

/** Gives the id of the customer whom an access token was issued to. */
export type TokenReader = (token: string) => Promise<string>;

export function createTokenReader({ SUPABASE_URL, SUPABASE_JWT_SECRET }: Settings): TokenReader {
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

  return async (token) => {
    try {
      const { payload } = await jwtVerify(token, keyFor, {
        algorithms: ['HS256', 'ES256', 'RS256'],
        audience: 'authenticated',
        requiredClaims: ['exp'],
      });
      return id.parse(payload.sub);
    } catch (cause) {
      throw cause instanceof Refusal ? cause : new Refusal('not_signed_in');
    }
  };
}
