/** Where a link inside the book leads. `path` is still percent-encoded, as the book wrote it. */
export interface Link {
  path: string;
  fragment: string;
}

export function isExternal(href: string): boolean {
  return /^\s*(?:[a-z][a-z\d+.-]*:|\/\/)/i.test(href);
}

/** Each escape by itself, since a bare percent sign, as in "100%", may stand beside them. */
export function decode(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escaped) => {
    try {
      return decodeURIComponent(escaped);
    } catch {
      return escaped;
    }
  });
}

/** Resolves `href` against the file that holds it. */
export function resolveLink(href: string, base: string): Link {
  const [, relative = '', fragment = ''] = /^([^#?]*)[^#]*#?(.*)$/s.exec(href.trim()) ?? [];
  if (relative === '') return { path: base, fragment };
  const segments = relative.startsWith('/') ? [] : base.split('/').slice(0, -1);
  for (const segment of relative.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return { path: segments.join('/'), fragment };
}

/** The link as seen from the root of the archive. */
export function formatLink({ path, fragment }: Link): string {
  return fragment ? `/${path}#${fragment}` : `/${path}`;
}
