import { baseUrl } from '@bookstore/domain/base-url';
import { z } from 'zod';

import { call, jsonOf, type Call } from '../call';
import { serviceAccount, serviceAccountSetting } from '../google/service-account';
import { defineVendor, VendorError } from '../vendor';
import { objectUrl, signUrl } from './signed-url';

const NAME = 'Cloud Storage';
const SCOPE = 'https://www.googleapis.com/auth/devstorage.read_write';
const UPLOAD_DEADLINE_MS = 10 * 60_000;

const settings = z.object({
  STORAGE_URL: baseUrl.default('https://storage.googleapis.com'),
  STORAGE_SERVICE_ACCOUNT: serviceAccountSetting,
  STORAGE_PUBLIC_BUCKET: z.string().min(1),
  STORAGE_PRIVATE_BUCKET: z.string().min(1),
});

const objectSchema = z.object({
  name: z.string(),
  size: z.coerce.number(),
  /** Base64. Objects that were composed from parts have none. */
  md5Hash: z.string().optional(),
});

export type StoredObject = z.infer<typeof objectSchema>;

interface Bucket {
  /** Stores the whole object or nothing, replacing any of the same name. */
  upload(name: string, content: Blob, cacheControl?: string): Promise<StoredObject>;
  /** Null when there is no such object. */
  describe(name: string): Promise<StoredObject | null>;
}

export interface Storage {
  /** Readable by anyone, so that phones and CDNs can cache what is in it: covers and pictures. */
  public: Bucket & { url(name: string): string };
  /** Readable only through a signed URL: e-books. */
  private: Bucket & { signedUrl(name: string, seconds: number): Promise<string> };
}

function connect(config: z.infer<typeof settings>): Storage {
  const { STORAGE_URL, STORAGE_PUBLIC_BUCKET: publicBucket, STORAGE_PRIVATE_BUCKET: privateBucket } = config;
  const account = serviceAccount(NAME, config.STORAGE_SERVICE_ACCOUNT, SCOPE);

  async function request(path: string, options: Call & { headers?: Record<string, string> } = {}) {
    const headers = { ...options.headers, authorization: await account.authorization() };
    return call(NAME, STORAGE_URL + path, jsonOf(objectSchema), { ...options, headers, retries: 2 });
  }

  const bucket = (bucketName: string): Bucket => ({
    upload(name, content, cacheControl) {
      const contentType = content.type || 'application/octet-stream';
      const boundary = crypto.randomUUID();
      const body = new Blob([
        `--${boundary}\r\nContent-Type: application/json\r\n\r\n`,
        JSON.stringify({ name, contentType, cacheControl }),
        `\r\n--${boundary}\r\nContent-Type: ${contentType}\r\n\r\n`,
        content,
        `\r\n--${boundary}--`,
      ]);
      return request(`/upload/storage/v1/b/${bucketName}/o?uploadType=multipart`, {
        method: 'POST',
        headers: { 'content-type': `multipart/related; boundary=${boundary}` },
        body,
        deadlineMs: UPLOAD_DEADLINE_MS,
      });
    },
    async describe(name) {
      try {
        return await request(`/storage/v1/b/${bucketName}/o/${encodeURIComponent(name)}`);
      } catch (error) {
        if (error instanceof VendorError && error.status === 404) return null;
        throw error;
      }
    },
  });

  return {
    public: { ...bucket(publicBucket), url: (name) => objectUrl(STORAGE_URL, publicBucket, name) },
    private: {
      ...bucket(privateBucket),
      signedUrl: (name, seconds) => signUrl(account, objectUrl(STORAGE_URL, privateBucket, name), seconds),
    },
  };
}

export const storage = defineVendor({
  name: NAME,
  settings,
  connect,
  // Asking about an object cannot tell a missing object from a missing bucket, and writing one can.
  async probe(client) {
    const content = new Blob(['The shop can write to this bucket.'], { type: 'text/plain' });
    await Promise.all([
      client.public.upload('probe.txt', content),
      client.private.upload('probe.txt', content),
    ]);
  },
});
