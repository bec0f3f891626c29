import { MAX_EPUB_BYTES, MAX_EPUB_TEXT_BYTES } from '@bookstore/domain/ebooks';
import { EpubError } from '@bookstore/feeds/epub/epub-error';
import { APPLE_OPTIONS, openEpub } from '@bookstore/feeds/epub/open';
import { cutSample } from '@bookstore/feeds/epub/sample';
import fc from 'fast-check';
import { SaxesParser } from 'saxes';
import { describe, expect, test } from 'vitest';

import { type EpubParts, makeEpub, xhtml } from '../../packages/reader/test/make-epub';
import { aNovel, unpack } from './novel';

const filler = (word: string, count: number) => `<p>${`${word} `.repeat(10)}</p>`.repeat(count);

function encryption(algorithm: string, ...names: string[]): string {
  const entries = names.map(
    (name) =>
      `<EncryptedData><EncryptionMethod Algorithm="${algorithm}"/><CipherData><CipherReference URI="${name}"/></CipherData></EncryptedData>`,
  );
  return `<encryption>${entries.join('')}</encryption>`;
}

const open = async (bytes: Uint8Array | Promise<Uint8Array>) => openEpub(Buffer.from(await bytes));

async function sampleOf(parts: EpubParts) {
  const sample = await cutSample(await open(makeEpub(parts)));
  return unpack(sample!.bytes);
}

/** Each word with its path of child indexes, which is what a reading position is made of. Fails on broken XML. */
function placedWords(markup: string): string[] {
  const parser = new SaxesParser();
  const path = [0];
  const words: string[] = [];
  parser.on('opentag', () => path.push(0));
  parser.on('closetag', () => (path.pop(), (path[path.length - 1]! += 1)));
  parser.on('text', (text) => {
    for (const word of text.matchAll(/\S+/g)) words.push(`${path.join('/')}:${word.index} ${word[0]}`);
  });
  parser.write(markup).close();
  return words;
}

