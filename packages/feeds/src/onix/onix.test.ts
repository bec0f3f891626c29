import { describe, expect, it } from 'vitest';

import { recordsIn } from '../../test/files';
import { described, description, message, price, product, supplied, tag } from '../../test/onix';

const ISBN = '9788072037179';
const read = async (...blocks: string[]) => (await recordsIn(message(product(ISBN, '03', ...blocks))))[0];
const priced = (...prices: string[]) => read(described('Kevade'), supplied(...prices));
const only = (countries: string) => tag('Territory', tag('CountriesIncluded', countries));
const dated = (role: string, date: string) => tag('PriceDate', tag('PriceDateRole', role), tag('Date', date));

const BOOK = {
  title: 'The Lighthouse',
  authors: ['Mari Jõgi', 'Jaan van Meer'],
  language: 'de',
  year: 2026,
  subjects: ['bisac:FIC022000', 'thema:FFP'],
  format: 'print',
  priceCents: 1295,
  stockQty: 7,
  publisher: 'Tuul',
  pages: 240,
  series: 'Coast',
  seriesNumber: 2,
  ageBand: '10-13',
  description: 'Café by the sea.',
  quotes: ['Bright. — The Gull'],
  coverUrl: 'https://covers.example/1.jpg',
  hidden: false,
};

describe('an ONIX record', () => {
  it('is read from release 3 in short tags', async () => {
    const xml = `<o:ONIXmessage xmlns:o="http://ns.editeur.org/onix/3.1/short"><header><m186>EUR</m186></header>
      <o:product><a002>03</a002><productidentifier><b221>03</b221><b244>${ISBN}</b244></productidentifier>
      <descriptivedetail><b012>BB</b012>
        <collection><titledetail><b202>01</b202><titleelement><x409>02</x409><x410>2</x410><b203>Coast</b203></titleelement></titledetail></collection>
        <titledetail><b202>01</b202><titleelement><x409>01</x409><b030>The</b030><b031>Lighthouse</b031></titleelement></titledetail>
        <contributor><b034>2</b034><b035>A01</b035><b039>Jaan</b039><b247>van</b247><b040>Meer</b040></contributor>
        <contributor><b034>3</b034><b035>B06</b035><b036>A Translator</b036></contributor>
        <contributor><b034>1</b034><b035>A01</b035><b037>Jõgi, Mari</b037></contributor>
        <language><b253>02</b253><b252>est</b252></language><language><b253>01</b253><b252>ger</b252></language>
        <extent><b218>00</b218><b219>240</b219><b220>03</b220></extent>
        <subject><b067>10</b067><b069>FIC022000</b069></subject><subject><b067>93</b067><b069>FFP</b069></subject>
        <audiencerange><b074>17</b074><b075>03</b075><b076>12</b076></audiencerange></descriptivedetail>
      <collateraldetail><textcontent><x426>03</x426><x427>02</x427><d104>For the trade.</d104></textcontent>
        <textcontent><x426>02</x426><d104>Café by the sea.</d104></textcontent>
        <textcontent><x426>06</x426><d104>Bright.</d104><x428>The Gull</x428></textcontent>
        <supportingresource><x436>01</x436><resourceversion><x435>http://covers.example/1.jpg</x435></resourceversion></supportingresource></collateraldetail>
      <publishingdetail><publisher><b291>01</b291><b081>Tuul</b081></publisher><publishingdate><x448>01</x448><b306>20260301</b306></publishingdate></publishingdetail>
      <productsupply><supplydetail><j396>21</j396><stock><j350>7</j350></stock><price><x462>02</x462><j151>12.950</j151></price></supplydetail></productsupply>
      </o:product></o:ONIXmessage>`;
    expect(await recordsIn(xml)).toEqual([{ line: 2, isbn: ISBN, fields: BOOK }]);
  });

  it('is read from release 2.1 in short tags and its declared encoding, without its DTD', async () => {
    const xml = `<?xml version="1.0" encoding="ISO-8859-1"?><!DOCTYPE ONIXmessage SYSTEM "missing.dtd"><ONIXmessage>
      <product><a002>03</a002><b004>807203717X</b004><b012>BC</b012><series><b018>Coast</b018><b019>No. 2</b019></series>
      <title><b202>01</b202><b203>The Lighthouse</b203></title>
      <contributor><b035>A01</b035><b036>Mari Jõgi</b036></contributor><contributor><b035>A01</b035><b036>Jaan van Meer</b036></contributor>
      <b059>ger</b059><b061>240</b061><b064>FIC022000</b064><mainsubject><b191>93</b191><b069>FFP</b069></mainsubject>
      <audiencerange><b074>17</b074><b076>10</b076></audiencerange>
      <othertext><d102>01</d102><d104>Caf&eacute; by the sea.</d104></othertext><othertext><d102>08</d102><d104>Bright.</d104><d108>The Gull</d108></othertext>
      <mediafile><f114>04</f114><f117>https://covers.example/1.jpg</f117></mediafile><b081>Tuul</b081><b003>2026</b003>
      <supplydetail><j141>IP</j141><stock><j350>7</j350></stock>
        <price><j148>04</j148><j151>9.00</j151><j152>EUR</j152><j303>ES-CN</j303></price>
        <price><j148>02</j148><j151>12.95</j151><j152>EUR</j152><j303>WORLD</j303></price></supplydetail>
      </product></ONIXmessage>`;
    expect(await recordsIn(Buffer.from(xml, 'latin1'))).toEqual([{ line: 2, isbn: ISBN, fields: BOOK }]);
  });

  it('carries only its own blocks when partial, and hides the book when a delete', async () => {
    const xml = message(product(ISBN, '04', supplied(tag('ProductAvailability', '31'))), product(ISBN, '05'));
    expect(await recordsIn(xml)).toEqual([
      { line: 3, isbn: ISBN, fields: { stockQty: 0 } },
      { line: 4, isbn: ISBN, fields: { hidden: true } },
    ]);
  });

  it.each([
    ['XHTML', '<p>One <em>&lt; two</em></p><ul><li>a</li><li>b</li></ul>', 'One < two\n\n• a\n• b'],
    ['CDATA', '<![CDATA[<p onclick="x()">A<br>B&nbsp;C</p><script>alert(1)</script>]]>', 'A\nB\u00a0C'],
    ['self-closed frame’s', '<![CDATA[<p>A<iframe src="x"/> B</p>]]>', 'A B'],
    ['twice-escaped HTML', '&amp;lt;b&amp;gt;Bold&amp;lt;/b&amp;gt;', 'Bold'],
    ['plain text', 'If a &lt; b,\n  then R&amp;D', 'If a < b,\nthen R&D'],
  ])('has its %s description made text', async (_, markup, text) => {
    expect(await read(described('Kevade'), description(markup), supplied(price('5')))).toMatchObject({
      fields: { description: text },
    });
  });
});

