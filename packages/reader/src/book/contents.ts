import type { ContentsEntry } from '../messages';
import { type Book, offsetOfFragment, type Place } from './book';
import { childrenNamed, named, parseContent, parseXml, plain, purposes } from './markup';
import { isNcx, type ManifestItem } from './package';
import { formatLink, isExternal, type Link, resolveLink } from './paths';
import type { Section } from './section';

interface Heading {
  label: string;
  depth: number;
  href: string | null;
}

interface Chapter extends Heading {
  link: Link | null;
  section: number | undefined;
}

function navHeadings(list: Element | undefined, depth: number): Heading[] {
  return (list ? childrenNamed(list, 'li') : []).flatMap((item) => {
    const title = Array.from(item.children).find((child) => !child.matches('ol, ul'));
    const anchor = title?.matches('a') ? title : title?.querySelector('a');
    const label = plain(title?.textContent).trim() || title?.querySelector('img')?.alt;
    return [
      { label: label ?? '', depth, href: anchor?.getAttribute('href') ?? null },
      ...navHeadings(childrenNamed(item, 'ol', 'ul')[0], depth + 1),
    ];
  });
}

function ncxHeadings(parent: Element | undefined, depth: number): Heading[] {
  return (parent ? childrenNamed(parent, 'navPoint') : []).flatMap((point) => [
    {
      label: plain(childrenNamed(point, 'navLabel')[0]?.textContent).trim(),
      depth,
      href: childrenNamed(point, 'content')[0]?.getAttribute('src') ?? null,
    },
    ...ncxHeadings(point, depth + 1),
  ]);
}

async function readHeadings(book: Book, file: ManifestItem): Promise<Heading[]> {
  const text = await book.archive.text(file.path);
  if (isNcx(file)) return ncxHeadings(named(parseXml(text), 'navMap')[0], 0);
  const navs = named(parseContent(text), 'nav');
  const toc = navs.find((nav) => purposes(nav).includes('toc')) ?? navs[0];
  return navHeadings(toc?.querySelector('ol, ul') ?? undefined, 0);
}

/** The table of contents, flattened in reading order. */
export class Contents {
  private readonly offsets = new Map<Chapter, number>();

  constructor(
    private readonly book: Book,
    private readonly chapters: Chapter[] = [],
  ) {}

  /** A book whose contents cannot be read is still a book, so that gives none. */
  static async read(book: Book): Promise<Contents> {
    for (const file of book.description.navigation) {
      const headings = await readHeadings(book, file).catch(() => []);
      const chapters = headings.map((heading): Chapter => {
        const link = heading.href && !isExternal(heading.href) ? resolveLink(heading.href, file.path) : null;
        return { ...heading, link, section: link ? book.sectionIndexOf(link) : undefined };
      });
      if (chapters.length > 0) return new Contents(book, chapters);
    }
    return new Contents(book);
  }

  entries(): ContentsEntry[] {
    return this.chapters.map(({ label, depth, link, section }) =>
      link && section !== undefined
        ? { label, depth, href: formatLink(link), progress: this.book.progressAt(section, 0) }
        : { label, depth, href: null, progress: null },
    );
  }

  /** The chapter that holds a place, and about how many characters of it are left. */
  locate({ section, offset }: Place): { chapter: number | null; charactersLeft: number } {
    const { book } = this;
    const charactersAWeight = Math.min(
      1,
      section.length / (book.weightBetween(section.index, section.index + 1) || 1),
    );
    const startOf = (index: number): number =>
      index > section.index
        ? section.length + book.weightBetween(section.index + 1, index) * charactersAWeight
        : index - section.index;

    let current = { chapter: null as number | null, start: -Infinity };
    let end = startOf(this.chapters.length > 0 ? book.spine.length : section.index + 1);
    this.chapters.forEach((chapter, index) => {
      if (chapter.section === undefined) return;
      const start =
        chapter.section === section.index ? this.offsetOf(chapter, section) : startOf(chapter.section);
      if (chapter.section > section.index || start > offset) end = Math.min(end, start);
      else if (start >= current.start) current = { chapter: index, start };
    });
    return { chapter: current.chapter, charactersLeft: Math.max(0, Math.round(end - offset)) };
  }

  private offsetOf(chapter: Chapter, section: Section): number {
    const offset = this.offsets.get(chapter) ?? offsetOfFragment(section, chapter.link?.fragment ?? '');
    this.offsets.set(chapter, offset);
    return offset;
  }
}
