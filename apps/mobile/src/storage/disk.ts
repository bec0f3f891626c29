import { createMMKV, type MMKV } from 'react-native-mmkv';
import { z } from 'zod';

const disks = new Map<string, MMKV>();

/** The device's storage, or with an id, that account's. */
export function diskOf(accountId: string | null): MMKV {
  const id = accountId ? `account.${accountId}` : 'device';
  const disk = disks.get(id) ?? createMMKV({ id });
  disks.set(id, disk);
  return disk;
}

export interface Shape<Value> {
  schema: z.ZodType<Value>;
  /** Raise it when the shape changes, and give `migrate` to carry older values over. */
  version?: number;
  migrate?: (old: unknown, fromVersion: number) => unknown;
}

const envelope = z.object({ version: z.int(), value: z.unknown() });

export function encode(value: unknown, { version = 1 }: { version?: number } = {}): string {
  return JSON.stringify({ version, value });
}

/** Gives undefined for a value that is damaged, or that a newer version of the app wrote. */
export function decode<Value>(
  text: string,
  { schema, version = 1, migrate }: Shape<Value>,
): Value | undefined {
  try {
    const saved = envelope.parse(JSON.parse(text));
    if (saved.version > version) return undefined;
    return schema.parse(
      saved.version < version && migrate ? migrate(saved.value, saved.version) : saved.value,
    );
  } catch (error) {
    console.warn('Ignoring an unreadable stored value', error);
    return undefined;
  }
}
