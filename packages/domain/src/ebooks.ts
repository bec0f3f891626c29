const MEGABYTE = 1024 * 1024;

/** The largest EPUB that can be attached or opened. */
export const MAX_EPUB_BYTES = 300 * MEGABYTE;

/** The largest file inside an EPUB, unpacked. A phone holds one such file in memory at a time. */
export const MAX_EPUB_ENTRY_BYTES = 64 * MEGABYTE;

/** The largest chapter, style sheet or other text file inside an EPUB, unpacked. */
export const MAX_EPUB_TEXT_BYTES = 16 * MEGABYTE;

/** The part of a book that anyone may read. */
export const SAMPLE_SHARE = 0.1;

export const appStores = ['app_store', 'google_play'] as const;
export type AppStore = (typeof appStores)[number];
