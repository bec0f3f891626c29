import { expect, type Page, test } from '@playwright/test';

import { type EpubParts, makeEpub, paragraphs } from '../packages/reader/test/make-epub';
import { type OpenOptions, PageDriver } from '../packages/reader/test/page-driver';

async function read(page: Page, parts: EpubParts, options?: OpenOptions): Promise<PageDriver> {
  const reader = await PageDriver.load(page, await makeEpub(parts));
  await reader.open(options);
  return reader;
}

const letters = (text: string): string => text.replace(/<[^>]+>|\s/g, '');

for (const [name, css] of Object.entries({
  'in boxes that cannot break': 'div { display: inline-block } section { overflow: auto; max-height: 50em }',
  'right to left': 'body { direction: rtl }',
  'in boxes of a set height': 'div { height: 100vh; overflow: hidden } section { height: 10em }',
  'placed against the screen': 'div { position: absolute; top: 0 } section { position: fixed; bottom: 0 }',
  'in lines that may not wrap': 'p { white-space: nowrap } section { min-width: 700px }',
  'beside a float': 'div { float: right; width: 45% }',
  'in a block that avoids breaks': 'div, section { page-break-inside: avoid }',
  vertical: 'html { -epub-writing-mode: vertical-rl }',
})) {
  test(`pages show every letter once, forwards and backwards: ${name}`, async ({ page }) => {
    const body = `<div>${paragraphs(10)}</div><section>${paragraphs(14)}</section>`;
    const reader = await read(page, { chapters: [{ body, head: `<style>${css}</style>` }] });
    const forwards = [await reader.words()];
    while (!(await reader.location()).atBookEnd)
      forwards.push(await reader.turn().then(() => reader.words()));
    expect(letters(forwards.join(''))).toBe(letters(body));
    expect(forwards).not.toContain('');

    // Reopened, so that no page is remembered.
    await reader.open({ cfi: (await reader.location()).cfi });
    const backwards = [await reader.words()];
    while ((await reader.location()).progress > 0)
      backwards.unshift(await reader.turn(-1).then(() => reader.words()));
    expect(letters(backwards.join(''))).toBe(letters(body));
    expect(backwards.length).toBeLessThanOrEqual(forwards.length + 1);
  });
}

test('a chapter that ends in a short table cell shows all of the long one beside it', async ({ page }) => {
  const body = `<table><tr><td>${paragraphs(3)}<p>Lõpp</p></td><td valign="top">Kõrval</td></tr></table>`;
  const reader = await read(
    page,
    { chapters: [body, '<p>Järgmine</p>'] },
    { cfi: 'epubcfi(/6/4!/4/2)', settings: { fontSize: 30 } },
  );
  await reader.turn(-1);
  expect(await reader.words()).toMatch(/Lõpp$/);
});

test('font changes, rotation, scrolling and reopening keep the words and never count as reading', async ({
  page,
}) => {
  const reader = await read(page, { chapters: [paragraphs(60)] });
  const { cfi } = await reader.go({ href: '/OEBPS/text/c1.xhtml#p18' });
  const firstPage = await reader.words();

  for (const change of [
    () => reader.change({ fontSize: 36 }),
    () => reader.change({ fontSize: 18 }),
    () => reader.rotate(),
    () => reader.change({ flow: 'scroll' }),
    () => reader.rotate(),
    () => reader.change({ flow: 'pages' }),
    () => reader.rotate(),
    () => reader.rotate(),
  ]) {
    await change();
    expect(await reader.words()).toContain('Lõik 18:');
  }
  expect(await reader.words()).toBe(firstPage);
  expect((await reader.events('location')).filter(({ cause }) => cause !== 'layout')).toHaveLength(1);

  await reader.open({ cfi, settings: { fontSize: 36 } });
  expect(await reader.words()).toContain('Lõik 18:');
});

test('scrolling counts as reading and runs through a long chapter into the next', async ({ page }) => {
  const reader = await read(
    page,
    { chapters: [paragraphs(150), '<p>Lõpp</p>'] },
    { settings: { flow: 'scroll' } },
  );
  const scrolled = await reader.after('location', () => reader.text.evaluate(() => scrollBy(0, 3000)));
  expect(scrolled.cause).toBe('turn');
  expect(await reader.words()).toContain(scrolled.location.excerpt.slice(0, 30));

  for (let location = scrolled.location; !location.atBookEnd;) {
    const next = await reader.turn();
    expect(next.progress).toBeGreaterThan(location.progress);
    location = next;
  }
  expect(await reader.words()).toBe('Lõpp');
});

test('taps, keys and swipes turn pages, the other way round in a right-to-left book', async ({ page }) => {
  for (const direction of ['ltr', 'rtl']) {
    const chapters = ['<p>1</p>', '<p>2</p>', '<p>3</p>', '<p>4</p>'];
    const reader = await read(page, { chapters, spine: `page-progression-direction="${direction}"` });
    const [ahead, behind, key] = direction === 'ltr' ? [370, 20, 'ArrowRight'] : [20, 370, 'ArrowLeft'];
    await reader.after('location', () => page.touchscreen.tap(ahead, 400));
    await reader.after('location', () => reader.drag([ahead], [behind]));
    await reader.text.locator('body').press('Shift');
    await reader.after('location', () => page.keyboard.press(key));
    expect(await reader.words()).toBe('4');
    await reader.after('past-end', () => page.touchscreen.tap(ahead, 400));
    await reader.after('location', () => reader.drag([behind], [ahead]));
    expect(await reader.words()).toBe('3');
  }
});

