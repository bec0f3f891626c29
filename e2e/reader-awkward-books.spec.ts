import { createHash, randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { openEpub } from '@bookstore/feeds/epub/open';
import { cutSample } from '@bookstore/feeds/epub/sample';
import { expect, test } from '@playwright/test';

import { pageColours } from '../packages/reader/src/settings';
import { IDENTIFIER, makeEpub, paragraphs, xhtml } from '../packages/reader/test/make-epub';
import { PageDriver } from '../packages/reader/test/page-driver';

const PIXEL = Buffer.from('R0lGODlhAQABAIAAAP8AAAAAACwAAAAAAQABAAACAkQBADs=', 'base64');
const MEGABYTE = 1024 * 1024;

const encryption = (algorithm: string, uri: string) => ({
  'META-INF/encryption.xml': `<encryption xmlns:e="http://www.w3.org/2001/04/xmlenc#"><e:EncryptedData>
    <e:EncryptionMethod Algorithm="${algorithm}"/><e:CipherData><e:CipherReference URI="${uri}"/></e:CipherData>
  </e:EncryptedData></encryption>`,
});

const rgb = (hex: string): string => `rgb(${Array.from(Buffer.from(hex.slice(1), 'hex')).join(', ')})`;

test('a book’s scripts never run and it reaches no server', async ({ page }) => {
  let connections = 0;
  const server = createServer((_, response) => response.end()).on('connection', () => connections++);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  const run = 'top.document.title = "ran"';
  const head = `<script>${run}</script><meta http-equiv="refresh" content="0;url=${url}"/><base href="${url}"/>
    <link rel="stylesheet" href="${url}"/><link rel="preconnect" href="${url}"/>
    <style>@import "${url}"; p { background: url(${url}); border-image: image-set("${url}" 1x) }</style>`;
  const body = `<p onclick='${run}'>Tekst</p><img src="${url}" srcset="${url} 2x" onerror='${run}'/>
    <script src="${url}"></script><iframe src="${url}"></iframe><object data="${url}"></object>
    <video src="${url}" poster="${url}"></video><form action="${url}"><button>Saada</button></form>
    <svg xmlns="http://www.w3.org/2000/svg" onload='${run}'><script>${run}</script><image href="${url}"/></svg>
    <a href='javascript:${run}'>Vajuta</a> <a href="${url}" ping="${url}">Veeb</a>`;
  const reader = await PageDriver.load(page, await makeEpub({ chapters: [{ head, body }] }));
  await reader.open();

  for (const text of ['Saada', 'Vajuta', 'Tekst']) await reader.text.getByText(text).dispatchEvent('click');
  await reader.after('link', () => reader.text.getByText('Veeb').tap());
  expect(await reader.events('link')).toEqual([{ type: 'link', url }]);
  // The policy holds by itself, should anything get past the copying.
  await reader.text.evaluate(
    (_, [code, src]) =>
      new Promise((onerror) => {
        document.body.append(Object.assign(document.createElement('script'), { text: code }));
        document.body.append(Object.assign(new Image(), { src, onerror }));
      }),
    [run, url],
  );
  server.close();
  expect(await page.title()).toBe('');
  expect(connections).toBe(0);
});

test('the theme and font size win over the book’s, and pictures keep their colours and zoom', async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const head = `<style>@import url("https://fonts.example/css?family=A:wght@400;700"); img { opacity: 0.9 }
    #a { color: #000 !important; font-size: 12pt } body { background: #fff }
    @media all and (prefers-color-scheme: dark) { img { filter: invert(100%) } }</style>`;
  const body = `<p id="a">Must</p><p style="background: #fff !important">Valge</p>
    <img src="../red.gif" alt="Punane" style="width: 100%"/>`;
  const reader = await PageDriver.load(
    page,
    await makeEpub({ chapters: [{ head, body }], files: { 'OEBPS/red.gif': PIXEL } }),
  );
  await reader.open({ settings: { theme: 'dark', fontSize: 24 } });

  for (const element of await reader.text.locator('body, p').all()) {
    await expect(element).toHaveCSS('color', rgb(pageColours.dark.ink));
    await expect(element).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
    await expect(element).toHaveCSS('font-size', '24px');
  }
  await expect(reader.reader.locator('html')).toHaveCSS('background-color', rgb(pageColours.dark.paper));
  await expect(reader.text.getByRole('img')).toHaveCSS('filter', 'none');
  await expect(reader.text.getByRole('img')).toHaveCSS('opacity', '0.9');

  const zoomed = reader.reader.getByRole('img', { name: 'Punane' });
  await reader.text.getByRole('img').tap();
  await expect.poll(async () => (await zoomed.boundingBox())?.width).toBe(390);
  await reader.drag([170, 220], [70, 320]);
  await expect.poll(async () => (await zoomed.boundingBox())?.width).toBeGreaterThan(600);
  await reader.reader.getByRole('button', { name: 'Close' }).tap();
  await expect(zoomed).toBeHidden();
  await reader.drag([170, 220], [70, 320]);
  await expect(zoomed).toBeVisible();
});

