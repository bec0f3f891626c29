import { open, openPath } from '@/navigation/navigate';
import { openExternally } from '@/platform/external-link';

/** A screen, a path within the shop, or an outside address. */
export type LinkTarget = Parameters<typeof open> | string;

export function isOutside(to: LinkTarget): boolean {
  return typeof to === 'string' && !to.startsWith('/');
}

export function follow(to: LinkTarget): void {
  if (typeof to !== 'string') open(...to);
  else if (isOutside(to)) openExternally(to);
  else openPath(to);
}