test('contents resolve against their own file, nest, and find encoded and malformed chapters', async ({
  page,
}) => {
  const reader = await read(page, {
    chapters: [
      `${paragraphs(20)}<h2 id="s2">Teine osa</h2>${paragraphs(5, 'Osa')}`,
      { file: 'peatükk 1.xhtml', href: 'peat%C3%BCkk%201.xhtml', body: '<p>Dekodeeritud</p>' },
      { file: 'a%20b.xhtml', body: '<p>Toores&nbsp;nimi<a id="x"/><br> & lahti' },
    ],
    contents: `<li><span>Algus</span><ol><li><a href="../text/c1.xhtml#s2">Teine osa</a></li></ol></li>
      <li><a href="../text/peat%C3%BCkk%201.xhtml">Kaks</a></li><li><a href="../text/a%20b.xhtml">Kolm</a></li>`,
  });
  const contents = await reader.contents();
  expect(contents.map(({ depth }) => depth)).toEqual([0, 1, 0, 0]);
  expect(contents[0]).toMatchObject({ label: 'Algus', href: null });
  for (const [index, words] of ['Teine osa', 'Dekodeeritud', 'Toores nimi & lahti'].entries()) {
    expect(await reader.go({ href: contents[index + 1]!.href! })).toMatchObject({ chapter: index + 1 });
    expect(await reader.words()).toContain(words);
  }
});

test('a fixed page is shown whole and unscaled by the font size, and pairs up on a wide screen', async ({
  page,
}) => {
  await page.setViewportSize({ width: 800, height: 400 });
  const head = '<meta name="viewport" content="width=1200, height=1600"/>';
  const chapters = [1, 2, 3].map((number) => ({
    head,
    body: `<p style="font-size: 40px">Leht ${number}</p>`,
  }));
  const metadata = '<meta property="rendition:layout">pre-paginated</meta>';
  const reader = await read(page, { chapters, metadata }, { settings: { fontSize: 36 } });

  const pages = reader.reader.locator('.spread iframe');
  expect(await pages.boundingBox()).toEqual({ x: 250, y: 0, width: 300, height: 400 });
  await expect(pages.contentFrame().getByText('Leht 1')).toHaveCSS('font-size', '40px');
  expect(await reader.turn()).toMatchObject({ atBookEnd: true, layout: 'fixed' });
  await expect(pages).toHaveCount(2);

  await page.mouse.dblclick(400, 200);
  await expect.poll(async () => (await pages.first().boundingBox())?.height).toBe(1000);
  await reader.reader.getByRole('button', { name: 'Close' }).click();
  await expect.poll(async () => (await pages.first().boundingBox())?.height).toBe(400);
});

test('a hidden footnote pops up without moving the page, and other links jump or ask', async ({ page }) => {
  const body = `<p>Sõna<a epub:type="noteref" href="#n1">1</a> <a href="https://example.org/">veeb</a>
    <a href="c2.xhtml">edasi</a></p><aside epub:type="footnote" id="n1" hidden=""><p>Märkus.</p><p>Veel.</p></aside>`;
  const reader = await read(page, { chapters: [body, { body: '<p>Lisa</p>', itemref: 'linear="no"' }] });
  const tap = (name: string) => () => reader.text.getByRole('link', { name }).tap();

  expect(await reader.after('footnote', tap('1'))).toMatchObject({ text: 'Märkus.\n\nVeel.' });
  expect(await reader.after('link', tap('veeb'))).toMatchObject({ url: 'https://example.org/' });
  expect((await reader.events('location')).every(({ cause }) => cause === 'layout')).toBe(true);
  expect(await reader.after('location', tap('edasi'))).toMatchObject({
    cause: 'jump',
    location: { excerpt: 'Lisa' },
  });
});

test('search, selection and highlights agree on hyphenated text', async ({ page }) => {
  const chapters = [paragraphs(3), `${paragraphs(30)}<p>Siin on <em>allmaaraudtee</em>jaama kell.</p>`];
  const reader = await read(page, { chapters });
  const { hits } = await reader.after('hits', () => reader.send({ type: 'search', query: 'RAUDTEEJAAMA' }));
  expect(hits).toMatchObject([{ match: 'raudteejaama', after: ' kell.' }]);
  await reader.go({ passage: hits[0]!, underline: true });
  const marked = async () => (await reader.text.locator('mark').allTextContents()).join('');
  expect(await marked()).toContain('\u00AD');

  const { selection } = await reader.after('selection', () =>
    reader.text.evaluate(() => {
      const [first, last] = Array.from(document.querySelectorAll('mark'), (mark) => mark.firstChild as Text);
      getSelection()!.setBaseAndExtent(first!, 0, last!, last!.length);
    }),
  );
  expect(selection).toMatchObject({ text: 'raudteejaama' });

  await reader.open({
    cfi: selection!.cfi,
    highlights: [{ ...selection!, id: 'h1', colour: 'green', hasNote: false }],
  });
  expect((await marked()).replaceAll('\u00AD', '')).toBe('raudteejaama');
  expect(await reader.after('highlight', () => reader.text.locator('mark').first().tap())).toMatchObject({
    id: 'h1',
  });
  expect(await reader.after('hits', () => reader.send({ type: 'search', query: 'Pealkiri' }))).toMatchObject({
    hits: [],
  });
});
