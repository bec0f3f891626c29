import { ValueError } from '../problems';
import { foldName } from '../table/header';

/** Anything but printable Latin and Cyrillic letters. Most cells have none, and skip the slower steps. */
const NEEDS_TIDYING = /[^ -~\u00a0-\u02ff\u0400-\u047f]/;

/** Text as the catalogue keeps it: composed letters, plain line breaks, no control characters or outer space. */
export function tidy(text: string): string {
  if (!NEEDS_TIDYING.test(text)) return text.trim();
  return text
    .replace(/\r\n?|[\v\f]/g, '\n')
    .replace(/[^\P{Cc}\t\n]|\p{Cs}/gu, '')
    .normalize('NFC')
    .trim();
}

export const MAX_TEXT_LENGTH = 20_000;
const MAX_LINE_LENGTH = 1000;

export function readParagraphs(text: string, maxLength = MAX_TEXT_LENGTH): string {
  if (text.length > maxLength) throw new ValueError(`is over ${maxLength} characters long. Shorten it.`);
  return text;
}

/** The next row inside a cell: a new line that starts with an ISBN and a delimiter. */
const SWALLOWED_ROW = /\n"?97[89][\d-]{10,14}"?[,;\t]/;

/** A name or a title. A break typed in its cell only wraps it there. */
export function readLine(text: string): string {
  if (!/[\n\t]/.test(text)) return readParagraphs(text, MAX_LINE_LENGTH);
  if (SWALLOWED_ROW.test(text)) {
    throw new ValueError('opens a quotation mark and runs on into the next rows. Close or remove the mark.');
  }
  return readParagraphs(text, MAX_LINE_LENGTH)
    .split(/[\n\t]/)
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
}

const MAX_LIST_ITEMS = 100;

/** Items split by `|`. A backslash before `|` or `\` makes it part of the item. */
export function readList<Item>(text: string, readItem: (text: string) => Item): Item[] {
  const items = (text.match(/(?:\\[\\|]|[^|])+/g) ?? [])
    .map((item) => item.replace(/\\([\\|])/g, '$1').trim())
    .filter(Boolean);
  if (items.length > MAX_LIST_ITEMS) throw new ValueError(`has over ${MAX_LIST_ITEMS} items.`);
  return items.map((item) => readItem(item));
}

export function writeList(items: string[]): string {
  return items.map((item) => item.replace(/[\\|]/g, '\\$&')).join('|');
}

/** Makes a reader for a fixed set of values, each with the other words that people write for it. */
export function choiceOf<Choice extends string>(words: Record<Choice, string[]>): (text: string) => Choice {
  const choices = Object.keys(words) as Choice[];
  const byWord = new Map(
    choices.flatMap((choice) => [choice, ...words[choice]].map((word) => [foldName(word), choice] as const)),
  );
  return (text) => {
    const choice = byWord.get(text) ?? byWord.get(foldName(text));
    if (!choice) throw new ValueError(`is not one of: ${choices.join(', ')}.`);
    return choice;
  };
}

const readYesOrNo = choiceOf({
  yes: ['y', 'true', '1', 'x', 'jah', 'tõene', 'да', 'истина'],
  no: ['n', 'false', '0', 'ei', 'väär', 'нет', 'ложь'],
});

export function readBoolean(text: string): boolean {
  return readYesOrNo(text) === 'yes';
}

export function readUrl(text: string): string {
  if (!/^https?:\/\/\S+$/i.test(text) || !URL.canParse(text)) {
    throw new ValueError('is not a web address that starts with https://.');
  }
  return readParagraphs(text, 2000);
}
