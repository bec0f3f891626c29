import type { Locale } from '@bookstore/domain/locales';

/** An original short story, which stands in for the text of every demo e-book in its language. */
export interface Story {
  language: Locale;
  title: string;
  /** Tells the reader that this is not the book on the cover. */
  notice: string;
  /** One paragraph a line. An asterisk calls the chapter's note. */
  chapters: { title: string; text: string; note?: string }[];
}
