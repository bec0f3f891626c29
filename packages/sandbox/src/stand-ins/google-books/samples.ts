import { withCheckDigit } from '@bookstore/domain/isbn';

/** Demo ISBNs from the far end of the range, which the demo shop never reaches. */
export const sampleIsbns = {
  notSold: withCheckDigit('979599999901'),
  otherEdition: withCheckDigit('979599999902'),
  unknown: withCheckDigit('979599999903'),
};

export const sampleVolumes = {
  [sampleIsbns.notSold]: { title: 'Tide of Lanterns', authors: ['Mara Ilves'], publishedDate: '2021' },
  [sampleIsbns.otherEdition]: { title: 'Kevade', authors: ['Oskar Luts'], publishedDate: '1974-05' },
};
