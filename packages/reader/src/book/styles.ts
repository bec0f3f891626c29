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
const MAX_IMPORT_DEPTH = 4;

export interface Sheet {
  css: string;
  media: string;
}

/** A book's CSS, with its URLs pointing at its own files and nowhere else. */
export class Styles {
  private readonly files = new Map<string, Promise<Sheet[]>>();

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
    return sheets.flat().map(({ css, media }) => ({ css: adapt(css, section), media: inLightScheme(media) }));
  }

  /** For a `style` attribute. Its `!important` goes, since nothing else could outrank it. */
  async inline(css: string, section: Section): Promise<string> {
    return adapt(await this.relink(css.replace(/!\s*important/gi, ''), section.item.path), section);
  }

  private file(href: string, base: string, media: string, depth: number): Promise<Sheet[]> {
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

  private async expand(source: string, base: string, media: string, depth: number): Promise<Sheet[]> {
    const css = source.replace(COMMENT, '');
    const imports = Array.from(css.matchAll(IMPORT), ([, double, single, bare = '', ownMedia = '']) =>
      this.file(double ?? single ?? bare, base, ownMedia.trim() || media, depth + 1),
    );
    const own = await this.relink(css.replace(IMPORT, ''), base, { keep: true });
    return [...(await Promise.all(imports)).flat(), { css: own, media }];
  }

  private async relink(css: string, base: string, options?: { keep: boolean }): Promise<string> {
    const replacements = await Promise.all(
      Array.from(css.matchAll(URL_VALUE), async ([whole, double, single, bare]) => {
        const href = double ?? single ?? bare;
        if (href === undefined || /^(?:#|data:)/i.test(href)) return whole;
        return `url("${await this.resources.url(href, base, options)}")`;
      }),
    );
    return css.replace(URL_VALUE, () => replacements.shift() ?? '');
  }
}

function adapt(css: string, section: Section): string {
  const standard = inLightScheme(unprefix(css));
  return section.item.fixed ? standard : makeReflowable(standard);
}
