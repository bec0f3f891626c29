/** In pixels: enough for a book's own screen, and for a list or a shelf, at three pixels a point. */
export const coverWidths = { full: 900, thumbnail: 360 };

const UPLOADED_COVER = /(covers\/\d{13}\/[\da-f]{16})\/full\.webp$/;

/** The small copy of a cover that staff uploaded. A supplier's picture has none, and stands for itself. */
export function thumbnailUrl(coverUrl: string): string {
  return coverUrl.replace(UPLOADED_COVER, '$1/thumbnail.webp');
}
