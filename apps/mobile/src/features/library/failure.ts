import { hasCode } from '@/api/error';
import { DownloadError } from '@/platform/files-contract';

/** Which words a failed download gets. */
export function failureOf(error: unknown): 'offline' | 'noSpace' | 'other' {
  if (hasCode(error, 'offline')) return 'offline';
  return error instanceof DownloadError && error.reason === 'no_space' ? 'noSpace' : 'other';
}
