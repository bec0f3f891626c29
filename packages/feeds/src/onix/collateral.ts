import type { BookFields } from '../books/record';
import { MAX_TEXT_LENGTH } from '../values/text';
import { plainText } from './html';
import { withCode, type OnixElement } from './tags';

const MOST_QUOTES = 10;
/** Unrestricted, or for end customers. The rest is for the trade and the press. */
const PUBLIC_AUDIENCES = ['00', '03'];

function isPublic(item: OnixElement): boolean {
  const audiences = item.texts('ContentAudience');
  return audiences.length === 0 || audiences.some((audience) => PUBLIC_AUDIENCES.includes(audience));
}

function wordsOf(element: OnixElement | undefined): string {
  const text = element ? plainText(element.xml) : '';
  if (text.length <= MAX_TEXT_LENGTH) return text;
  return `${text.slice(0, MAX_TEXT_LENGTH - 1).replace(/\s?\S{0,40}$/, '')}…`;
}

function quoteOf(item: OnixElement): string[] {
  const words = wordsOf(item.all('Text')[0]);
  const source = item.texts('TextAuthor', 'SourceTitle', 'TextSourceTitle').join(', ');
  return words ? [source ? `${words} — ${source}` : words] : [];
}

function readCover(detail: OnixElement): string | undefined {
  const resources = detail.all('SupportingResource').filter(isPublic);
  const links = [
    ...withCode(resources, (resource) => resource.text('ResourceContentType'), '01')
      .flatMap((resource) => resource.all('ResourceVersion'))
      .flatMap((version) => version.texts('ResourceLink')),
    ...withCode(detail.all('MediaFile'), (file) => file.text('MediaFileTypeCode'), '04', '06', '07').flatMap(
      (file) => file.texts('MediaFileLink'),
    ),
  ];
  // Phones refuse pictures over plain HTTP.
  return links.find((link) => /^https?:\/\/\S+$/i.test(link))?.replace(/^http:/i, 'https:');
}

/** The description, review quotes and cover. The two releases number their kinds of text differently. */
export function readCollateral(
  product: OnixElement,
): Pick<BookFields, 'description' | 'quotes' | 'coverUrl'> {
  const detail = product.block('CollateralDetail');
  const texts = (codes: string[], oldCodes: string[]) => [
    ...withCode(detail.all('TextContent').filter(isPublic), (item) => item.text('TextType'), ...codes),
    ...withCode(detail.all('OtherText'), (item) => item.text('TextTypeCode'), ...oldCodes),
  ];
  const descriptions = texts(['03', '02', '05'], ['01', '03', '02', '18']).flatMap((item) =>
    item.all('Text'),
  );
  const quotes = texts(['06'], ['08']).slice(0, MOST_QUOTES).flatMap(quoteOf);
  return {
    description: [...detail.all('MainDescription'), ...descriptions].map(wordsOf).find(Boolean),
    quotes: quotes.length > 0 ? quotes : undefined,
    coverUrl: readCover(detail),
  };
}
