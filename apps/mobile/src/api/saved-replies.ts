import { z } from 'zod';

import { decode, diskOf, encode } from '@/storage/disk';

/** In characters, for the device and for each account. A browser allows about five million in all. */
export const SAVED_REPLIES_LIMIT = 1_000_000;

const INDEX = 'replies';
/** Each saved reply's key and size, the most recently saved first. */
const indexShape = { schema: z.array(z.tuple([z.string(), z.int()])) };

// On web, a key cannot hold a backslash, which a query's hash can.
const keyOf = (hash: string): string => `reply.${hash.replaceAll('\\', '%5C')}`;

export function readReply<Reply>(
  owner: string | null,
  hash: string,
  schema: z.ZodType<Reply>,
): Reply | undefined {
  const text = diskOf(owner).getString(keyOf(hash));
  return text === undefined ? undefined : decode(text, { schema });
}

/** Keeps a reply for offline use, and drops the oldest ones that no longer fit. */
export function saveReply(owner: string | null, hash: string, reply: unknown): void {
  const disk = diskOf(owner);
  const key = keyOf(hash);
  const text = encode(reply);
  const older = (decode(disk.getString(INDEX) ?? encode([]), indexShape) ?? []).filter(
    ([other]) => other !== key,
  );
  const fits = text.length <= SAVED_REPLIES_LIMIT;

  let total = 0;
  const kept = (fits ? [[key, text.length] as const, ...older] : older).filter(([other, size]) => {
    total += size;
    if (total > SAVED_REPLIES_LIMIT) disk.remove(other);
    return total <= SAVED_REPLIES_LIMIT;
  });
  disk.set(INDEX, encode(kept));
  if (fits) disk.set(key, text);
  else disk.remove(key);
}
