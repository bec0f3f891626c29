import type { FileLink } from '@bookstore/domain/api/library';

export interface OpenFile {
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => void;
}

export interface DownloadControls {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** The app's own files. They are known by name only: the folder's path changes when iOS updates an app. */
export interface Files {
  /** The name comes to exist only once the whole file has arrived and its hash matches. */
  download: (name: string, link: FileLink, controls: DownloadControls) => Promise<void>;
  /** Null when there is no such file. */
  open: (name: string) => Promise<OpenFile | null>;
  removeStartingWith: (prefix: string) => Promise<void>;
}

export class DownloadError extends Error {
  override readonly name = 'DownloadError';
  readonly reason: 'link_refused' | 'no_space' | 'broken';

  constructor(reason: DownloadError['reason'], cause?: unknown) {
    super(reason, { cause });
    this.reason = reason;
  }

  /** Cloud Storage answers 400 to an expired link, and 403 to a wrong one. */
  static forStatus(status: number, cause?: unknown): DownloadError {
    return new DownloadError(status === 400 || status === 403 ? 'link_refused' : 'broken', cause);
  }
}
