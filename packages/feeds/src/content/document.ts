import { basename } from 'node:path';
import { text as collect } from 'node:stream/consumers';

import { type Locale, locales } from '@bookstore/domain/locales';
import { isScalar, parseDocument } from 'yaml';
import { z } from 'zod';

import { FeedError, quoted, ValueError } from '../problems';
import { openSource, readText, type ReadOptions } from '../source';
import { readIsbn } from '../values/isbn';
import { readInteger } from '../values/numbers';
import { readLine, readUrl, tidy } from '../values/text';
import { readMoment } from '../values/time';

const MAX_DOCUMENT_BYTES = 500_000;
const FRONT_MATTER = /^---[ \t]*\n([\s\S]*?)\n---[ \t]*(?:\n([\s\S]*))?$/;

function field<Value>(read: (text: string) => Value): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      return read(text);
    } catch (error) {
      if (!(error instanceof ValueError)) throw error;
      context.addIssue(`${quoted(text)} ${error.message}`);
      return z.NEVER;
    }
  });
}

const common = z.strictObject({
  title: z.string({ error: 'is missing.' }).min(1, 'is empty.').pipe(field(readLine)),
  language: z.enum(locales).optional(),
  image: field(readUrl).optional(),
  books: z
    .preprocess(
      (books) => (typeof books === 'string' ? books.split(/\s*[,;]\s*/) : books),
      z.array(field(readIsbn)),
    )
    .optional(),
});

const articleFields = common.extend({
  kind: z.enum(['news', 'review']).optional(),
  publish: field(readMoment).optional(),
});
const listFields = common.extend({ sort: field((text) => readInteger(text, -1000, 1000)).optional() });

/** One language of an article or a list. `winter.et.md` and `winter.ru.md` share the slug `winter`. */
interface Document {
  slug: string;
  language: Locale;
  body: string;
}

export type ArticleDocument = Document & z.output<typeof articleFields>;
export type ListDocument = Document & z.output<typeof listFields>;

const QUOTE_THE_TITLE = 'Put quotation marks around a title with a colon, a # or a bracket.';

function readFrontMatter(yaml: string): unknown {
  // The failsafe schema keeps an ISBN or a title such as 1984 as text. Pasted text brings no-break spaces.
  const heading = parseDocument(`\n${yaml.replaceAll('\u00a0', ' ')}`, { schema: 'failsafe' });
  const [error] = heading.errors;
  if (error)
    throw new FeedError(`The heading cannot be read: ${error.message.split(':\n')[0]}. ${QUOTE_THE_TITLE}`);

  const title = heading.get('title', true) ?? heading.get('Title', true);
  if (isScalar(title) && title.type === 'PLAIN' && title.comment) {
    throw new FeedError(`The title would end at its #. ${QUOTE_THE_TITLE}`);
  }
  try {
    return heading.toJS();
  } catch (cause) {
    throw new FeedError(`A value in the heading starts with *. Put quotation marks around it.`, { cause });
  }
}

/** A field's name may have capitals, and one that a template left empty says nothing. */
function givenFields(heading: unknown): unknown {
  if (typeof heading !== 'object' || heading === null) return heading;
  const given = Object.entries(heading).filter(([, value]) => value !== '');
  return Object.fromEntries(given.map(([name, value]) => [name.toLowerCase(), value]));
}

async function readDocument<Fields extends { language?: Locale }>(
  path: string,
  fields: z.ZodType<Fields>,
  options?: ReadOptions,
): Promise<Document & Fields> {
  const source = await openSource(path, options);
  if (source.kind === 'xlsx')
    throw new FeedError('This is a workbook or a Word file. Save the text as Markdown.');
  if (source.size > MAX_DOCUMENT_BYTES)
    throw new FeedError('The file is over 500 kB. Link pictures by address.');

  const [, heading, body = ''] = FRONT_MATTER.exec(tidy(await collect(readText(source)))) ?? [];
  if (heading === undefined)
    throw new FeedError('The file must start with "---", "title: …" and "---", a line each.');
  const result = fields.safeParse(givenFields(readFrontMatter(heading)));
  if (!result.success) {
    throw new FeedError(
      result.error.issues
        .map((issue) => `${String(issue.path[0] ?? 'Heading')}: ${issue.message}`)
        .join('\n'),
    );
  }

  const name = basename(path)
    .normalize('NFC')
    .toLowerCase()
    .replace(/\.(?:md|markdown|txt)$/, '');
  const named = locales.find((locale) => name.endsWith(`.${locale}`));
  const slug = named ? name.slice(0, -`.${named}`.length) : name;
  return { ...result.data, slug, language: result.data.language ?? named ?? 'et', body: body.trim() };
}

export function readArticle(path: string, options?: ReadOptions): Promise<ArticleDocument> {
  return readDocument(path, articleFields, options);
}

export function readBookList(path: string, options?: ReadOptions): Promise<ListDocument> {
  return readDocument(path, listFields, options);
}
