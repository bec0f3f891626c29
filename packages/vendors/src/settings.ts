import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {
  override name = 'SettingsError';

  constructor(readonly faults: string[]) {
    super(['These settings need mending:', ...faults].join('\n  '));
  }
}

/** Reads environment variables. An empty one counts as not set. */
export function parseSettings<Settings>(schema: z.ZodType<Settings>, env: Environment): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given, {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });
  if (result.success) return result.data;
  throw new SettingsError(result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`));
}
