import type { Archive } from './archive';
import { type Obfuscation, unmask } from './obfuscation';
import type { Package } from './package';
import { isExternal, resolveLink } from './paths';

const MAX_HELD_BYTES = 48 * 1024 * 1024;

/** Stands in for what is missing or remote. It loads nothing. */
const NOTHING = 'data:,';

/** A book's pictures and fonts as blob URLs. The least recently used are let go. */
export class Resources {
  private readonly held = new Map<string, Promise<string>>();
  /** Fonts stay, so that chapters with the same sheets go on sharing them. */
  private readonly kept = new Map<string, Promise<string>>();

  constructor(
    private readonly archive: Archive,
    private readonly description: Package,
    private readonly obfuscations: Map<string, Obfuscation>,
  ) {}

  url(href: string, base: string, { keep = false } = {}): Promise<string> {
    if (/^\s*data:/i.test(href)) return Promise.resolve(href);
    const name = isExternal(href) ? undefined : this.archive.find(resolveLink(href, base).path);
    if (name === undefined) return Promise.resolve(NOTHING);

    const cache = keep ? this.kept : this.held;
    const url = cache.get(name) ?? this.load(name).catch(() => NOTHING);
    cache.delete(name);
    cache.set(name, url);
    return url;
  }

  /** Called before a page is built, so that nothing it asks for is released under it. */
  trim(): void {
    let bytes = 0;
    for (const [name, url] of Array.from(this.held).reverse()) {
      bytes += this.archive.sizeOf(name);
      if (bytes <= MAX_HELD_BYTES) continue;
      this.held.delete(name);
      void url.then((released) => URL.revokeObjectURL(released));
    }
  }

  private async load(name: string): Promise<string> {
    const bytes = await this.archive.bytes(name);
    const obfuscation = this.obfuscations.get(name);
    if (obfuscation) unmask(bytes, obfuscation, this.description.identifiers);
    // Browsers tell other pictures, and fonts, by their first bytes.
    const type = /\.svg$/i.test(name) ? 'image/svg+xml' : '';
    return URL.createObjectURL(new Blob([bytes], { type }));
  }
}
