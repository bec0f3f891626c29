import type { Context } from 'hono';

import type { Shop } from '../shop';
import { callerAddress } from './address';

/** What a host passes to `app.fetch` beside the request. */
export interface Connection {
  peerAddress?: string;
}

export function bearerToken(context: Context): string | undefined {
  return /^Bearer (.+)$/i.exec(context.req.header('authorization') ?? '')?.[1];
}

/** The signed-in customer, or null with no token. A token that is present must be good. */
export async function customerOf(context: Context, shop: Shop): Promise<string | null> {
  const token = bearerToken(context);
  return token ? shop.readToken(token) : null;
}

/** Many customers of one carrier may share an address, so it counts only for those who are not signed in. */
export function addressOf(context: Context, { settings }: Shop): string {
  const peer = (context.env as Connection | undefined)?.peerAddress;
  return callerAddress(peer, (name) => context.req.header(name), settings);
}
