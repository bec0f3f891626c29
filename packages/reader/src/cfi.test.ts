import fc from 'fast-check';
import { expect, it } from 'vitest';

import { compareCfi, formatCfi, parseCfi } from './cfi';

it.each([
  ['epubcfi(/6/4[chap01ref]!/4[body01]/10[para05]/3:10)', { section: 1, steps: [4, 10, 3], offset: 10 }],
  ['epubcfi(/6/4!/4/16[svgimg])', { section: 1, steps: [4, 16], offset: 0 }],
  ['epubcfi(/6/4!/4/10/2/1:3[yyy^],^[;s=b])', { section: 1, steps: [4, 10, 2, 1], offset: 3 }],
  ['epubcfi(/6/4!/4/10,/2/1:1,/3:4)', { section: 1, steps: [4, 10, 2, 1], offset: 1 }],
  ['epubcfi(/6/12)', { section: 5, steps: [], offset: 0 }],
])('reads %s', (text, cfi) => {
  expect(parseCfi(text)).toEqual(cfi);
});

it.each(['', 'chapter-1', 'epubcfi()', 'epubcfi(/6/3!/4)', 'epubcfi(/6/0!/4)'])('refuses "%s"', (text) => {
  expect(parseCfi(text)).toBeNull();
});

it('reads back what it writes', () => {
  const elementSteps = fc.array(fc.nat(500).map((index) => index * 2 + 2));
  const property = fc.property(fc.nat(999), elementSteps, fc.nat(9999), (section, steps, offset) => {
    const cfi = { section, steps: [...steps, 1], offset };
    expect(parseCfi(formatCfi(cfi))).toEqual(cfi);
  });
  fc.assert(property, { seed: 8 });
});

it('sorts by number, in reading order', () => {
  const inOrder = ['2!/4/2/1:9', '2!/4/2/1:10', '2!/4/2/2', '2!/4/2/2/1:0', '2!/4/10/1:0', '10!/4/1:0'].map(
    (path) => `epubcfi(/6/${path})`,
  );
  expect(inOrder.toReversed().sort(compareCfi)).toEqual(inOrder);
});
