import { Hono, type Context } from 'hono';
import { z } from 'zod';

import { startServiceAccount } from '../google/service-account';
import type { StandIn, StandInContext } from '../stand-in';
import { downloadRoutes, type DownloadError } from './downloads';
import { buckets, ObjectStore } from './objects';

const SCOPE = 'https://www.googleapis.com/auth/devstorage.read_write';

const newObjectSchema = z.object({
  name: z.string().min(1).max(1024),
  contentType: z.string().default('application/octet-stream'),
  cacheControl: z.string().optional(),
});

export interface StorageStandIn extends StandIn {
  objects: ObjectStore;
  /** The next downloads from the private bucket fail with these errors, one each. */
  failDownloads: (...errors: DownloadError[]) => void;
}

function refuse(c: Context, code: 400 | 401 | 404, message: string): Response {
  return c.json({ error: { code, message } }, code);
}

/** The two parts of a multipart upload: the object's metadata, then its bytes. */
function splitUpload(body: Buffer, contentType = '') {
  const boundary = `\r\n--${/^multipart\/related; ?boundary="?([^";]+)/.exec(contentType)?.[1]}`;
  const afterHeaders = (from: number) => body.indexOf('\r\n\r\n', from) + 4;
  const [middle, end] = [body.indexOf(boundary), body.lastIndexOf(`${boundary}--`)];
  if (middle < 0 || end <= middle) return null;
  const metadata = newObjectSchema.safeParse(JSON.parse(body.toString('utf8', afterHeaders(0), middle)));
  return metadata.success
    ? { metadata: metadata.data, bytes: body.subarray(afterHeaders(middle), end) }
    : null;
}

export async function startStorage(context: StandInContext): Promise<StorageStandIn> {
  const account = await startServiceAccount(context);
  const objects = new ObjectStore(context.folder);
  const forcedErrors: DownloadError[] = [];

  const routes = new Hono()
    .route('/', account.routes)
    .on(['GET', 'POST'], ['/storage/v1/b/:bucket/*', '/upload/storage/v1/b/:bucket/*'], async (c, next) => {
      const isAllowed = await account.allows(c.req.header('authorization'), SCOPE);
      if (!isAllowed) return refuse(c, 401, 'Invalid Credentials');
      const isKnown = Object.values(buckets).includes(c.req.param('bucket') ?? '');
      return isKnown ? next() : refuse(c, 404, 'The specified bucket does not exist.');
    })
    .post('/upload/storage/v1/b/:bucket/o', async (c) => {
      const upload = splitUpload(Buffer.from(await c.req.arrayBuffer()), c.req.header('content-type'));
      if (c.req.query('uploadType') !== 'multipart' || !upload)
        return refuse(c, 400, 'Invalid upload request');
      return c.json(objects.put({ ...upload.metadata, bucket: c.req.param('bucket') }, upload.bytes));
    })
    .get('/storage/v1/b/:bucket/o/:name', (c) => {
      const object = objects.describe(c.req.param('bucket'), c.req.param('name'));
      return object ? c.json(object) : refuse(c, 404, 'No such object');
    })
    .route('/', downloadRoutes(objects, account, forcedErrors));

  return {
    settings: {
      STORAGE_URL: context.url,
      STORAGE_SERVICE_ACCOUNT: account.keyFile,
      STORAGE_PUBLIC_BUCKET: buckets.public,
      STORAGE_PRIVATE_BUCKET: buckets.private,
    },
    routes,
    objects,
    failDownloads: (...errors) => void forcedErrors.push(...errors),
  };
}
