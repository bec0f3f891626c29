import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { call, jsonOf } from '../call';
import { jsonText } from '../json-text';

const keyFileSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

export type ServiceAccountKey = z.infer<typeof keyFileSchema>;

/** A setting that holds the text of a service account's JSON key file, as Google Cloud hands it out. */
export const serviceAccountSetting = jsonText.pipe(keyFileSchema);

export interface ServiceAccount {
  email: string;
  /** The value of an `Authorization` header. The token is kept until shortly before it expires. */
  authorization(): Promise<string>;
  /** An RSASSA-PKCS1-v1_5 signature over the text's SHA-256. */
  sign(text: string): Promise<ArrayBuffer>;
}

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const RENEW_EARLY_MS = 60_000;

export function serviceAccount(vendor: string, key: ServiceAccountKey, scope: string): ServiceAccount {
  let importedKey: ReturnType<typeof importPKCS8> | undefined;
  const privateKey = () => (importedKey ??= importPKCS8(key.private_key, 'RS256'));

  let token = { header: '', renewAt: 0 };
  let renewal: Promise<void> | undefined;

  async function renew(): Promise<void> {
    const assertion = await new SignJWT({ scope })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(key.client_email)
      .setAudience(key.token_uri)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(await privateKey());
    const reply = await call(vendor, key.token_uri, jsonOf(tokenSchema), {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      retries: 2,
    });
    token = {
      header: `Bearer ${reply.access_token}`,
      renewAt: Date.now() + reply.expires_in * 1000 - RENEW_EARLY_MS,
    };
  }

  return {
    email: key.client_email,
    async authorization() {
      if (Date.now() >= token.renewAt) await (renewal ??= renew().finally(() => (renewal = undefined)));
      return token.header;
    },
    async sign(text) {
      return crypto.subtle.sign('RSASSA-PKCS1-v1_5', await privateKey(), new TextEncoder().encode(text));
    },
  };
}
