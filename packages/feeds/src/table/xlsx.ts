// A workbook is read straight from its zip and XML, with yauzl and saxes, as no library both streams and reads
// all that spreadsheets save. SheetJS and read-excel-file hold a whole sheet, exceljs's streaming reader fails
// on LibreOffice's order of the zip's entries, and xlstream on a formula with no value.
import { posix } from 'node:path';

import type { Source } from '../source';
import { childrenOf, type XmlElement } from '../xml';
import { HEADER_SEARCH_ROWS, type RawRow, type Sheet } from './sheet';
import { cellText, numberStyle, richText, type NumberStyle, type Workbook } from './xlsx-cells';
import { readPart } from './xlsx-parts';

/** Cells refer to shared strings in any order, so these alone are held in memory. */
const MAX_STRINGS_BYTES = 150_000_000;

const isTrue = (attribute?: string): boolean => attribute === '1' || attribute === 'true';

async function collect<Item, Value>(
  items: AsyncIterable<Item>,
  valueOf: (item: Item) => Value,
  limit = Infinity,
): Promise<Value[]> {
  const values: Value[] = [];
  for await (const item of items) if (values.push(valueOf(item)) >= limit) break;
  return values;
}

async function readStyles(path: string, part: string): Promise<NumberStyle[]> {
  const formats = await collect(readPart(path, part, 'numFmt'), ({ attributes }) => attributes);
  const styles = await collect(readPart(path, part, 'cellXfs'), childrenOf);
  return styles.flat().map(({ attributes: { numFmtId } }) => {
    return numberStyle(Number(numFmtId), formats.find((format) => format.numFmtId === numFmtId)?.formatCode);
  });
}

/** `AB12` is in column 27, counting from 0. */
function columnIndex(reference = ''): number | undefined {
  const letters = /^[A-Z]{1,3}/.exec(reference)?.[0];
  if (!letters) return undefined;
  return [...letters].reduce((index, letter) => index * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

async function* readRows(rows: AsyncIterable<XmlElement>, workbook: Workbook): AsyncGenerator<RawRow> {
  let line = 0;
  for await (const row of rows) {
    line = Number(row.attributes.r ?? line + 1);
    const cells: string[] = [];
    for (const cell of childrenOf(row)) {
      cells[columnIndex(cell.attributes.r) ?? cells.length] = cellText(cell, workbook);
    }
    yield { line, cells: Array.from(cells, (cell = '') => cell), isHidden: isTrue(row.attributes.hidden) };
  }
}

/** The workbook's visible sheets, in order. */
export async function xlsxSheets({ path, onProgress }: Source): Promise<Sheet[]> {
  const attributesOf = (part: string, name: string) =>
    collect(readPart(path, part, name), ({ attributes }) => attributes);
  const sheets = await attributesOf('xl/workbook.xml', 'sheet');
  const [properties] = await attributesOf('xl/workbook.xml', 'workbookPr');
  const parts = (await attributesOf('xl/_rels/workbook.xml.rels', 'Relationship')).map((link) => ({
    id: link.Id,
    type: posix.basename(link.Type ?? ''),
    name: posix.resolve('/xl', link.Target ?? '').slice(1),
  }));

  const strings = parts.find(({ type }) => type === 'sharedStrings');
  const styles = parts.find(({ type }) => type === 'styles');
  const workbook: Workbook = {
    strings: strings
      ? await collect(readPart(path, strings.name, 'si', { maxBytes: MAX_STRINGS_BYTES }), richText)
      : [],
    styles: styles ? await readStyles(path, styles.name) : [],
    epoch: isTrue(properties?.date1904) ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30),
  };

  const visible: Sheet[] = [];
  for (const { name, state = 'visible', 'r:id': partId } of sheets) {
    const part = parts.find(({ id }) => id === partId);
    if (!part || state !== 'visible') continue;
    const start = readRows(readPart(path, part.name, 'row'), workbook);
    visible.push({
      name,
      firstRows: await collect(start, ({ cells }) => cells, HEADER_SEARCH_ROWS),
      rows: () => readRows(readPart(path, part.name, 'row', { onProgress }), workbook),
    });
  }
  return visible;
}
