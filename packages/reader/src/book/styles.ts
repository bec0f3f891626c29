import type { Archive } from './archive';
import { inLightScheme, makeReflowable, unprefix } from './css';
import { words } from './markup';
import { isExternal, resolveLink } from './paths';
import type { Resources } from './resources';
import type { Section } from './section';

const COMMENT = /\/\*.*?\*\//gs;
const IMPORT = /@import\s*(?:url\(\s*)?(?:"([^"]*)"|'([^']*)'|([^"');]+))\s*\)?([^;]*);?/gi;
// A namespace is named by a URL too, but nothing is loaded from it.
const URL_VALUE = /@namespace[^;]*;|url\(\s*(?:"([^"]*)"|'([^']*)'|([^)]*?))\s*\)/gi;
const PSEUDO_ELEMENT = /::[\w-]+|:(?:before|after|first-letter|first-line)\b/gi;
const MAX_IMPORT_DEPTH = 4;

export interface Sheet {
  css: string;
  media: string;
}

/** A sheet as the book wrote it, with the file that its URLs are relative to. */
interface Source extends Sheet {
  base: string;
}

/** A book's CSS, with its URLs pointing at its own files and nowhere else. */
export class Styles {
  private readonly files = new Map<string, Promise<Source[]>>();

  constructor(
    private readonly archive: Archive,
    private readonly resources: Resources,
  ) {}

  async sheetsOf(section: Section): Promise<Sheet[]> {
    const { path } = section.item;
    const sheets = await Promise.all(
      Array.from(section.document.querySelectorAll('link, style'), async (element) => {
        const relations = words(element, 'rel').map((relation) => relation.toLowerCase());
        const media = element.getAttribute('media') ?? '';
        if (element.localName === 'style') return this.expand(element.textContent, path, media, 0);
        if (!relations.includes('stylesheet') || relations.includes('alternate')) return [];
        return this.file(element.getAttribute('href') ?? '', path, media, 0);
      }),
    );
    return Promise.all(
      sheets.flat().map(async ({ css, media, base }) => ({
        css: adapt(await this.relink(css, base, section), section),
        media: inLightScheme(media),
      })),
    );
  }

  /** For a `style` attribute. Its `!important` goes, since nothing else could outrank it. */
  async inline(css: string, section: Section): Promise<string> {
    return adapt(await this.relink(css.replace(/!\s*important/gi, ''), section.item.path, section), section);
  }

  private file(href: string, base: string, media: string, depth: number): Promise<Source[]> {
    if (isExternal(href) || depth > MAX_IMPORT_DEPTH) return Promise.resolve([]);
    const { path } = resolveLink(href, base);
    const key = [path, media, depth].join('\n');
    const sheets =
      this.files.get(key) ??
      this.archive.text(path).then(
        (css) => this.expand(css, path, media, depth),
        () => [],
      );
    this.files.set(key, sheets);
    return sheets;
  }

  private async expand(source: string, base: string, media: string, depth: number): Promise<Source[]> {
    const css = source.replace(COMMENT, '');
    const imports = Array.from(css.matchAll(IMPORT), ([, double, single, bare = '', ownMedia = '']) =>
      this.file(double ?? single ?? bare, base, ownMedia.trim() || media, depth + 1),
    );
    return [...(await Promise.all(imports)).flat(), { css: css.replace(IMPORT, ''), media, base }];
  }

  private async relink(css: string, base: string, section: Section): Promise<string> {
    const replacements = await Promise.all(
      Array.from(css.matchAll(URL_VALUE), async ({ 0: whole, 1: double, 2: single, 3: bare, index }) => {
        const href = double ?? single ?? bare;
        if (href === undefined || /^(?:#|data:)/i.test(href)) return whole;
        const heading = headingOfRule(css, index);
        // A picture book's one sheet often names every page's picture.
        if (!applies(heading, section)) return 'none';
        return `url("${await this.resources.url(href, base, { keep: heading.startsWith('@') })}")`;
      }),
    );
    return css.replace(URL_VALUE, () => replacements.shift() ?? '');
  }
}

function headingOfRule(css: string, index: number): string {
  const end = Math.max(0, css.lastIndexOf('{', index));
  const start = Math.max(...['{', '}', ';'].map((mark) => css.lastIndexOf(mark, end - 1))) + 1;
  return css.slice(start, end).trim();
}

function applies(heading: string, { document }: Section): boolean {
  try {
    return document.querySelector(heading.replace(PSEUDO_ELEMENT, '')) !== null;
  } catch {
    // A font, a `style` attribute, or a selector with a namespace.
    return true;
  }
}

function adapt(css: string, section: Section): string {
  const standard = inLightScheme(unprefix(css));
  return section.item.fixed ? standard : makeReflowable(standard);
}
