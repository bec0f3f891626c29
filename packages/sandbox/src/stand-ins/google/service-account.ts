import { createPublicKey, generateKeyPair, randomBytes, type KeyObject } from 'node:crypto';
import { promisify } from 'node:util';

import { Hono } from 'hono';
import { jwtVerify, SignJWT } from 'jose';

import type { StandInContext } from '../stand-in';

const EMAIL = 'shop@sandbox.iam.gserviceaccount.com';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const TOKEN_SECONDS = 3599;

export interface ServiceAccountStandIn {
  email: string;
  publicKey: KeyObject;
  /** The text of the account's JSON key file, for the client's settings. */
  keyFile: string;
  /** Google's token endpoint. Mount it at the root of the stand-in's routes. */
  routes: Hono;
  /** Whether an `Authorization` header holds a live token from here for this scope. */
  allows: (header: string | undefined, scope: string) => Promise<boolean>;
}

async function createKeys() {
  const { privateKey } = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  return {
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    tokenSecret: randomBytes(32).toString('hex'),
  };
}

/** A Google service account, and the endpoint that trades its signed assertions for access tokens. */
export async function startServiceAccount({ url, saved }: StandInContext): Promise<ServiceAccountStandIn> {
  const { value: keys } = await saved('service-account', createKeys);
  const publicKey = createPublicKey(keys.privateKey);
  const tokenSecret = Buffer.from(keys.tokenSecret, 'hex');
  const tokenUrl = `${url}/token`;

  const routes = new Hono().post('/token', async (c) => {
    const form = new URLSearchParams(await c.req.text());
    if (form.get('grant_type') !== GRANT_TYPE) return c.json({ error: 'unsupported_grant_type' }, 400);

    const expected = { algorithms: ['RS256'], issuer: EMAIL, audience: tokenUrl, maxTokenAge: '1h' };
    const assertion = await jwtVerify(form.get('assertion') ?? '', publicKey, expected).catch(() => null);
    if (!assertion) return c.json({ error: 'invalid_grant', error_description: 'Invalid JWT.' }, 400);

    const token = await new SignJWT({ scope: assertion.payload.scope })
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(`${TOKEN_SECONDS}s`)
      .sign(tokenSecret);
    return c.json({ access_token: token, expires_in: TOKEN_SECONDS, token_type: 'Bearer' });
  });

  return {
    email: EMAIL,
    publicKey,
    keyFile: JSON.stringify({
      type: 'service_account',
      client_email: EMAIL,
      private_key: keys.privateKey,
      token_uri: tokenUrl,
    }),
    routes,
    async allows(header = '', scope) {
      const token = await jwtVerify(header.replace(/^Bearer /, ''), tokenSecret).catch(() => null);
      return String(token?.payload.scope).split(' ').includes(scope);
    },
  };
}
