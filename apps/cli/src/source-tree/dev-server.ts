import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Gateway } from '@bookstore/sandbox/gateway';
import { freePort, isListening, LOOPBACK } from '@bookstore/sandbox/net/listen';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { createProxyServer } from 'httpxy';

import { expoCommand } from './web-build';

/** Serves the app from Metro, with fast refresh, on the shop's own port. The function it returns stops Metro. */
export async function startDevServer(gateway: Gateway): Promise<() => Promise<unknown>> {
  const port = await freePort();
  const [node, args, options] = expoCommand('start', '--localhost', '--port', String(port));
  const metro = spawn(node, ['--dns-result-order=ipv4first', ...args], {
    ...options,
    // Metro stops watching files when it thinks that it is in CI.
    env: { ...options.env, CI: undefined },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const ended = once(metro, 'exit');
  process.once('exit', () => metro.kill());
  while (!(await isListening(port))) {
    if (metro.exitCode !== null) throw new Error('Metro did not start; its own message is above.');
    await sleep(100);
  }

  const proxy = createProxyServer({ target: `http://${LOOPBACK}:${port}` });
  gateway.mount('', async (_request, { incoming, outgoing }) => {
    await proxy.web(incoming, outgoing);
    return RESPONSE_ALREADY_SENT;
  });
  gateway.server.on('upgrade', (incoming, socket, head) => {
    proxy.ws(incoming, socket as never, {}, head).catch(() => socket.destroy());
  });

  return () => {
    metro.kill();
    return ended;
  };
}
