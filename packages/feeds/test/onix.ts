export const tag = (name: string, ...content: (string | number)[]) =>
  `<${name}>${content.join('')}</${name}>`;

export const message = (...products: string[]) =>
  `<?xml version="1.0"?>\n<ONIXMessage release="3.0">\n${products.join('\n')}\n</ONIXMessage>`;

export const product = (isbn: string, notification: string, ...blocks: string[]) =>
  tag(
    'Product',
    tag('NotificationType', notification),
    tag('ProductIdentifier', tag('ProductIDType', '15'), tag('IDValue', isbn)),
    ...blocks,
  );

export const described = (title: string, form = 'BC', ...more: string[]) =>
  tag(
    'DescriptiveDetail',
    tag('ProductForm', form),
    tag('TitleDetail', tag('TitleType', '01'), tag('TitleElement', tag('TitleText', title))),
    ...more,
  );

export const description = (text: string) =>
  tag('CollateralDetail', tag('TextContent', tag('TextType', '03'), tag('Text', text)));

export const price = (amount: string, { type = '02', currency = 'EUR', more = '' } = {}) =>
  tag('Price', tag('PriceType', type), tag('PriceAmount', amount), tag('CurrencyCode', currency), more);

export const supplied = (...content: string[]) => tag('ProductSupply', tag('SupplyDetail', ...content));
