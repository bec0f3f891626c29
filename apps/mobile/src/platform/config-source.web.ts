import { ApiError } from '@/api/error';
import { stored } from '@/storage/stored';
import { z } from 'zod';

const lastSeen = stored({
  scope: 'device',
  key: 'config',
  schema: z.looseObject({}).nullable(),
  initial: null,
});

async function download(): Promise<unknown> {
  try {
    const response = await fetch('/config.json');
    const config = { webUrl: location.origin, ...((await response.json()) as object) };
    lastSeen.set(config);
    return config;
  } catch (cause) {
    throw new ApiError('offline', { cause });
  }
}

/** One web build serves any shop. A returning visitor starts on the last settings, without waiting. */
export function readConfig(): Promise<unknown> {
  const known = lastSeen.get();
  const latest = download();
  if (!known) return latest;
  latest.then(
    (config) => JSON.stringify(config) !== JSON.stringify(known) && location.reload(),
    // Offline, the last settings are all there is.
    () => undefined,
  );
  return Promise.resolve(known);
}
