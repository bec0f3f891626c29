import { generateKeyPairSync } from 'node:crypto';

import { Storage } from '@google-cloud/storage';
import { afterAll, expect, it, vi } from 'vitest';

import { storage } from '.';

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const credentials = {
  client_email: 'shop@example.iam.gserviceaccount.com',
  private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  token_uri: 'http://127.0.0.1:1/token',
};

vi.setSystemTime('2027-01-05T23:59:59Z');
afterAll(() => vi.useRealTimers());

it.each(['books/9789949000005.epub', "Tõde ja õigus (1)!*'.epub", 'а/б+в&г=д?е#ж%20.epub'])(
  'signs %s exactly as Google’s library does',
  async (name) => {
    const client = storage.connect(
      storage.settings.parse({
        STORAGE_SERVICE_ACCOUNT: JSON.stringify(credentials),
        STORAGE_PUBLIC_BUCKET: 'covers',
        STORAGE_PRIVATE_BUCKET: 'books',
      }),
    );
    const [expected] = await new Storage({ credentials, projectId: 'example' })
      .bucket('books')
      .file(name)
      .getSignedUrl({ version: 'v4', action: 'read', expires: Date.now() + 900_000 });
    expect(await client.private.signedUrl(name, 900)).toBe(expected);
  },
);
