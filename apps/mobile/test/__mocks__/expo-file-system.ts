import { createHash } from 'node:crypto';

import { Platform } from 'react-native';

interface Download {
  signal?: AbortSignal;
  onProgress?: (progress: { bytesWritten: number; totalBytes: number }) => void;
}

/** The phone's disk. `answer` gives a download's body or HTTP status, and may take its time. */
export const disk = {
  root: 'file:///A',
  freeBytes: 0,
  files: new Map<string, Uint8Array>(),
  answer: (_url: string, _download: Download): Uint8Array | number | Promise<Uint8Array | number> => 404,
  reset() {
    Object.assign(disk, { root: 'file:///A', freeBytes: 1e9, files: new Map(), answer: () => 404 });
  },
};
disk.reset();

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.split('/').pop()!;
  }
}

export class File extends Entry {
  static async downloadFileAsync(url: string, file: File, download: Download) {
    const body = await new Promise<Uint8Array | number>((resolve, reject) => {
      const abort = () =>
        reject(Object.assign(new Error('The operation was aborted.'), { name: 'AbortError' }));
      if (download.signal?.aborted) return abort();
      download.signal?.addEventListener('abort', abort);
      Promise.resolve(disk.answer(url, download)).then(resolve, reject);
    });
    if (typeof body === 'number') {
      throw new Error(
        `Unable to download a file: response has status${Platform.OS === 'ios' ? '' : ':'} ${body}`,
      );
    }
    disk.files.set(file.uri, body);
    return new File(file.uri);
  }

  private get bytes() {
    const bytes = disk.files.get(this.uri);
    if (!bytes) throw new Error('path does not exist');
    return bytes;
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return this.bytes.length;
  }

  get md5() {
    return createHash('md5').update(this.bytes).digest('hex');
  }

  write(content: string | Uint8Array) {
    disk.files.set(this.uri, Buffer.from(content));
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('path does not exist');
  }

  async move(to: File) {
    to.write(this.bytes);
    this.delete();
    this.uri = to.uri;
  }

  open() {
    const { bytes } = this;
    const handle = {
      offset: 0,
      readBytes: (length: number) => bytes.slice(handle.offset, (handle.offset += length)),
      close: () => undefined,
    };
    return handle;
  }
}

export class Directory extends Entry {
  create() {}

  list() {
    return [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  get document() {
    return new Directory(disk.root, 'Documents');
  },
  get cache() {
    return new Directory(disk.root, 'Caches');
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
