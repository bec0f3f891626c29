import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** A file of the real catalogues, e-books and barcodes, which are kept outside the repository. */
export function corpusPath(...parts: string[]): string {
  const { CORPUS_DIR, INIT_CWD = '.' } = process.env;
  if (!CORPUS_DIR) throw new Error('Set CORPUS_DIR to the folder of real data; see docs/testing.md.');
  const path = resolve(INIT_CWD, CORPUS_DIR, ...parts);
  if (!existsSync(path)) throw new Error(`The corpus has no ${path}.`);
  return path;
}
