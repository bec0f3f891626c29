import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { DownloadError, type Files } from './files-contract';

/** Filling the disk to the last byte would stop the app from saving a reading position. */
const SPARE_BYTES = 10 * 1024 * 1024;

function folder(): Directory {
  const directory = new Directory(Paths.document, 'books');
  directory.create({ idempotent: true });
  return directory;
}

/** The module reports every failure alike, with the HTTP status in its message. */
function explain(cause: unknown, bytesLeft: number): DownloadError {
  const status = /response has status:? (\d+)/.exec(String(cause))?.[1];
  if (status) return DownloadError.forStatus(Number(status), cause);
  return new DownloadError(Paths.availableDiskSpace < bytesLeft + SPARE_BYTES ? 'no_space' : 'broken', cause);
}

export const files: Files = {
  async download(name, { url, sizeBytes, md5 }, { signal, onProgress }) {
    if (Paths.availableDiskSpace < sizeBytes + SPARE_BYTES) throw new DownloadError('no_space');
    const partFile = (): File => new File(folder(), `${name}.part`);
    try {
      const part = await File.downloadFileAsync(url, partFile(), {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten / sizeBytes),
      }).catch((cause: unknown) => {
        throw explain(cause, sizeBytes - (partFile().exists ? partFile().size : 0));
      });
      if (part.md5 !== md5) throw new DownloadError('broken');
      await part.move(new File(folder(), name), { overwrite: true });
    } finally {
      if (partFile().exists) partFile().delete();
    }
  },

  open(name) {
    const file = new File(folder(), name);
    if (!file.exists) return Promise.resolve(null);
    const handle = file.open(FileMode.ReadOnly);
    return Promise.resolve({
      size: file.size,
      read(offset, length) {
        handle.offset = offset;
        return Promise.resolve(handle.readBytes(length));
      },
      close: () => handle.close(),
    });
  },

  removeStartingWith(prefix) {
    for (const file of folder().list()) if (file.name.startsWith(prefix)) file.delete();
    return Promise.resolve();
  },
};
