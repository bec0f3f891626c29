import { resolveLink } from './archive';
import { type Element, findAll, ownText, parseMarkup } from './markup';
import type { Epub } from './open';

const EMBEDDING_ATTRIBUTES = ['src', 'href', 'xlink:href', 'poster', 'data', 'altimg'];
const CSS_LINK = /url\(\s*(?:"([^"]*)"|'([^']*)'|([^()\s]*))|@import\s*["']([^"']*)/g;
/** Pages and scripts may hold any text, so they come along only as part of the opening itself. */
const EMBEDDABLE = /^(?:image|font|audio|video)\/|css|font|opentype|octet-stream/;

function cssLinks(css: string): string[] {
  return [...css.matchAll(CSS_LINK)].map((match) => match[1] ?? match[2] ?? match[3] ?? match[4] ?? '');
}

/** A picture book's one style sheet often names every page's picture, so only rules in use count. */
function linksOfUsedRules(css: string, usedNames: Set<string>): string[] {
  return css
    .replace(/\/\*.*?(?:\*\/|$)/gs, '')
    .split('}')
    .flatMap((rule) => {
      const [declarations = '', heading = '', ...outer] = rule.split('{').reverse();
      const isUsed = heading
        .slice(heading.lastIndexOf(';') + 1)
        .split(',')
        .some((selector) =>
          (selector.match(/[.#][\p{L}\p{N}_-]+/gu) ?? []).every((name) => usedNames.has(name)),
        );
      return cssLinks([...outer, heading, isUsed ? declarations : ''].join(' '));
    });
}

function embeddedLinks(element: Element, usedNames: Set<string>): string[] {
  const { attributes, name } = element;
  if (name === 'style') return linksOfUsedRules(ownText(element), usedNames);
  const isHyperlink = name === 'a' || name === 'area';
  return [
    ...(isHyperlink ? [] : EMBEDDING_ATTRIBUTES.flatMap((attribute) => attributes[attribute] ?? [])),
    ...(attributes.srcset?.split(',').map((candidate) => candidate.trim().replace(/\s.*/s, '')) ?? []),
    ...cssLinks(attributes.style ?? ''),
  ];
}

/** The pictures, fonts and style sheets that the given elements of each page need. */
export async function findResources(epub: Epub, pages: Map<string, Element[]>): Promise<Set<string>> {
  const mediaTypes = new Map(epub.manifest.map(({ name, mediaType }) => [name, mediaType]));
  const usedNames = new Set(
    [...pages.values()]
      .flat()
      .flatMap(({ attributes }) => [
        `#${attributes.id}`,
        ...(attributes.class?.split(/\s+/).map((name) => `.${name}`) ?? []),
      ]),
  );
  const laterPages = new Set(epub.spine.map(({ name }) => name));
  const resources = new Set<string>();

  const follow = (from: string, links: string[]): void => {
    for (const link of links) {
      const name = resolveLink(epub.archive, from, link)?.name;
      if (name && !laterPages.has(name) && EMBEDDABLE.test(mediaTypes.get(name) ?? '')) resources.add(name);
    }
  };
  const followElements = (from: string, elements: Element[]): void => {
    for (const element of elements) follow(from, embeddedLinks(element, usedNames));
  };

  for (const [name, elements] of pages) followElements(name, elements);
  // A set's iterator also visits what is added on the way.
  for (const name of resources) {
    if (mediaTypes.get(name) === 'text/css') {
      follow(name, linksOfUsedRules((await epub.archive.read(name)).toString(), usedNames));
    } else if (mediaTypes.get(name) === 'image/svg+xml') {
      followElements(name, findAll(parseMarkup(await epub.archive.read(name)).root));
    }
  }
  return resources;
}
