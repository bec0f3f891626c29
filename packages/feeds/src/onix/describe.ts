import type { AgeBand } from '@bookstore/domain/books';

import type { BookFields } from '../books/record';
import { shortestLanguageCode } from '../values/language';
import { withCode, type OnixElement } from './tags';

const SUBJECT_SCHEMES: Record<string, string> = { '93': 'thema', '10': 'bisac' };
const OWN_SUBJECT_SCHEMES = ['23', '24'];
const FIRST_AGES: [number, AgeBand][] = [
  [18, 'adult'],
  [14, '14-17'],
  [10, '10-13'],
  [6, '6-9'],
  [0, '0-5'],
];

const joined = (separator: string, ...parts: (string | undefined)[]) =>
  parts.filter(Boolean).join(separator) || undefined;
const nonEmpty = <Item>(items: Item[]) => (items.length > 0 ? [...new Set(items)] : undefined);
const numberIn = (text = '') => Number(/\d+(?:\.\d+)?/.exec(text)?.[0]) || undefined;

function titleText(title: OnixElement | undefined): string | undefined {
  const [prefix, rest] = [title?.text('TitlePrefix'), title?.text('TitleWithoutPrefix')];
  if (!rest) return title?.text('TitleText');
  return joined(/['’]$/.test(prefix ?? '') ? '' : ' ', prefix, rest);
}

/** The parts of the distinctive title: in ONIX 2.1 there is one, in 3 one for each level. */
function titleParts(owner: OnixElement): OnixElement[] {
  const titles = withCode(owner.all('TitleDetail', 'Title'), (title) => title.text('TitleType'), '01', '00');
  return titles.flatMap((title) =>
    title.all('TitleElement').length > 0 ? title.all('TitleElement') : title,
  );
}

const levelOf = (part: OnixElement) => part.text('TitleElementLevel') ?? '01';

function readTitle(detail: OnixElement): string | undefined {
  const parts = titleParts(detail);
  const own = withCode(parts, levelOf, '01').map(titleText).find(Boolean) ?? detail.text('DistinctiveTitle');
  // A volume with no name of its own goes by its collection's and its number.
  const number = parts.map((part) => part.text('PartNumber')).find(Boolean);
  const shared = parts.map(titleText).find(Boolean);
  return own ?? (shared && joined(' ', shared, number));
}

function readSeries(detail: OnixElement): Pick<BookFields, 'series' | 'seriesNumber'> {
  const [old] = detail.all('Series');
  if (old) {
    const series = old.text('TitleOfSeries') ?? titleText(titleParts(old)[0]);
    return { series, seriesNumber: numberIn(old.text('NumberWithinSeries')) };
  }
  const parts = titleParts(detail.all('Collection')[0] ?? detail);
  const series = withCode(parts, levelOf, '02').map(titleText).find(Boolean);
  const number = parts.map((part) => numberIn(part.text('PartNumber'))).find(Boolean);
  return { series, seriesNumber: series ? number : undefined };
}

function nameOf(person: OnixElement): string | undefined {
  const inverted = person.text('PersonNameInverted')?.split(/, ?/, 2).reverse().join(' ');
  const fromParts = joined(' ', ...person.texts('NamesBeforeKey', 'PrefixToKey', 'KeyNames'));
  const whole = person.text('NamesBeforeKey') ? fromParts : (inverted ?? fromParts);
  return person.text('PersonName') ?? whole ?? person.text('CorporateName');
}

/** Authors and co-authors; for an anthology, its editors or compilers. */
function readAuthors(detail: OnixElement): string[] | undefined {
  const sequence = (person: OnixElement) => Number(person.text('SequenceNumber') ?? 0);
  const people = detail.all('Contributor').sort((a, b) => sequence(a) - sequence(b));
  const named = (...roles: string[]) =>
    nonEmpty(
      people
        .filter((person) => person.texts('ContributorRole').some((role) => roles.includes(role)))
        .flatMap((person) => nameOf(person) ?? []),
    );
  return named('A01', 'A02') ?? named('B01', 'C01');
}

function readLanguage(detail: OnixElement, fallback: string | undefined): string | undefined {
  const [ofText] = withCode(detail.all('Language'), (language) => language.text('LanguageRole'), '01');
  const code = (ofText?.text('LanguageCode') ?? detail.text('LanguageOfText') ?? fallback)?.toLowerCase();
  return code && /^[a-z]{2,3}$/.test(code) && code !== 'und' ? shortestLanguageCode(code) : undefined;
}

function readPages(detail: OnixElement): number | undefined {
  const inPages = detail.all('Extent').filter((extent) => extent.text('ExtentUnit') === '03');
  const [main] = withCode(
    inPages,
    (extent) => extent.text('ExtentType'),
    '00',
    '11',
    '05',
    '07',
    '08',
    '06',
    '10',
  );
  return numberIn(main?.text('ExtentValue') ?? detail.text('NumberOfPages'));
}

function readSubjects(detail: OnixElement): string[] | undefined {
  const listed = detail.all('MainSubject', 'Subject').flatMap((subject) => {
    const scheme = subject.text('SubjectSchemeIdentifier', 'MainSubjectSchemeIdentifier') ?? '';
    if (OWN_SUBJECT_SCHEMES.includes(scheme)) return subject.texts('SubjectHeadingText');
    const prefix = SUBJECT_SCHEMES[scheme];
    return prefix ? subject.texts('SubjectCode').map((code) => `${prefix}:${code}`) : [];
  });
  return nonEmpty([...detail.texts('BASICMainSubject').map((code) => `bisac:${code}`), ...listed]);
}

function readAgeBand(detail: OnixElement): AgeBand | undefined {
  const ranges = detail.all('AudienceRange');
  const [inYears] = withCode(ranges, (range) => range.text('AudienceRangeQualifier'), '17', '18');
  const age = Number(inYears?.text('AudienceRangeValue'));
  return FIRST_AGES.find(([first]) => age >= first)?.[1];
}

/** The fields of ONIX's first block: what the book is, and who wrote it. */
export function describe(product: OnixElement, defaultLanguage: string | undefined): BookFields {
  const detail = product.block('DescriptiveDetail');
  const title = readTitle(detail);
  return {
    title,
    authors: readAuthors(detail),
    language: readLanguage(detail, title && defaultLanguage),
    pages: readPages(detail),
    subjects: readSubjects(detail),
    ageBand: readAgeBand(detail),
    ...readSeries(detail),
  };
}

export function readPublishing(product: OnixElement): Pick<BookFields, 'publisher' | 'year'> {
  const detail = product.block('PublishingDetail');
  const publishers = withCode(
    detail.all('Publisher'),
    (firm) => firm.text('PublishingRole') ?? '01',
    '01',
    '02',
  );
  const [published] = withCode(detail.all('PublishingDate'), (date) => date.text('PublishingDateRole'), '01');
  const names = [...publishers, detail, ...detail.all('Imprint')];
  return {
    publisher: names.map((firm) => firm.text('PublisherName', 'ImprintName')).find(Boolean),
    year: numberIn((published?.text('Date') ?? detail.text('PublicationDate'))?.slice(0, 4)),
  };
}
