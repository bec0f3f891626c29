import { useSyncExternalStore } from 'react';
import type { MMKV } from 'react-native-mmkv';
import { z } from 'zod';

import { decode, diskOf, encode, type Shape } from './disk';

interface Definition<Value> extends Shape<Value> {
  /** An account's values are its own, and go when it signs out. A guest reads `initial` and saves nothing. */
  scope: 'device' | 'account';
  key: string;
  initial: NoInfer<Value>;
}

export interface Stored<Value> {
  get: () => Value;
  set: (value: Value) => void;
  update: (change: (value: Value) => Value) => void;
  subscribe: (listener: () => void) => () => void;
}

const listeners = new Map<string, Set<() => void>>();

function listen(name: string, listener: () => void): () => void {
  const set = listeners.get(name) ?? new Set();
  listeners.set(name, set.add(listener));
  return () => void set.delete(listener);
}

/** One typed value that outlives the app. It is checked against its schema whenever it is read from disk. */
export function stored<Value>(definition: Definition<Value>): Stored<Value> {
  const { scope, key, initial } = definition;
  const name = `${scope}.${key}`;
  // React needs the same object back until the value changes.
  let last: { text: string | undefined; value: Value } = { text: undefined, value: initial };

  function disk(): MMKV | undefined {
    if (scope === 'device') return diskOf(null);
    const account = storedAccount.get();
    return account ? diskOf(account.id) : undefined;
  }

  function get(): Value {
    const text = disk()?.getString(key);
    if (text !== last.text) {
      const value = text === undefined ? undefined : decode(text, definition);
      last = { text, value: value === undefined ? initial : value };
    }
    return last.value;
  }

  function set(value: Value): void {
    const text = encode(value, definition);
    disk()?.set(key, text);
    last = { text, value };
    listeners.get(name)?.forEach((listener) => listener());
  }

  function subscribe(listener: () => void): () => void {
    const stops = [
      listen(name, listener),
      ...(scope === 'account' ? [storedAccount.subscribe(listener)] : []),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return { get, set, update: (change) => set(change(get())), subscribe };
}

export function useStored<Value>({ get, subscribe }: Stored<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}

export interface Account {
  id: string;
  email: string;
}

/** Whose storage the `account` scope opens. Only the session sets it. */
export const storedAccount: Stored<Account | null> = stored({
  scope: 'device',
  key: 'account',
  schema: z.object({ id: z.string(), email: z.string() }).nullable(),
  initial: null,
});
