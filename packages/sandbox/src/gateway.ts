import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6 } from 'node:net';

import { getRequestListener, type HttpBindings } from '@hono/node-server';

import { listen, LOOPBACK } from './net/listen';

/** A Hono app's `fetch` fits. It sees the whole path, prefix included. */
export type Handler = (request: Request, connection: HttpBindings) => Response | Promise<Response>;

/** The one port behind which Auth, the API, the stand-ins and the app all answer. */
export interface Gateway {
  url: string;
  server: Server;
  fetch: Handler;
  /** Sends `prefix` and everything under it to `handler`. The longest prefix wins. */
  mount: (prefix: string, handler: Handler) => void;
  /** Stops listening, and waits for the requests in hand. */
  drain: () => Promise<void>;
  close: () => Promise<void>;
}

const IDLE_SWEEP_MS = 50;

export async function closeNow(server: Server): Promise<void> {
  const closed = once(server.close(), 'close');
  server.closeAllConnections();
  await closed;
}

export async function startGateway(port: number, host = LOOPBACK): Promise<Gateway> {
  let mounts: { prefix: string; handler: Handler }[] = [];

  const fetch: Handler = (request, connection) => {
    const path = `${new URL(request.url).pathname}/`;
    const handler = mounts.find(({ prefix }) => path.startsWith(`${prefix}/`))?.handler;
    return handler ? handler(request, connection) : new Response('Not found', { status: 404 });
  };

  // Longer than a load balancer keeps an idle connection, so that it never reuses one as we close it.
  const server = createServer({ keepAliveTimeout: 65_000 }, (incoming, outgoing) => {
    void answer(incoming, outgoing);
  });
  const answer = getRequestListener((request, connection) => fetch(request, connection as HttpBindings));

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${await listen(server, port, host)}`,
    server,
    fetch,
    mount(prefix, handler) {
      mounts = [{ prefix, handler }, ...mounts].sort((a, b) => b.prefix.length - a.prefix.length);
    },
    async drain() {
      // Node closes only the connections that are idle now, and would keep the others alive for more requests.
      server.prependListener('request', (_incoming, outgoing) => outgoing.setHeader('connection', 'close'));
      const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
      await once(server.close(), 'close').finally(() => clearInterval(sweep));
    },
    close: () => closeNow(server),
  };
}