test('an EPUB 2 book and its sample open with their contents, however paths and labels are spelt', async ({
  page,
}) => {
  const point = (label: string, src: string, inside = '') =>
    `<navPoint><navLabel><text>${label}</text></navLabel><content src="${src}"/>${inside}</navPoint>`;
  const files = {
    'META-INF/container.xml':
      '<container><rootfiles><rootfile full-path="./100%/book.opf"/></rootfiles></container>',
    '100%/book.opf': `<package version="2.0"><manifest><item id="ncx" href="toc.ncx" media-type="text/xml"/>
      <item id="a" href="%C3%BCks%201.html" media-type="application/xhtml+xml"/></manifest>
      <spine toc="ncx"><itemref idref="a"/></spine></package>`,
    '100%/toc.ncx': `<ncx><navMap>${point('&Uuml;ks & pool', '%C3%BCks%201.html', point('<![CDATA[Kaks & pool]]>', '%C3%BCks%201.html#p2'))}</navMap></ncx>`,
    '100%/üks 1.html': xhtml(paragraphs(40)),
  };
  const book = Buffer.from(await makeEpub({ chapters: [], files }));
  for (const bytes of [book, (await cutSample(await openEpub(book)))!.bytes]) {
    const reader = await PageDriver.load(page, bytes);
    await reader.open();
    expect(await reader.words()).toMatch(/^Lõik 1:/);
    const contents = await reader.contents();
    expect(contents).toMatchObject([
      { label: 'Üks & pool', depth: 0 },
      { label: 'Kaks & pool', depth: 1 },
    ]);
    expect(await reader.go({ href: contents[1]!.href! })).toMatchObject({ chapter: 1 });
  }
});

test('a dark backdrop goes from behind text in a light theme, and an ornament stays', async ({ page }) => {
  const head = '<style>h1, hr { background: linear-gradient(#000, #111); color: #fff }</style>';
  const reader = await PageDriver.load(
    page,
    await makeEpub({ chapters: [{ head, body: '<h1>Öö</h1><hr/>' }] }),
  );
  await reader.open({ settings: { theme: 'sepia' } });
  await expect(reader.text.getByRole('heading')).toHaveCSS('background-image', 'none');
  await expect(reader.text.getByRole('separator')).toHaveCSS('background-image', /gradient/);
});

test('what was made for a wide screen is fitted to the page', async ({ page }) => {
  const head = `<style>.signed { margin-left: 24em } td p { font-size: 12pt } ul { width: 700px }
    h1 { position: absolute; left: -999em }</style>`;
  const body = `<h1>Peidus</h1><p class="signed">Sinu Mari</p><ul><li>Loend</li></ul><p><font size="1">Väike</font></p>
    <table width="900"><tr>${'<td><p>1234567</p></td>'.repeat(7)}</tr></table>
    <svg xmlns="http://www.w3.org/2000/svg" width="900" height="90"><rect x="810" width="90" height="90"/></svg>`;
  const reader = await PageDriver.load(page, await makeEpub({ chapters: [{ head, body }], language: 'en' }));
  await reader.open();

  for (const selector of ['.signed', 'ul', 'td:last-child p', 'rect']) {
    const { x, width, height } = (await reader.text.locator(selector).boundingBox())!;
    expect(x + width, `${selector} ends at the margin`).toBeLessThanOrEqual(390 - 24 + 1);
    expect(height, `${selector} is one line high`).toBeLessThan(selector === 'td:last-child p' ? 20 : 40);
  }
  await expect(reader.text.getByText('Väike')).toHaveCSS('font-size', '18px');
  await expect(reader.text.getByRole('heading')).toHaveCSS('opacity', '0');
});

