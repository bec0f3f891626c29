import { expect, test } from 'vitest';

import { onOtherLayouts } from './keyboard';

test.each([
  ['djqyf b vbh', 'война и мир'],
  ['<eyby', 'бунин'],
  ['Ö.kmdthy 2', 'жюльверн 2'],
  ['Рфккн Зщееук', 'harry potter'],
  ['еъву', 'tõde'],
])('%s may have been meant as %s', (typed, meant) => {
  expect(onOtherLayouts(typed)).toContain(meant);
});
