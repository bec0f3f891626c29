import { expect, test } from 'vitest';

import { saved, workbook } from '../../test/files';
import { readArticle } from './document';

const article = (heading: string) => readArticle(saved(`---\n${heading}\n---\nTekst`));

test('a heading may have pasted spaces, remarks and semicolons', async () => {
  expect(
    await article('title:\u00a0"Top #1"\nkind: review  # or news\nbooks: 9788072037179; 2253002690'),
  ).toMatchObject({
    title: 'Top #1',
    kind: 'review',
    books: ['9788072037179', '9782253002697'],
  });
});

test.each(['Top #1 raamatud', 'Tammsaare: elu', '[Uus] raamat', '*Kevade*'])(
  'the title %s is not cut short, but asks for quotation marks',
  async (title) => {
    await expect(article(`title: ${title}`)).rejects.toThrow('quotation marks');
  },
);

test('a workbook is no article', async () => {
  await expect(readArticle(saved(workbook({ A: '' })))).rejects.toThrow('Save the text as Markdown');
});
