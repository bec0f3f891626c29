import { once } from 'node:events';
import { join } from 'node:path';

import type { Log } from '@bookstore/api/log';
import type { LocalShop } from '@bookstore/cli/host/local-shop';
import { writeSupabaseProject } from '@bookstore/cli/site/bundle';
import { API_PATH } from '@bookstore/domain/hosting';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { createProxyServer } from 'httpxy';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT } from 'jose';

import { runFunction } from './deno';
import { startPooler } from './pooler';

export interface EdgeHost {
  pid: number;
  /** Calls the function as pg_cron does, and says whether work is left. */
  wakeJobs: () => Promise<boolean>;
  close: () => Promise<unknown>;
}

/** Publishes a signing key as hosted Auth does, and gives a way to sign the local Auth's tokens with it. */
async function signAsHostedAuth(shop: LocalShop): Promise<(token: string) => Promise<string>> {
  const header = { alg: 'ES256', kid: crypto.randomUUID() };
  const { publicKey, privateKey } = await generateKeyPair(header.alg);
  const keys = [{ ...(await exportJWK(publicKey)), ...header }];
  shop.gateway.mount('/auth/v1/.well-known/jwks.json', () => Response.json({ keys }));

  const sharedSecret = new TextEncoder().encode(shop.settings.SUPABASE_JWT_SECRET);
  return (token) =>
    jwtVerify(token, sharedSecret).then(
      ({ payload }) => new SignJWT(payload).setProtectedHeader(header).sign(privateKey),
      () => token,
    );
}

/** Puts the bundled function in the place of a shop's own API: on Deno, behind a pooler, with no shared secret. */
export async function moveToEdge(shop: LocalShop, folder: string, log: Log): Promise<EdgeHost> {
  const project = join(folder, 'supabase');
  await writeSupabaseProject(project, shop.api.settings);
  const pooler = await startPooler(folder, shop.databaseUrl);
  const signAgain = await signAsHostedAuth(shop);

  const { SUPABASE_JWT_SECRET, SUPABASE_PUBLISHABLE_KEY, ...secrets } = shop.settings;
  const env = {
    ...secrets,
    DATABASE_CA: pooler.certificate,
    DATABASE_URL: pooler.through(shop.databaseUrl),
    CATALOGUE_DATABASE_URL: pooler.through(shop.api.settings.CATALOGUE_DATABASE_URL),
  };
  const running = await runFunction(join(project, 'functions', 'api', 'index.js'), env, (line) => {
    const { event, error, ...fields } = line.startsWith('{')
      ? JSON.parse(line)
      : { event: 'deno', error: line };
    log.error(event, error, fields);
  });

  const proxy = createProxyServer({ target: `http://127.0.0.1:${running.port}` });
  shop.gateway.mount(API_PATH, async (_request, { incoming, outgoing }) => {
    const { headers, socket, url = '' } = incoming;
    const token = /^Bearer (.+)$/.exec(headers.authorization ?? '')?.[1];
    if (token) headers.authorization = `Bearer ${await signAgain(token)}`;
    headers['cf-connecting-ip'] = socket.remoteAddress;
    incoming.url = url.replace('/functions/v1', '');
    await proxy.web(incoming, outgoing);
    return RESPONSE_ALREADY_SENT;
  });

  return {
    pid: running.process.pid!,
    async wakeJobs() {
      const headers = { authorization: `Bearer ${secrets.JOBS_SECRET}` };
      const response = await fetch(`${shop.url}${API_PATH}/jobs/run`, { method: 'POST', headers });
      if (!response.ok) throw new Error(`Waking the jobs gave ${response.status}: ${await response.text()}`);
      return (await response.json()).hasMore;
    },
    close: () =>
      Promise.all([running, pooler].map(({ process }) => process.kill('SIGKILL') && once(process, 'exit'))),
  };
}
