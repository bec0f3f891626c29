import { baseUrl } from '@bookstore/domain/base-url';
import { type Environment, parseSettings, SettingsError } from '@bookstore/vendors/settings';
import { vendorsInUse } from '@bookstore/vendors/vendors';
import { decodeJwt } from 'jose';
import { z } from 'zod';

const databaseUrl = z.url({ protocol: /^postgres(ql)?$/ });
const secret = z.string().min(32);

/** Supabase's older keys, which self-hosted projects still have, are JWTs that differ only in their role. */
function isSecretKey(key: string): boolean {
  return z.jwt().safeParse(key).success ? decodeJwt(key).role !== 'anon' : key.startsWith('sb_secret_');
}

export const settingsSchema = z.object({
  DATABASE_URL: databaseUrl,
  /** Signs in as `shop_catalogue`, on the primary or on a read replica. */
  CATALOGUE_DATABASE_URL: databaseUrl,
  /** The PEM certificate that the database's own is signed with. With it, connections use TLS. */
  DATABASE_CA: z.string().includes('BEGIN CERTIFICATE').optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SUPABASE_URL: baseUrl,
  SUPABASE_PUBLISHABLE_KEY: z
    .string()
    .refine((key) => !isSecretKey(key), 'is a secret key, and this one is shown to everyone'),
  /** Only for an Auth server that signs with a shared secret. Otherwise its JWKS is used. */
  SUPABASE_JWT_SECRET: secret.optional(),
  /** Where the web app is: links in e-mails and the return from the payment page lead there. */
  PUBLIC_URL: baseUrl,
  JOBS_SECRET: secret.optional(),
  METRICS_TOKEN: secret.optional(),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'expected a version such as 1.4.0')
    .optional(),
  CLIENT_ADDRESS_HEADER: z
    .string()
    .regex(/^[\w-]+$/, 'expected the name of a header')
    .optional(),
  PROXY_HOPS: z.coerce.number().int().min(1).default(1),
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

function faultsIn(schema: z.ZodType, env: Environment): string[] {
  try {
    parseSettings(schema, env);
    return [];
  } catch (error) {
    if (error instanceof SettingsError) return error.faults;
    throw error;
  }
}

/** The sandbox marks its keys and addresses with this word. Vendors' own test systems are on HTTPS. */
function isSandboxValue(name: string, value = ''): boolean {
  if (name === 'SANDBOX') return z.stringbool().safeParse(value).data ?? false;
  return /sandbox/i.test(value) && !value.startsWith('https://');
}

interface ServerNeeds {
  /** What this kind of server needs besides. */
  also: z.ZodObject;
  allowSandbox?: boolean;
}

/** For a server: checks its own settings and every vendor's, and reports all that is wrong at once. */
export function readServerSettings(env: Environment, { also, allowSandbox }: ServerNeeds): Settings {
  const schemas = [settingsSchema, also, ...vendorsInUse(env).map(([, vendor]) => vendor.settings)];
  const names = allowSandbox ? [] : schemas.flatMap((schema) => Object.keys(schema.shape));
  const faults = [
    ...schemas.flatMap((schema) => faultsIn(schema, env)),
    ...names.filter((name) => isSandboxValue(name, env[name])).map((name) => `${name}: belongs to a sandbox`),
  ];
  if (faults.length > 0) throw new SettingsError([...new Set(faults)]);
  return readSettings(env);
}
