import type { FileLink } from '@bookstore/domain/api/library';
import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { type DownloadControls, DownloadError, type Files } from './files-contract';

// A Blob from IndexedDB stays on disk, and a slice of it reads only that range.
const store = createStore('bookstore-files', 'files');

async function fetchChecked(link: FileLink, { signal, onProgress }: DownloadControls): Promise<Blob> {
  const response = await fetch(link.url, { signal, cache: 'no-store' });
  if (!response.ok) throw DownloadError.forStatus(response.status);

  const hash = md5.create();
  let received = 0;
  const meter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, next) {
      hash.update(chunk);
      onProgress((received += chunk.length) / link.sizeBytes);
      next.enqueue(chunk);
    },
  });
  const blob = await new Response(response.body?.pipeThrough(meter)).blob();
  if (bytesToHex(hash.digest()) !== link.md5) throw new DownloadError('broken');
  return blob;
}

export const files: Files = {
  async download(name, link, controls) {
    try {
      await set(name, await fetchChecked(link, controls), store);
    } catch (cause) {
      if (cause instanceof DownloadError) throw cause;
      const isFull = cause instanceof DOMException && cause.name === 'QuotaExceededError';
      throw new DownloadError(isFull ? 'no_space' : 'broken', cause);
    }
  },

  async open(name) {
    const blob = await get<Blob>(name, store);
    if (!blob) return null;
    return {
      size: blob.size,
      read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: () => undefined,
    };
  },

  async removeStartingWith(prefix) {
    const names = await keys<string>(store);
    await delMany(
      names.filter((name) => name.startsWith(prefix)),
      store,
    );
  },
};
