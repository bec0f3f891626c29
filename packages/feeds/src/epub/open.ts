import { SaxesParser } from 'saxes';

import { type Archive, openArchive, resolveLink } from './archive';
import { EpubError } from './epub-error';
import { type Element, findAll, hasToken, type Markup, ownText, parseMarkup } from './markup';

export const CONTAINER = 'META-INF/container.xml';
export const ENCRYPTION = 'META-INF/encryption.xml';
export const APPLE_OPTIONS = 'META-INF/com.apple.ibooks.display-options.xml';

/** These only scramble a font's first bytes, and any reading system can undo them. */
const FONT_OBFUSCATION = ['http://www.idpf.org/2008/embedding', 'http://ns.adobe.com/pdf/enc#RC'];

interface ManifestItem {
  element: Element;
  /** Its name in the archive; null for a remote or missing file. */
  name: string | null;
  mediaType: string;
}

export interface Section {
  itemref: Element;
  name: string;
  mediaType: string;
  isLinear: boolean;
  isFixedLayout: boolean;
}

export interface Epub {
  archive: Archive;
  packageName: string;
  packageDocument: Markup;
  manifest: ManifestItem[];
  spine: Section[];
}

/** The reader forgives a broken chapter, but in the files that describe the book only a stray ampersand. */
async function readStrictly(archive: Archive, name: string): Promise<Markup> {
  const markup = parseMarkup(await archive.read(name));
  try {
    new SaxesParser({ xmlns: true }).write(markup.source.trimStart().replaceAll('&', '&amp;')).close();
  } catch (cause) {
    throw new EpubError('damaged', `${name} in the book is not well-formed XML.`, { cause });
  }
  return markup;
}

async function refuseDrm(archive: Archive): Promise<void> {
  if (!archive.has(ENCRYPTION)) return;
  const methods = findAll((await readStrictly(archive, ENCRYPTION)).root, 'encryptionmethod');
  if (methods.some(({ attributes }) => !FONT_OBFUSCATION.includes(attributes.Algorithm ?? ''))) {
    throw new EpubError('drm', 'The book is locked with DRM. Ask the publisher for an unlocked file.');
  }
}

async function findPackage(archive: Archive): Promise<string> {
  if (!archive.has(CONTAINER)) throw new EpubError('not_an_epub', 'The file is a zip, but not an EPUB.');
  const [rootfile] = findAll((await readStrictly(archive, CONTAINER)).root, 'rootfile');
  const target = resolveLink(archive, '', rootfile?.attributes['full-path'] ?? '');
  if (!target) throw new EpubError('damaged', 'The book has no package document.');
  return target.name;
}

/** Picture books from before EPUB 3 say it in Amazon's way or in Apple's. */
async function isFixedLayoutBook(archive: Archive, root: Element): Promise<boolean> {
  const metas = findAll(root, 'meta');
  const layout = metas.find(({ attributes }) => attributes.property === 'rendition:layout');
  if (layout) return ownText(layout) === 'pre-paginated';

  const options = archive.has(APPLE_OPTIONS)
    ? findAll(parseMarkup(await archive.read(APPLE_OPTIONS)).root, 'option')
    : [];
  return [...metas, ...options].some(
    (element) =>
      element.attributes.name === 'fixed-layout' &&
      (element.attributes.content ?? ownText(element)) === 'true',
  );
}

function readSpine(root: Element, manifest: ManifestItem[], isFixedBook: boolean): Section[] {
  const items = new Map(manifest.map((item) => [item.element.attributes.id, item]));
  const spine = findAll(root, 'itemref').map((itemref) => {
    const { idref, linear, properties } = itemref.attributes;
    const item = items.get(idref);
    if (!item?.name) {
      const chapter = item?.element.attributes.href ?? idref;
      throw new EpubError('damaged', `The chapter ${chapter} is missing from the book.`);
    }
    const isFixedLayout = isFixedBook
      ? !hasToken(properties, 'rendition:layout-reflowable')
      : hasToken(properties, 'rendition:layout-pre-paginated');
    return { itemref, name: item.name, mediaType: item.mediaType, isLinear: linear !== 'no', isFixedLayout };
  });
  if (spine.length === 0) throw new EpubError('damaged', 'The book has no chapters.');
  return spine;
}

/** Reads a book's structure, and throws an `EpubError` unless every file in it is whole and unlocked. */
export async function openEpub(bytes: Buffer): Promise<Epub> {
  const archive = await openArchive(bytes);
  const packageName = await findPackage(archive);
  await refuseDrm(archive);
  for (const name of archive.names) await archive.read(name);

  const packageDocument = await readStrictly(archive, packageName);
  const manifest = findAll(packageDocument.root, 'item').map((element) => {
    const { href, 'media-type': mediaType = '' } = element.attributes;
    return {
      element,
      mediaType,
      name: href ? (resolveLink(archive, packageName, href)?.name ?? null) : null,
    };
  });
  const spine = readSpine(
    packageDocument.root,
    manifest,
    await isFixedLayoutBook(archive, packageDocument.root),
  );
  return { archive, packageName, packageDocument, manifest, spine };
}
