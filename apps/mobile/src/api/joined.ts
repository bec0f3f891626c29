/** For a reply that screens join in while something else keeps it fresh. Opening a screen never asks for it again. */
export const JOINED = { persist: true, refetchOnMount: false, refetchOnWindowFocus: false } as const;