describe('the price', () => {
  it.each([
    ['Estonia’s over the world’s', [price('9'), price('11', { more: only('FI EE') })], 1100],
    ['the one with tax', [price('9', { type: '01' }), price('10')], 1000],
    ['one without tax, plus VAT', [price('10.50', { type: '01' })], 1145],
    [
      'today’s',
      [
        price('5', { more: dated('15', '20200101') }),
        price('6'),
        price('7', { more: dated('14', '29990101') }),
      ],
      600,
    ],
    ['a reader’s, not a library’s', [price('90', { more: tag('PriceQualifier', '06') }), price('9')], 900],
  ])('is %s', async (_, prices, priceCents) => {
    expect(await priced(...prices)).toMatchObject({ fields: { priceCents } });
  });

  it.each([
    [[price('9', { currency: 'GBP' })], 'no price in euros'],
    [[price('9', { more: only('FR DE') })], 'other countries; add --market DE'],
    [[price('5', { type: '05' })], 'no retail price'],
    [[price('5'), price('6')], 'several different'],
    [[price('0.00')], 'zero'],
  ])('is never guessed (%#)', async (prices, reason) => {
    expect(await priced(...prices)).toEqual({
      line: 3,
      isbn: ISBN,
      passedOver: expect.stringContaining(reason),
    });
  });

  it('is another country’s when staff name that market, unless Estonia has its own', async () => {
    const [finnish, estonian] = [price('9', { more: only('FI') }), price('8', { more: only('EE') })];
    const offered = (...prices: string[]) => product(ISBN, '03', described('Kevade'), supplied(...prices));
    const xml = message(offered(finnish), offered(finnish, estonian), offered(estonian));
    expect(await recordsIn(xml, { market: 'FI' })).toMatchObject(
      [900, 800, 800].map((priceCents) => ({ fields: { priceCents } })),
    );
  });
});

it.each([
  [described('Kevade', 'AJ'), 'an audiobook'],
  [described('Kevade', 'ED', tag('ProductFormDetail', 'E107')), 'an e-book that is not an EPUB'],
  [
    described('Kevade') +
      tag('PublishingDetail', tag('SalesRights', tag('SalesRightsType', '03'), only('EE'))),
    'not for sale in Estonia',
  ],
])('passes over what the shop cannot sell (%#)', async (blocks, passedOver) => {
  expect(await read(blocks, supplied(price('9')))).toMatchObject({ passedOver });
});

it('lists a bad value with its line and element', async () => {
  expect(await priced(price('soon'))).toEqual({
    problems: [{ line: 3, column: 'PriceAmount', reason: '"soon" is not a price.' }],
  });
});

it.each([
  ['is cut short', message(product(ISBN, '05')).slice(0, -20), 'damaged at line 3'],
  [
    'uses an entity of its own',
    `<!DOCTYPE a [<!ENTITY other SYSTEM "other.xml">]><Product>&other;</Product>`,
    'undefined entity',
  ],
])('refuses a file that %s', async (_, xml, reason) => {
  await expect(recordsIn(xml)).rejects.toThrow(reason);
});
