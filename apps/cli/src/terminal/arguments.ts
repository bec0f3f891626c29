import { locales, type StaffText } from '@bookstore/domain/locales';
import { Argument, InvalidArgumentError, Option } from '@commander-js/extra-typings';

/** A parser for an option or argument that must be a whole number within bounds. */
export function wholeNumber(least: number, most: number): (text: string) => number {
  return (text) => {
    if (/^\d+$/.test(text) && Number(text) >= least && Number(text) <= most) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
  };
}

export const parsePort = wholeNumber(0, 65_535);

/** The number of a review or an import, as a list shows it. */
export const parseNumber = (text: string): number => wholeNumber(1, 2 ** 31 - 1)(text.replace(/^#/, ''));

export const limitOption = (usual: number): Option<'--limit <count>', undefined, number, number> =>
  new Option('--limit <count>', 'the most to list').argParser(wholeNumber(1, 100_000)).default(usual);

export const excelOption = (): Option<'--excel'> =>
  new Option('--excel', 'for Excel in Estonian or Russian: semicolons, decimal commas').conflicts('json');

export const dryRunOption = (): Option<'--dry-run'> =>
  new Option('--dry-run', 'show what would change, and change nothing');

export const stateArgument = (): Argument<'<state>', undefined, undefined, true, 'on' | 'off'> =>
  new Argument('<state>', 'on or off').choices(['on', 'off'] as const);

/** A parser for an argument that may be given many times. */
export function eachOf<Value>(parse: (text: string) => Value): (text: string, earlier?: Value[]) => Value[] {
  return (text, earlier = []) => [...earlier, parse(text)];
}

/** What `--et`, `--en` and `--ru` say, or null when they say nothing. */
export function givenText(options: StaffText): StaffText | null {
  const given = locales.filter((locale) => options[locale]?.trim());
  return given.length > 0 ? Object.fromEntries(given.map((locale) => [locale, options[locale]])) : null;
}
