import { parseCfi } from '../cfi';
import type { Archive } from './archive';
import { likelyLanguage } from './language';
import { parseContent } from './markup';
import { readObfuscations } from './obfuscation';
import { type Package, readPackage, type SpineItem } from './package';
import { decode, isExternal, type Link, resolveLink } from './paths';
import { Resources } from './resources';
import { Section } from './section';
import { Styles } from './styles';

const SECTIONS_KEPT = 4;

/** A file's head and other boilerplate, which would give a title page the weight of a page of text. */
const MARKUP_BYTES = 400;
const MIN_WEIGHT = 200;

export interface Place {
  section: Section;
  offset: number;
}

export class Book {
  readonly styles: Styles;
  private readonly sections = new Map<number, Promise<Section>>();
  private readonly spineIndexes = new Map<string | undefined, number>();
  /** The weight of everything before each section. It comes from the zip directory, so nothing is read for it. */
  private readonly weightsBefore = [0];

  private constructor(
    readonly archive: Archive,
    readonly description: Package,
    readonly resources: Resources,
  ) {
    this.styles = new Styles(archive, resources);
    description.spine.forEach((item, index) => {
      const name = archive.find(item.path);
      if (name && !this.spineIndexes.has(name)) this.spineIndexes.set(name, index);
      const weight = Math.max(MIN_WEIGHT, archive.sizeOf(item.path) - MARKUP_BYTES);
      const isPicture = item.mediaType.startsWith('image/');
      this.weightsBefore.push(
        this.weightBefore(index) + (!item.linear ? 0 : isPicture ? MIN_WEIGHT : weight),
      );
    });
  }

  static async open(archive: Archive): Promise<Book> {
    const [obfuscations, description] = await Promise.all([readObfuscations(archive), readPackage(archive)]);
    return new Book(archive, description, new Resources(archive, description, obfuscations));
  }

  get spine(): SpineItem[] {
    return this.description.spine;
  }

  section(index: number): Promise<Section> {
    const section = this.sections.get(index) ?? this.readSection(index);
    this.sections.delete(index);
    this.sections.set(index, section);
    for (const oldest of Array.from(this.sections.keys()).slice(0, -SECTIONS_KEPT))
      this.sections.delete(oldest);
    return section;
  }

  /** Not kept. A file that cannot be read gives an empty section, so the rest of the book stays readable. */
  async readSection(index: number): Promise<Section> {
    const item = this.spine[index];
    if (!item) throw new RangeError(`No section ${index}`);
    const bytesAt = (href: string): number =>
      isExternal(href) ? 0 : this.archive.sizeOf(resolveLink(href, item.path).path);
    try {
      const isBitmap = /^image\/(?!svg)/.test(item.mediaType);
      const markup = isBitmap
        ? `<img alt="" src="/${item.path.replaceAll('"', '%22')}">`
        : await this.archive.text(item.path);
      return new Section(index, item, parseContent(markup), bytesAt);
    } catch {
      return new Section(index, { ...item, fixed: false }, parseContent(''), bytesAt, true);
    }
  }

  languageOf({ document: { documentElement: root } }: Section): string {
    return likelyLanguage(
      root.getAttribute('xml:lang') || root.getAttribute('lang') || '',
      this.description.language,
    );
  }

  /** The next section in reading order, on either side. */
  neighbour(index: number, step: 1 | -1): number | undefined {
    let next = index + step;
    while (this.spine[next]?.linear === false) next += step;
    return this.spine[next] && next;
  }

  sectionIndexOf({ path, fragment }: Link): number | undefined {
    return parseCfi(decode(fragment))?.section ?? this.spineIndexes.get(this.archive.find(path));
  }

  async placeOfLink(link: Link): Promise<Place | null> {
    const index = this.sectionIndexOf(link);
    if (index === undefined || !this.spine[index]) return null;
    const section = await this.section(index);
    return { section, offset: offsetOfFragment(section, link.fragment) };
  }

  async placeOfCfi(text: string | null): Promise<Place> {
    const cfi = parseCfi(text ?? '');
    if (!cfi) return { section: await this.section(this.neighbour(-1, 1) ?? 0), offset: 0 };
    if (cfi.section >= this.spine.length) return this.placeOfProgress(1);
    const section = await this.section(cfi.section);
    return { section, offset: section.offsetOf(cfi) };
  }

  async placeOfProgress(progress: number): Promise<Place> {
    const weight = progress * this.weightBefore(this.spine.length);
    const index = this.spine.findLastIndex((item, at) => item.linear && this.weightBefore(at) <= weight);
    const section = await this.section(Math.max(0, index));
    const share = (weight - this.weightBefore(section.index)) / (this.weightBetween(index, index + 1) || 1);
    return { section, offset: Math.round(Math.min(1, share) * section.length) };
  }

  /** From 0 to 1, for a point `share` of the way through a section. */
  progressAt(index: number, share: number): number {
    const weight = this.weightBefore(index) + share * this.weightBetween(index, index + 1);
    return weight / (this.weightBefore(this.spine.length) || 1);
  }

  weightBetween(from: number, to: number): number {
    return this.weightBefore(to) - this.weightBefore(from);
  }

  private weightBefore(index: number): number {
    return this.weightsBefore[index] ?? 0;
  }
}

export function elementOfFragment(section: Section, fragment: string): Element | undefined {
  return fragment ? (section.elementById(decode(fragment)) ?? section.elementById(fragment)) : undefined;
}

export function offsetOfFragment(section: Section, fragment: string): number {
  const cfi = parseCfi(decode(fragment));
  if (cfi) return section.offsetOf(cfi);
  const element = elementOfFragment(section, fragment);
  return element ? section.spanOf(element).start : 0;
}
