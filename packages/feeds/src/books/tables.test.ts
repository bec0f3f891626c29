import { Readable } from 'node:stream';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { books } from '../../test/books';
import { recordsIn, saved, workbook } from '../../test/files';
import { readTable } from '../table/read';
import { openBookFeed } from './read';
import { csvHeader, csvRows } from './write';

const CLEAN = 'isbn,title,price,stock\n9788072037179,"Tõde, õigus",12.95,3\n9782253002697,Ёлка,1299.00,0\n';
const EXPECTED = [
  { isbn: '9788072037179', fields: { title: 'Tõde, õigus', priceCents: 1295, stockQty: 3 } },
  { isbn: '9782253002697', fields: { title: 'Ёлка', priceCents: 129_900, stockQty: 0 } },
];
const ESTONIAN =
  'EAN;Pealkiri;Hind (€);Laoseis, tk\r\n80-7203-717-X;Tõde, õigus;12,95 €;3\r\n2253002690;Ёлка;1\u00a0299,00 €;0';

const text = (value: string) => `<c t="inlineStr"><is><t>${value}</t></is></c>`;
const header = (...names: string[]) => `<row>${names.map(text).join('')}</row>`;
const problemsIn = async (content: string | Uint8Array) =>
  (await recordsIn(content)).flatMap((record) => ('problems' in record ? record.problems : []));

