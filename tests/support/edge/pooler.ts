import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { freePort, isListening } from '@bookstore/sandbox/net/listen';

export interface Pooler {
  process: ChildProcess;
  /** The same connection string, through the pooler. */
  through: (url: string) => string;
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
  const lines = [
    '[databases]',
    `postgres = host=${database.hostname} port=${database.port}`,
    '[pgbouncer]',
    `listen_addr = 127.0.0.1`,
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = scram-sha-256',
    `auth_file = ${users}`,
    'pool_mode = transaction',
    'server_reset_query_always = 1',
    'server_round_robin = 1',
    'server_login_retry = 1',
  ];
  writeFileSync(config, lines.join('\n'));

  const env = { PATH: `${process.env.PATH}${delimiter}/usr/sbin` };
  const asUser = process.getuid?.() === 0 ? ['--user', 'nobody'] : [];
  const child = spawn('pgbouncer', [...asUser, config], { env, stdio: 'ignore' });
  process.once('exit', () => child.kill('SIGKILL'));
  await once(child, 'spawn');
  while (!(await isListening(port))) {
    if (child.exitCode !== null) throw new Error('PgBouncer did not start.');
    await sleep(10);
  }
  return { process: child, through: (url) => Object.assign(new URL(url), { port }).href };
}
