import { MAX_EPUB_BYTES, MAX_EPUB_TEXT_BYTES } from '@bookstore/domain/ebooks';
import { EpubError } from '@bookstore/feeds/epub/epub-error';
import { openEpub } from '@bookstore/feeds/epub/open';
import { cutSample } from '@bookstore/feeds/epub/sample';
import fc from 'fast-check';
import { SaxesParser } from 'saxes';
import { describe, expect, test } from 'vitest';

import { aNovel, buildEpub, unpack, xhtml } from './build-epub';

const filler = (word: string, count: number) => `<p>${`${word} `.repeat(10)}</p>`.repeat(count);

function encryption(algorithm: string, ...names: string[]): string {
  const entries = names.map(
    (name) =>
      `<EncryptedData><EncryptionMethod Algorithm="${algorithm}"/><CipherData><CipherReference URI="${name}"/></CipherData></EncryptedData>`,
  );
  return `<encryption>${entries.join('')}</encryption>`;
}

async function sampleOf(draft: Parameters<typeof buildEpub>[0]) {
  const sample = await cutSample(await openEpub(buildEpub(draft)));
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
  const having = (overrides: Record<string, string | Uint8Array | null>) =>
    buildEpub({ chapters, overrides });

  test.each([
    ['a PDF', () => Buffer.from('%PDF-1.7 and so on'), 'not_an_epub'],
    ['an empty file', () => Buffer.alloc(0), 'not_an_epub'],
    ['another kind of zip', () => having({ 'META-INF/container.xml': null }), 'not_an_epub'],
    ['half a download', () => aNovel().subarray(0, 900), 'damaged'],
    ['a missing package document', () => having({ 'book/package.opf': null }), 'damaged'],
    ['a missing chapter', () => having({ 'book/text/c2.xhtml': null }), 'damaged'],
    ['a broken package document', () => buildEpub({ chapters, metadata: '<dc:title>Open' }), 'damaged'],
    ['an empty spine', () => buildEpub({ chapters: [] }), 'damaged'],
    [
      'DRM',
      () =>
        having({
          'META-INF/encryption.xml': encryption(
            'http://www.w3.org/2001/04/xmlenc#aes128-cbc',
            'book/text/c1.xhtml',
          ),
        }),
      'drm',
    ],
    [
      'a chapter that unpacks past the limit',
      () => having({ 'book/text/c1.xhtml': new Uint8Array(MAX_EPUB_TEXT_BYTES + 1) }),
      'too_large',
    ],
    ['a file past the limit', () => Buffer.allocUnsafe(MAX_EPUB_BYTES + 1), 'too_large'],
  ])('refuses %s', async (_, bytes, reason) => {
    await expect(openEpub(bytes())).rejects.toMatchObject({ name: 'EpubError', reason });
  });

  test('a changed byte is either refused in words or changes none of the text', async () => {
    const whole = aNovel();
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
    const sample = await cutSample(await openEpub(aNovel()));
    const files = unpack(sample!.bytes);

    expect(sample!.share).toBeCloseTo(0.1);
    expect(Object.keys(files)[0]).toBe('mimetype');
    expect((await openEpub(sample!.bytes)).spine.map(({ name }) => name)).toEqual(['book/text/c1.xhtml']);
    expect(files['book/nav.xhtml']).toContain('Heading1<');
    expect(Object.values(files).join()).not.toMatch(/word[1-9]x|Heading[2-9]|c[2-9]\.xhtml/);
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
        const kept = placedWords((await sampleOf({ chapters: [body] }))['book/text/c1.xhtml']!);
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
    expect(files['book/text/c1.xhtml']!.match(/山/g)!.length).toBeLessThan(1050);
  });

  test('takes only the pictures and fonts that the opening shows', async () => {
    const files = await sampleOf({
      chapters: [
        `<div class="first"><img src="../peat%C3%BCkk%201.png"/><a href="../map.png">map</a></div><script src="../all.js"/>
         ${filler('early', 200)}<img src="../late.png"/>`,
        `<div id="last">${filler('later', 200)}</div>`,
      ],
      resources: {
        'style.css':
          '@font-face { src: url("serif.woff") } .first { background: url(first.png) } @media all { #last { background: url(last.png) } }',
        ...Object.fromEntries(
          [
            'peatükk 1.png',
            'first.png',
            'serif.woff',
            'map.png',
            'late.png',
            'last.png',
            'all.js',
            'spare.woff',
          ].map((name) => [name, name]),
        ),
      },
      overrides: {
        'META-INF/encryption.xml': encryption(
          'http://www.idpf.org/2008/embedding',
          'book/serif.woff',
          'book/spare.woff',
        ),
        'leftover.txt': 'later',
      },
    });

    expect(
      Object.keys(files)
        .filter((name) => /png|woff|js|txt/.test(name))
        .sort(),
    ).toEqual(['book/first.png', 'book/peatükk 1.png', 'book/serif.woff']);
    expect(files['META-INF/encryption.xml']).toMatch(/serif\.woff/);
    expect(files['META-INF/encryption.xml']).not.toMatch(/spare\.woff/);
  });

  test('unlinks what leads past the end, and leaves other links', async () => {
    const links =
      '<a href="#here">a</a><a href="#note">b</a><a href="c2.xhtml">c</a><a href="https://example.com/">d</a>';
    const files = await sampleOf({
      chapters: [`<p id="here">${links}</p>${filler('text', 100)}<aside id="note">n</aside>`, '<p>x</p>'],
    });
    expect(files['book/text/c1.xhtml']).toContain(
      '<a href="#here">a</a><a>b</a><a>c</a><a href="https://example.com/">d</a>',
    );
  });

  test('empties answers that are filed before the first chapter', async () => {
    const files = await sampleOf({
      chapters: [filler('answer', 100), filler('question', 100)],
      nonLinear: [0],
    });
    expect(files['book/text/c1.xhtml']).toBe(xhtml(''));
    expect(files['book/text/c2.xhtml']).toContain('question');
  });

  test('keeps fixed pages whole, and gives a one-page book no sample', async () => {
    const metadata = '<meta property="rendition:layout">pre-paginated</meta>';
    const page = filler('page', 50);
    const files = await sampleOf({ chapters: Array(15).fill(page), metadata });
    expect(Object.values(files).filter((file) => file === xhtml(page))).toHaveLength(2);
    expect(await cutSample(await openEpub(buildEpub({ chapters: [page], metadata })))).toBeNull();
  });

  test.each([
    ['UTF-16', (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['ISO-8859-1', (text: string) => Buffer.from(text, 'latin1')],
  ])('reads a chapter in %s', async (name, encode) => {
    const chapter = encode(`<?xml version="1.0" encoding="${name}"?>${xhtml(filler('õigus', 100))}`);
    const files = await sampleOf({ chapters: [chapter] });
    expect(files['book/text/c1.xhtml']).toBe(
      `<?xml version="1.0" encoding="UTF-8"?>${xhtml(filler('õigus', 10))}`,
    );
  });
});
