import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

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
  close: () => Promise<void>;
}

export async function startGateway(port: number): Promise<Gateway> {
  let mounts: { prefix: string; handler: Handler }[] = [];

  const fetch: Handler = (request, connection) => {
    const path = `${new URL(request.url).pathname}/`;
    const handler = mounts.find(({ prefix }) => path.startsWith(`${prefix}/`))?.handler;
    return handler
      ? handler(request, connection)
      : new Response('Nothing is served here yet.', { status: 503 });
  };

  const server = createServer({ keepAliveTimeout: 65_000 }, (incoming, outgoing) => {
    void answer(incoming, outgoing);
  });
  const answer = getRequestListener((request, connection) => fetch(request, connection as HttpBindings));

  return {
    url: `http://${LOOPBACK}:${await listen(server, port)}`,
    server,
    fetch,
    mount(prefix, handler) {
      mounts = [{ prefix, handler }, ...mounts].sort((a, b) => b.prefix.length - a.prefix.length);
    },
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
