import { appendFileSync, existsSync, readFileSync } from 'node:fs';

import { replaceFile } from '../json-file';

/** A map that outlives a restart. Each change appends one line, so a save costs the same however large it grows. */
export class Journal<Value> {
  readonly #entries = new Map<string, Value>();

  constructor(private readonly path: string) {
    // What follows the last line break is empty, or a line that a crash cut short.
    const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n').slice(0, -1) : [];
    for (const line of lines) this.#apply(...(JSON.parse(line) as [string, Value | null]));
    replaceFile(path, [...this.#entries].map((entry) => `${JSON.stringify(entry)}\n`).join(''));
  }

  get(key: string): Value | undefined {
    return this.#entries.get(key);
  }

  /** Oldest first. */
  values(): Value[] {
    return [...this.#entries.values()];
  }

  /** Null removes the entry. */
  set(key: string, value: Value | null): void {
    this.#apply(key, value);
    appendFileSync(this.path, `${JSON.stringify([key, value])}\n`);
  }

  #apply(key: string, value: Value | null): void {
    if (value === null) this.#entries.delete(key);
    else this.#entries.set(key, value);
  }
}
