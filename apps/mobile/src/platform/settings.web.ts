/** A page cannot open the browser's settings. */
export const openSettings: (() => void) | null = null;
