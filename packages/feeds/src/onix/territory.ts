import type { OnixElement } from './tags';

const codesIn = (texts: string[]) => texts.flatMap((text) => text.split(' '));

/** Rest of the world, and the euro area, which ONIX once had a code for. */
const WIDE_REGIONS = ['WORLD', 'ROW', 'ECZ'];

export const HOME_COUNTRY = 'EE';

export const OUTSIDE = 0;
const WITHIN_REGION = 1;
const NAMED = 2;

/** How closely an element's territory fits a country. One that states no territory holds everywhere. */
export function territoryFit(owner: OnixElement, country: string): number {
  const places = [owner, ...owner.all('Territory')];
  const included = codesIn(
    places.flatMap((place) => [
      ...place.texts('CountriesIncluded', 'CountryCode', 'SupplyToCountry', 'RightsCountry'),
      ...place.texts('RegionsIncluded', 'SupplyToTerritory', 'RightsTerritory'),
      // In ONIX 2.1 a price's territory is a text, and in 3 a composite.
      ...(place !== owner && place.xml.content.every((node) => typeof node === 'string')
        ? owner.texts('Territory')
        : []),
    ]),
  );
  const excluded = codesIn(
    places.flatMap((place) => place.texts('CountriesExcluded', 'CountryExcluded', 'SupplyToCountryExcluded')),
  );

  if (excluded.includes(country)) return OUTSIDE;
  if (included.includes(country)) return NAMED;
  return included.length === 0 || included.some((code) => WIDE_REGIONS.includes(code))
    ? WITHIN_REGION
    : OUTSIDE;
}

const NOT_FOR_SALE = ['03', '04', '05', '06'];

/** Whether the publisher forbids selling the product here, by the statement that fits it best. */
export function isForbiddenHere(product: OnixElement): boolean {
  const detail = product.block('PublishingDetail');
  const isRefusal = (rights: OnixElement) => NOT_FOR_SALE.includes(rights.text('SalesRightsType') ?? '');
  const bestFit = (statements: OnixElement[]) =>
    Math.max(OUTSIDE, ...statements.map((statement) => territoryFit(statement, HOME_COUNTRY)));

  const rights = detail.all('SalesRights');
  const refusals = [...rights.filter(isRefusal), ...detail.all('NotForSale')];
  return bestFit(refusals) > bestFit(rights.filter((statement) => !isRefusal(statement)));
}