test('stray tags in a broken chapter neither close the book nor become real elements', async ({ page }) => {
  const body = `<p>Vaata <http://example.org/> ja <mari@example.org> siit<o:p></o:p>.</p>
    <noscript><p>Skriptita</p></noscript><x:iframe></x:iframe>`;
  const reader = await PageDriver.load(page, await makeEpub({ chapters: [body] }));
  await reader.open();
  expect(await reader.words()).toBe('Vaata ja siit. Skriptita');
  await expect(reader.text.locator('p p, iframe')).toHaveCount(0);
});

test('notes pop up however a publisher’s tools wrote them', async ({ page }) => {
  const marks = [
    '<span class="raised"><a href="c2.xhtml#a">1</a></span>',
    '<a href="c2.xhtml#b">[2]</a>',
    '<sup><a href="c2.xhtml#c">3</a></sup>',
    '<a href="c2.xhtml#d">*</a>',
  ];
  const notes = `<div><h3 id="a">1</h3><p>Üks.</p><p>Veel.</p><a id="b"/><p>Kaks.</p>
    <section epub:type="endnote"><p id="c">Kolm.</p><p>Lisa.</p></section>
    <table><tr><td><a id="d">*</a></td><td>Neli.</td></tr><tr><td>**</td><td>Viis.</td></tr></table></div>`;
  const head = '<style>.raised { vertical-align: super }</style>';
  const reader = await PageDriver.load(
    page,
    await makeEpub({ chapters: [{ head, body: `<p>Sõna ${marks.join(' sõna ')}</p>` }, notes] }),
  );
  await reader.open();

  const texts = [];
  for (const link of await reader.text.getByRole('link').all()) {
    texts.push((await reader.after('footnote', () => link.dispatchEvent('click'))).text);
  }
  expect(texts).toEqual(['1\n\nÜks.\n\nVeel.', 'Kaks.', 'Kolm.\n\nLisa.', '* Neli.']);
});

test('a picture book from before EPUB 3 keeps its fixed pages', async ({ page }) => {
  const options =
    '<display_options><platform name="*"><option name="fixed-layout">true</option></platform></display_options>';
  for (const parts of [
    { metadata: '<meta name="fixed-layout" content="true"/>' },
    { files: { 'META-INF/com.apple.ibooks.display-options.xml': options } },
  ]) {
    const reader = await PageDriver.load(page, await makeEpub({ chapters: ['<p>Leht</p>'], ...parts }));
    await reader.open();
    expect(await reader.location()).toMatchObject({ layout: 'fixed' });
  }
});

test('obfuscated fonts are restored, and DRM is refused', async ({ page }) => {
  const font = readFileSync('node_modules/@fontsource/literata/files/literata-greek-400-normal.woff2');
  const head =
    '<style>@font-face { font-family: Own; src: url(../own.woff2) } p { font-family: Own }</style>';
  const chapters = [{ head, body: '<p>λόγος</p>' }];
  const uuid = '0d7c5d1e-6a55-4c0e-9a51-3f1f4b8a2c77';
  const metadata = `<dc:identifier>urn:uuid:${uuid}</dc:identifier>`;
  for (const [algorithm, key, length] of [
    ['http://www.idpf.org/2008/embedding', createHash('sha1').update(IDENTIFIER).digest(), 1040],
    ['http://ns.adobe.com/pdf/enc#RC', Buffer.from(uuid.replaceAll('-', ''), 'hex'), 1024],
  ] as const) {
    const masked = font.map((byte, at) => (at < length ? byte ^ key[at % key.length]! : byte));
    const files = { 'OEBPS/own.woff2': masked, ...encryption(algorithm, 'OEBPS/own.woff2') };
    const reader = await PageDriver.load(page, await makeEpub({ chapters, metadata, files }));
    await reader.open();
    const status = reader.text.evaluate(
      () => Array.from(document.fonts).find((face) => face.family === 'Own')?.status,
    );
    expect(await status).toBe('loaded');
  }

  const files = encryption('http://www.w3.org/2001/04/xmlenc#aes128-cbc', 'OEBPS/text/c1.xhtml');
  const reader = await PageDriver.load(page, await makeEpub({ chapters, files }));
  await reader.open();
  expect(await reader.events('failed')).toMatchObject([{ failure: 'locked' }]);
});

