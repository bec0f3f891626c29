import { BookError } from '../failure';
import type { Archive } from './archive';
import { named, parseXml, words } from './markup';
import { resolveLink } from './paths';

export interface ManifestItem {
  path: string;
  mediaType: string;
}

export interface SpineItem extends ManifestItem {
  /** False for matter that only a link leads to. */
  linear: boolean;
  fixed: boolean;
  /** Its place in a two-page spread, where the book says. */
  side: 'left' | 'right' | 'alone' | null;
}

export interface Package {
  /** The unique one first. */
  identifiers: string[];
  language: string;
  rightToLeft: boolean;
  spine: SpineItem[];
  /** The EPUB 3 navigation document first, then the EPUB 2 one. */
  navigation: ManifestItem[];
}

const APPLE_OPTIONS = 'META-INF/com.apple.ibooks.display-options.xml';
const SHOWABLE = /html|^image\//;
const MAX_FALLBACKS = 8;
const RIGHT_TO_LEFT_LANGUAGE = /^(?:ar|fa|he|ur|yi)\b/i;

/** Older tools call it plain XML. */
export function isNcx({ path, mediaType }: ManifestItem): boolean {
  return mediaType === 'application/x-dtbncx+xml' || path.endsWith('.ncx');
}

function sideOf(properties: string[], spread: string | undefined): SpineItem['side'] {
  const has = (ending: string): boolean => properties.some((property) => property.endsWith(ending));
  if (spread === 'none' || has('spread-none') || has('spread-center')) return 'alone';
  if (has('spread-left')) return 'left';
  return has('spread-right') ? 'right' : null;
}

/** How picture books said that their pages are fixed before EPUB 3: Kindle's way, and Apple's. */
async function isFixedTheOldWay(archive: Archive, metas: Element[]): Promise<boolean> {
  if (metas.some((meta) => meta.matches('[name=fixed-layout][content=true]'))) return true;
  const options = await archive.text(APPLE_OPTIONS).catch(() => '');
  return /name=["']fixed-layout["']\s*>\s*true/.test(options);
}

export async function readPackage(archive: Archive): Promise<Package> {
  const container = parseXml(await archive.text('META-INF/container.xml'));
  const { path } = resolveLink(named(container, 'rootfile')[0]?.getAttribute('full-path') ?? '', '');
  const opf = parseXml(await archive.text(path));

  const metas = named(opf, 'meta');
  const meta = (property: string): string | undefined =>
    metas.find((element) => element.getAttribute('property') === property)?.textContent.trim();
  const [layout, spread] = [meta('rendition:layout'), meta('rendition:spread')];
  const isFixed = layout ? layout === 'pre-paginated' : await isFixedTheOldWay(archive, metas);

  const items = named(opf, 'item').map((element) => ({
    element,
    path: resolveLink(element.getAttribute('href') ?? '', path).path,
    mediaType: element.getAttribute('media-type') ?? '',
  }));
  const itemsById = new Map(items.map((item) => [item.element.getAttribute('id'), item]));

  const showable = (id: string | null, tries = MAX_FALLBACKS): ManifestItem => {
    const item = itemsById.get(id);
    const fallback = item?.element.getAttribute('fallback');
    if (fallback && tries > 0 && !SHOWABLE.test(item?.mediaType ?? '')) return showable(fallback, tries - 1);
    return { path: item?.path ?? '', mediaType: item?.mediaType ?? '' };
  };

  const spine = named(opf, 'itemref').map((itemref): SpineItem => {
    const properties = words(itemref, 'properties');
    return {
      ...showable(itemref.getAttribute('idref')),
      linear: itemref.getAttribute('linear') !== 'no',
      fixed:
        properties.includes('rendition:layout-pre-paginated') ||
        (isFixed && !properties.includes('rendition:layout-reflowable')),
      side: sideOf(properties, spread),
    };
  });
  if (!spine.some((item) => archive.find(item.path))) throw new BookError('damaged', 'The book has no pages');

  const uniqueId = opf.documentElement.getAttribute('unique-identifier');
  const isUnique = (element: Element): number => Number(element.getAttribute('id') === uniqueId);
  const identifiers = named(opf, 'identifier').sort((a, b) => isUnique(b) - isUnique(a));
  const language = named(opf, 'language')[0]?.textContent.trim() ?? '';
  const direction = named(opf, 'spine')[0]?.getAttribute('page-progression-direction');
  return {
    identifiers: identifiers.map((element) => element.textContent),
    language,
    rightToLeft: direction === 'rtl' || (direction !== 'ltr' && RIGHT_TO_LEFT_LANGUAGE.test(language)),
    spine,
    navigation: [
      ...items.filter((item) => words(item.element, 'properties').includes('nav')),
      ...items.filter(isNcx),
    ],
  };
}
