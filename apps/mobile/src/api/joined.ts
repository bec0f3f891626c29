/** For a reply that many screens join in. `Backgrounds` keeps it fresh, so that opening a screen never asks for it. */
export const JOINED = { persist: true, refetchOnMount: false, refetchOnWindowFocus: false } as const;
