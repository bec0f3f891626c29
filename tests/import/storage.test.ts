import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getBook } from '@bookstore/domain/api/catalogue';
import { coverWidths, thumbnailUrl } from '@bookstore/domain/covers';
import { moveCovers } from '@bookstore/sandbox/stand-ins/storage/move-covers';
import { uploadCovers } from '@bookstore/staff/covers/upload';
import { storage as vendor } from '@bookstore/vendors/storage/index';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { nextIsbn } from '../support/books';
import { startTestShop } from '../support/test-shop';

const shop = await startTestShop();
afterAll(shop.close);
const { settings } = shop.standIns.storage;
const connect = (changes = {}) => vendor.connect(vendor.settings.parse({ ...settings, ...changes }));
const storage = connect();

describe('Cloud Storage', () => {
  const name = 'books/Tõde ja õigus (1) 100%.epub';
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

  it('keeps a private object for whoever holds a live signed URL', async () => {
    expect(await storage.private.describe(name)).toBeNull();
    await storage.private.upload(name, new Blob([bytes]));
    expect(await storage.private.describe(name)).toMatchObject({ name, size: 256 });

    const url = await storage.private.signedUrl(name, 900);
    expect(new Uint8Array(await (await fetch(url)).arrayBuffer())).toEqual(bytes);
    const tail = await fetch(url, { headers: { range: 'bytes=250-' } });
    expect([tail.status, tail.headers.get('content-range')]).toEqual([206, 'bytes 250-255/256']);
    expect(tail.headers.get('access-control-allow-origin')).toBe('*');
    expect(new Uint8Array(await tail.arrayBuffer())).toEqual(bytes.slice(250));

    const refused = [
      url.split('?')[0]!,
      url.replace('Expires=900', 'Expires=901'),
      await storage.private.signedUrl(name, 0),
    ];
    expect(await Promise.all(refused.map(async (link) => (await fetch(link)).status))).toEqual([
      403, 403, 400,
    ]);
  });

  it('fails its probe with a wrong bucket or account', async () => {
    await vendor.probe(storage);
    await expect(vendor.probe(connect({ STORAGE_PRIVATE_BUCKET: 'other' }))).rejects.toMatchObject({
      status: 404,
    });
    const stranger = settings.STORAGE_SERVICE_ACCOUNT!.replace('shop@', 'other@');
    await expect(vendor.probe(connect({ STORAGE_SERVICE_ACCOUNT: stranger }))).rejects.toMatchObject({
      status: 400,
    });
  });
});

describe('covers', () => {
  const picture = (background: string) =>
    sharp({ create: { width: 1200, height: 1800, channels: 3, background } })
      .jpeg()
      .toBuffer();
  const coverOf = async (id: string) => (await shop.guest.call(getBook, { params: { id } })).coverUrl;
  const widthAt = async (url: string) =>
    (await sharp(await (await fetch(url)).arrayBuffer()).metadata()).width;

  it('go up by ISBN with thumbnails, and only when new or changed', async () => {
    const [first, second, third] = [await shop.addBook(), await shop.addBook(), await shop.addBook()];
    const folder = join(shop.folder, 'covers');
    mkdirSync(join(folder, 'spring'), { recursive: true });
    const files = {
      [`${first.isbn}.JPG`]: await picture('red'),
      [`spring/Kevade_${second.isbn.replace(/^979/, '979-')}.jpeg`]: await picture('green'),
      [`${third.isbn}.png`]: 'not a picture',
      [`${nextIsbn()}.jpg`]: await picture('blue'),
      'logo.jpg': await picture('blue'),
      '.DS_Store': '',
    };
    for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);

    shop.faults.storage = { kind: 'nonsense' };
    await expect(uploadCovers(shop.db, storage, folder)).rejects.toThrow('Cloud Storage');
    expect(await coverOf(first.id)).toBeNull();
    shop.faults.storage = null;

    const { code, stdout } = await shop.bookstore('covers', 'upload', folder, '--json');
    expect({ code, ...JSON.parse(stdout) }).toMatchObject({
      code: 1,
      uploaded: 2,
      refused: ['not a whole picture', 'No book has', 'no valid ISBN'].map((reason) => ({
        reason: expect.stringContaining(reason),
      })),
    });
    const cover = (await coverOf(first.id))!;
    expect({ full: await widthAt(cover), thumbnail: await widthAt(thumbnailUrl(cover)) }).toEqual(
      coverWidths,
    );

    writeFileSync(join(folder, `${first.isbn}.JPG`), await picture('black'));
    expect(await uploadCovers(shop.db, storage, folder)).toMatchObject({ uploaded: 1, unchanged: 1 });
    expect(await coverOf(first.id)).not.toBe(cover);
  });

  it('follow a sandbox to its next port', async () => {
    const here = storage.public.url('covers/a.webp');
    const uploaded = await shop.addBook({ coverUrl: here.replace(shop.url, 'http://127.0.0.1:1') });
    const suppliers = await shop.addBook({ coverUrl: 'https://covers.example/a.jpg' });
    await moveCovers(shop.databaseUrl, settings.STORAGE_URL!);
    expect([await coverOf(uploaded.id), await coverOf(suppliers.id)]).toEqual([here, suppliers.coverUrl]);
  });
});
