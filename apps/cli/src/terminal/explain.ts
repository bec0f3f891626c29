import { messageOf } from '@bookstore/api/log';
import { z } from 'zod';

import { printable } from './output';

type SystemError = NodeJS.ErrnoException & { address?: string; port?: number; hostname?: string };

const notMigrated = (error: SystemError): string =>
  `The database is not ready (${error.message}); run "bookstore migrate".`;

/** By Node's or Postgres's error code. */
const WORDINGS: Record<string, (error: SystemError) => string> = {
  ENOENT: ({ path }) => `There is no file or folder ${path}.`,
  EACCES: ({ path, port }) => `You may not use ${path ?? `port ${port}`}.`,
  EISDIR: ({ path }) => `${path ?? 'That'} is a folder, not a file.`,
  ENOSPC: () => 'The disk is full.',
  ECONNREFUSED: ({ address, port }) =>
    `Nothing answers at ${address ? `${address}:${port}` : 'that address'}.`,
  ENOTFOUND: ({ hostname }) => `The host ${hostname} was not found.`,
  '3F000': notMigrated,
  '42P01': notMigrated,
};

/** What went wrong, in a sentence. BOOKSTORE_DEBUG=1 shows the stack instead. */
export function explain(error: unknown): string {
  if (error instanceof z.ZodError) return printable(z.prettifyError(error));
  const wording = WORDINGS[(error as SystemError | undefined)?.code ?? ''];
  return printable(wording ? wording(error as SystemError) : messageOf(error));
}