describe('checking a file', () => {
  const chapters = ['<p>One</p>', '<p>Two</p>'];
  const having = (files: EpubParts['files']) => makeEpub({ chapters, files });

  test.each([
    ['a PDF', () => Buffer.from('%PDF-1.7 and so on'), 'not_an_epub'],
    ['an empty file', () => Buffer.alloc(0), 'not_an_epub'],
    ['another kind of zip', () => having({ 'META-INF/container.xml': null }), 'not_an_epub'],
    ['half a download', async () => (await aNovel()).subarray(0, 900), 'damaged'],
    ['a missing package document', () => having({ 'OEBPS/book.opf': null }), 'damaged'],
    ['a missing chapter', () => having({ 'OEBPS/text/c2.xhtml': null }), 'damaged'],
    ['a broken package document', () => makeEpub({ chapters, metadata: '<dc:title>Open' }), 'damaged'],
    ['an empty spine', () => makeEpub({ chapters: [] }), 'damaged'],
    [
      'DRM',
      () =>
        having({
          'META-INF/encryption.xml': encryption(
            'http://www.w3.org/2001/04/xmlenc#aes128-cbc',
            'OEBPS/text/c1.xhtml',
          ),
        }),
      'drm',
    ],
    [
      'a chapter that unpacks past the limit',
      () => having({ 'OEBPS/text/c1.xhtml': ' '.repeat(MAX_EPUB_TEXT_BYTES + 1) }),
      'too_large',
    ],
  ])('refuses %s', async (_, bytes, reason) => {
    await expect(open(bytes())).rejects.toMatchObject({ name: 'EpubError', reason });
  });

  test('refuses a file past the limit', async () => {
    await expect(openEpub(Buffer.allocUnsafe(MAX_EPUB_BYTES + 1))).rejects.toMatchObject({
      name: 'EpubError',
      reason: 'too_large',
    });
  });

  test('a changed byte is either refused in words or changes none of the text', async () => {
    const whole = await aNovel();
    const text = Object.values(unpack(whole));
    await fc.assert(
      fc.asyncProperty(fc.nat(whole.length - 1), fc.integer({ min: 1, max: 255 }), async (index, flip) => {
        const bytes = Buffer.from(whole);
        bytes[index]! ^= flip;
        const epub = await openEpub(bytes).catch((error) => void expect(error).toBeInstanceOf(EpubError));
        for (const { name } of epub?.spine ?? [])
          expect(text).toContain(String(await epub!.archive.read(name)));
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

describe('cutting a sample', () => {
  test('keeps the first tenth, and takes the rest out of the spine and the contents', async () => {
    const sample = await cutSample(await open(aNovel()));
    const files = unpack(sample!.bytes);

    expect(sample!.share).toBeCloseTo(0.1);
    expect(Object.keys(files)[0]).toBe('mimetype');
    expect((await openEpub(sample!.bytes)).spine.map(({ name }) => name)).toEqual(['OEBPS/text/c1.xhtml']);
    expect(files['OEBPS/nav/toc.xhtml']).toContain('Peatükk 1<');
    expect(Object.values(files).join()).not.toMatch(/word[1-9]x|Peatükk [2-9]|c[2-9]\.xhtml/);
  });

  test('every word that stays has the place it has in the whole book', async () => {
    const words = fc.array(fc.constantFrom('sõna', 'a&amp;b', 'слово', '&#x1F4D6;', '📖'), {
      minLength: 1,
      maxLength: 40,
    });
    const { markup } = fc.letrec<{ markup: string }>((tie) => ({
      markup: fc.oneof(
        { maxDepth: 4 },
        words.map((list) => `${list.join(' ')} `),
        fc.constantFrom('<br/>', '<!-- note -->', '<hr></hr>'),
        fc
          .tuple(fc.constantFrom('p', 'div', 'em', 'li'), fc.array(tie('markup'), { maxLength: 5 }))
          .map(([tag, inner]) => `<${tag}>${inner.join('')}</${tag}>`),
      ),
    }));
    await fc.assert(
      fc.asyncProperty(fc.array(markup, { minLength: 10, maxLength: 30 }), async (parts) => {
        const body = `${parts.join('')}${filler('lõpp', 3)}<p>THE-END</p>`;
        const kept = placedWords((await sampleOf({ chapters: [body] }))['OEBPS/text/c1.xhtml']!);
        const all = placedWords(xhtml(body));
        expect(kept).toEqual(all.slice(0, kept.length));
        expect(kept.length).toBeGreaterThan(1);
        expect(kept.length).toBeLessThan(all.length / 3);
      }),
      { seed: 2, numRuns: 60 },
    );
  });

  test('cuts a book that is one paragraph with no spaces', async () => {
    const files = await sampleOf({ chapters: [`<p>${'山'.repeat(10_000)}</p>`] });
    expect(files['OEBPS/text/c1.xhtml']!.match(/山/g)!.length).toBeLessThan(1050);
  });

  test('takes only the pictures and fonts that the opening shows', async () => {
    const types = { css: 'text/css', png: 'image/png', woff: 'font/woff', js: 'text/javascript' };
    const pictures = ['peatükk 1.png', 'first.png', 'map.png', 'late.png', 'last.png'];
    const resources = [...pictures, 'serif.woff', 'spare.woff', 'all.js', 'style.css'];
    const item = (name: string, index: number) =>
      `<item id="r${index}" href="${encodeURI(name)}" media-type="${types[name.split('.')[1] as keyof typeof types]}"/>`;
    const head = '<link rel="stylesheet" href="../style.css"/>';
    const files = await sampleOf({
      chapters: [
        `<div class="first"><img src="../peat%C3%BCkk%201.png"/><a href="../map.png">map</a></div><script src="../all.js"/>
         ${filler('early', 200)}<img src="../late.png"/>`,
        `<div id="last">${filler('later', 200)}</div>`,
      ].map((body) => ({ body, head })),
      manifest: resources.map(item).join(''),
      files: {
        ...Object.fromEntries(resources.map((name) => [`OEBPS/${name}`, name])),
        'OEBPS/style.css':
          '@font-face { src: url("serif.woff") } .first { background: url(first.png) } @media all { #last { background: url(last.png) } }',
        'META-INF/encryption.xml': encryption(
          'http://www.idpf.org/2008/embedding',
          'OEBPS/serif.woff',
          'OEBPS/spare.woff',
        ),
        'leftover.txt': 'later',
      },
    });

    expect(
      Object.keys(files)
        .filter((name) => /png|woff|js|txt/.test(name))
        .sort(),
    ).toEqual(['OEBPS/first.png', 'OEBPS/peatükk 1.png', 'OEBPS/serif.woff']);
    expect(files['META-INF/encryption.xml']).toMatch(/serif\.woff/);
    expect(files['META-INF/encryption.xml']).not.toMatch(/spare\.woff/);
  });

  test('unlinks what leads past the end, and leaves other links', async () => {
    const links =
      '<a href="#here">a</a><a href="#note">b</a><a href="c2.xhtml">c</a><a href="https://example.com/">d</a>';
    const files = await sampleOf({
      chapters: [`<p id="here">${links}</p>${filler('text', 100)}<aside id="note">n</aside>`, '<p>x</p>'],
    });
    expect(files['OEBPS/text/c1.xhtml']).toContain(
      '<a href="#here">a</a><a>b</a><a>c</a><a href="https://example.com/">d</a>',
    );
  });

  test('empties answers that are filed before the first chapter', async () => {
    const files = await sampleOf({
      chapters: [{ body: filler('answer', 100), itemref: 'linear="no"' }, filler('question', 100)],
    });
    expect(files['OEBPS/text/c1.xhtml']).toBe(xhtml(''));
    expect(files['OEBPS/text/c2.xhtml']).toContain('question');
  });

  test('keeps fixed pages whole, and gives a one-page book no sample', async () => {
    const metadata = '<meta property="rendition:layout">pre-paginated</meta>';
    const page = filler('page', 50);
    const files = await sampleOf({ chapters: Array(15).fill(page), metadata });
    expect(Object.values(files).filter((file) => file === xhtml(page))).toHaveLength(2);
    expect(await cutSample(await open(makeEpub({ chapters: [page], metadata })))).toBeNull();
  });

  test.each([
    ['Amazon’s', { metadata: '<meta name="fixed-layout" content="true"/>' }],
    [
      'Apple’s',
      {
        files: {
          [APPLE_OPTIONS]: '<display_options><option name="fixed-layout">true</option></display_options>',
        },
      },
    ],
  ])('keeps whole pages of a picture book that is marked in %s way', async (_, parts) => {
    const page = filler('page', 50);
    const files = await sampleOf({ chapters: Array(15).fill(page), ...parts });
    expect(Object.values(files).filter((file) => file === xhtml(page))).toHaveLength(2);
    expect(APPLE_OPTIONS in files).toBe('files' in parts);
  });

  test('finds a chapter that is named in another letter case and Unicode form', async () => {
    const file = 'Peatükk.xhtml'.normalize('NFD');
    const files = await sampleOf({ chapters: [{ body: filler('õigus', 100), file, href: 'peatükk.xhtml' }] });
    expect(files[`OEBPS/text/${file}`]).toBe(xhtml(filler('õigus', 10)));
  });

  test.each([
    ['UTF-16', (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['ISO-8859-1', (text: string) => Buffer.from(text, 'latin1')],
  ])('reads a chapter in %s', async (name, encode) => {
    const chapter = encode(xhtml(filler('õigus', 100)).replace('UTF-8', name));
    const files = await sampleOf({ chapters: [''], files: { 'OEBPS/text/c1.xhtml': chapter } });
    expect(files['OEBPS/text/c1.xhtml']).toBe(xhtml(filler('õigus', 10)));
  });
});
