import { describe, expect, it } from 'vitest';

import { spreadOf } from '../view/spreads';
import { makeReflowable, unprefix } from './css';
import { decodeText } from './encoding';
import { likelyLanguage } from './language';
import { resolveLink } from './paths';
import { searchPattern } from './search-pattern';

it.each([
  ['../text/c1.xhtml#s2', 'OEBPS/text/c1.xhtml', 's2'],
  ['#n1', 'OEBPS/nav/toc.xhtml', 'n1'],
  ['./a.xhtml?v=2#x', 'OEBPS/nav/a.xhtml', 'x'],
  ['/cover.xhtml', 'cover.xhtml', ''],
  ['../../../../etc/passwd', 'etc/passwd', ''],
])('resolves %s against the file that holds it', (href, path, fragment) => {
  expect(resolveLink(href, 'OEBPS/nav/toc.xhtml')).toEqual({ path, fragment });
});

it.each([
  ['p { font-size: 12pt }', 'p { font-size: 1rem }'],
  ['p { font: bold 24px/30px Arial }', 'p { font: bold 1.5rem/30px Arial }'],
  ['p { font: 1em/30px Arial; margin: 8px }', 'p { font: 1em/30px Arial; margin: 8px }'],
  ['p { font-size: small } b { font-size: smaller }', 'p { font-size: 0.89rem } b { font-size: smaller }'],
  ['h1 { page-break-before: always }', 'h1 { break-before: column }'],
  ['p { font-family: serif }', 'p { font-family: Literata, serif }'],
  ['p { font-family: "PT Serif", sans-serif }', 'p { font-family: "PT Serif", sans-serif }'],
  ['p { font-family: PT Serif, serif }', 'p { font-family: PT Serif, Literata, serif }'],
  ['html { -epub-writing-mode: vertical-rl }', 'html { writing-mode: vertical-rl }'],
])('adapts %s', (css, adapted) => {
  expect(makeReflowable(unprefix(css))).toBe(adapted);
});

it.each([
  ['<?xml version="1.0" encoding="windows-1257"?>', [0xf0, 0xf5], 'šõ'],
  [`<?xml version='1.0' encoding='windows-1251'?>`, [0xff], 'я'],
  ['<?xml version="1.0" encoding="UTF-16"?>', [0xc3, 0xb5], 'õ'],
  ['<?xml version="1.0" encoding="unheard-of"?>', [0xc3, 0xb5], 'õ'],
  [
    '<html xmlns="http://www.w3.org/1999/xhtml"><head><title/><meta http-equiv="Content-Type" content="text/html; charset=windows-1251"/>',
    [0xc3, 0xb5],
    'õ',
  ],
])('decodes what follows %s', (head, bytes, text) => {
  expect(decodeText(Buffer.concat([Buffer.from(head), Buffer.from(bytes)]))).toBe(head + text);
});

it('decodes UTF-16 in either byte order', () => {
  const bytes = Buffer.from('\uFEFF<p>õ</p>', 'utf16le');
  expect([decodeText(bytes), decodeText(bytes.swap16())]).toEqual(['<p>õ</p>', '<p>õ</p>']);
});

it.each([
  ['en-US', 'et', 'et'],
  ['', 'EST', 'et'],
  ['ru_RU', 'et', 'ru-RU'],
  ['et', 'en', 'et'],
  ['en-GB', 'de', 'en-GB'],
  ['und', 'rus', 'ru'],
])('takes a section marked "%s" in a book marked "%s" for %s', (section, book, language) => {
  expect(likelyLanguage(section, book)).toBe(language);
});

describe('searching', () => {
  it.each([
    ['TÕDE ja', 'Tõde\n  ja õigus'],
    ['oigus', 'õigus'],
    ['елка', 'Ёлка'],
    ['ёлка', 'елка'],
    ["don't", 'don’t'],
    ['raamat', 'raa\u00ADmat'],
    ['(a.*[^\\-', '(a.*[^\\-'],
  ])('finds %s', (query, text) => expect(text).toMatch(searchPattern(query)!));

  it.each([
    ['õun', 'oun'],
    ['мои', 'мой'],
    ['a.c', 'abc'],
  ])('tells %s from %s', (query, text) => expect(text).not.toMatch(searchPattern(query)!));
});

it('pairs fixed pages after the cover, and obeys the sides that a book names', () => {
  const pages = (...sides: ('left' | 'right' | 'alone' | null)[]) =>
    sides.map((side) => ({ fixed: true, linear: true, side }));
  const plain = pages(null, null, null, null);
  expect([0, 1, 2, 3].map((index) => spreadOf(plain, index, false))).toEqual([[0], [1, 2], [1, 2], [3]]);
  expect(spreadOf(pages('right', 'left'), 0, true)).toEqual([0, 1]);
  expect(spreadOf(pages('left', 'alone', 'right'), 0, false)).toEqual([0]);
});