describe('a table as people save it', () => {
  it.each<[string, string | Uint8Array]>([
    ['clean', CLEAN],
    ['Estonian Excel', `\ufeff${ESTONIAN}`],
    ['Unicode text', Buffer.from(`\ufeff${ESTONIAN.replaceAll(';', '\t')}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16()],
    ['Russian headers', CLEAN.replace(/.*/, ' ШТРИХКОД ,Название,"Цена, евро",Кол-во')],
    [
      'titles and blank rows',
      `sep=;\n"Hinnakiri" 2027, ISBN järgi\nISBN\n;;;\n${ESTONIAN.replaceAll('\r\n', '\n\n;;;\n')}`,
    ],
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['spaces after commas', CLEAN.replace(/,(?! )/g, ', ')],
    ['a delimiter after each row', CLEAN.replace(/(\d)\n/g, '$1,\n')],
    ['a repeated header', CLEAN.replace('3\n', '3\nisbn,title,price,stock\n')],
    ['numbers in scientific format', CLEAN.replace('12.95', '1.295E+01').replace('1299.00', '"1,299E+03"')],
    ['decomposed letters', CLEAN.normalize('NFD')],
    [
      'a workbook',
      workbook(
        {
          Notes: header('Prices from January'),
          Books: `${header('ISBN', 'title', '', 'price', 'stock')}
            <row r="4"><c><v>9.788072037179E+12</v></c><c t="s"><v>0</v></c><c r="D4" s="2"><f>C1*2</f><v>12.950000000000001</v></c><c><v>3</v></c></row>
            <row>${text('2253002690')}${text('Ёлка_x000D_')}<c/><c><v>1299</v></c><c><v>0</v></c></row>`,
        },
        ['<r><t xml:space="preserve">Tõde, </t></r><r><t>õigus</t></r><rPh><t>x</t></rPh>'],
      ),
    ],
  ])('reads %s', async (_, content) => {
    expect(await recordsIn(content)).toMatchObject(EXPECTED);
  });

  it('gives nothing for an empty cell, but an empty old price ends the discount', async () => {
    expect(await recordsIn('isbn,title,price,old_price\n9788072037179,,,\n')).toEqual([
      { line: 2, isbn: '9788072037179', fields: { oldPriceCents: null } },
    ]);
  });

  it('says what it did not read, and never takes another price for ours', async () => {
    const feed = await openBookFeed(saved('isbn;stock;Price (USD);Hind km-ta\n'), { vatPercent: 9 });
    expect(feed.notes).toEqual(['Columns not read: "Price (USD)", "Hind km-ta".']);
  });

  it('says when rows with no store count as the warehouse’s, and when hidden rows are read', async () => {
    const row = (store: string, attributes = '') =>
      `<row ${attributes}>${['2253002690', store, '3'].map(text).join('')}</row>`;
    const file = saved(
      workbook({ A: header('isbn', 'store', 'stock') + row('tartu') + row('', 'hidden="1"') }),
    );
    const feed = await openBookFeed(file, { vatPercent: 9 });
    expect(await Readable.from(feed.records).toArray()).toHaveLength(2);
    expect(feed.notes).toEqual([expect.stringMatching(/hides.*: 1/), expect.stringMatching(/no store.*: 1/)]);
  });

  it('reads a legacy code page only when told which', async () => {
    const baltic = Buffer.from('isbn;title\n\n9788072037179;T\xf5de \xf0 \x80\n', 'latin1');
    await expect(recordsIn(baltic)).rejects.toThrow(/Line 3 is not UTF-8.*--encoding windows-1257/);
    expect(await recordsIn(baltic, { encoding: 'windows-1257' })).toMatchObject([
      { fields: { title: 'Tõde š €' } },
    ]);
    expect(await recordsIn(baltic, { encoding: 'windows-1252' })).toMatchObject([
      { fields: { title: 'Tõde ð €' } },
    ]);
  });

  it('takes no encoding from a web page that was pasted into a cell', async () => {
    const pasted = '<html><head><meta charset=windows-1251></head>Tõde';
    expect(await recordsIn(`isbn;title;description\n9788072037179;Tõde;${pasted}\n`)).toMatchObject([
      { fields: { title: 'Tõde' } },
    ]);
  });

  it('reads a workbook’s dates, times and percentages as they are shown', async () => {
    const cells = '<c s="1"><v>46392</v></c><c s="1"><v>0.4375</v></c><c s="3"><v>0.3</v></c>';
    const column = (name: string) => ({ headers: [name] as const, read: String });
    const file = saved(workbook({ Offers: `${header('day', 'time', 'off')}<row>${cells}</row>` }));
    expect(await readTable(file, { day: column('day'), time: column('time'), off: column('off') })).toEqual([
      { line: 2, day: '2027-01-05', time: '10:30', off: '30%' },
    ]);
  });
});

describe('a damaged table', () => {
  it('has each bad cell named by line and column', async () => {
    const content = 'Prices\n\nISBN;Kirjeldus;Hind\n9788072037179;"two\r\nlines";1.234\n9,78995E+12;#N/A;5\n';
    expect(await problemsIn(content)).toEqual([
      { line: 4, column: 'Hind', reason: expect.stringContaining('"1.234" could be') },
      { line: 6, column: 'ISBN', reason: expect.stringContaining('a spreadsheet rounded') },
      { line: 6, column: 'Kirjeldus', reason: expect.stringContaining('formula') },
    ]);
  });

  it('has its last row refused when the file was cut short in it', async () => {
    expect(await problemsIn(CLEAN.slice(0, -8))).toMatchObject([
      { line: 3, reason: expect.stringContaining('stops') },
    ]);
    expect(await problemsIn(CLEAN.trimEnd())).toEqual([]);
  });

  it.each<[string, string | Uint8Array, string]>([
    ['a bare decimal comma', 'isbn,price\n9788072037179,12,95\n', 'quotation marks'],
    ['one that fills an empty column', 'isbn,price,old_price\n9788072037179,12,95,\n', 'quotation marks'],
    ['a quote that swallows a row', 'isbn,title\n9788072037179,"A\n9782253002697,B"\n', 'next rows'],
    [
      'a price made a date',
      workbook({ A: `${header('isbn', 'price')}<row>${text('2253002690')}<c s="1"><v>46519</v></c></row>` }),
      'is a date',
    ],
  ])('has its row refused for %s', async (_, content, reason) => {
    expect(await problemsIn(content)).toMatchObject([{ line: 2, reason: expect.stringContaining(reason) }]);
  });

  it.each<[string, string | Uint8Array, string]>([
    ['nothing in it', '', 'empty'],
    ['no header', '9788072037179,12.95\n', 'column called "isbn"'],
    ['two price columns', 'isbn,price,Price\n', 'Two columns'],
    ['no known column', 'isbn,prize\n', '"prize"'],
    ['an open quote', 'isbn,title\n9788072037179,"Tõde\n', 'line 2 and never closes'],
    ['half a workbook', workbook({ A: '' }).subarray(0, 300), 'damaged'],
    ['the old Excel format', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'Save it as .xlsx'],
    ['a web page', '<html><table/></html>', 'not ONIX'],
  ])('is refused whole with %s', async (_, content, message) => {
    await expect(recordsIn(content)).rejects.toThrow(message);
  });
});

describe.each(['standard', 'excel'] as const)('a %s export', (dialect) => {
  const sample = fc.sample(books, { seed: 4, numRuns: 400 });
  const csv = csvHeader(dialect) + csvRows(sample, dialect);

  it('reads back as the same books', async () => {
    const read = (await recordsIn(csv)).map((record) =>
      'fields' in record ? { isbn: record.isbn, ...record.fields } : record,
    );
    expect(read).toEqual(sample);
  });

  it.each([',', ';', '\t'])('has no formula in any cell when split at %j', (delimiter) => {
    const options = {
      delimiter,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_error: true,
    };
    const cells = parse(csv, options).flat();
    expect(cells.length).toBeGreaterThan(sample.length / 2);
    expect(cells.filter((cell) => /^[=+\-@]/.test(cell) && !/^-\d+$/.test(cell))).toEqual([]);
  });
});
