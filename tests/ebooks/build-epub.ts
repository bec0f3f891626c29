import { strToU8, unzipSync, zipSync } from 'fflate';

type Content = string | Uint8Array;

interface Draft {
  /** A body's markup, or a whole file. They are named `text/c1.xhtml` and so on. */
  chapters: Content[];
  /** Further files, beside the package document and in its manifest. */
  resources?: Record<string, Content>;
  /** Files from the archive's root; null leaves one out. */
  overrides?: Record<string, Content | null>;
  metadata?: string;
  /** The indexes of the chapters that are outside the reading order. */
  nonLinear?: number[];
}

const MEDIA_TYPES: Record<string, string> = {
  css: 'text/css',
  png: 'image/png',
  woff: 'font/woff',
  js: 'text/javascript',
};

export function xhtml(body: string): string {
  return `<html xmlns="http://www.w3.org/1999/xhtml"><head><title>T</title><link rel="stylesheet" href="../style.css"/></head><body>${body}</body></html>`;
}

export function buildEpub({
  chapters,
  resources = {},
  overrides,
  metadata = '',
  nonLinear = [],
}: Draft): Buffer {
  const hrefs = chapters.map((_, index) => `text/c${index + 1}.xhtml`);
  const items = [
    '<item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>',
    ...hrefs.map((href, index) => `<item id="c${index}" href="${href}" media-type="application/xhtml+xml"/>`),
    ...Object.keys(resources).map(
      (name, index) =>
        `<item id="r${index}" href="${encodeURI(name)}" media-type="${MEDIA_TYPES[name.split('.').pop()!]}"/>`,
    ),
  ];
  const spine = hrefs.map(
    (_, index) => `<itemref idref="c${index}"${nonLinear.includes(index) ? ' linear="no"' : ''}/>`,
  );
  const contents = hrefs.map((href, index) => `<li><a href="${href}">Heading${index + 1}</a></li>`);
  const files: Record<string, Content | null> = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml':
      '<container><rootfiles><rootfile full-path="book/package.opf"/></rootfiles></container>',
    'book/package.opf': `<package><metadata>${metadata}</metadata><manifest>${items.join('')}</manifest><spine>${spine.join('')}</spine></package>`,
    'book/nav.xhtml': xhtml(
      `<nav xmlns:epub="http://www.idpf.org/2007/ops" epub:type="toc"><ol>${contents.join('')}</ol></nav>`,
    ),
    ...Object.fromEntries(
      chapters.map((body, index) => [`book/${hrefs[index]}`, typeof body === 'string' ? xhtml(body) : body]),
    ),
    ...Object.fromEntries(Object.entries(resources).map(([name, content]) => [`book/${name}`, content])),
    ...overrides,
  };
  const entries = Object.entries(files).flatMap(([name, content]) =>
    content === null ? [] : [[name, typeof content === 'string' ? strToU8(content) : content]],
  );
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

/** Ten chapters of equal length, each made of a word of its own: `word1x`, `word2x` and so on. */
export function aNovel(edition = ''): Buffer {
  const chapters = Array.from({ length: 10 }, (_, index) =>
    `<p>${`word${index}x `.repeat(50)}</p>`.repeat(10),
  );
  return buildEpub({ chapters, metadata: edition });
}

export function unpack(bytes: Uint8Array): Record<string, string> {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [name, Buffer.from(content).toString()]),
  );
}
