import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';

import type { Handler } from '../gateway';

/** Cookies are shared between ports, so each shop's has a name of its own. */
export const offlineCookie = (shopUrl: string): string => `offline${new URL(shopUrl).port}=1`;

/** Hangs up on a browser whose offline switch is on. Webhooks and other browsers still get through. */
export function unlessOffline(shopUrl: string, handler: Handler): Handler {
  const cookie = offlineCookie(shopUrl);
  return (request, connection) => {
    const { incoming } = connection;
    if (!incoming.headers.cookie?.includes(cookie)) return handler(request, connection);
    incoming.socket.destroy();
    return RESPONSE_ALREADY_SENT;
  };
}
