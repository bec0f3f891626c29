import { hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { readJson, replaceFile, writeJson } from '../../json-file';

export const buckets = { public: 'sandbox-public', private: 'sandbox-private' };

export interface NewObject {
  bucket: string;
  name: string;
  contentType: string;
  cacheControl?: string;
}

export interface ObjectMetadata extends NewObject {
  size: string;
  md5Hash: string;
}

/** Objects on disk. A file is named by a hash, since an object's name may be long or hold any character. */
export class ObjectStore {
  constructor(private readonly folder: string) {}

  put(object: NewObject, bytes: Uint8Array): ObjectMetadata {
    const path = this.pathOf(object.bucket, object.name);
    const md5Hash = hash('md5', bytes, 'base64');
    const metadata = { ...object, size: String(bytes.length), md5Hash };
    replaceFile(path, bytes);
    writeJson(`${path}.json`, metadata);
    return metadata;
  }

  describe(bucket: string, name: string): ObjectMetadata | undefined {
    return readJson<ObjectMetadata>(`${this.pathOf(bucket, name)}.json`);
  }

  read({ bucket, name }: ObjectMetadata, range?: { start: number; end: number }): ReadableStream {
    return Readable.toWeb(createReadStream(this.pathOf(bucket, name), range)) as ReadableStream;
  }

  private pathOf(bucket: string, name: string): string {
    return join(this.folder, hash('sha256', `${bucket}/${name}`));
  }
}
