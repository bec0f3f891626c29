import type { Column } from '../table/header';
import { readIsbn } from '../values/isbn';
import { readLanguage } from '../values/language';
import { readCents, readDecimal, readInteger } from '../values/numbers';
import { choiceOf, readBoolean, readLine, readList, readParagraphs, readUrl } from '../values/text';
import type { BookFields } from './record';

const MAX_INTEGER = 2 ** 31 - 1;
const MAX_STOCK = 1_000_000;

function column<Value>(read: (text: string) => Value, name: string, otherNames = ''): Column<Value> {
  return { read, headers: [name, ...otherNames.split(', ').filter(Boolean)] };
}

const readNames = (text: string) => readList(text, readLine);

/** Stock systems write a missing old price as zero. */
function readOldPrice(text: string): number | null {
  return /^(?:none|puudub|нет|[-–—])$/i.test(text) ? null : readCents(text) || null;
}

const readFormat = choiceOf({
  print:
    'printed, paperback, hardback, hardcover, trükis, paberraamat, pehme köide, kõva köide, печатная, бумажная'.split(
      ', ',
    ),
  ebook: ['epub', 'digital', 'e-raamat', 'электронная', 'электронная книга'],
});

const readAgeBand = choiceOf({
  '0-5': [],
  '6-9': [],
  '10-13': [],
  '14-17': [],
  adult: ['täiskasvanu', 'täiskasvanutele', 'взрослым'],
});

export const isbnColumn = {
  ...column(
    readIsbn,
    'isbn',
    'isbn13, ean, ean13, isbn/ean, isbn kood, barcode, ribakood, triipkood, vöötkood, исбн, штрихкод, isbn10',
  ),
  required: true,
} as const;

export const storeColumn = column(readLine, 'store', 'store code, shop, kauplus, pood, магазин');

/** The import format, in the order that `export` writes it. */
export const fieldColumns: { [Field in keyof Required<BookFields>]: Column<Required<BookFields>[Field]> } = {
  title: column(readLine, 'title', 'book title, pealkiri, nimetus, название, заглавие, наименование'),
  authors: column(readNames, 'authors', 'author, autorid, autor, авторы, автор'),
  language: column(readLanguage, 'language', 'lang, keel, язык'),
  year: column(
    (text) => readInteger(text, -5000, 2999),
    'year',
    'publication year, aasta, ilmumisaasta, год, год издания',
  ),
  subjects: column(
    readNames,
    'genres',
    'genre, subjects, žanrid, žanr, zanrid, zanr, kategooria, жанры, жанр, категория',
  ),
  format: column(readFormat, 'format', 'formaat, vorming, формат'),
  priceCents: column(readCents, 'price', 'retail price, hind, müügihind, jaehind, цена, розничная цена'),
  oldPriceCents: {
    ...column(
      readOldPrice,
      'old_price',
      'previous price, vana hind, endine hind, tavahind, старая цена, прежняя цена',
    ),
    whenEmpty: null,
  },
  stockQty: column(
    (text) => readInteger(text, 0, MAX_STOCK),
    'stock',
    'quantity, qty, in stock, laoseis, laojääk, jääk, kogus, laos, остаток, остатки, количество, кол-во, наличие',
  ),
  popularity: column((text) => readInteger(text, 0, MAX_INTEGER), 'popularity', 'populaarsus, популярность'),
  publisher: column(readLine, 'publisher', 'kirjastus, kirjastaja, издательство, издатель'),
  pages: column(
    (text) => readInteger(text, 1, 100_000),
    'pages',
    'lehekülgi, lehekülgede arv, lk, страниц, страницы',
  ),
  series: column(readLine, 'series', 'sari, seeria, серия'),
  seriesNumber: column(
    (text) => readDecimal(text, 0, 100_000),
    'series_number',
    'sarja number, osa, номер в серии, том',
  ),
  ageBand: column(readAgeBand, 'age_band', 'age, vanus, vanuserühm, возраст'),
  work: column(readLine, 'work', 'teose tunnus, код произведения'),
  description: column(readParagraphs, 'description', 'kirjeldus, tutvustus, описание, аннотация'),
  quotes: column((text) => readList(text, readParagraphs), 'quotes', 'tsitaadid, цитаты'),
  coverUrl: column(readUrl, 'cover_url', 'cover, kaanepilt, обложка'),
  hidden: column(readBoolean, 'hidden', 'peidetud, скрыта, скрыто'),
};

export const bookFields = Object.keys(fieldColumns) as (keyof BookFields)[];

export function columnName(field: keyof BookFields): string {
  return fieldColumns[field].headers[0];
}
