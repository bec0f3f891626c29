// A second, naive reading of ONIX by patterns. It shares no code with the importer, which it checks.
import { parseIsbn } from '@bookstore/domain/isbn';
import { decodeHTML } from 'entities';

const LANGUAGES: Record<string, string> = { eng: 'en', fre: 'fr', ger: 'de' };

const pattern = (tags: string) => new RegExp(`<(${tags})(?: [^>]*)?(?<!/)>(.*?)</\\1>`, 'gis');
const all = (xml: string, tags: string) => [...xml.matchAll(pattern(tags))].map((match) => match[2]!);
const texts = (xml: string, tags: string) =>
  all(xml, tags).map((text) => decodeHTML(text).replace(/\s+/g, ' ').trim());
const first = (xml: string | undefined, tags: string): string | undefined => texts(xml ?? '', tags)[0];
const coded = (xml: string, composite: string, tags: string, ...codes: string[]) =>
  codes.flatMap((code) => all(xml, composite).filter((part) => texts(part, tags).includes(code)));

export const lettersOf = (text: string) => text.normalize().replace(/[^\p{L}\p{N}]/gu, '');

function wordsOf(composite = ''): string {
  const html = decodeHTML((all(composite, 'Text|d104')[0] ?? '').replace(/<!\[CDATA\[|\]\]>/g, ''));
  return lettersOf(decodeHTML(html.replace(/<[^>]+>/g, '')));
}

function formatOf(xml: string) {
  const form = first(xml, 'ProductForm|b012') ?? '';
  const files = texts(xml, 'ProductFormDetail|b333|EpubType').filter((code) => /^(E1|0)/.test(code));
  if (form.startsWith('B')) return 'print';
  return /EA|ED|DG/.test(form) && files.every((code) => /E101|029/.test(code)) ? 'ebook' : null;
}

function centsIn(xml: string, country: string): number[] {
  return coded(xml, 'Price', 'CurrencyCode|j152', 'EUR')
    .filter((price) => (first(price, 'CountriesIncluded|x449') ?? country).includes(country))
    .map((price) => {
      const hasTax = !/01|03/.test(first(price, 'PriceType|PriceTypeCode|x462') ?? '');
      return Math.round(Number(first(price, 'PriceAmount|j151')) * (hasTax ? 100 : 109));
    });
}

function factsOf(product: string) {
  const others =
    'RelatedMaterial|RelatedProduct|Collection|Series|Set|ContainedItem|ProductPart|ContentDetail|PromotionDetail';
  const xml = product.replace(pattern(others), '');
  const [title] = coded(xml, 'TitleDetail|Title', 'TitleType|b202', '01');
  const titleParts = [first(title, 'TitlePrefix|b030'), first(title, 'TitleWithoutPrefix|b031')];
  const people = (...roles: string[]) => coded(xml, 'Contributor', 'ContributorRole|b035', ...roles);
  const subjects = (scheme: string, prefix: string) =>
    coded(xml, 'Subject', 'SubjectSchemeIdentifier|b067', scheme).map(
      (it) => prefix + first(it, 'SubjectCode|b069'),
    );
  const prose = (codes: string[], oldCodes: string[]) => [
    ...coded(xml, 'TextContent', 'TextType|x426', ...codes),
    ...coded(xml, 'OtherText', 'TextTypeCode', ...oldCodes),
  ];
  const [published] = coded(xml, 'PublishingDate', 'PublishingDateRole|x448', '01');
  const [extent] = coded(xml, 'Extent', 'ExtentUnit|b220', '03');
  const [cover] = [
    ...coded(xml, 'SupportingResource', 'ResourceContentType|x436', '01'),
    ...coded(xml, 'MediaFile', 'MediaFileTypeCode', '04'),
  ];

  return {
    isbn: parseIsbn(
      first(coded(xml, 'ProductIdentifier', 'ProductIDType|b221', '15', '03')[0], 'IDValue|b244') ?? '',
    ),
    format: formatOf(xml),
    title: titleParts.filter(Boolean).join(' ') || first(title, 'TitleText|b203'),
    surnames: (people('A01').length > 0 ? people('A01') : people('B01')).map(
      (person) => first(person, 'PersonName|b036') ?? first(person, 'KeyNames|b040|CorporateName') ?? '',
    ),
    language:
      LANGUAGES[first(coded(xml, 'Language', 'LanguageRole|b253', '01')[0], 'LanguageCode|b252') ?? ''],
    publisher: first(xml, 'PublisherName|b081') ?? first(xml, 'ImprintName|b079'),
    year: Number((first(published, 'Date|b306') ?? first(xml, 'PublicationDate'))?.slice(0, 4)) || undefined,
    pages: Number(first(extent, 'ExtentValue|b219') ?? first(xml, 'NumberOfPages')) || undefined,
    subjects: [
      ...new Set([
        ...texts(xml, 'BASICMainSubject').map((code) => `bisac:${code}`),
        ...subjects('10', 'bisac:'),
        ...subjects('93', 'thema:'),
      ]),
    ].sort(),
    description: wordsOf(prose(['03', '02'], ['01', '03', '02'])[0]),
    quotes: prose(['06'], ['08']).slice(0, 10).map(wordsOf),
    coverUrl: first(cover, 'ResourceLink|x435|MediaFileLink')
      ?.match(/^http\S+$/)?.[0]
      .replace('http:', 'https:'),
    centsIn: (country: string) => centsIn(xml, country),
  };
}

export function productsIn(file: Buffer) {
  const text = file.toString(/iso-8859-1/i.test(file.toString('latin1', 0, 60)) ? 'latin1' : 'utf8');
  return all(text.replace(/<!--.*?-->/gs, ''), 'Product').map(factsOf);
}
