import { expect, test, vi } from 'vitest';

import { saved, workbook } from '../test/files';
import { readParcels } from './parcels';

test('order numbers and tracking codes are read as people and spreadsheets write them', async () => {
  const file = saved('Tellimus;Jälgimiskood\n#100001;CE 1234 5678 9EE\n100 002;\n100003,0;0034043\n');
  expect(await readParcels(file)).toEqual([
    { line: 2, order: '100001', tracking: 'CE123456789EE' },
    { line: 3, order: '100002' },
    { line: 4, order: '100003', tracking: '0034043' },
  ]);
});

const cells = (...values: string[]) => values.map((value) => `<c t="str"><v>${value}</v></c>`).join('');

test.each([
  ['CSV', 'order;tracking\n100001;3,40434E+17\n'],
  [
    'a workbook',
    workbook({
      A: `<row>${cells('order', 'tracking')}</row><row>${cells('100001')}<c><v>3.40434161094043E+017</v></c></row>`,
    }),
  ],
])('a tracking code that lost digits in %s is refused', async (_, content) => {
  await expect(readParcels(saved(content))).rejects.toThrow(/Line 2, tracking.*rounded/);
});

test('a column that may have held the codes is not passed over in silence', async () => {
  const onNote = vi.fn();
  await readParcels(saved('order,code\n100001,CE1EE\n'), { onNote });
  expect(onNote).toHaveBeenCalledWith('Columns not read: "code".');
});
