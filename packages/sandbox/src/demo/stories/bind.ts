import { SAMPLE_SHARE } from '@bookstore/domain/ebooks';
import { strToU8, zipSync } from 'fflate';

import type { Story } from './story';

const XML = '<?xml version="1.0" encoding="UTF-8"?>';
const STYLE =
  'h1, header { text-align: center } h1 { margin: 2em 0 1em } p { margin: 0 } p + p { text-indent: 1.2em }';

function page({ language }: Story, title: string, body: string): string {
  return `${XML}
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${language}" xml:lang="${language}">
<head><title>${title}</title><link rel="stylesheet" href="style.css"/></head>
<body>${body}</body>
</html>`;
}

function chapterBody({ title, text, note }: Story['chapters'][number]): string {
  const paragraphs = text
    .split('\n')
    .map((paragraph) => `<p>${paragraph}</p>`)
    .join('');
  const aside =
    note && text.includes('*') ? `<aside epub:type="footnote" id="note"><p>${note}</p></aside>` : '';
  return `<h1>${title}</h1>${paragraphs.replace('*', '<a epub:type="noteref" href="#note"><sup>1</sup></a>')}${aside}`;
}

export function bindEpub(story: Story): Uint8Array {
  const sections = [
    { title: story.title, body: `<header><h1>${story.title}</h1><p><em>${story.notice}</em></p></header>` },
    ...story.chapters.map((chapter) => ({ title: chapter.title, body: chapterBody(chapter) })),
  ].map((section, index) => ({ ...section, id: `s${index}`, href: `s${index}.xhtml` }));
  const each = (write: (section: (typeof sections)[number]) => string): string =>
    sections.map(write).join('');

  const files = {
    'META-INF/container.xml': `${XML}
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="book/package.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`,
    'book/package.opf': `${XML}
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="id">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="id">demo-story-${story.language}</dc:identifier>
<dc:title>${story.title}</dc:title><dc:language>${story.language}</dc:language>
<meta property="dcterms:modified">2027-01-01T00:00:00Z</meta>
</metadata>
<manifest>
<item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>
<item id="style" href="style.css" media-type="text/css"/>
${each(({ id, href }) => `<item id="${id}" href="${href}" media-type="application/xhtml+xml"/>`)}
</manifest>
<spine>${each(({ id }) => `<itemref idref="${id}"/>`)}</spine>
</package>`,
    'book/style.css': STYLE,
    'book/nav.xhtml': page(
      story,
      story.title,
      `<nav epub:type="toc"><ol>${each(({ href, title }) => `<li><a href="${href}">${title}</a></li>`)}</ol></nav>`,
    ),
    ...Object.fromEntries(
      sections.map(({ href, title, body }) => [`book/${href}`, page(story, title, body)]),
    ),
  };
  return zipSync({
    mimetype: [strToU8('application/epub+zip'), { level: 0 }],
    ...Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])),
  });
}

/** The story up to the end of the paragraph in which its first tenth ends. */
export function openingOf(story: Story): { opening: Story; share: number } {
  const total = story.chapters.reduce((sum, { text }) => sum + text.length, 0);
  const chapters = story.chapters.slice(0, 1).map((chapter) => ({
    ...chapter,
    text: chapter.text.slice(0, chapter.text.indexOf('\n', total * SAMPLE_SHARE)),
  }));
  return { opening: { ...story, chapters }, share: (chapters[0]?.text.length ?? 0) / total };
}
