/** Where Supabase puts a function named `api`. Every other host uses the same path. */
export const API_PATH = '/functions/v1/api';

/** Says why a program must not touch a database that a later release has migrated, if one has. */
export function newerDatabaseMessage(applied: string[], known: string[]): string | undefined {
  const newer = applied.find((version) => known.every((ours) => ours < version));
  return newer && `The database is newer than this program (it has migration ${newer}); upgrade bookstore.`;
}
