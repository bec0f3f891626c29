import { escapeText } from 'entities';
import { Parser } from 'htmlparser2';

import { tidy } from '../values/text';
import { childrenOf, textOf, type XmlElement } from '../xml';

const UNSEEN = new Set(['script', 'style', 'head', 'title', 'iframe', 'object', 'template', 'svg', 'rt']);
const BLOCKS = /^(?:p|div|h[1-6]|blockquote|ul|ol|dl|table|pre|hr|section)$/;
const LINES = /^(?:br|tr|dt|dd)$/;
const MARKUP = /<\/[a-z]\w*>|<(?:p|br|li|img|script)\b[^<>]*>|&(?:[a-z]+|#x?[\da-f]+);/i;

/** The html-to-text package loses all that follows an `<iframe/>`, and takes over twice as long. */
function htmlToText(html: string): string {
  let text = '';
  let unseenDepth = 0;
  new Parser(
    {
      onopentag(name) {
        if (UNSEEN.has(name)) unseenDepth += 1;
        else if (BLOCKS.test(name)) text += '\n\n';
        else if (LINES.test(name)) text += '\n';
        else if (name === 'li') text += '\n• ';
        else if (name === 'td' || name === 'th') text += ' ';
      },
      onclosetag(name) {
        if (UNSEEN.has(name)) unseenDepth -= 1;
        else if (BLOCKS.test(name)) text += '\n\n';
      },
      ontext(words) {
        if (unseenDepth === 0) text += words.replace(/[ \t\r\n]+/g, ' ');
      },
    },
    { recognizeSelfClosing: true },
  ).end(html);
  return text;
}

function toHtml(node: XmlElement | string): string {
  if (typeof node === 'string') return escapeText(node);
  const inner = node.content.map(toHtml).join('');
  return inner ? `<${node.name}>${inner}</${node.name}>` : `<${node.name}/>`;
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
