import type { Context } from 'hono';

import type { Shop } from '../shop';

/** The signed-in customer, or null with no token. A token that is present must be good. */
export async function customerOf(context: Context, shop: Shop): Promise<string | null> {
  const token = /^Bearer (.+)$/i.exec(context.req.header('authorization') ?? '')?.[1];
  return token ? shop.readToken(token) : null;
}

/** The caller's network address, as the host passes it in. Many customers of one carrier may share it. */
export function addressOf(context: Context): string {
  return (context.env as { address?: string } | undefined)?.address ?? 'unknown';
}
