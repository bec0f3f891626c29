import JSZip from 'jszip';

export interface EpubParts {
  /** Each becomes `OEBPS/text/c<number>.xhtml`, counted from 1, unless it names its own file. */
  chapters: (string | { body: string; head?: string; file?: string; href?: string; itemref?: string })[];
  /** The `li` elements of `OEBPS/nav/toc.xhtml`. */
  contents?: string;
  language?: string;
  metadata?: string;
  spine?: string;
  /** Further `item` elements. */
  manifest?: string;
  /** By their full name. They may replace any of the above, and null leaves one out. */
  files?: Record<string, string | Uint8Array | null>;
}

export const IDENTIFIER = 'urn:isbn:9789949000005';

const WORDS =
  'jõgi kandis hommikul parvemehe üle vaikse lahe ning kaldal ootasid raamatukaupmehed oma kastidega'.split(
    ' ',
  );

/** Numbered paragraphs of uneven length, so that a test can tell where it is. */
export function paragraphs(count: number, label = 'Lõik'): string {
  return Array.from({ length: count }, (_, index) => {
    const words = Array.from(
      { length: 12 + ((index * 37) % 90) },
      (_, at) => WORDS[(at * 5 + index) % WORDS.length],
    );
    return `<p id="p${index + 1}">${label} ${index + 1}: ${words.join(' ')}.</p>`;
  }).join('\n');
}

export const xhtml = (body: string, head = ''): string => `<?xml version="1.0" encoding="UTF-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
<head><title>Pealkiri</title>${head}</head><body>${body}</body></html>`;

export function makeEpub({
  language = 'et',
  metadata = '',
  spine = '',
  manifest = '',
  files = {},
  ...parts
}: EpubParts): Promise<Uint8Array> {
  const chapters = parts.chapters.map((chapter, index) => {
    const { file = `c${index + 1}.xhtml`, ...rest } =
      typeof chapter === 'string' ? { body: chapter } : chapter;
    return { id: `c${index + 1}`, file, href: file, head: '', itemref: '', ...rest };
  });
  const contents =
    parts.contents ??
    chapters.map(({ href }, index) => `<li><a href="../text/${href}">Peatükk ${index + 1}</a></li>`).join('');

  const zip = new JSZip();
  zip.file('mimetype', 'application/epub+zip', { compression: 'STORE' });
  zip.file(
    'META-INF/container.xml',
    `<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container"><rootfiles>
      <rootfile full-path="OEBPS/book.opf" media-type="application/oebps-package+xml"/></rootfiles></container>`,
  );
  zip.file(
    'OEBPS/book.opf',
    `<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="uid">
      <metadata xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:identifier id="uid">${IDENTIFIER}</dc:identifier>
        <dc:title>Parv</dc:title><dc:language>${language}</dc:language>${metadata}</metadata>
      <manifest><item id="nav" href="nav/toc.xhtml" media-type="application/xhtml+xml" properties="nav"/>
        ${chapters.map(({ id, href }) => `<item id="${id}" href="text/${href}" media-type="application/xhtml+xml"/>`).join('')}
      ${manifest}</manifest>
      <spine ${spine}>${chapters.map(({ id, itemref }) => `<itemref idref="${id}" ${itemref}/>`).join('')}</spine>
    </package>`,
  );
  zip.file('OEBPS/nav/toc.xhtml', xhtml(`<nav epub:type="toc"><ol>${contents}</ol></nav>`));
  for (const { file, body, head } of chapters) zip.file(`OEBPS/text/${file}`, xhtml(body, head));
  for (const [name, content] of Object.entries(files)) {
    if (content === null) zip.remove(name);
    else zip.file(name, content, { compression: typeof content === 'string' ? 'DEFLATE' : 'STORE' });
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
