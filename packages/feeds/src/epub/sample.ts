import { zipSync } from 'fflate';

import { resolveLink } from './archive';
import {
  applyEdits,
  type Edit,
  type Element,
  findAll,
  hasToken,
  type Markup,
  parseMarkup,
  removeAttribute,
} from './markup';
import { APPLE_OPTIONS, CONTAINER, ENCRYPTION, type Epub } from './open';
import { chooseOpening } from './opening';
import { findResources } from './resources';

const CONTENTS_ENTRIES = new Set(['li', 'ol', 'navpoint', 'pagetarget', 'navtarget', 'pagelist', 'navlist']);

export interface Sample {
  bytes: Buffer<ArrayBuffer>;
  /** How much of the book it holds, from 0 to 1. */
  share: number;
}

interface Page {
  markup: Markup;
  cut: Edit | null;
  /** The elements before the cut. */
  elements: Element[];
}

function pageOf(markup: Markup, cut: Edit | null): Page {
  return { markup, cut, elements: findAll(markup.root).filter(({ start }) => !cut || start < cut.start) };
}

function contentsFiles({ manifest }: Epub): string[] {
  return manifest
    .filter(
      ({ element, name, mediaType }) =>
        hasToken(element.attributes.properties, 'nav') || /dtbncx/.test(mediaType) || name?.endsWith('.ncx'),
    )
    .flatMap(({ name }) => name ?? []);
}

/** Unlinks what leads past the sample's end, and takes it out of the contents. */
function pageEdits(page: Page, isContents: boolean, leadsPastEnd: (link: string) => boolean): Edit[] {
  const linkOf = ({ name, attributes }: Element): string | undefined =>
    name === 'a' ? attributes.href : name === 'content' ? attributes.src : undefined;
  const staysInside = (element: Element): boolean => {
    const link = linkOf(element);
    return link !== undefined && !leadsPastEnd(link);
  };

  return page.elements.flatMap<Edit>((element) => {
    const isEntry =
      CONTENTS_ENTRIES.has(element.name) ||
      (element.name === 'nav' && !hasToken(element.attributes['epub:type'], 'toc'));
    if (isContents && isEntry && !findAll(element).some(staysInside)) return [element];
    return element.name === 'a' && !staysInside(element) ? removeAttribute(page.markup, element, 'href') : [];
  });
}

/** Only the spine's tail goes, so every section keeps its index. */
function packageEdits(epub: Epub, kept: Set<string>, sectionCount: number): Edit[] {
  const { packageDocument, manifest, spine } = epub;
  const dropped = manifest.filter(({ name }) => name === null || !kept.has(name)).map((item) => item.element);
  const droppedIds = new Set(dropped.map(({ attributes }) => attributes.id ?? ''));
  const isDropped = (id: string | undefined): boolean =>
    id !== undefined && droppedIds.has(id.replace('#', ''));

  return [
    ...dropped,
    ...spine.slice(sectionCount).map(({ itemref }) => itemref),
    ...['guide', 'collection', 'bindings'].flatMap((name) => findAll(packageDocument.root, name)),
    ...findAll(packageDocument.root, 'meta').filter(
      ({ attributes }) =>
        isDropped(attributes.refines) || (attributes.name === 'cover' && isDropped(attributes.content)),
    ),
    ...manifest.flatMap(({ element }) =>
      ['fallback', 'media-overlay']
        .filter((attribute) => isDropped(element.attributes[attribute]))
        .flatMap((attribute) => removeAttribute(packageDocument, element, attribute)),
    ),
  ];
}

async function keptFontKeys({ archive }: Epub, kept: Set<string>): Promise<Buffer | null> {
  if (!archive.has(ENCRYPTION)) return null;
  const markup = parseMarkup(await archive.read(ENCRYPTION));
  const fonts = findAll(markup.root, 'encrypteddata');
  const dropped = fonts.filter((font) => {
    const uri = findAll(font, 'cipherreference')[0]?.attributes.URI ?? '';
    return !kept.has(resolveLink(archive, '', uri)?.name ?? '');
  });
  return dropped.length === fonts.length ? null : applyEdits(markup, dropped);
}

/**
 * Makes an EPUB of the book's opening tenth and only the files that it needs.
 * Null when the book is too short to have an opening apart from the rest.
 */
export async function cutSample(epub: Epub): Promise<Sample | null> {
  const { archive } = epub;
  const contents = contentsFiles(epub);
  const { excerpts, share } = await chooseOpening(epub, contents);
  if (share === 0 || share === 1) return null;

  const pages = new Map<string, Page>();
  for (const name of contents) pages.set(name, pageOf(parseMarkup(await archive.read(name)), null));
  for (const { section, markup, cut } of excerpts) if (markup) pages.set(section.name, pageOf(markup, cut));

  const sections = new Set(excerpts.map(({ section }) => section.name));
  const anchors = new Set(
    [...pages].flatMap(([name, { elements }]) =>
      elements.map(({ attributes }) => `${name}#${attributes.id ?? attributes.name}`),
    ),
  );
  const leadsPastEnd = (from: string, link: string): boolean => {
    const target = resolveLink(archive, from, link);
    if (!target) return !URL.canParse(link);
    if (!sections.has(target.name)) return true;
    const isCutShort = Boolean(pages.get(target.name)?.cut);
    return isCutShort && target.fragment !== '' && !anchors.has(`${target.name}#${target.fragment}`);
  };

  const files = new Map<string, Buffer>();
  const shown = new Map<string, Element[]>();
  for (const [name, page] of pages) {
    const edits = pageEdits(page, contents.includes(name), (link) => leadsPastEnd(name, link));
    const bytes = applyEdits(page.markup, page.cut ? [...edits, page.cut] : edits);
    files.set(name, bytes);
    shown.set(name, findAll(parseMarkup(bytes).root));
  }
  const kept = new Set([...sections, ...pages.keys(), ...(await findResources(epub, shown))]);
  for (const name of [CONTAINER, ...kept]) if (!files.has(name)) files.set(name, await archive.read(name));
  if (archive.has(APPLE_OPTIONS)) files.set(APPLE_OPTIONS, await archive.read(APPLE_OPTIONS));
  files.set(epub.packageName, applyEdits(epub.packageDocument, packageEdits(epub, kept, excerpts.length)));
  const fontKeys = await keptFontKeys(epub, kept);
  if (fontKeys) files.set(ENCRYPTION, fontKeys);

  // A fixed date makes the same book give the same sample.
  const zipped = zipSync(
    { mimetype: [Buffer.from('application/epub+zip'), { level: 0 }], ...Object.fromEntries(files) },
    { mtime: new Date(2000, 0, 1) },
  );
  return { bytes: Buffer.from(zipped), share };
}
