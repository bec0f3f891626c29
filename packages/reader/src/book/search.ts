import type { SearchHit } from '../messages';
import type { Book } from './book';
import { plain } from './markup';
import { searchPattern } from './search-pattern';

const CONTEXT = { before: 40, after: 80 };

/** Reads the book a section at a time, and gives each section's hits, until it has found `limit`. */
export async function* search(book: Book, query: string, limit: number): AsyncGenerator<SearchHit[]> {
  const pattern = searchPattern(query);
  let left = limit;
  for (let index = 0; pattern && left > 0 && index < book.spine.length; index++) {
    const section = await book.readSection(index);
    const { text } = section;
    const hits: SearchHit[] = [];
    for (const { 0: match, index: start } of text.matchAll(pattern)) {
      if (left-- <= 0) break;
      const end = start + match.length;
      hits.push({
        cfi: section.cfiAt(start),
        endCfi: section.cfiAt(end),
        before: plain(text.slice(section.wordStart(Math.max(0, start - CONTEXT.before)), start)).trimStart(),
        match: plain(match),
        after: plain(text.slice(end, section.wordStart(end + CONTEXT.after))).trimEnd(),
        progress: book.progressAt(index, start / section.length),
      });
    }
    yield hits;
  }
}
