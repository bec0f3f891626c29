import { createHmac, randomUUID } from 'node:crypto';

import { type Context, Hono } from 'hono';
import { z } from 'zod';

import { type Account, attributeSchema, keys, recordSchema } from './records';

const BATCH = 250;
const SIGNED_HEADERS = ['X-KLEVU-TIMESTAMP', 'X-KLEVU-APIKEY', 'X-KLEVU-AUTH-ALGO', 'Content-Type'];
const STANDARD_ATTRIBUTES = ['name', 'sku', 'url', 'inStock', 'price', 'image'];

const patchSchema = z.array(
  z.object({ op: z.literal('replace'), path: z.string().startsWith('/attributes/'), value: z.unknown() }),
);

async function isSigned({ req }: Context): Promise<boolean> {
  const headers = SIGNED_HEADERS.map((name) => `${name}=${req.header(name)}`);
  const signed = [req.method, req.path, '', ...headers, await req.text()].join('\n');
  const signature = createHmac('sha384', keys.rest).update(signed).digest('base64');
  return req.header('X-KLEVU-APIKEY') === keys.api && req.header('Authorization') === `Bearer ${signature}`;
}

/** `onCall` hears each signed call, and may refuse it as Klevu does under load. */
export function indexingRoutes(
  { records, attributes }: Account,
  onCall: (call: string) => 'take' | 'refuse',
): Hono {
  const isDeclared = (name: string) => STANDARD_ATTRIBUTES.includes(name) || attributes.has(name);
  const batchSchema = z
    .array(
      recordSchema.refine((record) => Object.keys(record.attributes).every(isDeclared), 'Unknown attribute'),
    )
    .max(BATCH);

  const accepting =
    <Body>(schema: z.ZodType<Body>, apply: (body: Body) => void) =>
    async (c: Context) => {
      if (!(await isSigned(c))) return c.json({ message: 'Unauthorized' }, 401);
      if (onCall(`${c.req.method} ${c.req.path.replace(/.*\/v2/, '')}`) === 'refuse') {
        return c.json({ message: 'Too many requests' }, 429, { 'retry-after': '0' });
      }
      const body = schema.safeParse(await c.req.json());
      if (!body.success) return c.json({ message: 'Invalid request', errors: body.error.issues }, 400);
      apply(body.data);
      return c.json({ message: 'Batch accepted successfully', status: 'submitted', jobId: randomUUID() });
    };

  return new Hono()
    .put(
      '/attributes',
      accepting(z.array(attributeSchema), (declared) => {
        for (const attribute of declared) attributes.set(attribute.attributeName, attribute);
      }),
    )
    .put(
      '/batch',
      accepting(batchSchema, (batch) => {
        for (const record of batch) records.set(record.id, record);
      }),
    )
    .patch(
      '/batch',
      accepting(z.record(z.string(), patchSchema), (patches) => {
        for (const [id, changes] of Object.entries(patches)) {
          const changed = changes.map(({ path, value }) => [path.replace('/attributes/', ''), value]);
          Object.assign(records.get(id)?.attributes ?? {}, Object.fromEntries(changed));
        }
      }),
    )
    .put(
      '/batch/delete',
      accepting(z.object({ ids: z.array(z.string()).max(BATCH) }), ({ ids }) => {
        for (const id of ids) records.delete(id);
      }),
    );
}
