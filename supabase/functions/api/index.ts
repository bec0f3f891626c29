import { edgeFunction } from '@bookstore/api/hosts/edge';

declare const Deno: {
  env: { toObject: () => Record<string, string> };
  serve: (handler: (request: Request) => Promise<Response>) => void;
};

/** `bookstore bundle` writes this in. A function's secret may not start with SUPABASE_, and the key is public. */
declare const BUNDLED: { migrations: string[]; publishableKey: string };

const env = { SUPABASE_PUBLISHABLE_KEY: BUNDLED.publishableKey, ...Deno.env.toObject() };
Deno.serve(edgeFunction(env, BUNDLED.migrations));
