import { html, raw } from 'hono/html';

import { sampleIsbns } from '../../stand-ins/google-books/samples';
import { appLink, copyable, type Html, type Panel, type PanelContext } from '../panel';

const openScan = html`${appLink('/scan', 'Open Scan')} and allow the camera.`;
const showIt = 'Hold this barcode up to it from another screen or a print-out, or enter its number.';

async function barcode(isbn: string, caption: string): Promise<Html> {
  const { ean13, drawingSVG } = await import('bwip-js/generic');
  const options = { bcid: 'ean13', text: isbn, height: 16, padding: 10, backgroundcolor: 'ffffff' };
  return html`<figure>
    ${raw(ean13(options, drawingSVG()))}
    <figcaption>${copyable(isbn)} ${caption}</figcaption>
  </figure>`;
}

async function stockedBook({ db }: PanelContext): Promise<Html> {
  const { rows } = await db.query<{ isbn: string; title: string }>(
    `select isbn, books.title from shop.search_rows join shop.books on id = book_id
           where format = 'print' order by search_rows.popularity desc limit 1`,
  );
  const [book] = rows;
  return book ? barcode(book.isbn, book.title) : html`<p class="muted">The shop has no books yet.</p>`;
}

export const scanPanel: Panel = {
  cards: [
    {
      check: 2,
      title: 'Scan a stocked book',
      steps: [openScan, showIt, 'Book detail opens, with its cover, price and reviews.'],
      render: stockedBook,
    },
    {
      check: 3,
      title: 'Scan an unknown book',
      steps: [openScan, showIt, 'Its details show under “Not sold here”, and it cannot be bought.'],
      render: async () =>
        html`${await barcode(sampleIsbns.notSold, 'Known to Google Books only')}
          <p>${copyable(sampleIsbns.otherEdition)} is another edition of a book that we sell.</p>
          <p>${copyable(sampleIsbns.unknown)} is known to no one.</p>`,
    },
    {
      check: 4,
      title: 'Manual ISBN entry',
      steps: [
        html`${appLink('/scan', 'Open Scan')} and refuse the camera. If you allowed it earlier, block it from
        the icon in the address bar.`,
        html`Enter ${copyable('9780000000001')}.`,
        'It says “Not a book barcode”.',
      ],
    },
  ],
};
