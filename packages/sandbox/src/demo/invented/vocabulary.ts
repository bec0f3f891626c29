import type { Genre } from '@bookstore/domain/genres';

/** What believable books in one language are made of. In a pattern, `{slot}` takes a word from `words`. */
export interface Vocabulary {
  /** Given names and surnames that go together. */
  names: { given: string[]; family: string[] }[];
  publishers: string[];
  words: Record<string, string[]>;
  storyTitles: string[];
  crimeTitles: string[];
  childrensTitles: string[];
  factTitles: string[];
  /** The `{topic}` of each non-fiction genre. */
  topics: Partial<Record<Genre, string[]>>;
  seriesNames: string[];
  storyBlurbs: string[];
  factBlurbs: string[];
  /** Praise in the shop's own voice, since no real person said it. */
  quotes: string[];
}

export function list(commaSeparated: string): string[] {
  return commaSeparated.split(',').map((item) => item.trim());
}
