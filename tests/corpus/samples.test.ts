import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { downloadSample } from '@bookstore/domain/api/library';
import { chromium } from '@playwright/test';
import { unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';

import { ensureBrowser, launchOptions, phone } from '../../e2e/support/browser';
import { PageDriver } from '../../packages/reader/test/page-driver';
import { addEbook } from '../ebooks/shelf';
import { corpusEpubs } from '../reading/own-book';
import { startTestShop } from '../support/test-shop';

const PASSAGE_LETTERS = 80;
const PICTURE = /\.(?:png|jpe?g|gif|webp|svg)$/i;

ensureBrowser();
const [shop, browser] = await Promise.all([startTestShop(), chromium.launch(launchOptions())]);
afterAll(() => Promise.all([shop.close(), browser.close()]));

const letters = (markup: string) => markup.replace(/<[^>]*>|&#?\w+;|[^\p{L}\p{N}<&]+/gu, '');

/** Reads a book with none of the cutter's code, so that the two cannot share a mistake. */
function readBook(bytes: Uint8Array) {
  const files = Object.entries(unzipSync(bytes)).map(([name, content]) => ({
    name,
    text: Buffer.from(content).toString(),
  }));
  const opf = files.find(({ name }) => name.endsWith('.opf'))!;
  const tags = (name: string) =>
    opf.text.replace(/<!--.*?-->/gs, '').match(new RegExp(`<(?:\\w+:)?${name}\\s[^>]*>`, 'g')) ?? [];
  const attribute = (tag: string, name: string) => new RegExp(`\\s${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';
  const pages = tags('itemref').flatMap((itemref) => {
    const item = tags('item').find((tag) => attribute(tag, 'id') === attribute(itemref, 'idref'))!;
    const path = new URL(attribute(item, 'href'), `file:///${opf.name}`).pathname.slice(1);
    const { text } = files.find(({ name }) => name === decodeURIComponent(path))!;
    const isContents = /\bnav\b/.test(attribute(item, 'properties'));
    return isContents
      ? []
      : [{ body: text.replace(/^.*?<body/s, '<body'), isLinear: attribute(itemref, 'linear') !== 'no' }];
  });
  return { files, pages, metadata: opf.text };
}

test.each(corpusEpubs())(
  'the sample of $name opens, and holds nothing from later on',
  async ({ name, path }) => {
    const bytes = readFileSync(path);
    const { id: bookId } = await addEbook(shop, { title: name }, bytes);
    const { url, sampleShare } = await shop.guest.call(downloadSample, { params: { bookId } });
    const sampleBytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
    const [whole, sample] = [readBook(bytes), readBook(sampleBytes)];

    const textOf = ({ pages }: typeof whole) =>
      pages.map(({ body, isLinear }) => (isLinear ? letters(body) : '')).join('');
    const [allText, opening] = [textOf(whole), textOf(sample)];
    expect(allText.startsWith(opening), 'the sample is how the book begins').toBe(true);
    if (allText.length > 20_000) {
      expect(sampleShare).toBeCloseTo(0.1, 1);
      expect(opening.length / allText.length).toBeLessThan(0.15);
    }

    // A later passage may appear only where the opening or the publisher's blurb has it too.
    const everything = sample.files
      .filter((file) => /\.(?:x?html?|xml|ncx|css|js|txt)$/.test(file.name))
      .map(({ text }) => letters(text))
      .join();
    const mayShow = sample.pages.map(({ body }) => letters(body)).join() + letters(whole.metadata);
    const laterPassages =
      allText.slice(opening.length).match(new RegExp(`.{${PASSAGE_LETTERS}}`, 'gu')) ?? [];
    const contents = letters(
      sample.files
        .filter(({ text }) => /<nav\b|<navMap/.test(text))
        .flatMap(({ text }) => text.match(/<a\s[^>]*href.*?<\/a>/gs) ?? [])
        .join(),
    );
    expect(
      laterPassages.filter(
        (passage) => everything.includes(passage) && !(mayShow + contents).includes(passage),
      ),
    ).toEqual([]);

    const shownIn = ({ pages }: typeof whole, picture: string) =>
      pages.some(({ body }) =>
        [picture, encodeURI(picture)].some(
          (spelling) => body.includes(`/${spelling}`) || body.includes(`"${spelling}`),
        ),
      );
    const pictures = sample.files.map((file) => basename(file.name)).filter((file) => PICTURE.test(file));
    expect(pictures.filter((picture) => shownIn(whole, picture) && !shownIn(sample, picture))).toEqual([]);

    const page = await browser.newPage({ ...phone, reducedMotion: 'reduce' });
    const reader = await PageDriver.load(page, sampleBytes);
    await reader.open();
    expect(await reader.events('failed')).toEqual([]);
    const end = await reader.go({ progress: 1 });
    expect(end).toMatchObject({ atBookEnd: true, layout: expect.not.stringMatching('unreadable') });
    await page.screenshot({ path: `test-results/corpus/${name}-sample-end.png` });

    const bought = await PageDriver.load(page, bytes);
    await bought.open({ cfi: end.cfi });
    expect((await bought.location()).excerpt.slice(0, 4), 'buying continues from the same page').toBe(
      end.excerpt.slice(0, 4),
    );
    await page.close();
  },
);
