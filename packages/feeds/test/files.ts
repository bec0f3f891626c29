import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { onTestFinished } from 'vitest';

import { openBookFeed } from '../src/books/read';
import type { FeedRecord } from '../src/books/record';

/** A file that lasts as long as the test. */
export function saved(content: string | Uint8Array): string {
  const folder = mkdtempSync(join(tmpdir(), 'bookstore-files-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'file'), content);
  return join(folder, 'file');
}

export async function recordsIn(
  content: string | Uint8Array,
  options?: { encoding?: string; market?: string },
) {
  const records: FeedRecord[] = [];
  for await (const record of (await openBookFeed(saved(content), { vatPercent: 9, ...options })).records)
    records.push(record);
  return records;
}

/** A workbook from each sheet's `<row>` elements. Style 1 is a date, 2 is euros and 3 a percentage. */
export function workbook(sheets: Record<string, string>, strings: string[] = []): Uint8Array {
  const names = Object.keys(sheets);
  const link = (id: string, type: string, target: string) =>
    `<Relationship Id="${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${names.map((name) => `<sheet name="${name}" r:id="${name}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((name) => link(name, 'worksheet', `worksheets/${name}.xml`)).join('')}
      ${link('a', 'sharedStrings', '/xl/sharedStrings.xml')}${link('b', 'styles', 'styles.xml')}</Relationships>`,
    'xl/sharedStrings.xml': `<sst>${strings.map((text) => `<si>${text}</si>`).join('')}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="#,##0.00\\ &quot;€&quot;;[Red]0"/></numFmts>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="16"/><xf numFmtId="164"/><xf numFmtId="9"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      names.map((name) => [
        `xl/worksheets/${name}.xml`,
        `<worksheet><sheetData>${sheets[name]}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}
