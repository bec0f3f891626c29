import { pipeline, Readable } from 'node:stream';

import { CsvError, parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';

import { FeedError } from '../problems';
import { countLineBreaks, readText, type Source } from '../source';
import { HEADER_SEARCH_ROWS, type RawRow, type Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROW_BYTES = 1_000_000;

const dialect = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  max_record_size: MAX_ROW_BYTES,
};

async function* readRows(source: Source, delimiter: string): AsyncGenerator<RawRow> {
  let lastText = '';
  async function* text() {
    for await (const chunk of readText(source)) if (chunk) yield (lastText = chunk);
  }
  const parser = parse({ ...dialect, delimiter, ltrim: delimiter !== '\t' });
  // A failure on either side destroys the parser, and so surfaces in the loop below.
  pipeline(Readable.from(text()), parser, () => undefined);
  let line = 1;
  let held: RawRow | undefined;
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      if (held) yield held;
      held = { line, cells };
      line += 1 + countLineBreaks(cells.join(' '));
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FeedError(
      `A quotation mark opens on or after line ${line} and never closes, or a row there is over 1 MB. ` +
        'Close it, or get the file again if it was cut short.',
    );
  }
  if (held) yield { ...held, isUnfinished: !/[\r\n]$/.test(lastText) };
}

/** One reading of the file for each delimiter. The header shows which is right. */
export async function csvReadings(source: Source): Promise<Sheet[]> {
  let start = '';
  for await (start of readText(source)) break;
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    firstRows: parseAll(start, {
      ...dialect,
      delimiter,
      skip_records_with_error: true,
      to: HEADER_SEARCH_ROWS,
    }),
    rows: () => readRows(source, delimiter),
  }));
}
