import { escapeText } from 'entities';
import { compile } from 'html-to-text';

import { tidy } from '../values/text';
import { childrenOf, textOf, type XmlElement } from '../xml';

const MARKUP = /<\/[a-z]\w*>|<(?:p|br|li|img|script)\b[^<>]*>|&(?:[a-z]+|#x?[\da-f]+);/i;

const formatAs = (format: string, tags: string) => tags.split(' ').map((selector) => ({ selector, format }));

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    ...formatAs('skip', 'head title iframe object template svg rt img'),
    ...formatAs('paragraph', 'div h1 h2 h3 h4 h5 h6 blockquote dl hr section'),
    ...formatAs('block', 'tr dt dd td th'),
    ...formatAs('inline', 'a'),
    ...['ul', 'ol'].map((selector) => ({ selector, format: 'unorderedList', options: { itemPrefix: '• ' } })),
  ],
});

function toHtml(node: XmlElement | string): string {
  if (typeof node === 'string') return escapeText(node);
  const inner = node.content.map(toHtml).join('');
  return node.name === 'br' ? '<br>' : `<${node.name}>${inner}</${node.name}>`;
}

/** Plain paragraphs from XHTML, from HTML that was escaped or put in CDATA, or from text. Labels often lie. */
export function plainText(element: XmlElement): string {
  let text =
    childrenOf(element).length > 0 ? htmlToText(element.content.map(toHtml).join('')) : textOf(element);
  // Twice, for the suppliers who escape their HTML twice.
  for (let pass = 0; pass < 2 && MARKUP.test(text); pass += 1) text = htmlToText(text);
  const lines = tidy(text).split('\n');
  return lines
    .map((line) => line.replace(/[ \t]+/g, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
}
