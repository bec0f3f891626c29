import { type Environment, parseSettings } from '@bookstore/vendors/settings';
import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const databaseUrl = z.url({ protocol: /^postgres(ql)?$/ });

export const settingsSchema = z.object({
  DATABASE_URL: databaseUrl,
  /** Signs in as `shop_catalogue`, on the primary or on a read replica. */
  CATALOGUE_DATABASE_URL: databaseUrl,
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SUPABASE_URL: address,
  SUPABASE_PUBLISHABLE_KEY: z.string(),
  /** Only for an Auth server that signs with a shared secret. Otherwise its JWKS is used. */
  SUPABASE_JWT_SECRET: z.string().min(32).optional(),
  /** Where the web app is: links in e-mails and the return from the payment page lead there. */
  PUBLIC_URL: address,
  JOBS_SECRET: z.string().min(32),
  SANDBOX: z.stringbool().default(false),
});

export type Settings = z.infer<typeof settingsSchema> & {
  /** Each vendor reads its own variables from here. */
  env: Environment;
};

export function readSettings(env: Environment): Settings {
  return { ...parseSettings(settingsSchema, env), env };
}

/** For staff commands, which mostly need the database alone: each variable is checked when it is first read. */
export function readSettingsOnUse(given: Environment): Settings {
  const env = { CATALOGUE_DATABASE_URL: given.DATABASE_URL, ...given };
  const getters = Object.entries(settingsSchema.shape).map(([name, schema]) => [
    name,
    { get: () => parseSettings(z.object({ [name]: schema }), env)[name] },
  ]);
  return Object.defineProperties({ env }, Object.fromEntries(getters) as PropertyDescriptorMap) as never;
}
