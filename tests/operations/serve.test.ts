import { appendFileSync, cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getBook } from '@bookstore/domain/api/catalogue';
import { API_PATH } from '@bookstore/domain/hosting';
import { withClient } from '@bookstore/sandbox/database/client';
import { startPostgres } from '@bookstore/sandbox/database/postgres';
import { isListening } from '@bookstore/sandbox/net/listen';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createCaller } from '../support/caller';
import { runBookstore, startBookstore } from '../support/command';
import { templateFolder } from '../support/template';
import { startTestShop } from '../support/test-shop';

const template = await templateFolder('empty');
const shop = await startTestShop({ template });
afterAll(shop.close);

const SERVE = ['serve', '--port', '0', '--no-web', '--no-jobs'];

async function serve(settings?: Record<string, string>) {
  shop.share({ ...shop.settings, ...settings });
  const server = await startBookstore([...SERVE, '--data', shop.folder]);
  shop.share(shop.settings);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return { ...server, guest: createCaller(server.url + API_PATH, shop.databaseUrl) };
}

test('serve lists everything that is wrong with its settings at once', async () => {
  const env = {
    DATABASE_URL: 'mysql://db',
    SUPABASE_PUBLISHABLE_KEY: 'sb_secret_hunter2',
    MAPBOX_TOKEN: 'sk.hunter2',
  };
  const { code, stderr } = await runBookstore(SERVE, { env });
  expect(code).toBe(1);
  for (const name of [...Object.keys(env), 'PUBLIC_URL', 'ADYEN_API_KEY', 'STORAGE_PRIVATE_BUCKET']) {
    expect(stderr.match(new RegExp(`^  ${name}: `, 'gm'))).toHaveLength(1);
  }
  expect(stderr).not.toContain('hunter2');
});

test("serve refuses a sandbox's secrets", async () => {
  const { code, stderr } = await runBookstore(SERVE, { env: { ...shop.settings, SANDBOX: undefined } });
  expect(code).toBe(1);
  for (const name of ['SUPABASE_JWT_SECRET', 'JOBS_SECRET', 'ADYEN_URL', 'ADYEN_API_KEY']) {
    expect(stderr).toContain(`${name}: belongs to a sandbox`);
  }
});

test('serve logs JSON with nothing personal, and finishes its requests before it stops', async () => {
  const server = await serve({ PUBLIC_URL: 'https://books.example' });
  expect(await (await fetch(`${server.url}/config.json`)).json()).toMatchObject({
    supabaseUrl: shop.url,
    apiUrl: `https://books.example${API_PATH}`,
  });

  const { token, email } = await shop.signUp();
  await server.guest.fetch(`/search?q=${email}`, { headers: { authorization: `Bearer ${token}` } });

  const [reply, exitCode] = await withClient(shop.databaseUrl, async (client) => {
    await client.query('begin; lock shop.feedback');
    const inFlight = server.guest.fetch('/feedback', {
      method: 'POST',
      body: '{"topic":"app","text":"Private words"}',
    });
    await expect.poll(() => shop.sql(`select from pg_locks where not granted`)).toHaveLength(1);
    const stopping = server.stop();
    await expect.poll(() => isListening(Number(new URL(server.url).port))).toBe(false);
    await client.query('commit');
    return Promise.all([inFlight, stopping]);
  });
  expect([reply.ok, exitCode]).toEqual([true, 0]);

  const lines = server
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ route: 'POST /feedback', requestId: reply.headers.get('x-request-id') }),
  );
  expect(lines).toContainEqual(expect.objectContaining({ route: 'GET /search', status: 200 }));
  for (const secret of [email, token, 'Private words', 'sandbox_'])
    expect(server.output()).not.toContain(secret);
});

test('the catalogue can be read from a streaming replica', async () => {
  const cluster = join(shop.folder, 'replica');
  cpSync(join(template, 'postgres'), cluster, { recursive: true });
  writeFileSync(join(cluster, 'standby.signal'), '');
  appendFileSync(join(cluster, 'postgresql.auto.conf'), `primary_conninfo = '${shop.superuserUrl}'\n`);
  const replica = await startPostgres(cluster, { disposable: true });
  onTestFinished(replica.stop);

  const CATALOGUE_DATABASE_URL = Object.assign(new URL(shop.settings.CATALOGUE_DATABASE_URL!), {
    port: replica.port,
  }).href;
  const { guest } = await serve({ CATALOGUE_DATABASE_URL });
  const { id } = await shop.addBook({ title: 'Kevade' });
  await expect.poll(() => guest.call(getBook, { params: { id } })).toMatchObject({ title: 'Kevade' });
  for (const path of ['/home', '/search?q=kevade', '/sale', '/discover', '/stores']) {
    expect((await guest.fetch(path)).status, path).toBe(200);
  }

  await replica.stop();
  expect(await guest.refusal(getBook, { params: { id } })).toMatchObject({ code: 'try_later' });
});

test('doctor passes a sound shop, and names what is broken', async () => {
  expect(await shop.bookstore('doctor')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('ok      Adyen'),
  });

  Object.assign(shop.faults, { adyen: { kind: 'down' }, storage: { kind: 'nonsense' } });
  onTestFinished(() => void Object.assign(shop.faults, { adyen: null, storage: null }));
  const { code, stdout } = await shop.bookstore('doctor', '--json');
  const failed = JSON.parse(stdout).filter(({ fault }: { fault: unknown }) => fault);
  expect([code, failed.map(({ name }: { name: string }) => name)]).toEqual([1, ['Adyen', 'Cloud Storage']]);
});

test('an older program refuses a newer database', async () => {
  await shop.sql(`insert into supabase_migrations.schema_migrations (version) values ('29990101000000')`);
  const env = { DATABASE_URL: shop.databaseUrl };
  const outcomes = await Promise.all([
    shop.bookstore(...SERVE),
    runBookstore(['migrate'], { env }),
    runBookstore(['export'], { env }),
  ]);
  const stderr =
    'The database is newer than this program (it has migration 29990101000000); upgrade bookstore.\n';
  expect(outcomes).toEqual(Array(3).fill({ code: 1, stdout: '', stderr }));
});
