import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { selfSigned } from '@bookstore/sandbox/net/certificate';
import { freePort, isListening } from '@bookstore/sandbox/net/listen';
import { execa } from 'execa';

export interface Pooler {
  process: ChildProcess;
  /** The same connection string, through the pooler. */
  through: (url: string) => string;
  certificate: string;
}

/** PgBouncer in transaction mode, wiping each session after every transaction, so that leaning on one shows. */
export async function startPooler(folder: string, databaseUrl: string): Promise<Pooler> {
  const database = new URL(databaseUrl);
  const port = await freePort();
  const [users, config] = [join(folder, 'pooler-users.txt'), join(folder, 'pooler.ini')];
  writeFileSync(
    users,
    ['postgres', 'shop_catalogue'].map((role) => `"${role}" "${database.password}"\n`).join(''),
  );
  const { key, cert } = await selfSigned('127.0.0.1');
  const identity = join(folder, 'pooler.pem');
  writeFileSync(identity, `${key}\n${cert}`);
  const lines = [
    '[databases]',
    `postgres = host=${database.hostname} port=${database.port}`,
    '[pgbouncer]',
    `listen_addr = 127.0.0.1`,
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = scram-sha-256',
    `auth_file = ${users}`,
    'client_tls_sslmode = require',
    `client_tls_key_file = ${identity}`,
    `client_tls_cert_file = ${identity}`,
    'pool_mode = transaction',
    'server_reset_query_always = 1',
    'server_round_robin = 1',
    'server_login_retry = 1',
  ];
  writeFileSync(config, lines.join('\n'));

  const env = { PATH: `${process.env.PATH}${delimiter}/usr/sbin` };
  if (process.getuid?.() === 0) chmodSync(folder, 0o711);
  const asUser = process.getuid?.() === 0 ? ['--user', 'nobody'] : [];
  const child = execa('pgbouncer', [...asUser, config], {
    env,
    stdio: 'ignore',
    reject: false,
    killSignal: 'SIGKILL',
  });
  await once(child, 'spawn');
  while (!(await isListening(port))) {
    if (child.exitCode !== null) throw new Error('PgBouncer did not start.');
    await sleep(10);
  }
  return {
    process: child,
    certificate: cert,
    through: (url) => Object.assign(new URL(url), { port }).href,
  };
}
