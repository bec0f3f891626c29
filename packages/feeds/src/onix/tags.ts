import { tidy } from '../values/text';
import { childrenOf, textOf, type XmlElement } from '../xml';

/** The elements that we read, with their short tags. A composite's is its own name in lower case. */
// prettier-ignore
const SHORT_TAGS = {
  DefaultLanguageOfText: 'm184', DefaultPriceTypeCode: 'm185', DefaultPriceType: 'x310', DefaultCurrencyCode: 'm186',
  NotificationType: 'a002', ProductIDType: 'b221', IDValue: 'b244', ISBN: 'b004', EAN13: 'b005',
  ProductForm: 'b012', ProductFormDetail: 'b333', EpubType: 'b211',
  TitleType: 'b202', TitleElementLevel: 'x409', TitleText: 'b203', TitlePrefix: 'b030',
  TitleWithoutPrefix: 'b031', DistinctiveTitle: 'b028', PartNumber: 'x410', CollectionType: 'x329',
  TitleOfSeries: 'b018', NumberWithinSeries: 'b019',
  SequenceNumber: 'b034', ContributorRole: 'b035', PersonName: 'b036', PersonNameInverted: 'b037',
  NamesBeforeKey: 'b039', PrefixToKey: 'b247', KeyNames: 'b040', CorporateName: 'b047',
  LanguageRole: 'b253', LanguageCode: 'b252', LanguageOfText: 'b059',
  NumberOfPages: 'b061', ExtentType: 'b218', ExtentValue: 'b219', ExtentUnit: 'b220',
  BASICMainSubject: 'b064', MainSubjectSchemeIdentifier: 'b191', SubjectSchemeIdentifier: 'b067',
  SubjectCode: 'b069', SubjectHeadingText: 'b070',
  AudienceRangeQualifier: 'b074', AudienceRangeValue: 'b076',
  TextType: 'x426', TextTypeCode: 'd102', ContentAudience: 'x427', Text: 'd104', TextAuthor: 'd107',
  TextSourceTitle: 'd108', SourceTitle: 'x428', MainDescription: 'd101',
  ResourceContentType: 'x436', ResourceLink: 'x435', MediaFileTypeCode: 'f114', MediaFileLink: 'f117',
  ImprintName: 'b079', PublishingRole: 'b291', PublisherName: 'b081',
  PublicationDate: 'b003', PublishingDateRole: 'x448', Date: 'b306',
  SalesRightsType: 'b089', RightsCountry: 'b090', RightsTerritory: 'b388',
  CountriesIncluded: 'x449', RegionsIncluded: 'x450', CountriesExcluded: 'x451',
  SupplyToCountry: 'j138', SupplyToTerritory: 'j397', SupplyToCountryExcluded: 'j140',
  ProductAvailability: 'j396', AvailabilityCode: 'j141', OnHand: 'j350',
  PriceType: 'x462', PriceTypeCode: 'j148', PriceQualifier: 'j261', MinimumOrderQuantity: 'j263',
  PriceConditionType: 'x463', PriceAmount: 'j151', CurrencyCode: 'j152',
  CountryCode: 'b251', Territory: 'j303', CountryExcluded: 'j304',
  PriceDateRole: 'x476', PriceEffectiveFrom: 'j161', PriceEffectiveUntil: 'j162',
};

const NAMES_BY_SHORT_TAG = new Map(
  Object.entries(SHORT_TAGS).map(([name, tag]) => [tag, name.toLowerCase()]),
);

/** An ONIX element, read by reference names whichever tags the file uses. */
export class OnixElement {
  private children?: Map<string, OnixElement[]>;

  constructor(readonly xml: XmlElement) {}

  /** The children with any of these names. */
  all(...names: string[]): OnixElement[] {
    const children = (this.children ??= this.indexChildren());
    return names.flatMap((name) => children.get(name.toLowerCase()) ?? []);
  }

  texts(...names: (keyof typeof SHORT_TAGS)[]): string[] {
    return this.all(...names)
      .map(({ xml }) => tidy(textOf(xml)).replace(/\s+/g, ' '))
      .filter(Boolean);
  }

  /** The first text found. ONIX 2.1 and 3 often have different names for one thing. */
  text(...names: (keyof typeof SHORT_TAGS)[]): string | undefined {
    return this.texts(...names)[0];
  }

  /** ONIX 3 keeps in a block what 2.1 keeps in the product itself. */
  block(name: string): OnixElement {
    return this.all(name)[0] ?? this;
  }

  private indexChildren(): Map<string, OnixElement[]> {
    const children = new Map<string, OnixElement[]>();
    for (const child of childrenOf(this.xml)) {
      const name = NAMES_BY_SHORT_TAG.get(child.name) ?? child.name.toLowerCase();
      const siblings = children.get(name) ?? [];
      siblings.push(new OnixElement(child));
      children.set(name, siblings);
    }
    return children;
  }
}

/** The elements whose code is one of `codes`, in the order of `codes`. */
export function withCode(
  elements: OnixElement[],
  codeOf: (element: OnixElement) => string | undefined,
  ...codes: string[]
): OnixElement[] {
  return codes.flatMap((code) => elements.filter((element) => codeOf(element) === code));
}
