import type { ContentsEntry } from '@bookstore/reader/messages';

/** Rounded down, so that only the last page says 100%. */
export function percent(progress: number): string {
  return `${Math.floor(progress * 100 + 1e-9)}%`;
}

/** The name of the chapter at about that point of the book. */
export function chapterAt(contents: ContentsEntry[], progress: number): string | undefined {
  const begun = contents.filter((entry) => entry.progress !== null && entry.progress <= progress);
  // Entries of one file share its start, and the first of them names the whole file.
  return begun.find((entry) => entry.progress === begun.at(-1)?.progress)?.label;
}

export function placeName(contents: ContentsEntry[], progress: number): string {
  return [percent(progress), chapterAt(contents, progress)].filter(Boolean).join(' · ');
}
