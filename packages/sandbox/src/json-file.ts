import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

/** Reads a file that `writeJson` wrote. */
export function readJson<Value>(path: string): Value | undefined {
  return existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as Value) : undefined;
}

/** Writes in one step, so that a crash leaves either the old content or the new. It may hold keys. */
export function replaceFile(path: string, content: string | Uint8Array): void {
  writeFileSync(`${path}.new`, content, { mode: 0o600 });
  renameSync(`${path}.new`, path);
}

export const writeJson = (path: string, value: unknown): void => replaceFile(path, JSON.stringify(value));