test('a damaged or oversized book is refused, and a damaged chapter is only skipped', async ({ page }) => {
  const chapters = ['<p>Üks</p>', '<p>Kaks</p>', '<p>Kolm</p>'];
  const good = Buffer.from(await makeEpub({ chapters }));
  const declaring = (name: string, size: number): Buffer => {
    const bytes = Buffer.from(good);
    bytes.writeUInt32LE(size, bytes.lastIndexOf(name) - 22);
    return bytes;
  };
  for (const [bytes, failure] of [
    [good.subarray(0, good.length / 2), 'damaged'],
    [await makeEpub({ chapters, files: { 'OEBPS/book.opf': '<package' } }), 'damaged'],
    [declaring('OEBPS/book.opf', 65 * MEGABYTE), 'too-large'],
  ] as const) {
    const reader = await PageDriver.load(page, bytes);
    await reader.open();
    expect(await reader.events('failed')).toMatchObject([{ failure }]);
  }

  // It unpacks to more than it says, as a zip bomb would.
  const reader = await PageDriver.load(page, declaring('OEBPS/text/c2.xhtml', xhtml('').length));
  await reader.open();
  expect(await reader.turn()).toMatchObject({ layout: 'unreadable' });
  expect(await reader.turn()).toMatchObject({ layout: 'reflowable', excerpt: 'Kolm' });
});

test('a 200 MB picture book opens by reading only what is shown or near', async ({ page }, testInfo) => {
  const picture = Buffer.concat([PIXEL, randomBytes(4 * MEGABYTE)]);
  const numbers = Array.from({ length: 50 }, (_, index) => index);
  const path = testInfo.outputPath('pictures.epub');
  // One sheet names every page's picture, as layout programs write it.
  const sheet = numbers.map((number) => `#page${number}::after { content: url(${number}.gif) }`).join('\n');
  const chapters = numbers.map((number) => ({
    head: '<link rel="stylesheet" href="../book.css"/>',
    body: `<div id="page${number}"><img src="../${number}.gif" alt="Pilt ${number}"/></div>`,
  }));
  const album = numbers.map(
    (number) => `<img src="../${number}.gif" alt="Pilt ${number}" style="width: 100%; height: 90vh"/>`,
  );
  const files = Object.fromEntries(numbers.map((number) => [`OEBPS/${number}.gif`, picture]));
  writeFileSync(
    path,
    await makeEpub({ chapters: [...chapters, album.join('')], files: { ...files, 'OEBPS/book.css': sheet } }),
  );

  const reader = await PageDriver.load(page, path);
  await reader.open({ cfi: 'epubcfi(/6/80!/4/2)' });
  await expect(reader.text.getByRole('img', { name: 'Pilt 39' })).toHaveJSProperty('naturalWidth', 1);
  const drawn = reader.text.locator('div').evaluate((div) => getComputedStyle(div, '::after').content);
  expect(await drawn).toMatch(/^url\("blob:/);
  expect(await page.evaluate(() => window.host.bytesRead)).toBeLessThan(5 * MEGABYTE);
  expect(await page.evaluate(() => window.host.longestMessage)).toBeLessThan(MEGABYTE);

  // The last chapter holds every picture.
  for (const [flow, megabytes] of [
    ['pages', 30],
    ['scroll', 70],
  ] as const) {
    await reader.open({ cfi: 'epubcfi(/6/102!/4/52)', settings: { flow } });
    await expect(reader.text.getByRole('img', { name: 'Pilt 25' })).toBeInViewport({ ratio: 0.9 });
    expect(await page.evaluate(() => window.host.bytesRead)).toBeLessThan(megabytes * MEGABYTE);
  }
});
