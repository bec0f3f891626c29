import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

/** Reads a file that `writeJson` wrote. */
export function readJson<Value>(path: string): Value | undefined {
  return existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as Value) : undefined;
}

/** Replaces the file in one step, so that a crash leaves either the old value or the new. It may hold keys. */
export function writeJson(path: string, value: unknown): void {
  writeFileSync(`${path}.new`, JSON.stringify(value), { mode: 0o600 });
  renameSync(`${path}.new`, path);
}
