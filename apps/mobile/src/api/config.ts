import { baseUrl } from '@bookstore/domain/base-url';
import { z } from 'zod';

import { readConfig } from '@/platform/config-source';

const configSchema = z.object({
  supabaseUrl: baseUrl,
  /** For an API that is not an edge function of the same Supabase project. */
  apiUrl: baseUrl.optional(),
  publishableKey: z.string().min(1),
  /** Where the web app is served. Shared links point there. */
  webUrl: baseUrl.optional(),
  mapboxToken: z.string().optional(),
  /** The shop runs on stand-ins. */
  sandbox: z.boolean().default(false),
  /** What a browser buys e-books from, since it has no app store. Only a shop on stand-ins has one. */
  storeUrl: z.string().optional(),
});

type Config = z.output<typeof configSchema>;

let config: Config | undefined;

export async function loadConfig(): Promise<void> {
  config = configSchema.parse(await readConfig());
}

export function getConfig(): Config {
  if (!config) throw new Error('The settings are read before the first screen');
  return config;
}

export function apiUrl(path: string): string {
  const { apiUrl, supabaseUrl } = getConfig();
  return (apiUrl ?? `${supabaseUrl}/functions/v1/api`) + path;
}

export function webLink(path: string): string {
  const { webUrl, supabaseUrl } = getConfig();
  return (webUrl ?? supabaseUrl) + path;
}
