import { z } from 'zod';

import { stored, useStored } from '@/storage/stored';

/** "Languages I read", which is separate from the app's language. None chosen means all. */
export const readingLanguages = stored({
  scope: 'device',
  key: 'readingLanguages',
  schema: z.array(z.string()),
  initial: [],
});

/** Sorted, so that everyone with the same languages shares a cached reply. */
export function useLanguagesQuery(): { languages?: string } {
  return { languages: [...useStored(readingLanguages)].sort().join(',') || undefined };
}
