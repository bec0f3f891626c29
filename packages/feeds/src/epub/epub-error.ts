import { FeedError } from '../problems';

/** Why a file cannot be sold as an e-book. The message is for the member of staff who brought it. */
export class EpubError extends FeedError {
  override name = 'EpubError';

  constructor(
    readonly reason: 'not_an_epub' | 'damaged' | 'drm' | 'too_large',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
