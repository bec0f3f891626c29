export interface RawRow {
  /** The line that the row starts on, or a spreadsheet's row number. */
  line: number;
  cells: string[];
  /** The text stops in this row, with no line break after it. */
  isUnfinished?: boolean;
  isHidden?: boolean;
}

/** A grid of text that may hold a table: a workbook's sheet, or a text file split one way. */
export interface Sheet {
  name?: string;
  delimiter?: string;
  /** The first records that `rows` gives, among which the header is sought. */
  firstRows: string[][];
  rows(): AsyncIterable<RawRow>;
}

export const HEADER_SEARCH_ROWS = 100;
