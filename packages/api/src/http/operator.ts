import type { Context } from 'hono';
import { timingSafeEqual } from 'hono/utils/buffer';

import { bearerToken } from './caller';
import { Refusal } from './refusal';

/** Lets through only the holder of `secret`. With no secret set, the endpoint does not exist. */
export async function requireSecret(context: Context, secret: string | undefined): Promise<void> {
  if (!secret) throw new Refusal('not_found');
  if (!(await timingSafeEqual(secret, bearerToken(context) ?? ''))) throw new Refusal('bad_signature');
}
